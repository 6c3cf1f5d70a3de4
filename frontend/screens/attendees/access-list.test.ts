import { screen, waitFor } from '@testing-library/react-native';
import { expectNoText, expectText, tap, type } from '@wellmet/test/app/actions';
import { aDoorPhone } from '@wellmet/test/app/door';
import { aDoor, allow, badgeOf } from '@wellmet/test/builders/door';
import { aSession } from '@wellmet/test/builders/programme';

async function anOpenAccessList() {
  const { edition, rita } = await aDoor();
  const session = await aSession(edition, { title: 'Board meeting', restricted: true });
  const phone = await aDoorPhone(edition);
  await tap('Manage', /Board meeting/, 'Allowed attendees');
  await expectText('Rita Duarte');
  return { edition, rita, session, phone };
}

test('someone who is found and ticked may enter', async () => {
  const { edition, rita, session } = await anOpenAccessList();
  await type('Search name, company or e-mail', 'rita');
  await expectNoText('Olga Organizer');

  await tap('Rita Duarte');

  await waitFor(async () =>
    expect((await badgeOf(rita, edition)).allowedSessionIds).toEqual([session.id]),
  );
});

test('"On the list" shows only those who may enter', async () => {
  const { edition, rita, session } = await anOpenAccessList();
  await allow(edition, session.id, rita.attendeeId);

  await tap('On the list');

  await expectText('Rita Duarte');
  await expectNoText('Olga Organizer');
});

test('unticking the last person says that nobody gets in', async () => {
  const { edition, rita, session } = await anOpenAccessList();
  await allow(edition, session.id, rita.attendeeId);
  await expectText('1 person can get in.');
  await screen.findByRole('checkbox', { checked: true });

  await tap('Rita Duarte');

  await expectText('Nobody is on the list, so nobody gets in.');
});

test('a tick made offline waits, and does not claim to be in force', async () => {
  const { phone } = await anOpenAccessList();
  await phone.goOffline();

  await tap('Rita Duarte');

  expect(screen.getByRole('checkbox', { name: /^Waiting to send/ })).not.toBeChecked();
});
