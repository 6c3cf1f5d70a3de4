import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { useAppSelector } from '@/hooks/use-store';
import { selectIsOffline } from '@/store/reachability';
import { savedMe } from '@/store/saved/accounts';
import { selectWaitingInterests } from '@/store/selectors/interests';
import { spacing } from '@/styles/tokens';

/** What the person should know before reading their suggestions, if anything. */
export function SuggestionNotices(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visibility = useAppSelector((state) => savedMe.select(state)?.visibility ?? 'public');
  const areOutdated = useAppSelector(
    (state) => selectIsOffline(state) && selectWaitingInterests(state) !== undefined,
  );
  if (visibility === 'public' && !areOutdated) return null;

  return (
    <Column gap="sm" style={styles.notices}>
      {areOutdated && <Notice tone="straw" icon="time-outline" text={t('people.outdated')} />}
      {visibility !== 'public' && (
        <Notice
          tone="sand"
          icon="eye-off-outline"
          text={t(`people.unseen.${visibility}`)}
          action={{
            title: t('people.unseen.change'),
            onPress: () => navigation.navigate('Home', { screen: 'Profile' }),
          }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notices: { marginBottom: spacing.md },
});
