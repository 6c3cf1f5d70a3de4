import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_MINUTES,
  type CodeRequest,
} from '@wellmet/contract/accounts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ResendButton } from '@/components/auth/resend-button';
import { WelcomeLayout } from '@/components/auth/welcome-layout';
import { Button, LinkButton } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Row } from '@/components/ui/layout';
import { useAppDispatch } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { signIn } from '@/store/account';
import { typography } from '@/styles/tokens';

export function EnterCodeScreen({ route }: StaticScreenProps<CodeRequest>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const verifying = useTask((guess: string) => dispatch(signIn({ email, code: guess })));

  // A pasted code can bring spaces or words with it, so the field has no maxLength.
  function enter(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code) void verifying.run(digits);
  }

  return (
    <WelcomeLayout
      title={t('signIn.checkMail')}
      text={t('signIn.codeSent', { email, minutes: SIGN_IN_CODE_MINUTES })}
    >
      <Field
        label={t('signIn.code')}
        value={code}
        onChangeText={enter}
        error={verifying.error}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={typography.code}
      />
      <Button
        title={t('signIn.title')}
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        busy={verifying.isRunning}
        onPress={() => verifying.run(code)}
      />
      <Row wrap spread>
        <ResendButton email={email} onSent={() => setCode('')} />
        <LinkButton title={t('signIn.otherAddress')} onPress={navigation.goBack} />
      </Row>
    </WelcomeLayout>
  );
}
