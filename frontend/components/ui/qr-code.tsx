import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors } from '@/styles/tokens';

const LARGEST_SIZE = 290;
const SHARE_OF_SCREEN = 0.76;

// Readers need four modules of white around the code, and ours are at least 29 modules wide.
const QUIET_ZONE_SHARE = 4 / 29;

/** Black on white, with its quiet zone, as large as the screen allows. */
export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { width } = useWindowDimensions();
  const size = Math.min(LARGEST_SIZE, width * SHARE_OF_SCREEN);
  return (
    <View accessible role="img" aria-label={label}>
      <QRCode
        value={text}
        size={size}
        quietZone={size * QUIET_ZONE_SHARE}
        color={colors.black}
        backgroundColor={colors.white}
      />
    </View>
  );
}
