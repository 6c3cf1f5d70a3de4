import type { ConnectionRequest } from '@wellmet/contract/connections';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { useAppDispatch } from '@/hooks/use-store';
import { showToast } from '@/store/toast';
import { declineRequest } from '@/store/writes/connections';

export function DeclineButton({ request }: { request: ConnectionRequest }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function decline(): void {
    dispatch(declineRequest.queue(request));
    dispatch(showToast({ message: t('connections.declined') }));
  }

  return (
    <Button
      grow
      variant="secondary"
      title={t('connections.decline')}
      aria-label={t('connections.declineLabel', { name: request.person.name })}
      onPress={decline}
    />
  );
}
