import { connectQrText } from '@wellmet/contract/qr-codes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotLoaded } from '@/components/shell/not-loaded';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { QrCode } from '@/components/ui/qr-code';
import { ConfirmSheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { useAppDispatch } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { jobOf } from '@/locales/phrases';
import { accountsApi } from '@/store/api/accounts';
import { savedMe } from '@/store/saved/accounts';

export function MyConnectCode(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const source = useSavedCopy(savedMe);
  const [resetConnectCode] = accountsApi.useResetConnectCodeMutation();
  const [isAsking, setIsAsking] = useState(false);

  const resetting = useTask(async () => {
    dispatch(savedMe.replace(await resetConnectCode(undefined).unwrap()));
    setIsAsking(false);
  });

  const me = source.data;
  if (!me) return <NotLoaded source={source} />;

  const reset = t('connections.inPerson.reset');
  return (
    <>
      <Card>
        <Column centered>
          <QrCode text={connectQrText(me.connectCode)} label={t('connections.inPerson.qrLabel')} />
          <Text preset="heading" color="teal" centered>
            {me.name}
          </Text>
          <Text preset="caption" color="muted" centered>
            {jobOf(me)}
          </Text>
        </Column>
      </Card>
      <Text color="muted" centered>
        {t('connections.inPerson.showText')}
      </Text>
      <Button variant="quiet" icon="refresh" title={reset} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={t('connections.inPerson.resetQuestion')}
          text={t('connections.inPerson.resetText')}
          confirm={{ title: reset, busy: resetting.isRunning, onPress: resetting.run }}
          error={resetting.error}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
