import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { Mark } from '@/components/ui/mark';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, shadows, sizes, spacing } from '@/styles/tokens';
import type { Delivery } from '../push-relay';
import { SURROUNDINGS_URL } from './addresses';
import { createFakePush } from './stand-ins/push';

const POLL_EVERY_MS = 1500;

export const devPush = createFakePush();

// Add `?push=undetermined` or `?push=denied` to the preview's address to start without permission.
if (Platform.OS === 'web') {
  const asked = new URLSearchParams(location.search).get('push');
  if (asked === 'undetermined' || asked === 'denied') devPush.permission = asked;
  devPush.openSettings = async () => location.assign('/');
}

/** Gives the function that stops watching. */
function watchRelay(onDelivery: (delivery?: Delivery) => void): () => void {
  let seen = 0;
  const timer = setInterval(async () => {
    const deliveries: Delivery[] = await fetch(`${SURROUNDINGS_URL}/push?token=${devPush.token}`)
      .then((response) => response.json())
      // A phone that is offline gets nothing.
      .catch(() => []);
    if (deliveries.length <= seen) return;
    seen = deliveries.length;
    onDelivery(deliveries.at(-1));
  }, POLL_EVERY_MS);
  return () => clearInterval(timer);
}

/** Shows what the stand-in relay delivered, as the phone itself would. */
export function PushBanner(): ReactNode {
  const insets = useSafeAreaInsets();
  const [shown, setShown] = useState<Delivery>();
  useEffect(() => watchRelay(setShown), []);
  if (!shown) return null;

  function open(delivery: Delivery): void {
    setShown(undefined);
    devPush.tap(delivery);
  }

  return (
    <Row gap="none" style={[styles.banner, { top: insets.top + spacing.sm }]}>
      <Touchable
        aria-label={`Notification: ${shown.title}`}
        onPress={() => open(shown)}
        style={styles.content}
      >
        <Row gap="md">
          <View style={styles.appIcon}>
            <Mark width={sizes.icon.lg} />
          </View>
          <Column fill>
            <Text preset="bodyStrong" numberOfLines={1}>
              {shown.title}
            </Text>
            <Text preset="caption" numberOfLines={2}>
              {shown.body}
            </Text>
          </Column>
        </Row>
      </Touchable>
      <IconButton
        icon="close"
        color="muted"
        label="Dismiss notification"
        onPress={() => setShown(undefined)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
  },
  content: { flex: 1, padding: spacing.md, paddingRight: 0 },
  appIcon: { padding: spacing.sm, borderRadius: radii.tag, backgroundColor: colors.teal },
});
