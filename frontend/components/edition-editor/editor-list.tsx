import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { List } from '@/components/shell/list';
import { PageHeader } from '@/components/shell/page-header';
import { Screen } from '@/components/shell/screen';
import { CardSlice } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import type { Named } from '@/hooks/use-name-draft';
import type { Source } from '@/hooks/use-saved-copy';
import type { ItemWrites } from '@/store/writes/item-writes';
import { WaitingEdit } from './waiting-edit';

interface Props<Item> {
  title: string;
  source: Source;
  items: Item[];
  writes: ItemWrites<Item>;
  rowOf: (item: Item) => Omit<ComponentProps<typeof ListRow>, 'title'>;
  empty: ReactElement;
  /** The way to add one, above the list. */
  children: ReactNode;
}

/** The screen that lists an edition's topics, tracks, rooms or sponsors for its organizers. */
export function EditorList<Item extends Named>(props: Props<Item>): ReactNode {
  const { title, source, items, writes, rowOf, empty, children } = props;
  return (
    <Screen title={title}>
      <PageHeader>{children}</PageHeader>
      <List
        source={source}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === items.length - 1}>
            <ListRow title={item.name} {...rowOf(item)}>
              <WaitingEdit writes={writes} id={item.id} />
            </ListRow>
          </CardSlice>
        )}
        empty={empty}
      />
    </Screen>
  );
}
