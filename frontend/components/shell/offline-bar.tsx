import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAppSelector } from '@/hooks/use-store';
import { joinFacts } from '@/locales/phrases';
import { selectUnsent } from '@/store/outbox/slice';
import { selectIsOffline } from '@/store/reachability';
import { colors, spacing, textScales, tones } from '@/styles/tokens';
import { UnsentSheet } from './unsent-sheet';

/** Shows while the server is out of reach or something was refused, and opens what is unsent. */
export function OfflineBar(): ReactNode {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const unsent = useAppSelector(selectUnsent);
  const [isOpen, setIsOpen] = useState(false);

  const failedCount = unsent.filter(({ failure }) => failure).length;
  const waitingCount = unsent.length - failedCount;
  const { ground, text: color } = tones[isOffline ? 'straw' : 'blush'];
  const counts = joinFacts(
    waitingCount > 0 && t('shell.waiting', { count: waitingCount }),
    failedCount > 0 && t('shell.failed', { count: failedCount }),
  );

  return (
    <>
      {(isOffline || failedCount > 0) && (
        <Touchable
          accessibilityHint={t('shell.unsentHint')}
          onPress={() => setIsOpen(true)}
          style={[styles.bar, { backgroundColor: colors[ground] }]}
        >
          <Icon
            name={isOffline ? 'cloud-offline-outline' : 'alert-circle'}
            size="sm"
            color={color}
          />
          {isOffline && (
            <Text preset="captionStrong" color={color} maxFontSizeMultiplier={textScales.fixed}>
              {t('shell.offline')}
            </Text>
          )}
          {counts !== '' && (
            <Text preset="caption" color={color} maxFontSizeMultiplier={textScales.fixed}>
              {counts}
            </Text>
          )}
        </Touchable>
      )}
      {isOpen && <UnsentSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
