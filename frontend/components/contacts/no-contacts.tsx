import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/states';
import { useAppSelector } from '@/hooks/use-store';
import { selectOpenEditionId, selectSide } from '@/store/choices';

export function NoContacts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPeopleTab = useAppSelector(
    (state) => selectOpenEditionId(state) !== null && selectSide(state) === 'attendee',
  );
  const findPeople = {
    title: t('contacts.findPeople'),
    onPress: (): void => navigation.navigate('Home', { screen: 'People' }, { pop: true }),
  };

  return (
    <EmptyState
      icon="book-outline"
      title={t('contacts.empty')}
      text={t('contacts.emptyText')}
      action={
        hasPeopleTab ? findPeople : { title: t('editions.myEvents'), onPress: navigation.goBack }
      }
    />
  );
}
