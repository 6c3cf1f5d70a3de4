import type { Track } from '@wellmet/contract/agenda';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { trackChoice } from '@/components/agenda/track-dot';
import { blankTrack } from '@/components/edition-editor/blanks';
import { TrackSheet } from '@/components/edition-editor/track-sheet';
import { ChoiceField } from '@/components/forms/choice-field';
import { LinkButton } from '@/components/ui/button';
import { useAppSelector } from '@/hooks/use-store';
import { selectEditedTracks } from '@/store/selectors/manage';
import type { SessionControl } from './session-draft';

/** Chooses a session's track, or adds one on the spot. */
export function TrackField({ control }: { control: SessionControl }): ReactNode {
  const { t } = useTranslation();
  const tracks = useAppSelector(selectEditedTracks);
  const { value, onChange } = useController({ control, name: 'trackId' }).field;
  const [newTrack, setNewTrack] = useState<Track>();

  return (
    <View>
      <ChoiceField
        label={t('manage.sessions.track')}
        icon="color-palette-outline"
        choices={[{ value: '', title: t('manage.sessions.noTrack') }, ...tracks.map(trackChoice)]}
        value={value}
        onChange={onChange}
      />
      <LinkButton title={t('manage.tracks.add')} onPress={() => setNewTrack(blankTrack(tracks))} />
      {newTrack && (
        <TrackSheet track={newTrack} onSaved={onChange} onClose={() => setNewTrack(undefined)} />
      )}
    </View>
  );
}
