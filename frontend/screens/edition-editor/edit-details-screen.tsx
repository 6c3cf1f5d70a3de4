import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { editionDetails, type EditionDetails } from '@wellmet/contract/editions';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EditionFields } from '@/components/editions/edition-fields';
import { ScrollScreen } from '@/components/shell/scroll-screen';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { changesBetween } from '@/store/api/item-edits';
import { selectWaitingDetails } from '@/store/selectors/manage';
import { editDetails } from '@/store/writes/edition-editor';

export function EditDetailsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { id, name, city, startDate, endDate, timezone } = useOpenEdition();
  const waiting = useAppSelector(selectWaitingDetails);
  const [before] = useState({ name, city, startDate, endDate, timezone, ...waiting });
  const form = useForm({ resolver: zodResolver(editionDetails), defaultValues: before });
  const { isDirty, dirtyFields } = useFormState({ control: form.control });
  const guard = useDiscardGuard(isDirty);

  function save(details: EditionDetails): void {
    if (isDirty)
      dispatch(editDetails.queue({ editionId: id, changes: changesBetween(before, details) }));
    guard.release();
    navigation.goBack();
  }

  return (
    <ScrollScreen
      title={t('manage.details.title')}
      guard={guard}
      footer={<Button title={t('common.save')} onPress={form.handleSubmit(save)} />}
    >
      <FormProvider {...form}>
        <EditionFields />
      </FormProvider>
      {dirtyFields.timezone && <Notice icon="time-outline" text={t('manage.details.zoneChange')} />}
      {dirtyFields.startDate && (
        <Notice icon="calendar-outline" text={t('manage.details.dateChange')} />
      )}
    </ScrollScreen>
  );
}
