import type { Session } from '@wellmet/contract/agenda';
import { placeOf } from '@wellmet/contract/check-in-roster';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useAppSelector } from '@/hooks/use-store';
import { selectDoorCount } from '@/store/selectors/check-in';
import { recordScan } from '@/store/writes/check-in';

/** How many have come in here, and how many of this phone's scans the server does not have yet. */
export function DoorStatus({ session }: { session?: Session }): ReactNode {
  const { t } = useTranslation();
  const { checkedIn, registered } = useAppSelector((state) =>
    selectDoorCount(state, placeOf(session?.id)),
  );
  const waiting = useAppSelector((state) => recordScan.selectItems(state).length);
  const capacity = session?.capacity;
  const syncColor = waiting > 0 ? 'ochre' : 'muted';

  function describeCount(): string {
    if (registered === 0) return t('checkIn.count.noRoster');
    if (capacity) return t('checkIn.count.seats', { checkedIn, capacity });
    if (session) return t('checkIn.count.session', { checkedIn });
    return t('checkIn.count.entrance', { checkedIn, registered });
  }

  return (
    <>
      <Row wrap spread lineGap="none">
        <Text preset="captionStrong">{describeCount()}</Text>
        <Row gap="xs">
          <Icon
            name={waiting > 0 ? 'time-outline' : 'cloud-done-outline'}
            size="sm"
            color={syncColor}
          />
          <Text preset="caption" color={syncColor}>
            {waiting > 0 ? t('checkIn.waiting', { count: waiting }) : t('checkIn.synced')}
          </Text>
        </Row>
      </Row>
      {checkedIn >= (capacity ?? Infinity) && (
        <Tag tone="straw" icon="warning-outline" title={t('checkIn.full')} />
      )}
    </>
  );
}
