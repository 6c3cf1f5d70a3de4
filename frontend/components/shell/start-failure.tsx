import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/states';
import { colors } from '@/styles/tokens';

/** Shown when the phone's storage cannot be read, rather than starting empty and overwriting it. */
export function StartFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.page}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('shell.startFailed')}
        text={t('shell.startFailedText')}
        action={{ title: t('common.tryAgain'), onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.cream },
});
