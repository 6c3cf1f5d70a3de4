import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { TopBar, TopBarTitle } from '@/components/ui/top-bar';
import { colors, spacing, type ColorName } from '@/styles/tokens';
import { OfflineBar } from './offline-bar';

export interface ScreenProps {
  /** Text, or something in its place such as a `TopBarTitle` with an avatar. */
  title?: ReactNode;
  /** Buttons at the end of the top bar. */
  actions?: ReactNode;
  ground?: ColorName;
  /** For a screen with nothing behind it. */
  withoutBack?: boolean;
  children: ReactNode;
}

/** The frame of every screen that is not a tab: the top bar with Back, and the Offline bar. */
export function Screen(props: ScreenProps): ReactNode {
  const { title, actions, ground = 'cream', withoutBack, children } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Column fill style={{ backgroundColor: colors[ground] }}>
      <TopBar>
        {withoutBack ? (
          <View style={styles.margin} />
        ) : (
          <IconButton
            icon="chevron-back"
            color="white"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <Column fill>{typeof title === 'string' ? <TopBarTitle title={title} /> : title}</Column>
        {actions || <View style={styles.margin} />}
      </TopBar>
      <OfflineBar />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  margin: { width: spacing.sm },
});
