import { email } from '@wellmet/contract/fields';
import { MAX_IMPORTED_ATTENDEES, type Columns } from '@wellmet/contract/imports';
import { invitee, type Invitee } from '@wellmet/contract/invitations';
import { guessColumns } from '../files/header.ts';
import { holdsAddress, tidyCell } from '../files/lines.ts';
import type { OpenFile } from '../files/open-file.ts';
import {
  entriesOf,
  layoutOf,
  readTable,
  valuesIn,
  warnOfChoices,
  type Cells,
  type Table,
} from '../files/table.ts';
import {
  readEntries,
  refuseFile,
  refuseIfOver,
  Skip,
  type Entry,
  type Reading,
  type Upload,
} from '../reading.ts';
import { oneLine, quoted } from '../wording.ts';
import { addressListEntries, peopleIn } from './addresses.ts';
import { ATTENDEE_HEADINGS, guessAttendeeColumns } from './columns.ts';
import { skipIfNotComing, warnOfUnclear } from './statuses.ts';

function nameOf({ name = '', firstName = '', lastName = '' }: Cells): string {
  // Beside only a first or only a last name, "Name" can be the other half.
  const isWhole = (firstName && lastName) || name.includes(firstName || lastName);
  return oneLine(name && isWhole ? name : `${firstName} ${name} ${lastName}`);
}

function personOf(cells: Cells): Invitee {
  skipIfNotComing(cells);
  const { email = '', company = '' } = cells;
  const [named, ...others] = /<|mailto:/i.test(email) ? peopleIn(email) : [];
  const person = named && others.length === 0 ? named : { email, name: '' };
  return { email: person.email, name: nameOf(cells) || person.name, company: oneLine(company) };
}

function readPeople(entries: Entry<Invitee>[]): Reading<Invitee> {
  refuseIfOver(MAX_IMPORTED_ATTENDEES, 'attendee', entries.length);
  const firstRows = new Map<string, number>();

  return readEntries(entries, (draft, row) => {
    if (!draft.email) throw new Skip('There is no e-mail address.');
    if (!email.safeParse(draft.email).success) {
      throw new Skip(`${quoted(draft.email)} is not an e-mail address.`);
    }
    const person = invitee.parse(draft);
    const firstRow = firstRows.get(person.email);
    if (firstRow) throw new Skip(`It repeats the address in row ${firstRow}.`);
    firstRows.set(person.email, row);
    return person;
  });
}

function warnOfGuessedAddresses({ header }: Table, columns: Columns): string[] {
  const heading = header[columns.email ?? -1];
  if (!heading || 'email' in guessColumns(header, ATTENDEE_HEADINGS)) return [];
  return [`The addresses come from ${quoted(heading)}. Check that they are the attendees’ own.`];
}

function readSheet(table: Table, corrections: Columns = {}): Reading<Invitee> {
  const columns = { ...guessAttendeeColumns(table), ...corrections };
  const titleOf = (cells: Cells): string | undefined => nameOf(cells) || cells.email;
  return {
    ...readPeople(entriesOf(table, columns, { titleOf, read: personOf })),
    layout: layoutOf(table, columns),
    warnings: [
      ...warnOfChoices(table, columns),
      ...('email' in corrections ? [] : warnOfGuessedAddresses(table, columns)),
      ...warnOfUnclear(valuesIn(table, columns.status)),
    ],
  };
}

/** Whether text is addresses and little else, as when it is pasted from a mail program. */
function isAddressList({ header, lines }: Table): boolean {
  if ('email' in guessColumns(header, ATTENDEE_HEADINGS)) return false;
  const filled = lines.flatMap(({ cells }) => cells.filter(Boolean));
  if (filled.every(holdsAddress) || filled.length === lines.length) return true;
  if (header.length > 0) return false;

  // Rows with no header are still a sheet if one column holds all their addresses, and no names.
  const addresses = lines.flatMap(({ cells }) =>
    cells.flatMap((cell, column) => (holdsAddress(cell) ? [{ cell, column }] : [])),
  );
  return addresses.some(
    ({ cell, column }) => column !== addresses[0]?.column || /[\s,;<]/.test(cell),
  );
}

export async function readAttendees(file: OpenFile, upload: Upload): Promise<Reading<Invitee>> {
  if (file.format === 'calendar' || file.format === 'json') {
    refuseFile('That is a calendar or a JSON file. Attendees come from a CSV or XLSX file.');
  }

  const table = await readTable(file, {
    headings: ATTENDEE_HEADINGS,
    maxRows: MAX_IMPORTED_ATTENDEES,
    sheet: upload.sheet,
  });
  if (table.lines.length === 0) refuseFile('There is a header, but no attendees under it.');
  if (!table.lines.some(({ cells }) => cells.some(holdsAddress))) {
    refuseFile(
      'No e-mail addresses were found, and invitations need them. Some services, such as Meetup, export no e-mail column.',
    );
  }

  return file.format === 'workbook' || !isAddressList(table)
    ? readSheet(table, upload.columns)
    : readPeople(addressListEntries(file.text.split('\n').map(tidyCell)));
}
