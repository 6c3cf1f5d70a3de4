import type { NavigatorScreenParams, StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PushHost } from '@/components/push/push-host';
import { EditionBar } from '@/components/shell/edition-bar';
import { OfflineBar } from '@/components/shell/offline-bar';
import { Column } from '@/components/ui/layout';
import { useAppSelector } from '@/hooks/use-store';
import { MyEventsScreen } from '@/screens/editions/my-events-screen';
import { selectOpenEdition } from '@/store/saved/editions';
import { Tabs, type TabParams } from './tabs';

type Props = StaticScreenProps<NavigatorScreenParams<TabParams> | undefined>;

/** The bottom of the stack: the open edition's tabs, or My events while none is open. */
export function Home(_props: Props): ReactNode {
  const editionId = useAppSelector((state) => selectOpenEdition(state)?.id);

  return (
    <>
      {editionId ? (
        // The key drops one edition's filters and scroll positions when another is opened.
        <Column fill key={editionId}>
          <EditionBar />
          <OfflineBar />
          <Tabs />
        </Column>
      ) : (
        <MyEventsScreen />
      )}
      <PushHost />
    </>
  );
}
