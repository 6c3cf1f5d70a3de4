import { readQrText } from '@wellmet/contract/qr-codes';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QrScanner } from '@/components/scanner/qr-scanner';
import { ErrorText } from '@/components/ui/error-text';
import { Text } from '@/components/ui/text';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectIsOffline } from '@/store/reachability';
import { savedMe } from '@/store/saved/accounts';
import { showToast } from '@/store/toast';
import { connectByCode } from '@/store/writes/connections';
import { RequestDisclosure } from './request-disclosure';

type WrongCode = 'badge' | 'foreign' | 'own';

export function ConnectScanner(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const editionId = useOpenEdition().id;
  const myCode = useAppSelector((state) => savedMe.select(state)?.connectCode);
  const isOffline = useAppSelector(selectIsOffline);
  const [wrongCode, setWrongCode] = useState<WrongCode>();

  function refuse(kind: WrongCode): void {
    setWrongCode(kind);
    void notificationAsync(NotificationFeedbackType.Warning);
  }

  function read(text: string): void {
    const content = readQrText(text);
    if (content.kind !== 'connect') return refuse(content.kind);
    if (content.connectCode === myCode) return refuse('own');

    setWrongCode(undefined);
    void notificationAsync(NotificationFeedbackType.Success);
    dispatch(connectByCode.queue({ editionId, connectCode: content.connectCode }));
    if (isOffline) dispatch(showToast({ message: t('connections.inPerson.queued') }));
  }

  return (
    <>
      <QrScanner onRead={read} style={styles.scanner} />
      <ErrorText message={wrongCode && t(`connections.inPerson.wrongCode.${wrongCode}`)} />
      <Text color="muted" centered>
        {t('connections.inPerson.scanText')}
      </Text>
      <RequestDisclosure />
    </>
  );
}

const styles = StyleSheet.create({
  scanner: { aspectRatio: 1 },
});
