import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import {
  MAX_SPONSOR_DESCRIPTION_LENGTH,
  sponsorFields,
  TIERS,
  type Sponsor,
  type SponsorFields,
} from '@wellmet/contract/sponsors';
import { useState, type ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { blankSponsor } from '@/components/edition-editor/blanks';
import { DeleteButton } from '@/components/edition-editor/delete-button';
import { LogoPicker } from '@/components/edition-editor/logo-picker';
import { FormField } from '@/components/forms/form-field';
import { ScrollScreen } from '@/components/shell/scroll-screen';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { PillSwitch } from '@/components/ui/pill-switch';
import { Text } from '@/components/ui/text';
import { useItemEditor } from '@/hooks/use-item-editor';
import { useAppDispatch } from '@/hooks/use-store';
import { showToast } from '@/store/toast';
import { sponsorWrites } from '@/store/writes/sponsors';

/** Without a sponsor it makes a new one. */
export function SponsorEditorScreen({
  route,
}: StaticScreenProps<{ sponsor?: Sponsor }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const before = route.params.sponsor;
  const [opened] = useState(() => before ?? blankSponsor());
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(sponsorFields),
    defaultValues: opened,
  });
  const tier = useController({ control, name: 'tier' }).field;
  const editor = useItemEditor(sponsorWrites, before, useFormState({ control }).isDirty);

  function save(fields: SponsorFields): void {
    const sponsor = { ...opened, ...fields };
    editor.save(sponsor);
    if (before) {
      navigation.goBack();
    } else {
      navigation.dispatch(StackActions.replace('SponsorEditor', { sponsor }));
      dispatch(showToast({ message: t('manage.sponsors.logoNow') }));
    }
  }

  const bin = before && (
    <DeleteButton
      title={t('manage.sponsors.delete')}
      name={before.name}
      text={t('manage.sponsors.deleteText')}
      onDelete={() => editor.remove(before)}
    />
  );

  return (
    <ScrollScreen
      title={t(before ? 'manage.sponsors.edit' : 'manage.sponsors.add')}
      actions={bin}
      guard={editor.guard}
      footer={<Button title={t('common.save')} onPress={handleSubmit(save)} />}
    >
      {before && <LogoPicker sponsor={before} />}
      <FormField control={control} name="name" label={t('manage.name')} autoCapitalize="words" />
      <Column gap="xs">
        <Text preset="bodyStrong">{t('manage.sponsors.tier')}</Text>
        <PillSwitch
          options={TIERS.map((value) => ({ value, title: t(`sponsors.tiers.${value}`) }))}
          value={tier.value}
          onPress={tier.onChange}
        />
      </Column>
      <FormField
        control={control}
        name="url"
        label={t('manage.sponsors.url')}
        placeholder={t('manage.sponsors.urlExample')}
        icon="link-outline"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="description"
        label={t('manage.description')}
        limit={MAX_SPONSOR_DESCRIPTION_LENGTH}
        multiline
      />
      {!before && <Notice icon="image-outline" text={t('manage.sponsors.logoLater')} />}
    </ScrollScreen>
  );
}
