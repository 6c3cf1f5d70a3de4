import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';
import { colors, radii, sizes, spacing, typography } from '@/styles/tokens';
import type { Hour } from './hours';

const TALLEST_BAR = sizes.control * 2;
const LINE = typography.caption.lineHeight;
const BASELINE = LINE + TALLEST_BAR;
const BAR_SHARE = 0.8;

// More than this, and the figures would run into each other on a small phone.
const MOST_LABELS = 8;

const LABEL = {
  fontFamily: typography.tab.fontFamily,
  fontSize: typography.tab.fontSize,
  fill: colors.muted,
  textAnchor: 'middle',
} as const;

export function HourChart({ hours }: { hours: Hour[] }): ReactNode {
  const { t } = useTranslation();
  const peak = Math.max(...hours.map(({ count }) => count));
  const peakIndex = hours.findIndex(({ count }) => count === peak);
  const labelEvery = Math.ceil(hours.length / MOST_LABELS);
  const across = (columns: number): string => `${(columns / hours.length) * 100}%`;
  const spoken = hours
    .filter(({ count }) => count > 0)
    .map(({ label, count }) => t('metrics.perHour.spoken', { hour: label, value: count }));

  return (
    <View accessible role="img" aria-label={spoken.join(' ')}>
      <Svg width="100%" height={BASELINE + LINE}>
        {hours.map(({ label, count }, index) => {
          const height = Math.max(sizes.ring, (count / peak) * TALLEST_BAR);
          const color = index === peakIndex ? colors.coral : colors.teal;
          const middle = across(index + 0.5);
          return (
            <G key={label}>
              <Rect
                x={across(index + (1 - BAR_SHARE) / 2)}
                y={BASELINE - height}
                width={across(BAR_SHARE)}
                height={height}
                rx={Math.min(radii.tight, height / 2)}
                fill={count > 0 ? color : colors.line}
              />
              {count > 0 && (labelEvery === 1 || index === peakIndex) && (
                <SvgText {...LABEL} x={middle} y={BASELINE - height - spacing.xs}>
                  {t('metrics.number', { value: count })}
                </SvgText>
              )}
              {index % labelEvery === 0 && (
                <SvgText {...LABEL} x={middle} y={BASELINE + LINE - sizes.ring}>
                  {label}
                </SvgText>
              )}
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
