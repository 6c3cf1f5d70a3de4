import type { Call } from './call-server';

/** A session, room, track, sponsor or topic: what organizers add, change and delete. */
export interface Editable {
  id: string;
}

export interface ItemEdit<Item> {
  editionId: string;
  item: Item;
}

export interface ItemSave<Item> extends ItemEdit<Item> {
  /** Absent for a new item. Only these are sent, so another organizer's edits are not undone. */
  changes?: Partial<Item>;
  /** The edition's zone at the time of the edit. It may be corrected before this is sent. */
  enteredInZone: string;
}

export function changesBetween<Fields extends object>(
  before: Fields,
  after: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const key in after) {
    if (JSON.stringify(after[key]) !== JSON.stringify(before[key])) changes[key] = after[key];
  }
  return changes;
}

export function saveTo(collection: string): (save: ItemSave<Editable>) => Call {
  return ({ editionId, item, changes }) => {
    const path = `/editions/${editionId}/${collection}`;
    return changes
      ? { method: 'PATCH', path: `${path}/${item.id}`, body: changes }
      : { method: 'POST', path, body: item };
  };
}

export function deleteFrom(collection: string): (edit: ItemEdit<Editable>) => Call {
  return ({ editionId, item }) => ({
    method: 'DELETE',
    path: `/editions/${editionId}/${collection}/${item.id}`,
  });
}
