import type { Track } from '@wellmet/contract/agenda';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TrackDot } from '@/components/agenda/track-dot';
import { blankTrack } from '@/components/edition-editor/blanks';
import { EditorList } from '@/components/edition-editor/editor-list';
import { TrackSheet } from '@/components/edition-editor/track-sheet';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { useAppSelector } from '@/hooks/use-store';
import { savedAgenda } from '@/store/saved/agenda';
import { selectEditedSessions, selectEditedTracks } from '@/store/selectors/manage';
import { countSessions } from '@/store/selectors/timetable';
import { trackWrites } from '@/store/writes/agenda';

export function EditTracksScreen(): ReactNode {
  const { t } = useTranslation();
  const source = useSavedCopy(savedAgenda);
  const tracks = useAppSelector(selectEditedTracks);
  const sessions = useAppSelector(selectEditedSessions);
  const [opened, setOpened] = useState<Track>();

  return (
    <>
      <EditorList
        title={t('manage.tracks.title')}
        source={source}
        items={tracks}
        writes={trackWrites}
        rowOf={(track) => ({
          leading: <TrackDot color={track.color} />,
          detail: t('map.sessions', { count: countSessions(sessions, 'trackId', track.id) }),
          onPress: () => setOpened(track),
        })}
        empty={
          <EmptyState
            icon="color-palette-outline"
            title={t('manage.tracks.empty')}
            text={t('manage.tracks.emptyText')}
          />
        }
      >
        <Button
          icon="add"
          title={t('manage.tracks.add')}
          onPress={() => setOpened(blankTrack(tracks))}
        />
      </EditorList>
      {opened && <TrackSheet track={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
