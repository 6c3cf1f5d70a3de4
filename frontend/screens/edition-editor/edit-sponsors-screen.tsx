import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorList } from '@/components/edition-editor/editor-list';
import { SponsorLogo } from '@/components/sponsors/sponsor-logo';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { useAppSelector } from '@/hooks/use-store';
import { savedSponsors } from '@/store/saved/sponsors';
import { selectEditedSponsors } from '@/store/selectors/manage';
import { sponsorWrites } from '@/store/writes/sponsors';

export function EditSponsorsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const source = useSavedCopy(savedSponsors);
  const sponsors = useAppSelector(selectEditedSponsors);

  return (
    <EditorList
      title={t('manage.sponsors.title')}
      source={source}
      items={sponsors}
      writes={sponsorWrites}
      rowOf={(sponsor) => ({
        leading: <SponsorLogo sponsor={sponsor} size="sm" />,
        detail: t(`sponsors.tiers.${sponsor.tier}`),
        onPress: () => navigation.navigate('SponsorEditor', { sponsor }),
      })}
      empty={
        <EmptyState
          icon="ribbon-outline"
          title={t('manage.sponsors.empty')}
          text={t('manage.sponsors.emptyText')}
        />
      }
    >
      <Button
        icon="add"
        title={t('manage.sponsors.add')}
        onPress={() => navigation.navigate('SponsorEditor', {})}
      />
    </EditorList>
  );
}
