import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FactCard } from '@/components/accounts/fact-card';
import { Organizers } from '@/components/editions/joining-terms';
import { ScrollScreen } from '@/components/shell/scroll-screen';
import { SectionLabel } from '@/components/ui/text';
import { useAppSelector } from '@/hooks/use-store';
import { selectOpenEdition } from '@/store/saved/editions';

export function YourDataScreen(): ReactNode {
  const { t } = useTranslation();
  const edition = useAppSelector(selectOpenEdition);

  return (
    <ScrollScreen title={t('profile.data.title')}>
      {edition && (
        <>
          <SectionLabel>{t('profile.data.responsible', { name: edition.name })}</SectionLabel>
          <Organizers edition={edition} />
        </>
      )}
      <FactCard
        icon="link-outline"
        title={t('profile.data.stored')}
        facts={t('profile.data.storedList', { returnObjects: true })}
      />
      <FactCard
        icon="eye-outline"
        title={t('profile.data.seen')}
        facts={t('profile.data.seenList', { returnObjects: true })}
      />
      <FactCard
        icon="shield-checkmark-outline"
        title={t('profile.data.never')}
        facts={t('profile.data.neverList', { returnObjects: true })}
      />
    </ScrollScreen>
  );
}
