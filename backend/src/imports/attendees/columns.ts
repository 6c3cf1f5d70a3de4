import type { Columns, ImportField } from '@wellmet/contract/imports';
import { guessColumns, highest } from '../files/header.ts';
import { holdsAddress } from '../files/lines.ts';
import { columnIndexesOf, valuesIn, type Table } from '../files/table.ts';

const PERSON = {
  email: ['e-mail', 'e-mail address', 'work e-mail', 'mail', 'E-Mail-Adresse', 'courriel'],
  name: ['full name', 'name', 'nom', 'nome', 'nombre'],
  firstName: [
    'first name',
    'given name',
    'name: given name',
    'forename',
    'first',
    'Vorname',
    'prénom',
  ],
  lastName: [
    'last name',
    'family name',
    'name: family name',
    'surname',
    'last',
    'Nachname',
    'apelido',
    'apellidos',
  ],
  company: [
    'company',
    'company name',
    'organization',
    'organisation',
    'affiliation',
    'employer',
    'Firma',
    'société',
    'empresa',
  ],
};

// Ticket shops list the buyer too, often under a bare "Email". These mark the attendee's columns.
const ATTENDEE_PREFIXES = [
  'attendee',
  'participant',
  'guest',
  'delegate',
  'ticket holder',
  'ticket',
];

function attendees(headings: string[]): string[] {
  return (
    ATTENDEE_PREFIXES.flatMap((prefix) => headings.map((heading) => `${prefix} ${heading}`))
      // That is the kind of ticket, such as "Early bird".
      .filter((heading) => heading !== 'ticket name')
  );
}

const OWN_NAME = {
  name: attendees(PERSON.name),
  firstName: attendees(PERSON.firstName),
  lastName: attendees(PERSON.lastName),
};

export const ATTENDEE_HEADINGS: Record<ImportField<'attendees'>, string[]> = {
  email: [...attendees(PERSON.email), ...PERSON.email],
  name: [...OWN_NAME.name, ...PERSON.name, 'attendee', 'participant'],
  firstName: [...OWN_NAME.firstName, ...PERSON.firstName],
  lastName: [...OWN_NAME.lastName, ...PERSON.lastName],
  company: [...attendees(PERSON.company), ...PERSON.company],
  status: [
    ...attendees(['status']),
    'approval status',
    'registration status',
    'RSVP status',
    'status',
    'RSVP',
    'attending',
    'order status',
  ],
  cancelled: ['void status', 'voided', 'void', 'cancelled', 'canceled'],
};

function columnWithMostAddresses(table: Table): number | undefined {
  return highest(
    columnIndexesOf(table),
    (column) => new Set(valuesIn(table, column).filter(holdsAddress)).size,
  );
}

export function guessAttendeeColumns(table: Table): Columns {
  const columns = guessColumns(table.header, ATTENDEE_HEADINGS);

  // Beside a name that is marked as the attendee's, an unmarked one is the buyer's.
  const ownName = guessColumns(table.header, OWN_NAME);
  if (Object.keys(ownName).length > 0) {
    Object.assign(columns, { name: null, firstName: null, lastName: null }, ownName);
  }

  return { ...columns, email: columns.email ?? columnWithMostAddresses(table) };
}
