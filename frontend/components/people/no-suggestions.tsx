import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/states';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useAppSelector } from '@/hooks/use-store';
import { selectInterests, selectWaitingInterests } from '@/store/selectors/interests';

/** Says which of the possible causes left People empty. */
export function NoSuggestions({ onClearFilters }: { onClearFilters?: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edition = useOpenEdition();
  const interests = useAppSelector(selectInterests);
  const isSaving = useAppSelector(selectWaitingInterests) !== undefined;
  const openInterests = (): void => navigation.navigate('Interests');

  if (edition.topics.length === 0) {
    return (
      <EmptyState
        icon="pricetags-outline"
        title={t('people.empty.noTopics')}
        text={t(`people.empty.noTopicsText.${edition.role}`)}
      />
    );
  }
  if (interests?.length === 0) {
    return (
      <EmptyState
        icon="options-outline"
        title={t('people.empty.noInterests')}
        text={t('people.empty.noInterestsText')}
        action={{ title: t('people.empty.chooseInterests'), onPress: openInterests }}
      />
    );
  }
  if (isSaving) return <EmptyState icon="time-outline" title={t('people.empty.saving')} />;
  if (onClearFilters) {
    return (
      <EmptyState
        icon="funnel-outline"
        title={t('people.empty.filtered')}
        text={t('people.empty.filteredText')}
        action={{ title: t('people.filters.clear'), onPress: onClearFilters }}
      />
    );
  }
  return (
    <EmptyState
      icon="people-outline"
      title={t('people.empty.noMatches')}
      text={t('people.empty.noMatchesText')}
      action={{ title: t('reasons.changeInterests'), onPress: openInterests }}
    />
  );
}
