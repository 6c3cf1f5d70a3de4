import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip } from '@/components/ui/chip';
import { ErrorText } from '@/components/ui/error-text';
import { Column, Row } from '@/components/ui/layout';
import { SectionLabel } from '@/components/ui/text';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { signIn } from '@/store/account';
import { accountsApi } from '@/store/api/accounts';
import { selectToken } from '@/store/sign-in';
import { colors, spacing } from '@/styles/tokens';
import { TEST_LOGINS } from '../test-logins';
import { SURROUNDINGS_URL } from './addresses';

async function readCode(email: string): Promise<string> {
  const response = await fetch(`${SURROUNDINGS_URL}/mail?to=${email}`);
  const mails: { subject: string }[] = await response.json();
  return mails[0]?.subject.slice(0, 6) ?? '';
}

/** Goes through the real sign-in, reading the code from the mail catcher. */
export function TestLogins(): ReactNode {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const isSignedIn = useAppSelector(selectToken) !== undefined;
  const [requestCode] = accountsApi.useRequestCodeMutation();

  const signingIn = useTask(async (email: string) => {
    await requestCode({ email }).unwrap();
    await dispatch(signIn({ email, code: await readCode(email) }));
  });

  if (isSignedIn) return null;
  return (
    <Column centered style={[styles.bar, { paddingBottom: insets.bottom + spacing.xs }]}>
      <SectionLabel>Test logins</SectionLabel>
      <ErrorText message={signingIn.error} />
      <Row>
        {Object.values(TEST_LOGINS).map(({ label, email }) => (
          <Chip key={email} title={label} onPress={() => signingIn.run(email)} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.sm, paddingHorizontal: spacing.sm, backgroundColor: colors.sand },
});
