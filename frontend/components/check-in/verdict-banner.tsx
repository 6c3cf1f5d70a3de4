import type { Verdict } from '@wellmet/contract/check-in';
import { formatDistance } from 'date-fns/formatDistance';
import { randomUUID } from 'expo-crypto';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useCheckInTime } from '@/hooks/use-check-in-time';
import { useNow } from '@/hooks/use-now';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { joinFacts } from '@/locales/phrases';
import type { Decision } from '@/store/check-in/scanning';
import { selectRosterChanges } from '@/store/selectors/check-in';
import { showToast } from '@/store/toast';
import { recordScan, undoScan } from '@/store/writes/check-in';
import type { Tone } from '@/styles/tokens';
import { Banner } from './banner';

const LOOKS: Record<Verdict, { tone: Tone; icon: IconName }> = {
  'checked-in': { tone: 'green', icon: 'checkmark-circle' },
  'already-checked-in': { tone: 'amber', icon: 'time' },
  'not-registered': { tone: 'red', icon: 'close-circle' },
  'no-access': { tone: 'red', icon: 'lock-closed' },
};

function useWhyUnknown(basis: Decision['basis']): string {
  const { t } = useTranslation();
  const now = useNow();
  const checkedAt = useAppSelector((state) => selectRosterChanges(state)?.checkedAt);

  if (basis !== 'roster') return t(`checkIn.unknown.${basis}`);
  if (checkedAt === undefined) return t('checkIn.unknown.noRoster');
  return t('checkIn.unknown.roster', { age: formatDistance(checkedAt, now) });
}

interface Props {
  decision: Decision;
  onDone: () => void;
}

export function VerdictBanner({ decision, onDone }: Props): ReactNode {
  const { result, basis, ...doorScan } = decision;
  const { verdict, checkedInAt, attendee } = result;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const timeOf = useCheckInTime();
  const whyUnknown = useWhyUnknown(basis);

  const title = t(`checkIn.verdict.${verdict}`, { time: checkedInAt ? timeOf(checkedInAt) : '' });
  const spoken = attendee ? `${title}. ${attendee.name}` : title;
  useEffect(() => AccessibilityInfo.announceForAccessibility(spoken), [spoken, result.id]);

  function undo(): void {
    dispatch(undoScan.queue(doorScan));
    dispatch(showToast({ message: t('checkIn.undone') }));
    onDone();
  }

  function admit(): void {
    // A scan of its own, since the one that was refused may yet be undone.
    dispatch(recordScan.queue({ ...doorScan, scan: { ...doorScan.scan, id: randomUUID() } }));
    dispatch(showToast({ message: t('checkIn.admitted') }));
    onDone();
  }

  const undoButton = (
    <Touchable onPress={undo}>
      <Text preset="bodyStrong" color="white" centered>
        {t('common.undo')}
      </Text>
    </Touchable>
  );
  return (
    <Banner
      {...LOOKS[verdict]}
      title={title}
      text={attendee ? joinFacts(attendee.name, attendee.company) : whyUnknown}
      trailing={verdict === 'checked-in' && undoButton}
    >
      {basis === 'roster' && verdict === 'not-registered' && (
        <Button variant="secondary" title={t('checkIn.admit')} onPress={admit} />
      )}
    </Banner>
  );
}
