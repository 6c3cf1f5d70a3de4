import { aFakeContact, aFakePerson } from '@wellmet/test/app/fake-data';
import ICAL from 'ical.js';
import '@/locales/i18n';
import { csvFile, vCardFile } from './contact-files';

const NOTE = `${'Needs a quote for Évora, São Paulo and 北京. '.repeat(9)}\nEND:VCARD is only text here \\o/`;

const zoe = aFakeContact({
  person: aFakePerson({ name: "Zoë O'Neil", title: '=1+1', company: 'Acme; Labs, Inc.' }),
  note: NOTE,
});

const readBack = (contact, property) =>
  ICAL.Component.fromString(vCardFile('Contacts', [contact]).text).getFirstPropertyValue(property);

test.each([
  ['fn', "Zoë O'Neil"],
  ['org', 'Acme; Labs, Inc.'],
  ['note', `Met at Freight Forum · 9–11 Mar 2027 · Lisbon\n\n${NOTE}`],
])("a vCard's %s comes back whole through another parser", (property, value) => {
  expect(readBack(zoe, property)).toBe(value);
});

test.each(['zoe@example.com', null])('a vCard has the address that is shared: %s', (email) => {
  expect(readBack({ ...zoe, email }, 'email')).toBe(email);
});

test('several contacts make one file with a card each', () => {
  const cards = ICAL.parse(vCardFile('Contacts', [zoe, aFakeContact()]).text);

  expect(cards.map(([kind]) => kind)).toEqual(['vcard', 'vcard']);
});

test('a CSV row keeps accents and notes, and its formula stays text', () => {
  expect(csvFile('Contacts', [zoe]).text).toBe(
    '\uFEFFName,Job title,Company,E-mail,Met at,Event date,City,Topics,Follow up,Note\r\n' +
      `Zoë O'Neil,"'=1+1","Acme; Labs, Inc.",,Freight Forum,2027-03-09,Lisbon,,,"${NOTE}"`,
  );
});

test('a name cannot steer where its file is written', () => {
  expect(vCardFile('../../Zoë', [zoe]).name).toBe('zoe.vcf');
});
