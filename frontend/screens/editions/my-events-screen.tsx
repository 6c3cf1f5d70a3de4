import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ArrivalActions } from '@/components/editions/arrival-actions';
import { EditionCard } from '@/components/editions/edition-card';
import { InvitationCards } from '@/components/invitations/invitation-cards';
import { PersonAvatar } from '@/components/people/person-avatar';
import { List } from '@/components/shell/list';
import { PageHeader } from '@/components/shell/page-header';
import { Screen } from '@/components/shell/screen';
import { Chip } from '@/components/ui/chip';
import { Column } from '@/components/ui/layout';
import { Mark } from '@/components/ui/mark';
import { EmptyState } from '@/components/ui/states';
import { SectionLabel } from '@/components/ui/text';
import { TopBarTitle } from '@/components/ui/top-bar';
import { Touchable } from '@/components/ui/touchable';
import { useNow } from '@/hooks/use-now';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { useAppSelector } from '@/hooks/use-store';
import { savedMe } from '@/store/saved/accounts';
import { savedEditions } from '@/store/saved/editions';
import { savedInvitations } from '@/store/saved/invitations';
import { arrangeEditions } from '@/store/selectors/editions';
import { spacing } from '@/styles/tokens';

export function MyEventsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isHome = useRoute().name === 'Home';
  const me = useAppSelector(savedMe.select);
  const editions = useSavedCopy(savedEditions);
  const isInvited = Boolean(useAppSelector(savedInvitations.select)?.items.length);
  const rows = arrangeEditions(editions.data?.items ?? [], useNow());

  const profileButton = (
    <Touchable
      aria-label={t('profile.title')}
      onPress={() => navigation.navigate('MyProfile')}
      style={styles.profile}
    >
      <PersonAvatar person={me} size="sm" tone="seafoam" />
    </Touchable>
  );

  return (
    <Screen
      withoutBack={isHome}
      title={<TopBarTitle leading={<Mark />} title={t('common.appName')} />}
      actions={profileButton}
    >
      <PageHeader
        title={t('editions.myEvents')}
        actions={
          <Chip
            icon="book-outline"
            title={t('shell.tabs.Contacts')}
            onPress={() => navigation.navigate('AllContacts')}
          />
        }
      />
      <List
        spaced
        source={editions}
        data={rows}
        keyExtractor={({ edition }) => edition.id}
        renderItem={({ item: { edition, period, startsPeriod } }) => (
          <Column gap="md">
            {startsPeriod && period !== 'now' && (
              <SectionLabel>{t(`editions.period.${period}`)}</SectionLabel>
            )}
            <EditionCard edition={edition} isHappening={period === 'now'} />
          </Column>
        )}
        ListHeaderComponent={InvitationCards}
        empty={
          isInvited ? null : (
            <EmptyState
              icon="ticket-outline"
              title={t('editions.empty')}
              text={t('editions.emptyText')}
            />
          )
        }
      />
      <ArrivalActions />
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', marginRight: spacing.sm },
});
