import type { LevelEstimate } from '@halflight/core/levels';
import type { ChartSeries } from '../../design/charts';

export type LevelLine = 'logged' | 'decay' | 'projected';

export const LINE_VARIANTS = { logged: 'area', decay: 'muted', projected: 'dashed' } as const;

export function listChartSeries(
  { pastPoints, decayPoints, projectedPoints }: LevelEstimate,
  lines: readonly LevelLine[],
): ChartSeries[] {
  const pointsByLine = { logged: pastPoints, decay: decayPoints, projected: projectedPoints };
  return lines.map((line) => ({ variant: LINE_VARIANTS[line], points: pointsByLine[line] }));
}
