import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/ui/layout';
import { Mark } from '@/components/ui/mark';
import { Text } from '@/components/ui/text';
import { colors, sizes, spacing, textScales } from '@/styles/tokens';

const HERO_SHARE = 0.46;
const MARK_SHARE = 0.12;

// Keeps an error and the button under the focused field above the keyboard too.
const ROOM_UNDER_FIELD = sizes.control * 2.5;

interface Props {
  title: string;
  text: string;
  children: ReactNode;
}

export function WelcomeLayout({ title, text, children }: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  return (
    <KeyboardAwareScrollView
      bottomOffset={ROOM_UNDER_FIELD}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    >
      <Column
        gap="sm"
        centered
        style={[
          styles.hero,
          { minHeight: height * HERO_SHARE, paddingTop: insets.top + spacing.xl },
        ]}
      >
        <Mark width={height * MARK_SHARE} />
        <Text preset="display" color="white" maxFontSizeMultiplier={textScales.fixed}>
          {t('common.appName')}
        </Text>
        <Text color="mist" centered>
          {t('signIn.tagline')}
        </Text>
      </Column>
      <Column gap="lg" style={styles.form}>
        <Column gap="sm">
          <Text preset="title" color="teal" role="heading">
            {title}
          </Text>
          <Text color="muted">{text}</Text>
        </Column>
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'center',
    padding: spacing.xl,
    borderBottomWidth: spacing.md,
    borderColor: colors.coral,
    backgroundColor: colors.teal,
  },
  form: { padding: spacing.xl },
});
