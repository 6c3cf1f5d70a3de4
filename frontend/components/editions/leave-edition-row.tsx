import type { Edition } from '@wellmet/contract/editions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WaitingTag } from '@/components/shell/waiting-tag';
import { ListRow } from '@/components/ui/list-row';
import { ConfirmSheet } from '@/components/ui/sheet';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { isSoleOrganizer } from '@/store/selectors/editions';
import { leaveEdition } from '@/store/writes/editions';

export function LeaveEditionRow({ edition }: { edition: Edition }): ReactNode {
  const { id, name } = edition;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isWaiting = useAppSelector(leaveEdition.selectWaiting).some(
    ({ editionId }) => editionId === id,
  );
  const [isAsking, setIsAsking] = useState(false);
  const isLastOrganizer = isSoleOrganizer(edition);

  function leave(): void {
    setIsAsking(false);
    dispatch(leaveEdition.queue({ editionId: id, name }));
  }

  return (
    <>
      <ListRow
        icon="exit-outline"
        title={t('profile.leave.action')}
        detail={name}
        onPress={() => setIsAsking(true)}
      >
        {isWaiting && <WaitingTag />}
      </ListRow>
      {isAsking && (
        <ConfirmSheet
          title={t('profile.leave.question', { name })}
          text={t(isLastOrganizer ? 'profile.leave.lastOrganizer' : 'profile.leave.text')}
          confirm={{ title: t('profile.leave.action'), disabled: isLastOrganizer, onPress: leave }}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
