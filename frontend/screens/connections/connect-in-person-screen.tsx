import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectScanner } from '@/components/connections/connect-scanner';
import { MyConnectCode } from '@/components/connections/my-connect-code';
import { ScrollScreen } from '@/components/shell/scroll-screen';
import { PillSwitch } from '@/components/ui/pill-switch';

const MODES = ['scanTheirs', 'showMine'] as const;

export function ConnectInPersonScreen(): ReactNode {
  const { t } = useTranslation();
  const [mode, setMode] = useState<(typeof MODES)[number]>('scanTheirs');

  return (
    <ScrollScreen title={t('connections.inPerson.title')}>
      <PillSwitch
        options={MODES.map((value) => ({ value, title: t(`connections.inPerson.${value}`) }))}
        value={mode}
        onPress={setMode}
      />
      {mode === 'scanTheirs' ? <ConnectScanner /> : <MyConnectCode />}
    </ScrollScreen>
  );
}
