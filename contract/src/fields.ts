import { z } from 'zod';

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** Text that a person typed: trimmed, in NFC, with one kind of line break. */
export function text(max: number): z.ZodString {
  return z
    .string('Enter some text.')
    .trim()
    .normalize('NFC')
    .overwrite((value) => value.replace(/\r\n?/g, '\n'))
    .max(max, `Use at most ${max} characters.`)
    .refine((value) => !UNSTORABLE.test(value), 'Remove the NUL or broken character.');
}

export function requiredText(max: number): z.ZodString {
  return text(max).min(1, 'Fill this in.');
}

export const id = z.guid('This is not a valid id.').toLowerCase();

export const email = z
  .string('Enter an e-mail address.')
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters.')
  .pipe(z.email('Enter an e-mail address like you@company.com.'));

function isInKnownCentury(isoDate: string): boolean {
  return isoDate >= '1970' && isoDate < '2200';
}

export const date = z.iso
  .date('Use a date written as YYYY-MM-DD.')
  .refine(isInKnownCentury, 'Use a year from 1970 to 2199.');

export const instant = z.iso
  .datetime({ offset: true, error: 'Use an ISO 8601 time, such as 2027-03-09T09:30:00Z.' })
  .refine(isInKnownCentury, 'Use a year from 1970 to 2199.')
  .transform((value) => new Date(value).toISOString());

export interface List<Item> {
  items: Item[];
}

export interface Page<Item> extends List<Item> {
  nextCursor: string | null;
}

export const pageQuery = z.object({ cursor: text(2000).optional() });

export const searchQuery = pageQuery.extend({ q: text(200).default('') });
