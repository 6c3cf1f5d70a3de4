import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAppDispatch } from '@/hooks/use-store';
import { accountsApi } from '@/store/api/accounts';
import { messageOf } from '@/store/api/failure';
import { showToast } from '@/store/toast';

// An address gets five codes an hour, and each one voids the last, so haste would backfire.
const WAIT_SECONDS = 20;

interface Props {
  email: string;
  onSent: () => void;
}

export function ResendButton({ email, onSent }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [requestCode] = accountsApi.useRequestCodeMutation();
  const [secondsLeft, setSecondsLeft] = useState(0);

  useEffect(() => {
    if (secondsLeft === 0) return;
    const timer = setTimeout(() => setSecondsLeft(secondsLeft - 1), 1000);
    return () => clearTimeout(timer);
  }, [secondsLeft]);

  async function resend(): Promise<void> {
    setSecondsLeft(WAIT_SECONDS);
    const { error } = await requestCode({ email });
    dispatch(showToast({ message: error ? messageOf(error) : t('signIn.resent') }));
    if (!error) onSent();
  }

  if (secondsLeft === 0) return <LinkButton title={t('signIn.resend')} onPress={resend} />;
  return (
    <Text preset="caption" color="muted">
      {t('signIn.resendIn', { seconds: secondsLeft })}
    </Text>
  );
}
