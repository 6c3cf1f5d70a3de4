import type { Invitee } from '@wellmet/contract/invitations';
import addressparser from 'nodemailer/lib/addressparser';
import { holdsAddress } from '../files/lines.ts';
import type { Entry } from '../reading.ts';

const BULLET_OR_MAILTO = /^(\d+[.)]|[-*•])\s+|mailto:/gi;

// A mail header needs commas, but people also put only a space between two addresses.
const SPACE_BETWEEN_ADDRESSES = /(@[^\s,;@]+)\s+(?=[^\s@<]+@)/g;

/** Reads text as a mail program reads its To field: `Ana Reis <ana@example.com>; bo@example.com`. */
export function peopleIn(text: string): Invitee[] {
  const list = text.replace(BULLET_OR_MAILTO, '').replace(SPACE_BETWEEN_ADDRESSES, '$1,');
  return addressparser(list, { flatten: true }).map(({ name, address }) => {
    // By an old rule of mail, the parser would make "Dr. bo@example.com" into another address.
    const isAsWritten = address && list.includes(address);
    if (!isAsWritten) return { email: address ? text : name, name: '', company: '' };
    return { email: address, name: holdsAddress(name) ? '' : name, company: '' };
  });
}

export function addressListEntries(lines: string[]): Entry<Invitee>[] {
  return lines.flatMap((line, index) =>
    peopleIn(line).map((person) => ({
      row: index + 1,
      title: person.name || person.email,
      read: () => person,
    })),
  );
}
