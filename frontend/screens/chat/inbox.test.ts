import { screen, waitFor } from '@testing-library/react-native';
import { control, expectText, tap } from '@wellmet/test/app/actions';
import { openThread, write } from '@wellmet/test/app/chat-actions';
import { moveAppTo } from '@wellmet/test/app/hardware';
import { aPhoneOf } from '@wellmet/test/app/phone';
import {
  aDirectThread,
  generalOf,
  numbered,
  say,
  threadAsSeenBy,
} from '@wellmet/test/builders/chat';

async function anOpenInbox() {
  const scene = await aDirectThread();
  const phone = aPhoneOf(scene.rita);
  await phone.open();
  await tap('Inbox');
  await expectText('You are connected. Say hello.');
  return { ...scene, phone };
}

test('a row shows the last message and how many are unread, even past the 50 that are kept', async () => {
  const { marta, thread } = await anOpenInbox();

  await say(marta, thread, ...numbered(55));

  expect(await control(/^Marta Oliveira · 55 unread · Message 55/)).toBeOnTheScreen();
});

test("the tab counts direct messages and joined channels' posts", async () => {
  const { edition, marta, thread } = await anOpenInbox();

  await say(marta, thread, 'Hello');
  await say(marta, await generalOf(edition), 'Hello, all');

  expect(await control('Inbox, 2 new')).toBeOnTheScreen();
});

async function aThreadReadOffline() {
  const { rita, marta, thread, phone } = await anOpenInbox();
  await say(marta, thread, 'Hello');
  await control('Inbox, 1 new');
  await phone.goOffline();

  await openThread('Marta Oliveira');
  await tap('Back');
  return { rita, thread, phone };
}

test('a thread read offline shows as read at once', async () => {
  await aThreadReadOffline();

  expect(screen.queryByLabelText(/unread/)).toBeNull();
});

test('a thread read offline is read on the server after reconnecting', async () => {
  const { rita, thread, phone } = await aThreadReadOffline();

  await phone.goOnline();

  await waitFor(async () => expect((await threadAsSeenBy(rita, thread)).unread).toBe(0));
});

test('a message that arrives while the app is in the background stays unread', async () => {
  const { marta, thread, phone } = await anOpenInbox();
  await openThread('Marta Oliveira');
  await moveAppTo('background');

  await say(marta, thread, 'Hello');
  await expectText('Hello');

  await phone.restart();
  expect(await control('Inbox, 1 new')).toBeOnTheScreen();
});

test('a thread is read-only once the other person ends the connection', async () => {
  const { rita, marta, thread } = await anOpenInbox();
  await say(marta, thread, 'Goodbye');
  await openThread('Marta Oliveira');

  await marta.delete(`/contacts/${rita.id}`);

  await expectText(/You are no longer connected/);
  expect(screen.queryByLabelText('Write a message')).toBeNull();
});

test('"Message" on a contact works with no event open', async () => {
  const { rita } = await aDirectThread();
  await aPhoneOf(rita).launch();

  await tap('Contacts', /^Marta Oliveira/, 'Message Marta Oliveira');
  await write('Hello');

  await expectText(/· Sent$/);
});

test('a sync fetches the messages of changed threads only', async () => {
  const { edition, rita, marta, thread } = await aDirectThread();
  await say(marta, thread, 'Unchanged', 'Last');
  const fetch = jest.fn(nodeFetch);
  const phone = aPhoneOf(rita, fetch);
  await phone.open();
  await waitFor(() => expect(phone.savedText()).toContain('Unchanged'));
  await phone.goOffline();
  const general = await generalOf(edition);
  await say(marta, general, 'Missed', 'Latest');
  fetch.mockClear();

  await phone.goOnline();

  await waitFor(() => expect(phone.savedText()).toContain('Missed'));
  const threadIds = fetch.mock.calls.flatMap(([url]) => url.match(/[\w-]+(?=\/messages)/) ?? []);
  expect(new Set(threadIds)).toEqual(new Set([general.id]));
});
