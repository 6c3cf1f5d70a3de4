import { t } from 'i18next';
import type { ItemEdit, ItemSave } from '../api/item-edits';
import type { Mutation } from '../api/through';
import { queuedWrite, type Write } from '../outbox/write';

/** An organizer's edits to one kind of item. They are in force once the server has them. */
export interface ItemWrites<Item> {
  save: Write<ItemSave<Item>, Item>;
  remove: Write<ItemEdit<Item>, null>;
}

interface Options<Item> {
  /** Part of each write's `kind`. */
  noun: string;
  save: Mutation<ItemSave<Item>, Item>;
  remove: Mutation<ItemEdit<Item>, null>;
  describe: (item: Item) => { name: string; text?: string };
}

export function itemWrites<Item>({
  noun,
  save,
  remove,
  describe,
}: Options<Item>): ItemWrites<Item> {
  return {
    save: queuedWrite({
      kind: `save${noun}`,
      endpoint: save,
      describe({ item, changes }) {
        const { name, text } = describe(item);
        return { title: t(changes ? 'manage.unsent.edit' : 'manage.unsent.add', { name }), text };
      },
    }),
    remove: queuedWrite({
      kind: `delete${noun}`,
      endpoint: remove,
      describe: ({ item }) => ({ title: t('manage.unsent.delete', { name: describe(item).name }) }),
    }),
  };
}
