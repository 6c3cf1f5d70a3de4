import { act, fireEvent, screen } from '@testing-library/react-native';
import { control, expectText, tap, type } from '@wellmet/test/app/actions';
import { openThread, textsInThread, write } from '@wellmet/test/app/chat-actions';
import { aFakeContact } from '@wellmet/test/app/fake-data';
import { aPhoneOnFakeApi } from '@wellmet/test/app/phone';
import { aMessage } from '@wellmet/test/builders/chat';

const MINUTE_MS = 60_000;

const neverAcknowledge = () => Promise.reject(new Error('operation has timed out'));
// React's scheduler needs these three to stay real.
const stopTheClock = () =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
const letPass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const composer = () => screen.getByLabelText('Write a message');

async function aPhoneInThread() {
  const contact = aFakeContact();
  const phone = aPhoneOnFakeApi({ contacts: [contact] });
  const store = async (message) =>
    phone.socket.deliver({ ...message, senderId: phone.api.data.me.id });
  const hear = (traits) =>
    act(() =>
      phone.socket.deliver({ ...aMessage({ id: contact.threadId, type: 'direct' }), ...traits }),
    );
  phone.socket.answer = store;
  await phone.open();
  await openThread('Marta Oliveira');
  return { phone, socket: phone.socket, store, hear };
}

afterEach(() => jest.useRealTimers());

test('a message fails after five retries', async () => {
  const { socket } = await aPhoneInThread();
  socket.answer = neverAcknowledge;
  stopTheClock();

  await write('On my way');
  await letPass(5 * MINUTE_MS);

  await expectText('Failed – tap to retry');
  expect(socket.sent).toHaveLength(6);
});

test('an hour offline spends no retries', async () => {
  const { phone, socket } = await aPhoneInThread();
  socket.answer = neverAcknowledge;
  await phone.goOffline();
  stopTheClock();

  await write('On my way');
  await letPass(60 * MINUTE_MS);

  await expectText('Pending');
  expect(socket.sent).toEqual([]);
});

async function aRefusedMessage() {
  const phone = await aPhoneInThread();
  phone.socket.answer = async () => ({
    error: { code: 'not-connected', message: 'Not connected.' },
  });
  await write('On my way');
  await expectText('Failed – tap to retry');
  return phone;
}

test('a refused message fails at once', async () => {
  const { socket } = await aRefusedMessage();

  expect(socket.sent).toHaveLength(1);
});

test('a tap sends a failed message again', async () => {
  const { socket, store } = await aRefusedMessage();
  socket.answer = store;

  await tap(/Failed – tap to retry/);

  await expectText(/· Sent$/);
  expect(socket.sent).toEqual([socket.sent[0], socket.sent[0]]);
});

test('a pending message survives a restart', async () => {
  const { phone, socket } = await aPhoneInThread();
  await phone.goOffline();
  await write('On my way');

  await phone.restart();
  await openThread('Marta Oliveira');
  await expectText('Pending');
  await phone.goOnline();

  await expectText(/· Sent$/);
  expect(socket.sent).toMatchObject([{ body: 'On my way' }]);
});

test('a message that is stored but not yet acknowledged shows once', async () => {
  const { socket, store } = await aPhoneInThread();
  socket.answer = (message) => store(message).then(() => new Promise(() => undefined));

  await write('On my way');

  await expectText(/· Sent$/);
  expect(textsInThread()).toEqual(['On my way']);
});

test('a message that the socket skipped is fetched, and takes its place', async () => {
  const { phone, hear } = await aPhoneInThread();
  const items = [2, 1].map((seq) => ({
    id: `id-${seq}`,
    seq,
    body: `Message ${seq}`,
    sentAt: '2020-03-09T10:00:00.000Z',
  }));
  phone.api.routes['GET /threads/:threadId/messages'] = () => ({
    items,
    nextCursor: null,
    lastSeq: 2,
    revision: 0,
  });

  await hear(items[0]);

  await expectText('Message 1');
  expect(textsInThread()).toEqual(['Message 1', 'Message 2']);
});

test('a double tap on Send sends once', async () => {
  await aPhoneInThread();
  await type('Write a message', 'On my way');
  const send = await control('Send');

  await act(async () => [fireEvent.press(send), fireEvent.press(send)]);

  expect(textsInThread()).toEqual(['On my way']);
});

test('a draft survives leaving the thread and a restart', async () => {
  const { phone } = await aPhoneInThread();
  await type('Write a message', 'Coffee at');

  await tap('Back');
  await phone.restart();
  await openThread('Marta Oliveira');

  expect(composer()).toHaveDisplayValue('Coffee at');
});

test('signing out erases messages and drafts from the phone', async () => {
  const { phone, hear } = await aPhoneInThread();
  await hear({ body: 'A secret' });
  await type('Write a message', 'Another secret');

  phone.api.mood = 'signed-out';
  await act(() => phone.socket.connect());

  await expectText('Send code');
  await phone.quit();
  expect(phone.savedText()).not.toContain('secret');
});

test('a text of 2,001 characters is kept, and cannot be sent', async () => {
  await aPhoneInThread();

  await type('Write a message', 'x'.repeat(2001));

  await expectText('Use at most 2000 characters.');
  expect(screen.getByLabelText('Send')).toBeDisabled();
  expect(composer()).toHaveDisplayValue('x'.repeat(2001));
});

test("days and times are the open edition's, not the phone's", async () => {
  const { hear } = await aPhoneInThread();

  await hear({ sentAt: '2020-03-09T23:30:00.000Z' });
  await hear({ sentAt: '2020-03-09T23:45:00.000Z' });
  await hear({ sentAt: '2020-03-10T00:10:00.000Z' });

  const shown = screen.getAllByText(/Mar 2020|\d\d:\d\d/).map(({ props }) => props.children);
  expect(shown).toEqual(['9 Mar 2020', '23:30', '23:45', '10 Mar 2020', '00:10']);
});
