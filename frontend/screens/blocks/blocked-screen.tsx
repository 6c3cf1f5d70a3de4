import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonAvatar } from '@/components/people/person-avatar';
import { List } from '@/components/shell/list';
import { PageHeader } from '@/components/shell/page-header';
import { Screen } from '@/components/shell/screen';
import { WaitingTag } from '@/components/shell/waiting-tag';
import { CardSlice } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { savedBlocks } from '@/store/saved/blocks';
import { setBlocked } from '@/store/writes/blocks';

export function BlockedScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const source = useSavedCopy(savedBlocks);
  const waiting = useAppSelector(setBlocked.selectWaiting);
  const listed = [...(source.data?.items ?? []), ...waiting];
  const people = [...new Map(listed.map(({ person }) => [person.id, person])).values()];

  return (
    <Screen title={t('blocks.title')}>
      <PageHeader>
        <Text color="muted">{t('blocks.intro')}</Text>
      </PageHeader>
      <List
        source={source}
        data={people}
        keyExtractor={({ id }) => id}
        renderItem={({ item: person, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === people.length - 1}>
            <ListRow
              leading={<PersonAvatar person={person} />}
              title={person.name}
              trailing={
                <Chip
                  title={t('blocks.unblock')}
                  aria-label={t('blocks.unblockLabel', { name: person.name })}
                  onPress={() => dispatch(setBlocked.queue({ person, isBlocked: false }))}
                />
              }
            >
              {waiting.some((change) => change.person.id === person.id) && <WaitingTag />}
            </ListRow>
          </CardSlice>
        )}
        empty={
          <EmptyState icon="ban-outline" title={t('blocks.empty')} text={t('blocks.emptyText')} />
        }
      />
    </Screen>
  );
}
