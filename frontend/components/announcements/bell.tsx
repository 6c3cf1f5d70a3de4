import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { useAppSelector } from '@/hooks/use-store';
import { selectUnreadIds } from '@/store/selectors/announcements';
import { colors, radii, sizes, spacing } from '@/styles/tokens';

export function Bell(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(selectUnreadIds).length;

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        color="white"
        label={count > 0 ? t('announcements.openNew', { count }) : t('announcements.open')}
        onPress={() => navigation.navigate('Announcements')}
      />
      {count > 0 && <View style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: sizes.dot / 2,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.teal,
    backgroundColor: colors.coral,
    pointerEvents: 'none',
  },
});
