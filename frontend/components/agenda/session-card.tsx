import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { joinFacts } from '@/locales/phrases';
import type { Slot } from '@/store/selectors/timetable';
import { colors, halfSteps, radii, spacing } from '@/styles/tokens';

interface Props {
  slot: Slot;
  onPress: () => void;
  /** A button of its own, in the top corner. */
  action?: ReactNode;
  /** Drawn under the speakers. */
  children?: ReactNode;
}

export function SessionCard({ slot, onPress, action, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { session, room, track, start, end } = slot;
  const where = joinFacts(room?.name, track?.name);
  const who = session.speakers.join(', ');
  const spoken = joinFacts(
    session.title,
    session.restricted && t('agenda.restricted.title'),
    t('agenda.spokenTimeSpan', { start, end }),
    where,
    who,
  );

  return (
    <Card style={styles.card}>
      <Touchable aria-label={spoken} onPress={onPress} style={styles.body}>
        <View>
          <Text preset="bodyStrong" style={styles.time}>
            {start}
          </Text>
          <Text preset="caption" color="muted" style={styles.time}>
            {end}
          </Text>
        </View>
        <View style={[styles.stripe, { backgroundColor: track?.color ?? colors.line }]} />
        <Column fill>
          <View style={styles.titleLine}>
            <Text preset="bodyStrong" numberOfLines={4}>
              {session.title}
            </Text>
            {session.restricted && <Icon name="lock-closed" size="sm" color="muted" />}
          </View>
          <Text preset="caption" color="muted">
            {where}
          </Text>
          {who !== '' && (
            <Text preset="caption" color="muted" numberOfLines={2}>
              {who}
            </Text>
          )}
          {children}
        </Column>
      </Touchable>
      {Boolean(action) && <View style={styles.action}>{action}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 0, padding: 0 },
  body: { flex: 1, flexDirection: 'row', gap: halfSteps.bubble, padding: spacing.md },
  time: { fontVariant: ['tabular-nums'] },
  stripe: { width: spacing.xs, borderRadius: radii.pill },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  action: { marginLeft: -spacing.md },
});
