import { VISIBILITIES, type Visibility } from '@wellmet/contract/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WaitingTag } from '@/components/shell/waiting-tag';
import { RowCard } from '@/components/ui/card';
import { ChoiceRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/text';

const ICONS = {
  public: 'eye-outline',
  contacts: 'people-outline',
  nobody: 'eye-off-outline',
} as const;

interface Props {
  value: Visibility | undefined;
  /** A choice that the server has not taken yet. */
  waiting?: Visibility;
  onChange: (visibility: Visibility) => void;
}

export function VisibilityChoices({ value, waiting, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel>{t('profile.whoSees')}</SectionLabel>
      <RowCard role="radiogroup">
        {VISIBILITIES.map((visibility) => (
          <ChoiceRow
            key={visibility}
            icon={ICONS[visibility]}
            title={t(`profile.visibility.${visibility}`)}
            detail={t(`profile.visibilityMeans.${visibility}`)}
            isChosen={visibility === value}
            onPress={() => onChange(visibility)}
          >
            {visibility === waiting && <WaitingTag />}
          </ChoiceRow>
        ))}
      </RowCard>
    </>
  );
}
