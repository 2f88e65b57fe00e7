import type { LevelEstimate } from '@halflight/core/levels';
import type { ChartSeries } from '../../design/charts';

export const LEVEL_LINES = ['logged', 'decay', 'projected'] as const;
type LevelLine = (typeof LEVEL_LINES)[number];

export const LINE_VARIANTS = { logged: 'area', decay: 'muted', projected: 'dashed' } as const;

/** With more doses than this, full-width strokes would merge into a block. */
const MAX_SPARSE_DOSE_COUNT = 20;

export function listChartSeries(
  { pastPoints, decayPoints, projectedPoints, loggedTimes, scheduledTimes }: LevelEstimate,
  lines: readonly LevelLine[],
): ChartSeries[] {
  const pointsByLine = { logged: pastPoints, decay: decayPoints, projected: projectedPoints };
  const isThin = loggedTimes.length + scheduledTimes.length > MAX_SPARSE_DOSE_COUNT;
  return lines.map((line) => ({
    variant: LINE_VARIANTS[line],
    points: pointsByLine[line],
    isThin,
  }));
}
