import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/styles/tokens';
import { Button, type ButtonProps } from './button';
import { ErrorText } from './error-text';
import { Row } from './layout';
import { SheetFrame, type SheetFrameProps } from './sheet-frame';
import { Text } from './text';

interface SheetProps extends Omit<SheetFrameProps, 'tall'> {
  /** While true, closing asks first. */
  hasEdits?: boolean;
}

/** A bottom sheet as tall as its content. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, hasEdits, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);

  const question = (
    <>
      <ErrorText message={t('common.discard.title')} />
      <Row wrap>
        <Button grow variant="danger" title={t('common.discard.confirm')} onPress={onClose} />
        <Button
          grow
          variant="secondary"
          title={t('common.discard.cancel')}
          onPress={() => setIsAsking(false)}
        />
      </Row>
    </>
  );

  return (
    <SheetFrame
      title={title}
      onClose={hasEdits ? () => setIsAsking(true) : onClose}
      footer={isAsking ? question : footer}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </SheetFrame>
  );
}

interface ConfirmSheetProps {
  title: string;
  text: string;
  /** Red unless it names another variant. Its `onPress` has to close the sheet. */
  confirm: ButtonProps;
  cancelTitle?: string;
  error?: string;
  onClose: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  const { title, text, confirm, cancelTitle, error, onClose } = props;
  const { t } = useTranslation();
  const buttons = (
    <>
      <ErrorText message={error} />
      <Button variant="danger" {...confirm} />
      <Button variant="secondary" title={cancelTitle ?? t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      <Text>{text}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
