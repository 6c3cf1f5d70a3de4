import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { codeRequest, type CodeRequest } from '@wellmet/contract/accounts';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WelcomeLayout } from '@/components/auth/welcome-layout';
import { FormField } from '@/components/forms/form-field';
import { Button } from '@/components/ui/button';
import { useTask } from '@/hooks/use-task';
import { accountsApi } from '@/store/api/accounts';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [requestCode] = accountsApi.useRequestCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequest),
    defaultValues: { email: '' },
  });

  const sending = useTask(async (request: CodeRequest) => {
    await requestCode(request).unwrap();
    navigation.navigate('EnterCode', request);
  });
  const submit = handleSubmit(sending.run);

  return (
    <WelcomeLayout title={t('signIn.title')} text={t('signIn.text')}>
      <FormField
        control={control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailExample')}
        icon="mail-outline"
        error={sending.error}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button title={t('signIn.sendCode')} busy={sending.isRunning} onPress={submit} />
    </WelcomeLayout>
  );
}
