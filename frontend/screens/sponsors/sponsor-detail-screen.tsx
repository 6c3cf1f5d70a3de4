import type { StaticScreenProps } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/shell/scroll-screen';
import { SponsorLogo } from '@/components/sponsors/sponsor-logo';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorText } from '@/components/ui/error-text';
import { Column } from '@/components/ui/layout';
import { EmptyState } from '@/components/ui/states';
import { Tag } from '@/components/ui/tag';
import { SectionLabel, Text } from '@/components/ui/text';
import { useAppSelector } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { savedSponsors } from '@/store/saved/sponsors';

const TIER_TONES = { gold: 'straw', silver: 'sand', bronze: 'blush' } as const;

function WebsiteButton({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const visiting = useTask(() => openURL(url));
  return (
    <>
      <ErrorText message={visiting.error} />
      <Button role="link" icon="open-outline" title={t('sponsors.visit')} onPress={visiting.run} />
      <Text preset="caption" color="muted" numberOfLines={1} centered>
        {url}
      </Text>
    </>
  );
}

export function SponsorDetailScreen({
  route,
}: StaticScreenProps<{ sponsorId: string }>): ReactNode {
  const { t } = useTranslation();
  const sponsors = useAppSelector(savedSponsors.select);
  const sponsor = sponsors?.items.find(({ id }) => id === route.params.sponsorId);

  if (!sponsor) {
    return (
      <ScrollScreen title={t('sponsors.one')}>
        <EmptyState icon="ribbon-outline" title={t('sponsors.gone')} />
      </ScrollScreen>
    );
  }

  const { name, tier, description, url } = sponsor;
  return (
    <ScrollScreen title={t('sponsors.one')} footer={url !== '' && <WebsiteButton url={url} />}>
      <Card>
        <Column centered gap="md">
          <SponsorLogo sponsor={sponsor} size="xl" />
          <Text preset="title" color="teal" role="heading" centered>
            {name}
          </Text>
          <Tag
            icon="ribbon"
            tone={TIER_TONES[tier]}
            title={t('sponsors.ofTier', { tier: t(`sponsors.tiers.${tier}`) })}
          />
        </Column>
      </Card>
      {description !== '' && (
        <>
          <SectionLabel>{t('sponsors.about')}</SectionLabel>
          <Card>
            <Text selectable>{description}</Text>
          </Card>
        </>
      )}
    </ScrollScreen>
  );
}
