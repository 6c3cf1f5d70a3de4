import type { Contact } from '@wellmet/contract/contacts';
import { toCsv } from '@wellmet/contract/csv';
import { t } from 'i18next';
import { VCard } from 'vcard-creator';
import { datesAndCityOf, joinFacts } from '@/locales/phrases';
import { fileName } from '@/services/file-name';
import type { TextFile } from '@/services/files';

const CSV_COLUMNS = {
  name: ({ person }) => person.name,
  title: ({ person }) => person.title,
  company: ({ person }) => person.company,
  email: ({ email }) => email ?? '',
  event: ({ editionMet }) => editionMet.name,
  date: ({ editionMet }) => editionMet.startDate,
  city: ({ editionMet }) => editionMet.city,
  topics: ({ reasons }) => reasons.map(({ topic }) => topic).join('; '),
  followUp: ({ followUp }) => (followUp ? t('contacts.export.yes') : ''),
  note: ({ note }) => note,
} satisfies Record<string, (contact: Contact) => string>;

function vCardOf({ person, email, editionMet, note }: Contact): string {
  // Address books file a card under its family name. The full name keeps the person's own order.
  const givenNames = person.name.split(' ');
  const familyName = givenNames.length > 1 ? givenNames.pop() : '';
  const met = joinFacts(t('contacts.metAt', { name: editionMet.name }), datesAndCityOf(editionMet));

  const card = new VCard()
    .addFullName(person.name)
    .addName({ familyName, givenName: givenNames.join(' ') })
    .addNote(note ? `${met}\n\n${note}` : met);
  if (person.title) card.addJobtitle(person.title);
  if (person.company) card.addCompany({ name: person.company });
  if (email) card.addEmail({ address: email });
  return card.toString();
}

export function vCardFile(title: string, contacts: Contact[]): TextFile {
  return {
    name: fileName(title, 'vcf'),
    mimeType: 'text/vcard',
    text: contacts.map(vCardOf).join(''),
  };
}

export function csvFile(title: string, contacts: Contact[]): TextFile {
  const columns = Object.keys(CSV_COLUMNS) as (keyof typeof CSV_COLUMNS)[];
  const header = columns.map((column) => t(`contacts.export.columns.${column}`));
  const rows = contacts.map((contact) => columns.map((column) => CSV_COLUMNS[column](contact)));
  return { name: fileName(title, 'csv'), mimeType: 'text/csv', text: toCsv([header, ...rows]) };
}
