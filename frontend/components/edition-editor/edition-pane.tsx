import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteCodeCard } from '@/components/editions/invite-code-card';
import { ScrollPage } from '@/components/shell/scroll-screen';
import { WaitingTag } from '@/components/shell/waiting-tag';
import { RowCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/text';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useAppSelector } from '@/hooks/use-store';
import { datesAndCityOf } from '@/locales/phrases';
import { savedAgenda } from '@/store/saved/agenda';
import { savedSponsors } from '@/store/saved/sponsors';
import { selectWaitingDetails } from '@/store/selectors/manage';
import { ReplaceCodeButton } from './replace-code-button';

export function EditionPane(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edition = useOpenEdition();
  const { rooms = [], tracks = [], map } = useAppSelector(savedAgenda.select) ?? {};
  const sponsors = useAppSelector(savedSponsors.select)?.items ?? [];
  const hasWaitingDetails = Object.keys(useAppSelector(selectWaitingDetails)).length > 0;
  const pinCount = rooms.filter(({ mapX }) => mapX !== null).length;

  return (
    <ScrollPage>
      <InviteCodeCard edition={edition}>
        <ReplaceCodeButton editionId={edition.id} />
      </InviteCodeCard>

      <SectionLabel>{t('manage.groups.event')}</SectionLabel>
      <RowCard>
        <ListRow
          icon="create-outline"
          title={t('manage.details.title')}
          detail={datesAndCityOf(edition)}
          onPress={() => navigation.navigate('EditDetails')}
        >
          {hasWaitingDetails && <WaitingTag />}
        </ListRow>
        <ListRow
          icon="pricetags-outline"
          title={t('manage.topics.title')}
          detail={t('manage.topics.count', { count: edition.topics.length })}
          onPress={() => navigation.navigate('EditTopics')}
        />
        <ListRow
          icon="ribbon-outline"
          title={t('manage.sponsors.title')}
          detail={t('manage.sponsors.count', { count: sponsors.length })}
          onPress={() => navigation.navigate('EditSponsors')}
        />
      </RowCard>

      <SectionLabel>{t('manage.groups.programme')}</SectionLabel>
      <RowCard>
        <ListRow
          icon="color-palette-outline"
          title={t('manage.tracks.title')}
          detail={t('manage.tracks.count', { count: tracks.length })}
          onPress={() => navigation.navigate('EditTracks')}
        />
        <ListRow
          icon="location-outline"
          title={t('manage.rooms.title')}
          detail={t('manage.rooms.count', { count: rooms.length })}
          onPress={() => navigation.navigate('EditRooms')}
        />
        <ListRow
          icon="map-outline"
          title={t('manage.map.title')}
          detail={map ? t('manage.map.pins', { count: pinCount }) : t('map.none')}
          onPress={() => navigation.navigate('EditMap')}
        />
      </RowCard>
    </ScrollPage>
  );
}
