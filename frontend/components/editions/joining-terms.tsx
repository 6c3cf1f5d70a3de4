import type { EditionPreview } from '@wellmet/contract/editions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { RowCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionLabel } from '@/components/ui/text';
import { EditionPoster } from './edition-poster';

/** Who organizes an event, and what that means for the person's data. */
export function Organizers({ edition }: { edition: EditionPreview }): ReactNode {
  const { t } = useTranslation();
  if (edition.organizers.length === 0) {
    return (
      <Notice tone="straw" icon="alert-circle-outline" text={t('editions.join.noOrganizer')} />
    );
  }
  return (
    <>
      <RowCard>
        {edition.organizers.map(({ name, company }, index) => (
          <ListRow
            key={index}
            leading={<Avatar name={name} size="sm" />}
            title={name}
            detail={company}
          />
        ))}
      </RowCard>
      <Notice icon="shield-checkmark-outline" text={t('editions.join.responsibility')} />
    </>
  );
}

/** What a person is shown before they join. */
export function JoiningTerms({ edition }: { edition: EditionPreview }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <EditionPoster edition={edition} />
      <SectionLabel>{t('editions.join.organizedBy')}</SectionLabel>
      <Organizers edition={edition} />
    </>
  );
}
