import { useNavigation } from '@react-navigation/native';
import type { Editable } from '@/store/api/item-edits';
import type { ItemWrites } from '@/store/writes/item-writes';
import { useDiscardGuard, type DiscardGuard } from './use-discard-guard';
import { useItemWrites } from './use-item-writes';

interface ItemEditor<Item> {
  guard: DiscardGuard;
  /** Queues the save, after which the screen can be left without a question. */
  save: (item: Item) => void;
  /** Queues the deletion and leaves the screen. */
  remove: (item: Item) => void;
}

/** For a screen that edits one item. `before` is left out for a new one. */
export function useItemEditor<Item extends Editable>(
  writes: ItemWrites<Item>,
  before: Item | undefined,
  hasEdits: boolean,
): ItemEditor<Item> {
  const navigation = useNavigation();
  const { save, remove } = useItemWrites(writes);
  const guard = useDiscardGuard(hasEdits);

  return {
    guard,
    save(item) {
      save(item, before);
      guard.release();
    },
    remove(item) {
      remove(item);
      guard.release();
      navigation.goBack();
    },
  };
}
