import type { Attendee } from '@wellmet/contract/attendees';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VerdictBanner } from '@/components/check-in/verdict-banner';
import { Button } from '@/components/ui/button';
import { useDecision } from '@/hooks/use-decision';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { checkInByName } from '@/store/check-in/scanning';

/** Checks someone in from the attendee list, with the same verdict as at the door. */
export function CheckInButton({ attendee }: { attendee: Attendee }): ReactNode {
  const { t } = useTranslation();
  const editionId = useOpenEdition().id;
  const { shown, show, clear } = useDecision();

  if (typeof shown !== 'string') return <VerdictBanner decision={shown} onDone={clear} />;
  if (attendee.checkedInAt) return null;
  return (
    <Button
      icon="checkmark-circle-outline"
      title={t('attendees.checkIn')}
      busy={shown === 'checking'}
      onPress={() => show(checkInByName({ editionId }, attendee.id))}
    />
  );
}
