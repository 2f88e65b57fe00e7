import type { StageBand, WeightTrendPoint } from '@halflight/core/insights';
import type { DateRange } from '@halflight/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../design';
import { TimeChart, type ChartSeries } from '../../design/charts';
import { useFormatters, useLocalePreferences } from '../../runtime';
import { convertToDomain, createWeightPoint } from './weightChartPoints';

/** More dots than this merge and blur the line that passes through them. */
const MAX_DOT_COUNT = 100;

export interface WeightChartProps {
  range: DateRange;
  days: readonly WeightTrendPoint[];
  /** Adds these bands, and draws the trend in place of a line through the weights. */
  stageBands?: readonly StageBand[];
}

/** The axis is in UTC, because each point is already a calendar date at its own UTC offset. */
export function WeightChart({
  range,
  days,
  stageBands,
  summary,
}: WeightChartProps & { summary: string }): ReactNode {
  const { t } = useTranslation('weight');
  const { tones } = useTheme();
  const { weightUnit } = useLocalePreferences();
  const { formatAmount, formatDate, formatNumber, formatWeight } = useFormatters();

  const points = days.map(({ date, valueKg }) => ({
    ...createWeightPoint(date, valueKg, weightUnit),
    date,
    valueKg,
  }));
  const line: ChartSeries = stageBands
    ? {
        variant: 'line',
        curve: 'smooth',
        points: days.map(({ date, trendKg }) => createWeightPoint(date, trendKg, weightUnit)),
      }
    : { variant: 'area', points };
  const hasDots = stageBands !== undefined || points.length <= MAX_DOT_COUNT;

  return (
    <TimeChart
      height={210}
      domain={convertToDomain(range)}
      timeZone="UTC"
      tone={tones.accent}
      series={hasDots ? [{ variant: 'dots', points }, line] : [line]}
      bands={stageBands?.map((band) => ({
        ...convertToDomain(band),
        label: formatAmount(band.quantity),
        isHighlighted: band === stageBands.at(-1),
      }))}
      formatDate={formatDate}
      formatValue={(value) => formatNumber(value, 1)}
      summary={summary}
      readablePoints={points}
      describePoint={({ date, valueKg }) =>
        t('weightOnDate', { weight: formatWeight(valueKg), date: formatDate(date) })
      }
    />
  );
}
