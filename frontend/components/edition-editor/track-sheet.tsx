import { MAX_TRACK_NAME_LENGTH, TRACK_COLORS, type Track } from '@wellmet/contract/agenda';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useItemWrites } from '@/hooks/use-item-writes';
import { useAppSelector } from '@/hooks/use-store';
import { selectEditedTracks } from '@/store/selectors/manage';
import { trackWrites } from '@/store/writes/agenda';
import { radii } from '@/styles/tokens';
import { NameSheet } from './name-sheet';

const COLOR_NAMES = Object.keys(TRACK_COLORS) as (keyof typeof TRACK_COLORS)[];

interface Props {
  /** One without a name is new. */
  track: Track;
  onSaved?: (trackId: string) => void;
  onClose: () => void;
}

export function TrackSheet({ track, onSaved, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const tracks = useAppSelector(selectEditedTracks);
  const writes = useItemWrites(trackWrites);
  const [color, setColor] = useState(track.color);
  const before = track.name === '' ? undefined : track;

  function save(named: Track): void {
    writes.save({ ...named, color }, before);
    onSaved?.(track.id);
  }

  return (
    <NameSheet
      title={t(before ? 'manage.tracks.edit' : 'manage.tracks.add')}
      item={track}
      siblings={tracks}
      maxLength={MAX_TRACK_NAME_LENGTH}
      deletion={
        before && {
          title: t('manage.tracks.delete'),
          text: t('manage.tracks.deleteText'),
          onDelete: () => writes.remove(track),
        }
      }
      onSave={save}
      onClose={onClose}
    >
      <Column gap="xs">
        <Text preset="bodyStrong">{t('manage.tracks.color')}</Text>
        <Row wrap role="radiogroup">
          {COLOR_NAMES.map((name) => (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`manage.tracks.colors.${name}`)}
              aria-checked={TRACK_COLORS[name] === color}
              onPress={() => setColor(TRACK_COLORS[name])}
              style={[styles.swatch, { backgroundColor: TRACK_COLORS[name] }]}
            >
              {TRACK_COLORS[name] === color && <Icon name="checkmark" size="lg" color="white" />}
            </Touchable>
          ))}
        </Row>
      </Column>
    </NameSheet>
  );
}

const styles = StyleSheet.create({
  swatch: { flexGrow: 1, flexBasis: '20%', alignItems: 'center', borderRadius: radii.button },
});
