import { expectText, switchToOrganizerSide, tap, type } from '@wellmet/test/app/actions';
import { openThread } from '@wellmet/test/app/chat-actions';
import { aPhoneOf } from '@wellmet/test/app/phone';
import { aDirectThread, messagesIn, reportsOf, say } from '@wellmet/test/builders/chat';

/** The organizer has Reports open, with Rita's report of a message from Marta. */
async function anOpenReport() {
  const scene = await aDirectThread();
  const messageId = await say(scene.marta, scene.thread, 'Buy pallets');
  await scene.rita.post('/reports').send({ userId: scene.marta.id, messageId });
  const phone = aPhoneOf(scene.edition.organizer);
  await phone.open();
  await switchToOrganizerSide();
  await tap('Attendees', /1 open report/);
  await expectText('Buy pallets');
  return { ...scene, phone };
}

test('a reported message reaches the organizers, with the note', async () => {
  const { edition, rita, marta, thread } = await aDirectThread();
  await say(marta, thread, 'Buy pallets');
  await aPhoneOf(rita).open();
  await openThread('Marta Oliveira');

  await tap(/^Buy pallets/, 'Report message');
  await type('What happened? (optional)', 'Spam');
  await tap('Send report');

  await expectText('Report sent. Thank you.');
  expect(await reportsOf(edition)).toMatchObject([
    { note: 'Spam', message: { body: 'Buy pallets' } },
  ]);
});

test("with no event open, a contact can be reported and the operator's address shows", async () => {
  const { edition, rita } = await aDirectThread();
  await aPhoneOf(rita).launch();

  await tap('Contacts', /^Marta Oliveira/, 'More actions', 'Report to the organizers');
  await expectText(/hello@wellmet.example/);
  await tap('Send report');

  await expectText('Report sent. Thank you.');
  expect(await reportsOf(edition)).toMatchObject([{ reported: { name: 'Marta Oliveira' } }]);
});

test('an organizer removes a reported message, which closes the report', async () => {
  const { rita, thread } = await anOpenReport();

  await tap('Remove message: Marta Oliveira', 'Remove message');

  await expectText('No open reports');
  expect(await messagesIn(rita, thread)).toMatchObject([{ removed: true }]);
});

test('a decision made offline says that it is waiting', async () => {
  const { phone } = await anOpenReport();
  await phone.goOffline();

  await tap('Remove member: Marta Oliveira', 'Remove member');

  await expectText('Waiting to send');
});
