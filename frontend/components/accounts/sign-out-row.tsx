import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';
import { ConfirmSheet } from '@/components/ui/sheet';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { signOut } from '@/store/account';
import { selectUnsent } from '@/store/outbox/slice';

export function SignOutRow({ email }: { email?: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const count = useAppSelector((state) => selectUnsent(state).length);
  const [isAsking, setIsAsking] = useState(false);
  const signingOut = useTask(() => dispatch(signOut()));

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title={t('profile.signOut.action')}
        detail={email}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('profile.signOut.question')}
          text={count > 0 ? t('profile.signOut.unsent', { count }) : t('profile.signOut.text')}
          confirm={{
            title: t('profile.signOut.action'),
            variant: count > 0 ? 'danger' : 'primary',
            busy: signingOut.isRunning,
            onPress: signingOut.run,
          }}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
