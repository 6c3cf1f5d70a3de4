import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useCameraPermission } from '@/hooks/use-camera-permission';
import { useFreshReads } from '@/hooks/use-fresh-reads';
import { useIsInFront } from '@/hooks/use-is-in-front';
import { useServices } from '@/hooks/use-services';
import { colors, radii, sizes, spacing } from '@/styles/tokens';

interface Props {
  /** Called once for each code that is held up. */
  onRead: (text: string) => void;
  /** Gives the viewfinder its size. */
  style: StyleProp<ViewStyle>;
}

/** The camera with its torch, running only while the screen is in front. */
export function QrScanner({ onRead, style }: Props): ReactNode {
  const { t } = useTranslation();
  const { Viewfinder, openSettings } = useServices().scanner;
  const permission = useCameraPermission();
  const isInFront = useIsInFront();
  const readIfFresh = useFreshReads(onRead);
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (permission === 'denied') {
    return (
      <Card>
        <Row>
          <Icon name="videocam-off-outline" size="lg" />
          <Text preset="heading" color="teal" role="heading">
            {t('shell.camera.denied')}
          </Text>
        </Row>
        <Text color="muted">{t('shell.camera.explanation')}</Text>
        <Button icon="settings-outline" title={t('shell.camera.settings')} onPress={openSettings} />
      </Card>
    );
  }

  return (
    <View style={[styles.window, style]}>
      {permission === 'granted' && isInFront && (
        <Viewfinder isTorchOn={isTorchOn} onRead={readIfFresh} />
      )}
      <View style={styles.frame} />
      <IconButton
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        color={isTorchOn ? 'amber' : 'white'}
        label={t('shell.camera.torch')}
        role="switch"
        aria-checked={isTorchOn}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.torch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.ink,
  },
  frame: {
    height: '60%',
    maxHeight: 220,
    aspectRatio: 1,
    borderRadius: radii.sheet,
    borderWidth: sizes.ring,
    borderColor: colors.white,
    pointerEvents: 'none',
  },
  torch: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    backgroundColor: colors.scrim,
  },
});
