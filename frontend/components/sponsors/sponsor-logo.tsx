import type { Sponsor } from '@wellmet/contract/sponsors';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { useServerImage } from '@/hooks/use-server-image';
import { sizes } from '@/styles/tokens';

const WIDTH_TO_HEIGHT = 2.5;

interface Props {
  sponsor: Pick<Sponsor, 'name' | 'logoUrl'>;
  size: keyof typeof sizes.avatar;
}

/** The logo, or the sponsor's initials if there is none or it cannot be loaded. */
export function SponsorLogo({ sponsor: { name, logoUrl }, size }: Props): ReactNode {
  const logo = useServerImage(logoUrl);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const height = sizes.avatar[size];

  return (
    <View aria-hidden style={[styles.box, { height, width: height * WIDTH_TO_HEIGHT }]}>
      {logo && failedUrl !== logoUrl ? (
        <Image
          source={logo}
          recyclingKey={logoUrl}
          contentFit="contain"
          onError={() => setFailedUrl(logoUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Avatar name={name} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { maxWidth: '100%', alignItems: 'center' },
});
