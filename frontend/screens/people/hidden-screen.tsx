import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HiddenRow } from '@/components/people/hidden-row';
import { List } from '@/components/shell/list';
import { PageHeader } from '@/components/shell/page-header';
import { Screen } from '@/components/shell/screen';
import { CardSlice } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { useAppSelector } from '@/hooks/use-store';
import { savedHidden } from '@/store/saved/suggestions';
import { selectHiddenPeople } from '@/store/selectors/suggestions';

export function HiddenScreen(): ReactNode {
  const { t } = useTranslation();
  const source = useSavedCopy(savedHidden);
  const hidden = useAppSelector(selectHiddenPeople);

  return (
    <Screen title={t('people.hidden.title')}>
      <PageHeader>
        <Text color="muted">{t('people.hidden.intro')}</Text>
      </PageHeader>
      <List
        source={source}
        data={hidden}
        keyExtractor={({ person }) => person.id}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === hidden.length - 1}>
            <HiddenRow {...item} />
          </CardSlice>
        )}
        empty={
          <EmptyState
            icon="eye-outline"
            title={t('people.hidden.empty')}
            text={t('people.hidden.emptyText')}
          />
        }
      />
    </Screen>
  );
}
