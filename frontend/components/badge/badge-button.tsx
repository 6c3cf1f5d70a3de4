import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { colors, radii, sizes, spacing } from '@/styles/tokens';

export function BadgeButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // On a narrow phone, the edition's name needs the room.
  const hasTitle = !useIsNarrow();

  return (
    <Touchable aria-label={t('badge.title')} onPress={() => navigation.navigate('Badge')}>
      <Row style={[styles.pill, hasTitle && styles.titled]}>
        <Icon name="qr-code" size={hasTitle ? 'sm' : 'md'} color="white" />
        {hasTitle && (
          <Text preset="captionStrong" color="white">
            {t('badge.title')}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: sizes.chip,
    minHeight: sizes.chip,
    alignSelf: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.lagoon,
  },
  titled: { paddingHorizontal: spacing.md },
});
