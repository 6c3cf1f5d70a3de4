import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/styles/tokens';

/** Wellmet's two speech bubbles. They are drawn for a teal ground. */
export function Mark({ width = 32 }: { width?: number }): ReactNode {
  return (
    <Svg width={width} height={(width * 56) / 64} viewBox="0 0 64 56" aria-hidden>
      <Path
        d="M14 0h14a14 14 0 0 1 14 14v6a14 14 0 0 1-14 14H12L0 44V14A14 14 0 0 1 14 0"
        fill={colors.cream}
      />
      <Path
        d="M36 12h14a14 14 0 0 1 14 14v30L52 46H36a14 14 0 0 1-14-14v-6a14 14 0 0 1 14-14"
        fill={colors.coral}
      />
      <Path
        d="M32 24l5 11l6-9l6 9l5-11"
        fill="none"
        stroke={colors.deep}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
