import { useNavigation } from '@react-navigation/native';
import type { Suggestion } from '@wellmet/contract/suggestions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { SectionLabel } from '@/components/ui/text';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { shortNameOf } from '@/locales/phrases';
import { selectUnwantedIds } from '@/store/selectors/suggestions';
import { setHidden } from '@/store/writes/suggestions';
import { ReasonTags } from './reason-tags';

/** Why someone is suggested at an edition, or why they are not. */
export function WhyMeetCard({
  person,
  reasons,
  editionId,
}: Suggestion & { editionId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isHidden = useAppSelector((state) => selectUnwantedIds(state).has(person.id));
  const name = shortNameOf(person);

  if (isHidden) {
    return (
      <Notice
        tone="sand"
        icon="eye-off-outline"
        title={t('people.whyNot.title')}
        text={t('people.whyNot.hidden', { name })}
        action={{
          title: t('people.hidden.bringBack'),
          onPress: () =>
            dispatch(setHidden.queue({ editionId, person, note: '', isHidden: false })),
        }}
      />
    );
  }
  if (reasons.length === 0) {
    return (
      <Notice
        tone="sand"
        icon="pricetags-outline"
        title={t('people.whyNot.title')}
        text={t('people.whyNot.noTopic', { name })}
      />
    );
  }
  return (
    <Card>
      <SectionLabel>{t('people.whyMeet')}</SectionLabel>
      <ReasonTags reasons={reasons} />
      <Button
        variant="secondary"
        title={t('reasons.why')}
        onPress={() => navigation.navigate('ReasonDetail', { person, reasons })}
      />
    </Card>
  );
}
