import { waitFor } from '@testing-library/react-native';
import { control, expectNoText, expectText, tap, type } from '@wellmet/test/app/actions';
import { startEachTestInJanuary } from '@wellmet/test/app/clock';
import { openManage } from '@wellmet/test/app/programme';
import { anAttendee, anEdition } from '@wellmet/test/builders/editions';
import { connect } from '@wellmet/test/builders/networking';
import { AN_IMAGE, aSession } from '@wellmet/test/builders/programme';

startEachTestInJanuary();

describe('details', () => {
  test('renaming the edition renames its heading in Contacts', async () => {
    const edition = await anEdition();
    await connect(await anAttendee(edition), edition.organizer, edition);
    await openManage(edition);
    await tap('Edition', /Event details/);

    await type('Event name', 'Freight Week');
    await tap('Save', 'Freight Week. Open My events', 'Contacts');

    await expectText('Sam Sample');
    await expectText('Freight Week');
  });

  test('correcting the zone keeps a 10:00 session at 10:00', async () => {
    const edition = await anEdition();
    await aSession(edition);
    const phone = await openManage(edition);
    await tap('Edition', /Event details/, /^Time zone:/);

    await type('Search', 'Asia/Tokyo');
    await tap(/Tokyo/, 'Save');

    await waitFor(() => expect(phone.savedText()).toContain('2027-03-09T01:00:00.000Z'));
    await tap('Sessions');
    await expectText('10:00');
  });

  test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'in %s no date slips a day',
    async (timezone) => {
      await openManage(
        await anEdition({ timezone, startDate: '2027-03-09', endDate: '2027-03-11' }),
      );
      await tap('Edition', /Event details/);

      await type('City', 'Atoll');
      await tap('Save');

      await expectText('9–11 Mar 2027 · Atoll');
    },
  );
});

describe('the invite code', () => {
  test('that replaces the old one is what gets shared', async () => {
    const edition = await anEdition();
    const phone = await openManage(edition);

    await tap('Edition', 'Replace', 'Replace code');
    await expectNoText('Replace the invite code?');
    await tap('Share code');

    const [{ inviteCode }] = (await edition.organizer.get('/editions')).body.items;
    expect(inviteCode).not.toBe(edition.inviteCode);
    expect(phone.files.shared[0].text).toContain(inviteCode);
  });

  test('cannot be replaced offline', async () => {
    const phone = await openManage(await anEdition());
    await phone.goOffline();

    await tap('Edition', 'Replace', 'Replace code');

    await expectText(/This needs a connection/);
  });
});

describe('topics', () => {
  test('one can be added and then renamed', async () => {
    const edition = await anEdition({ topics: [] });
    await openManage(edition);
    await tap('Edition', /Topics/);

    await type('Topics', 'Prots');
    await tap('Add topic', /^Prots/);
    await type('Name', 'Ports');
    await tap('Save');

    await waitFor(async () =>
      expect((await edition.organizer.get('/editions')).body.items[0].topics).toEqual(['Ports']),
    );
  });

  test('deleting one first says how many people have declared it by now', async () => {
    const edition = await anEdition();
    await openManage(edition);
    await tap('Edition', /Topics/);
    await expectText('Logistics');
    await anAttendee(edition, { offers: ['Logistics'] });
    await anAttendee(edition, { seeks: ['Logistics'] });

    await tap(/^Logistics/, 'Delete topic');

    await expectText(/^2 people have declared it, and will lose/);
  });
});

describe('a new sponsor', () => {
  async function startNewSponsor() {
    const phone = await openManage(await anEdition());
    await tap('Edition', /Sponsors/, 'Add sponsor');
    await type('Name', 'Verde');
    return phone;
  }

  test('takes a logo once it is saved', async () => {
    const phone = await startNewSponsor();
    phone.files.offer('logo.png', AN_IMAGE);

    await tap('Save', 'Choose logo');

    expect(await control('Remove logo')).toBeOnTheScreen();
  });

  test('needs a link that is http or https', async () => {
    await startNewSponsor();

    await type('Website', 'tel:112');
    await tap('Save');

    await expectText(/starts with https/);
  });
});
