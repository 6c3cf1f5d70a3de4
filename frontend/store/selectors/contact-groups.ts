import type { Contact } from '@wellmet/contract/contacts';
import type { EditionSummary } from '@wellmet/contract/editions';
import { compareNames, foldForSearch, hasEveryWord, searchWords } from '@wellmet/contract/search';

export interface ContactGroup {
  edition: EditionSummary;
  contacts: Contact[];
}

export type ContactListRow =
  | { kind: 'heading'; key: string; edition: EditionSummary; count: number }
  | { kind: 'contact'; key: string; contact: Contact; isFirst: boolean; isLast: boolean };

/** Newest edition first, and people by name. Editions that share a name stay apart. */
export function groupByEditionMet(contacts: Contact[]): ContactGroup[] {
  const byName = [...contacts].sort((a, b) => compareNames(a.person.name, b.person.name));
  const groups = new Map<string, ContactGroup>();
  for (const contact of byName) {
    const edition = contact.editionMet;
    const group = groups.get(edition.id) ?? { edition, contacts: [] };
    group.contacts.push(contact);
    groups.set(edition.id, group);
  }
  return [...groups.values()].sort(
    (a, b) => Date.parse(b.edition.startDate) - Date.parse(a.edition.startDate),
  );
}

// Folding is most of a search's cost, so each contact is folded once and not on every keystroke.
const searchTexts = new WeakMap<Contact, string>();

function searchTextOf(contact: Contact): string {
  let text = searchTexts.get(contact);
  if (text === undefined) {
    const { person, editionMet, reasons, note } = contact;
    const topics = reasons.map(({ topic }) => topic);
    const parts = [person.name, person.title, person.company, editionMet.name, ...topics, note];
    text = foldForSearch(parts.join(' '));
    searchTexts.set(contact, text);
  }
  return text;
}

/** The headings and contacts that a search and a filter leave, ready for the list. */
export function listContactRows(
  groups: ContactGroup[],
  query: string,
  passesFilter: (contact: Contact) => boolean,
): ContactListRow[] {
  const words = searchWords(query);
  const isFound = (contact: Contact): boolean =>
    passesFilter(contact) && (words.length === 0 || hasEveryWord(searchTextOf(contact), words));

  return groups.flatMap(({ edition, contacts }): ContactListRow[] => {
    const found = contacts.filter(isFound);
    if (found.length === 0) return [];
    return [
      { kind: 'heading', key: edition.id, edition, count: found.length },
      ...found.map((contact, index) => ({
        kind: 'contact' as const,
        key: contact.person.id,
        contact,
        isFirst: index === 0,
        isLast: index === found.length - 1,
      })),
    ];
  });
}
