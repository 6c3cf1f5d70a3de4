import type { ReactNode } from 'react';
import { WaitingTag } from '@/components/shell/waiting-tag';
import { useAppSelector } from '@/hooks/use-store';
import type { Editable } from '@/store/api/item-edits';
import { selectIsWaiting } from '@/store/selectors/manage';
import type { ItemWrites } from '@/store/writes/item-writes';

interface Props<Item> {
  writes: ItemWrites<Item>;
  id: string;
}

/** Says so while an edit to this item has not reached the server. */
export function WaitingEdit<Item extends Editable>({ writes, id }: Props<Item>): ReactNode {
  const isWaiting = useAppSelector((state) => selectIsWaiting(state, writes, id));
  return isWaiting && <WaitingTag />;
}
