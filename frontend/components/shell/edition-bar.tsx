import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Bell } from '@/components/announcements/bell';
import { BadgeButton } from '@/components/badge/badge-button';
import { Icon } from '@/components/ui/icon';
import { Mark } from '@/components/ui/mark';
import { TopBar, TopBarTitle } from '@/components/ui/top-bar';
import { Touchable } from '@/components/ui/touchable';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useAppSelector } from '@/hooks/use-store';
import { formatShortDateRange } from '@/locales/dates';
import { joinFacts } from '@/locales/phrases';
import { selectSide } from '@/store/choices';
import { spacing } from '@/styles/tokens';

/** The top bar above the tabs of both sides. */
export function EditionBar(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edition = useOpenEdition();
  const side = useAppSelector(selectSide);
  const whenAndWhere = joinFacts(formatShortDateRange(edition), edition.city);

  return (
    <TopBar>
      <Touchable
        aria-label={t('shell.switchEvent', { name: edition.name })}
        onPress={() => navigation.navigate('MyEvents')}
        style={styles.edition}
      >
        <TopBarTitle
          leading={<Mark />}
          title={edition.name}
          suffix={<Icon name="chevron-down" size="sm" color="white" />}
          subtitle={side === 'organizer' ? t('shell.organizerSide') : whenAndWhere}
        />
      </Touchable>
      <BadgeButton />
      <Bell />
    </TopBar>
  );
}

const styles = StyleSheet.create({
  edition: { flex: 1, paddingLeft: spacing.md, paddingRight: spacing.xs },
});
