import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { CardSlice } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SheetFrame } from '@/components/ui/sheet-frame';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useCheckInTime } from '@/hooks/use-check-in-time';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { joinFacts } from '@/locales/phrases';
import { refusalsCleared, type JudgedScan } from '@/store/check-in/scan-log';
import { savedAgenda } from '@/store/saved/agenda';
import { selectScanLog } from '@/store/selectors/check-in';
import { scannedNameOf } from '@/store/writes/check-in';
import { spacing } from '@/styles/tokens';

function RefusedRow({ refused }: { refused: JudgedScan }): ReactNode {
  const { at, sessionId } = refused.scan;
  const { t } = useTranslation();
  const timeOf = useCheckInTime();
  const session = useAppSelector(savedAgenda.select)?.sessions.find(({ id }) => id === sessionId);

  return (
    <ListRow
      title={scannedNameOf(refused)}
      detail={joinFacts(timeOf(at), sessionId ? session?.title : t('checkIn.entrance'))}
    >
      <Tag
        tone="blush"
        icon="close-circle"
        title={t(`checkIn.verdict.${refused.result.verdict}`)}
      />
    </ListRow>
  );
}

/** Tells the organizer of offline scans that the server refused, until they clear the list. */
export function RefusedScans(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const editionId = useOpenEdition().id;
  const refused = useAppSelector((state) => selectScanLog(state).refused);
  const [isOpen, setIsOpen] = useState(false);

  function clear(): void {
    setIsOpen(false);
    dispatch(refusalsCleared(editionId));
  }

  if (refused.length === 0) return null;
  return (
    <>
      <Notice
        tone="blush"
        icon="alert-circle"
        text={t('checkIn.refused.notice', { count: refused.length })}
        action={{ title: t('checkIn.refused.review'), onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <SheetFrame
          tall
          title={t('checkIn.refused.title')}
          footer={<Button variant="secondary" title={t('checkIn.refused.clear')} onPress={clear} />}
          onClose={() => setIsOpen(false)}
        >
          <FlashList
            data={refused}
            keyExtractor={({ scan }) => scan.id}
            ListHeaderComponent={<Text style={styles.intro}>{t('checkIn.refused.text')}</Text>}
            renderItem={({ item, index }) => (
              <CardSlice isFirst={index === 0} isLast={index === refused.length - 1}>
                <RefusedRow refused={item} />
              </CardSlice>
            )}
            contentContainerStyle={styles.list}
          />
        </SheetFrame>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  intro: { paddingBottom: spacing.md },
});
