import type { ConnectionRequest } from '@wellmet/contract/connections';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { useAppDispatch } from '@/hooks/use-store';
import { showToast } from '@/store/toast';
import { acceptRequest } from '@/store/writes/connections';

export function AcceptButton({ request }: { request: ConnectionRequest }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { name } = request.person;

  function accept(): void {
    dispatch(acceptRequest.queue(request));
    dispatch(showToast({ message: t('connections.connected', { name }) }));
  }

  return (
    <Button
      grow
      title={t('connections.accept')}
      aria-label={t('connections.acceptLabel', { name })}
      onPress={accept}
    />
  );
}
