import { changesBetween, type Editable } from '@/store/api/item-edits';
import type { ItemWrites } from '@/store/writes/item-writes';
import { useOpenEdition } from './use-open-edition';
import { useAppDispatch } from './use-store';

interface ItemActions<Item> {
  /** `before` is the item as its editor opened it, and is left out for a new one. */
  save: (item: Item, before?: Item) => void;
  remove: (item: Item) => void;
}

/** Queues an organizer's edits to the open edition. */
export function useItemWrites<Item extends Editable>(writes: ItemWrites<Item>): ItemActions<Item> {
  const dispatch = useAppDispatch();
  const { id: editionId, timezone } = useOpenEdition();

  return {
    save(item, before) {
      const changes = before && changesBetween(before, item);
      if (changes && Object.keys(changes).length === 0) return;
      dispatch(writes.save.queue({ editionId, item, changes, enteredInZone: timezone }));
    },
    remove(item) {
      dispatch(writes.remove.queue({ editionId, item }));
    },
  };
}
