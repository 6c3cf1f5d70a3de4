import { aWorkbook } from '@wellmet/dev/workbook';
import { inventPerson } from '@wellmet/dev/demo/crowd';
import { createRandom } from '@wellmet/dev/random';
import { anEdition } from '@wellmet/test/builders/editions';
import { importAgenda, lines } from '@wellmet/test/builders/imports';
import { test } from '../phone.ts';

const AGENDA = lines(
  'Title,Date,Time,Room,Speakers',
  'What ports learned from a hard winter,9 March,09:30-10:15,Auditorium,Élise Bernard',
  'Pricing a lane when fuel moves weekly,9 March,10:30-11:15,Room Tejo,Søren Nyborg',
  'Clearing customs in an hour,9 March,11:30-12:15,Room Tejo,Kwame Asante',
  'Closing drinks,11 March,TBD,Terrace,',
);

function ticketSales() {
  const random = createRandom(8);
  const people = Array.from({ length: 48 }, (_, number) => inventPerson(random, number, []));
  return [
    ['Buyer email', 'Attendee name', 'Attendee email', 'Company', 'Status'],
    ...people.map(({ name, email, company }) => [
      'travel@wellmet.example',
      name,
      email,
      company,
      'Paid',
    ]),
    [
      '',
      'Maria da Conceição Albuquerque de Sousa e Vasconcelos Pereira',
      'maria.albuquerque.de.sousa.vasconcelos.wellmet.example',
    ],
    ['', 'Owen Pryce', 'owen@wellmet.example', '', 'Refunded'],
    ['', people[0].name, people[0].email],
  ];
}

async function openImportFrom(phone, tab) {
  const edition = await anEdition();
  await phone.signInWith(edition.organizer.email);
  await phone.tap(/Freight Forum/, 'Profile', 'Organizer side', tab, 'Import');
  return edition;
}

async function choose(phone, name, content) {
  const picker = phone.page.waitForEvent('filechooser');
  await phone.tap(/^(Choose a|Change) file$/);
  await (
    await picker
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

test('importing attendees', async ({ phone }) => {
  await openImportFrom(phone, 'Attendees');
  await phone.shoot('imports-attendees');
  await choose(phone, 'members.csv', lines('Name,RSVP', 'Ana Reis,Yes'));
  await phone.expectText(/No e-mail addresses/);
  await phone.shoot('imports-refused');

  await choose(
    phone,
    'Ticket sales.xlsx',
    aWorkbook({ Tickets: ticketSales(), Notes: [['Final']] }),
  );
  await phone.expectText('attendees to add');
  await phone.shoot('imports-preview');
  await phone.tap(/^Sheet/);
  await phone.shoot('imports-sheets');
  await phone.tap('Close', /^Columns/);
  await phone.shoot('imports-columns');
  await phone.tap(/^E-mail:/);
  await phone.shoot('imports-column-choices');
  await phone.tap(/^Attendee email/, 'Update preview', '3 to skip');
  await phone.page.mouse.wheel(0, 1000);
  await phone.shoot('imports-skipped');

  await phone.page.route('**/imports/attendees?*', async (route) => {
    await phone.shoot('imports-progress');
    await route.continue();
  });
  await phone.tap('Import now');
  await phone.expectText('Import finished');
  await phone.shoot('imports-result');
});

test('pasting addresses', async ({ phone }) => {
  await openImportFrom(phone, 'Attendees');
  await phone.tap('Paste addresses');
  await phone.shoot('imports-paste-empty');
  await phone.type('E-mail addresses', 'Ana Reis <ana@wellmet.example>, bo@wellmet.example');
  await phone.tap('Preview');
  await phone.expectText('attendees to add');
  await phone.shoot('imports-paste-preview');
  await phone.goOffline();
  await phone.tap('Edit list', 'Preview');
  await phone.shoot('imports-paste-offline');
});

test('importing an agenda', async ({ phone }) => {
  const edition = await openImportFrom(phone, 'Manage');
  await phone.shoot('imports-agenda');
  await choose(phone, 'programma.csv', AGENDA.replace('Title', 'Onderwerp'));
  await phone.expectText(/Choose a column/);
  await phone.shoot('imports-agenda-missing-column');
  await choose(phone, 'Programme.csv', AGENDA);
  await phone.expectText('3 to add');
  await phone.shoot('imports-agenda-preview');

  await importAgenda(edition, AGENDA);
  await choose(phone, 'Programme.csv', AGENDA);
  await phone.expectText(/nothing to add/i);
  await phone.shoot('imports-agenda-unchanged');
  const corrected = AGENDA.replace('10:30-11:15', '11:00-11:45').replace(
    'an hour',
    'under an hour',
  );
  await choose(
    phone,
    'Freight Forum programme, corrected after the committee call (final).csv',
    corrected,
  );
  await phone.expectText('sessions to update');
  await phone.shoot('imports-agenda-corrected');
});

test('exporting', async ({ phone }) => {
  await phone.enterAs('Organizer');
  await phone.tap('Profile', 'Organizer side', 'Metrics', 'Export');
  await phone.shoot('imports-export');
  await phone.goOffline();
  await phone.tap('Share CSV file');
  await phone.shoot('imports-export-offline');
});
