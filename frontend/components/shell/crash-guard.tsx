import { useNavigation } from '@react-navigation/native';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { EmptyState } from '@/components/ui/states';
import { useAppDispatch } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { refetchEverything } from '@/store/sync/sync';
import { colors } from '@/styles/tokens';

function WayBack({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  // A damaged saved copy is the likeliest cause that the phone can mend by itself.
  const retry = useTask(() => dispatch(refetchEverything()).then(onRetry));

  return (
    <Column fill centered style={styles.page}>
      <EmptyState
        icon="bandage-outline"
        title={t('shell.crashed')}
        text={t('shell.crashedText')}
        action={{ title: t('common.tryAgain'), busy: retry.isRunning, onPress: retry.run }}
      />
      {navigation.canGoBack() && (
        <Button variant="quiet" title={t('shell.goBack')} onPress={navigation.goBack} />
      )}
    </Column>
  );
}

interface State {
  hasCrashed: boolean;
}

/** Keeps a screen that throws from blanking the app. React offers this only to classes. */
export class CrashGuard extends Component<{ children: ReactNode }, State> {
  state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <WayBack onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center', backgroundColor: colors.cream },
});
