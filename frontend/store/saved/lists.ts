import type { List } from '@wellmet/contract/fields';
import type { Person, PersonItem } from '@wellmet/contract/people';

export function withoutPerson<Item extends PersonItem>(
  list: List<Item>,
  person: Person,
): List<Item> {
  return { items: list.items.filter((item) => item.person.id !== person.id) };
}

/** Puts the item first, in place of any other about the same person. */
export function withPerson<Item extends PersonItem>(
  list: List<Item>,
  item: Item | undefined,
): List<Item> {
  return item ? { items: [item, ...withoutPerson(list, item.person).items] } : list;
}

export function withoutId<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

/** Replaces the item that has the same id, or else adds it at the end. */
export function withItem<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  const isKnown = items.some(({ id }) => id === item.id);
  return isKnown ? items.map((known) => (known.id === item.id ? item : known)) : [...items, item];
}
