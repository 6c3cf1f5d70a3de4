import type { EditionSummary } from '@wellmet/contract/editions';
import { formatDateRange } from './dates';

/** "Head of Supply · Verde Foods", leaving out whatever is missing. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function jobOf({ title, company }: { title: string; company: string }): string {
  return joinFacts(title, company);
}

export function datesAndCityOf(edition: EditionSummary): string {
  return joinFacts(formatDateRange(edition), edition.city);
}

/** What a sentence calls someone: the first word of their name that is not a "Dr." or a "J.". */
export function shortNameOf({ name }: { name: string }): string {
  return name.split(/\s+/).find((word) => !word.endsWith('.')) ?? name;
}
