import { MAX_DAYS_SINCE_DOSE, type Average } from '@halflight/core/insights';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Divider, Text, useTheme } from '../../design';
import { BarChart, BarLabels } from '../../design/charts';
import { useFormatters } from '../../runtime';

interface DaysSinceDoseChartProps {
  caption: string;
  /** Indexed by days since the last dose. Null for a day without a check-in. */
  averages: readonly (Average | null)[];
  maxValue: number;
  formatValue: (value: number) => string;
}

export function DaysSinceDoseChart({
  caption,
  averages,
  maxValue,
  formatValue,
}: DaysSinceDoseChartProps): ReactNode {
  const { t } = useTranslation('insights');
  const { colors } = useTheme();
  const { formatCount } = useFormatters();
  const dayLabels = averages.map((_, days) =>
    days === MAX_DAYS_SINCE_DOSE ? t('daysSinceDose.orMore', { days }) : formatCount(days),
  );
  // With the space of "50 %", adjacent labels would touch on a small phone.
  const valueLabels = averages.map((average) =>
    average ? formatValue(average.value).replace(/\s/, '') : '–',
  );
  const barSummaries = averages.map((average, index) =>
    t('daysSinceDose.barSummary', {
      day: dayLabels[index] ?? '',
      value: average ? formatValue(average.value) : t('noEntries'),
      checkIns: t('checkInCount', { count: average?.entryCount ?? 0 }),
    }),
  );

  return (
    <>
      <Text variant="caption" color="secondary">
        {caption}
      </Text>
      <Column gap="xs">
        <BarChart
          bars={averages.map((average) => ({ value: average?.value ?? 0, isMuted: !average }))}
          color={colors.accent}
          maxValue={maxValue}
          height={88}
          valueLabels={valueLabels}
          axisLabels={dayLabels}
          summary={barSummaries.join('. ')}
        />
        <Text variant="caption" color="secondary" align="center">
          {t('daysSinceDose.axisTitle')}
        </Text>
      </Column>
      <Divider />
      <Column aria-hidden gap="xs">
        <BarLabels
          labels={averages.map((average) => formatCount(average?.entryCount ?? 0))}
          color="secondary"
        />
        <Text variant="caption" color="secondary" align="center">
          {t('daysSinceDose.countsTitle')}
        </Text>
      </Column>
    </>
  );
}
