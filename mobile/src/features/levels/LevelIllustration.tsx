import { buildLevelSeries } from '@halflight/core/levels';
import { DAYS_PER_WEEK, MS_PER_DAY } from '@halflight/core/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, spacing, useTheme } from '../../design';
import { Sparkline, type ChartSeries } from '../../design/charts';

const WEEK_MS = DAYS_PER_WEEK * MS_PER_DAY;
const HALF_LIFE_HOURS = 168;
const DOSES = [1, 1, 1, 2, 2, 2, 2].map((amount, index) => ({ time: index * WEEK_MS, amount }));
const WINDOW = { startAt: 0.7 * WEEK_MS, endAt: 6.9 * WEEK_MS, stepMs: MS_PER_DAY };
const NOW = 4.97 * WEEK_MS;
const PAST_POINTS = buildLevelSeries(DOSES, HALF_LIFE_HOURS, { ...WINDOW, endAt: NOW });
const FUTURE_POINTS = buildLevelSeries(DOSES, HALF_LIFE_HOURS, { ...WINDOW, startAt: NOW });
const SERIES: ChartSeries[] = [
  { variant: 'area', points: PAST_POINTS },
  { variant: 'dashed', points: FUTURE_POINTS },
];

/** Artwork in the shape of a level chart. It has no axes, so it shows no amount. */
export function LevelIllustration(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.frame}>
      <Sparkline
        isZeroBased
        domain={WINDOW}
        series={SERIES}
        nowPoint={PAST_POINTS.at(-1)}
        color={colors.accent}
        height={128}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { padding: spacing.md, borderRadius: 18, backgroundColor: colors.accentTint },
}));
