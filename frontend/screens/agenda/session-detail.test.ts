import { expectNoText, expectText, tap } from '@wellmet/test/app/actions';
import { startEachTestInJanuary } from '@wellmet/test/app/clock';
import { during, openAgenda } from '@wellmet/test/app/programme';
import { allow, attendeeIdOf } from '@wellmet/test/builders/door';
import { anEdition } from '@wellmet/test/builders/editions';
import { aSession } from '@wellmet/test/builders/programme';

startEachTestInJanuary();

test('it shows the description and each speaker', async () => {
  const edition = await anEdition();
  await aSession(edition, {
    description: 'What changed this year.',
    speakers: ['Ana Reis', 'Bo Li'],
  });
  await openAgenda(edition);

  await tap(/^Opening keynote/);

  for (const text of ['What changed this year.', 'Ana Reis', 'Bo Li']) await expectText(text);
});

test('it names the saved session that overlaps, and not the one that follows', async () => {
  const edition = await anEdition();
  await aSession(edition, { title: 'First', ...during('10:00', '11:00') });
  await aSession(edition, { title: 'Second', ...during('10:30', '11:00') });
  await aSession(edition, { title: 'Third', ...during('11:00', '12:00') });
  await openAgenda(edition);
  await tap('Add Second to my schedule', 'Add Third to my schedule');

  await tap(/^First/);

  await expectText('Clashes with your schedule');
  await expectText('Second');
  await expectNoText('Third');
});

describe('a restricted session', () => {
  async function openRestricted() {
    const edition = await anEdition();
    const session = await aSession(edition, { restricted: true });
    const { attendee } = await openAgenda(edition);
    await tap(/^Opening keynote/);
    return { edition, session, attendee };
  }

  test('says when I am not on its list', async () => {
    await openRestricted();

    await expectText(/You are not on the list/);
  });

  test('says when I am on its list', async () => {
    const { edition, session, attendee } = await openRestricted();

    await allow(edition, session.id, await attendeeIdOf(attendee, edition));

    await expectText(/You are on the list/);
  });
});

test('a session that is deleted while it is open says so', async () => {
  const edition = await anEdition();
  const session = await aSession(edition);
  await openAgenda(edition);
  await tap(/^Opening keynote/);

  await edition.organizer.delete(`${edition.path}/sessions/${session.id}`);

  await expectText('This session is no longer on the agenda');
});
