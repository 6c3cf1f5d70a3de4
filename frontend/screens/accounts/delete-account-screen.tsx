import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FactCard } from '@/components/accounts/fact-card';
import { ScrollScreen } from '@/components/shell/scroll-screen';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Field } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { deleteAccount } from '@/store/account';
import { editionOpened, sideChosen } from '@/store/choices';
import { savedEditions } from '@/store/saved/editions';
import { isSoleOrganizer } from '@/store/selectors/editions';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const editions = useAppSelector(savedEditions.select)?.items ?? [];
  const [typed, setTyped] = useState('');
  const deleting = useTask(() => dispatch(deleteAccount()));

  const word = t('profile.deletion.word');
  const organizedAlone = editions.filter(isSoleOrganizer);

  function appointAnother(editionId: string): void {
    dispatch(editionOpened(editionId));
    dispatch(sideChosen('organizer'));
    navigation.navigate('Home', { screen: 'Attendees' }, { pop: true });
  }

  const footer = (
    <>
      <ErrorText message={deleting.error} />
      <Button
        variant="danger"
        title={t('profile.deletion.confirm')}
        disabled={typed.trim().toUpperCase() !== word}
        busy={deleting.isRunning}
        onPress={deleting.run}
      />
    </>
  );

  return (
    <ScrollScreen title={t('profile.deletion.title')} footer={footer}>
      <Notice tone="blush" icon="warning-outline" text={t('profile.deletion.warning')} />
      {organizedAlone.map(({ id, name }) => (
        <Notice
          key={id}
          tone="straw"
          icon="construct-outline"
          text={t('profile.deletion.soleOrganizer', { name })}
          action={{ title: t('profile.deletion.appoint'), onPress: () => appointAnother(id) }}
        />
      ))}
      <FactCard
        icon="close-circle-outline"
        color="red"
        title={t('profile.deletion.goes')}
        facts={t('profile.deletion.goesList', { returnObjects: true })}
      />
      <FactCard
        icon="checkmark-circle-outline"
        title={t('profile.deletion.stays')}
        facts={t('profile.deletion.staysList', { returnObjects: true })}
      />
      <Field
        label={t('profile.deletion.typeWord', { word })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </ScrollScreen>
  );
}
