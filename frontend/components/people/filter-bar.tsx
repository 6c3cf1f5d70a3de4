import { useNavigation } from '@react-navigation/native';
import { DIRECTIONS, type SuggestionFilters } from '@wellmet/contract/suggestions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/chip';
import { useAppSelector } from '@/hooks/use-store';
import { selectInterests } from '@/store/selectors/interests';
import { selectHiddenPeople } from '@/store/selectors/suggestions';
import { TopicFilterSheet } from './topic-filter-sheet';

interface Props {
  filters: SuggestionFilters;
  onChange: (filters: SuggestionFilters) => void;
}

export function FilterBar({ filters, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const interests = useAppSelector(selectInterests);
  const hasHidden = useAppSelector((state) => selectHiddenPeople(state).length > 0);
  const [isChoosingTopic, setIsChoosingTopic] = useState(false);
  if (!interests?.length) return null;

  function chooseTopic(chosen: SuggestionFilters): void {
    setIsChoosingTopic(false);
    onChange(chosen);
  }

  return (
    <>
      <ChipRow>
        <Chip
          icon="funnel-outline"
          title={filters.topic ?? t('people.filters.topic')}
          selected={filters.topic !== undefined}
          onPress={() => setIsChoosingTopic(true)}
        />
        {DIRECTIONS.map((direction) => {
          const isOn = direction === filters.direction;
          return (
            <Chip
              key={direction}
              title={t(`people.filters.${direction}`)}
              selected={isOn}
              onPress={() => onChange({ ...filters, direction: isOn ? undefined : direction })}
            />
          );
        })}
        {hasHidden && (
          <Chip
            icon="eye-off-outline"
            title={t('people.hidden.chip')}
            onPress={() => navigation.navigate('Hidden')}
          />
        )}
      </ChipRow>
      {isChoosingTopic && (
        <TopicFilterSheet
          interests={interests}
          filters={filters}
          onChoose={chooseTopic}
          onClose={() => setIsChoosingTopic(false)}
        />
      )}
    </>
  );
}
