import type { Person } from '@wellmet/contract/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/sheet';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { shortNameOf } from '@/locales/phrases';
import { selectIsOffline } from '@/store/reachability';
import { showToast } from '@/store/toast';
import { setBlocked } from '@/store/writes/blocks';

interface Props {
  person: Person;
  onBlocking: () => void;
  onClose: () => void;
}

export function BlockSheet({ person, onBlocking, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const name = shortNameOf(person);

  function block(): void {
    dispatch(setBlocked.queue({ person, isBlocked: true }));
    if (isOffline) dispatch(showToast({ message: t('blocks.waiting') }));
    onClose();
    onBlocking();
  }

  return (
    <ConfirmSheet
      title={t('blocks.question', { name })}
      text={t('blocks.text', { name })}
      confirm={{ title: t('blocks.block'), onPress: block }}
      onClose={onClose}
    />
  );
}
