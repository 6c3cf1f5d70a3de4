import type { Badge } from '@wellmet/contract/check-in';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckInTag } from '@/components/check-in/check-in-tag';
import { Column } from '@/components/ui/layout';
import { QrCode } from '@/components/ui/qr-code';
import { Text } from '@/components/ui/text';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useAppSelector } from '@/hooks/use-store';
import { formatShortDateRange } from '@/locales/dates';
import { joinFacts } from '@/locales/phrases';
import { savedMe } from '@/store/saved/accounts';
import { colors, radii, sizes, spacing } from '@/styles/tokens';

// A longer name in large type would push the code off a small screen.
const LONGEST_LARGE_NAME = 30;

export function BadgeCard({ badge }: { badge: Badge }): ReactNode {
  const { t } = useTranslation();
  const edition = useOpenEdition();
  const me = useAppSelector(savedMe.select);
  const name = me?.name ?? '';

  return (
    <View style={styles.card}>
      <Column centered style={styles.band}>
        <View style={styles.lanyardSlot} />
        <Text preset="heading" color="deep" centered>
          {edition.name}
        </Text>
        <Text preset="caption" color="deep" centered>
          {joinFacts(formatShortDateRange(edition), edition.city)}
        </Text>
      </Column>
      <Column style={styles.owner}>
        <Text
          preset={name.length > LONGEST_LARGE_NAME ? 'heading' : 'title'}
          color="teal"
          role="heading"
          centered
        >
          {name}
        </Text>
        {Boolean(me?.company) && (
          <Text color="muted" centered>
            {me?.company}
          </Text>
        )}
      </Column>
      <Column centered gap="xs" aria-live="polite">
        <QrCode text={badge.badgeToken} label={t('badge.qrLabel')} />
        <CheckInTag checkedInAt={badge.checkedInAt} tone="green" />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.sm,
    paddingBottom: spacing.xl,
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.white,
  },
  band: { padding: spacing.lg, backgroundColor: colors.coral },
  lanyardSlot: {
    width: sizes.avatar.lg,
    height: sizes.dot,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.teal,
  },
  owner: { paddingTop: spacing.xl, paddingHorizontal: spacing.lg },
});
