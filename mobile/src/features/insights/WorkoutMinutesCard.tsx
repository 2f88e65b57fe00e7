import type { WeeklySummary } from '@halflight/core/insights';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../design';
import { BarChart } from '../../design/charts';
import { useFormatters } from '../../runtime';
import { useWorkoutColor } from '../workouts/useWorkoutColor';
import { SummaryCard } from './SummaryCard';

const MAX_WEEK_COUNT = 8;

/** One bar for each of the latest weeks. The current week is highlighted. */
export function WorkoutMinutesCard({ weeks }: { weeks: readonly WeeklySummary[] }): ReactNode {
  const { t } = useTranslation(['insights', 'workouts']);
  const { formatCount, formatDateRange } = useFormatters();
  const { color } = useWorkoutColor();
  const recentWeeks = weeks.slice(-MAX_WEEK_COUNT);
  const totals = recentWeeks.map(({ workouts }) => workouts.minutes.total);
  const weekSummaries = recentWeeks.map((week) =>
    t('workouts.weekSummary', {
      dates: formatDateRange(week),
      minutes: week.workouts.minutes.total,
    }),
  );

  return (
    <SummaryCard title={t('workouts.title')}>
      <BarChart
        bars={totals.map((value, index) => ({ value, isMuted: index < totals.length - 1 }))}
        color={color}
        maxValue={Math.max(1, ...totals)}
        height={44}
        summary={weekSummaries.join('. ')}
      />
      <Text variant="caption" color="secondary">
        {t('workouts:thisWeek', { minutes: formatCount(totals.at(-1) ?? 0) })}
      </Text>
    </SummaryCard>
  );
}
