import { waitFor } from '@testing-library/react-native';
import { expectNoText, expectText } from '@wellmet/test/app/actions';
import {
  openThread,
  scrollToFirstMessage,
  textsInThread,
  write,
} from '@wellmet/test/app/chat-actions';
import { aPhoneOf } from '@wellmet/test/app/phone';
import {
  aDirectThread,
  aSharedChannel,
  bodiesOf,
  messagesIn,
  numbered,
  say,
} from '@wellmet/test/builders/chat';
import { anAttendee } from '@wellmet/test/builders/editions';
import { Socket } from 'socket.io-client';

async function aPhoneIn(threadName, user) {
  const phone = aPhoneOf(user);
  await phone.open();
  await openThread(threadName);
  return phone;
}

/** The next message reaches the server, but its acknowledgement never comes back. */
function dropNextAcknowledgement() {
  const { emitWithAck } = Socket.prototype;
  jest.spyOn(Socket.prototype, 'emitWithAck').mockImplementationOnce(async function (...event) {
    await emitWithAck.apply(this, event);
    throw new Error('operation has timed out');
  });
}

test('ten messages sent offline, one on reconnecting and a dropped acknowledgement make eleven, in order', async () => {
  const { rita, marta, thread } = await aDirectThread();
  const phone = await aPhoneIn('Marta Oliveira', rita);
  await phone.goOffline();
  await write(...numbered(10));
  dropNextAcknowledgement();

  await phone.goOnline();
  await write('Message 11');

  await expectNoText('Pending');
  expect(bodiesOf(await messagesIn(marta, thread))).toEqual(numbered(11));
  expect(textsInThread()).toEqual(numbered(11));
});

test('120 messages missed while away leave no gap', async () => {
  const { rita, marta, thread } = await aDirectThread();
  await say(marta, thread, 'Before');
  const phone = await aPhoneIn('Marta Oliveira', rita);
  await expectText('Before');
  await phone.goOffline();
  await say(marta, thread, ...numbered(120));

  await phone.goOnline();
  await waitFor(() => expect(textsInThread()).toContain('Message 120'));
  await scrollToFirstMessage();

  expect(textsInThread()).toEqual(['Before', ...numbered(120)]);
});

test('a reader of ten writers at once skips none', async () => {
  const { edition, rita, general } = await aSharedChannel();
  const writers = await Promise.all(numbered(10).map(() => anAttendee(edition)));
  await aPhoneIn('General', rita);

  await Promise.all(writers.map((writer) => say(writer, general, ...numbered(6, writer.id))));

  const posted = bodiesOf(await messagesIn(rita, general));
  await waitFor(() => expect(textsInThread().at(-1)).toBe(posted.at(-1)));
  await scrollToFirstMessage();
  expect(textsInThread()).toEqual(posted);
});

test('the last 50 messages of a thread that was never opened are there offline', async () => {
  const { rita, marta, thread } = await aDirectThread();
  await say(marta, thread, ...numbered(60));
  const phone = aPhoneOf(rita);
  await phone.open();
  await waitFor(() => expect(phone.savedText()).toContain('Message 11'));

  await phone.goOffline();
  await phone.restart();
  await openThread('Marta Oliveira');

  expect(textsInThread()).toEqual(numbered(60).slice(10));
});

describe('a saved post, after a change made while the phone was offline,', () => {
  async function changeWhileOffline(change) {
    const scene = await aSharedChannel();
    const messageId = await say(scene.marta, scene.general, 'Buy pallets');
    const phone = await aPhoneIn('General', scene.rita);
    await expectText('Buy pallets');
    await phone.goOffline();
    await change({ ...scene, messageId });
    await phone.goOnline();
    return { ...scene, phone };
  }

  test('is erased from the phone if an organizer removed it', async () => {
    const { phone } = await changeWhileOffline(({ edition, messageId }) =>
      edition.organizer.delete(`${edition.path}/messages/${messageId}`),
    );

    await expectText('Removed by an organizer');
    await phone.quit();
    expect(phone.savedText()).not.toContain('Buy pallets');
  });

  test("carries its sender's new name", async () => {
    await changeWhileOffline(({ marta }) => marta.patch('/me').send({ name: 'Marta Costa' }));

    await expectText('Marta Costa');
  });

  test('is gone if its sender blocked the reader', async () => {
    await changeWhileOffline(({ rita, marta }) => marta.put(`/blocks/${rita.id}`));

    await expectNoText('Buy pallets');
  });

  test('comes back when its sender unblocks the reader', async () => {
    const { rita, marta } = await changeWhileOffline((pair) =>
      pair.marta.put(`/blocks/${pair.rita.id}`),
    );
    await expectNoText('Buy pallets');

    await marta.delete(`/blocks/${rita.id}`);

    await expectText('Buy pallets');
  });
});
