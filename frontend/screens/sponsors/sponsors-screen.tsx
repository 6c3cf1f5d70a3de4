import { useNavigation } from '@react-navigation/native';
import { TIERS, type Sponsor, type Tier } from '@wellmet/contract/sponsors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { List } from '@/components/shell/list';
import { Screen } from '@/components/shell/screen';
import { SponsorLogo } from '@/components/sponsors/sponsor-logo';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { EmptyState } from '@/components/ui/states';
import { SectionLabel, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { savedSponsors } from '@/store/saved/sponsors';
import { spacing } from '@/styles/tokens';

const LOOKS = {
  gold: { abreast: 1, logoSize: 'xl' },
  silver: { abreast: 2, logoSize: 'lg' },
  bronze: { abreast: 2, logoSize: 'md' },
} as const;

interface Shelf {
  tier: Tier;
  startsTier: boolean;
  sponsors: Sponsor[];
}

function shelvesOf(all: Sponsor[]): Shelf[] {
  const shelves: Shelf[] = [];
  for (const tier of TIERS) {
    const ofTier = all.filter((sponsor) => sponsor.tier === tier);
    const { abreast } = LOOKS[tier];
    for (let start = 0; start < ofTier.length; start += abreast) {
      shelves.push({
        tier,
        startsTier: start === 0,
        sponsors: ofTier.slice(start, start + abreast),
      });
    }
  }
  return shelves;
}

function SponsorTile({ sponsor }: { sponsor: Sponsor }): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('SponsorDetail', { sponsorId: sponsor.id })}
      style={styles.tile}
    >
      <Card style={styles.card}>
        <SponsorLogo sponsor={sponsor} size={LOOKS[sponsor.tier].logoSize} />
        <Text preset="captionStrong" color="muted" centered>
          {sponsor.name}
        </Text>
      </Card>
    </Touchable>
  );
}

export function SponsorsScreen(): ReactNode {
  const { t } = useTranslation();
  const source = useSavedCopy(savedSponsors);

  return (
    <Screen title={t('sponsors.title')}>
      <List
        spaced
        source={source}
        data={shelvesOf(source.data?.items ?? [])}
        getItemType={({ tier }) => tier}
        ListHeaderComponent={<Column style={styles.margin} />}
        renderItem={({ item: { tier, startsTier, sponsors } }) => (
          <Column gap="md">
            {startsTier && <SectionLabel>{t(`sponsors.tiers.${tier}`)}</SectionLabel>}
            <Row gap="md">
              {sponsors.map((sponsor) => (
                <SponsorTile key={sponsor.id} sponsor={sponsor} />
              ))}
            </Row>
          </Column>
        )}
        empty={
          <EmptyState
            icon="ribbon-outline"
            title={t('sponsors.empty')}
            text={t('sponsors.emptyText')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  margin: { height: spacing.lg },
  tile: { flex: 1, alignSelf: 'stretch' },
  card: { flexGrow: 1, alignItems: 'center' },
});
