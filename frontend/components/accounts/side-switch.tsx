import { ROLES } from '@wellmet/contract/editions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PillSwitch } from '@/components/ui/pill-switch';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectSide, sideChosen } from '@/store/choices';

export function SideSwitch(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const side = useAppSelector(selectSide);

  return (
    <PillSwitch
      options={ROLES.map((value) => ({ value, title: t(`profile.side.${value}`) }))}
      value={side}
      onPress={(chosen) => dispatch(sideChosen(chosen))}
    />
  );
}
