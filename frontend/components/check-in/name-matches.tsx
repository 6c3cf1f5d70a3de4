import type { RosterEntry } from '@wellmet/contract/check-in-roster';
import { compareNames } from '@wellmet/contract/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAppSelector } from '@/hooks/use-store';
import { joinFacts } from '@/locales/phrases';
import { searchPeople } from '@/store/check-in/door-list';
import { selectDoorList } from '@/store/selectors/check-in';
import { CheckInTag } from './check-in-tag';

const MOST_SHOWN = 30;

interface Props {
  query: string;
  place: string;
  onCheckIn: (person: RosterEntry) => void;
}

/** Searches the saved roster, so it works the same with or without a connection. */
export function NameMatches({ query, place, onCheckIn }: Props): ReactNode {
  const { t } = useTranslation();
  const list = useAppSelector(selectDoorList);

  if (list.saved.size === 0) {
    return (
      <Notice tone="straw" icon="cloud-offline-outline" text={t('checkIn.unknown.noRoster')} />
    );
  }
  if (!query.trim()) return <Notice icon="person-outline" text={t('checkIn.search.hint')} />;

  const matches = searchPeople(list, query);
  if (matches.length === 0) {
    const title = t('common.noMatch', { query });
    return <EmptyState icon="search" title={title} text={t('checkIn.search.noMatchText')} />;
  }

  const shown = matches
    .slice(0, MOST_SHOWN)
    .sort((first, second) => compareNames(first.name, second.name));
  return (
    <>
      <RowCard>
        {shown.map((person) => (
          <ListRow
            key={person.id}
            title={person.name}
            detail={person.company}
            trailing={
              <Button
                variant={person.checkIns[place] ? 'secondary' : 'primary'}
                title={t('checkIn.search.checkIn')}
                aria-label={t('checkIn.search.checkInNamed', {
                  name: joinFacts(person.name, person.company),
                })}
                onPress={() => onCheckIn(person)}
              />
            }
          >
            {person.checkIns[place] && <CheckInTag checkedInAt={person.checkIns[place]} />}
          </ListRow>
        ))}
      </RowCard>
      {matches.length > shown.length && (
        <Text preset="caption" color="muted" centered>
          {t('checkIn.search.more', { count: matches.length - shown.length })}
        </Text>
      )}
    </>
  );
}
