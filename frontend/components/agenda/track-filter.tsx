import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ChoiceSheet } from '@/components/ui/choice-sheet';
import { Row } from '@/components/ui/layout';
import type { AgendaFilter } from '@/hooks/use-agenda-filter';
import { trackChoice } from './track-dot';

export function TrackFilter({ filter }: { filter: AgendaFilter }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { tracks, trackIds, setTrackIds } = filter;
  const count = trackIds.length;
  const close = (): void => setIsOpen(false);
  if (tracks.length === 0) return null;

  function toggle(id: string): void {
    setTrackIds(
      trackIds.includes(id) ? trackIds.filter((other) => other !== id) : [...trackIds, id],
    );
  }

  function clear(): void {
    setTrackIds([]);
    close();
  }

  return (
    <>
      <Chip
        icon="funnel-outline"
        title={count > 0 ? t('agenda.tracks.chosen', { count }) : t('agenda.tracks.title')}
        selected={count > 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          role="checkbox"
          title={t('agenda.tracks.title')}
          choices={tracks.map(trackChoice)}
          chosen={trackIds}
          onPress={toggle}
          onClose={close}
          footer={
            <Row wrap>
              <Button grow variant="secondary" title={t('agenda.tracks.clear')} onPress={clear} />
              <Button grow title={t('common.done')} onPress={close} />
            </Row>
          }
        />
      )}
    </>
  );
}
