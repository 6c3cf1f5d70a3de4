import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { SheetFrame } from '@/components/ui/sheet-frame';
import { EmptyState } from '@/components/ui/states';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { writeOfKind } from '@/store/features';
import { selectUnsent, writeDiscarded, writesRetried, type OutboxItem } from '@/store/outbox/slice';
import { spacing } from '@/styles/tokens';
import { WaitingTag } from './waiting-tag';

function UnsentCard({ item }: { item: OutboxItem }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { title, text } = writeOfKind(item.kind).describe(item.input);

  return (
    <Card style={styles.card}>
      <Text preset="bodyStrong">{title}</Text>
      {Boolean(text) && (
        <Text color="muted" selectable>
          {text}
        </Text>
      )}
      {item.failure ? (
        <>
          <Tag tone="blush" icon="alert-circle" title={item.failure} />
          <Row wrap>
            <Button
              grow
              title={t('common.tryAgain')}
              onPress={() => dispatch(writesRetried([item.id]))}
            />
            <Button
              grow
              variant="secondary"
              title={t('common.discard.confirm')}
              onPress={() => dispatch(writeDiscarded(item.id))}
            />
          </Row>
        </>
      ) : (
        <WaitingTag />
      )}
    </Card>
  );
}

export function UnsentSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unsent = useAppSelector(selectUnsent);
  const failed = unsent.filter(({ failure }) => failure);
  const waiting = unsent.filter(({ failure }) => !failure);

  const retryAll = failed.length > 1 && (
    <Button
      title={t('shell.retryAll')}
      onPress={() => dispatch(writesRetried(failed.map(({ id }) => id)))}
    />
  );

  return (
    <SheetFrame
      footer={retryAll}
      tall={unsent.length > 0}
      title={t('shell.unsentTitle')}
      onClose={onClose}
    >
      {unsent.length > 0 ? (
        <FlashList
          data={[...failed, ...waiting]}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <UnsentCard item={item} />}
        />
      ) : (
        <EmptyState
          icon="checkmark-done"
          title={t('shell.nothingUnsent')}
          text={t('shell.nothingUnsentText')}
        />
      )}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
