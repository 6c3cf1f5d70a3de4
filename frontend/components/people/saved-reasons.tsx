import { useNavigation } from '@react-navigation/native';
import type { Suggestion } from '@wellmet/contract/suggestions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LinkButton } from '@/components/ui/button';
import { spacing } from '@/styles/tokens';
import { ReasonTags } from './reason-tags';

/** The reasons that a request was sent with, and the way to their source. */
export function SavedReasons({ person, reasons }: Suggestion): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (reasons.length === 0) return null;

  return (
    <>
      <ReasonTags key={person.id} reasons={reasons} />
      <LinkButton
        title={t('reasons.why')}
        aria-label={t('reasons.title', { name: person.name })}
        onPress={() => navigation.navigate('ReasonDetail', { person, reasons, asRequested: true })}
        style={styles.link}
      />
    </>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -spacing.sm },
});
