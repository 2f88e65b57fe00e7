import type { WeeklySummary } from '@halflight/core/insights';
import type { LocalDate } from '@halflight/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../design';
import { BarChart } from '../../design/charts';
import { useFormatters } from '../../runtime';
import { useWorkoutColor } from '../workouts/useWorkoutColor';
import { SummaryCard } from './SummaryCard';

const MAX_WEEK_COUNT = 12;

interface WorkoutMinutesCardProps {
  weeks: readonly WeeklySummary[];
  /** The start of the latest stage. The weeks that end before it are muted. */
  stageStartDate: LocalDate;
}

/** One bar for each of the latest weeks. */
export function WorkoutMinutesCard({ weeks, stageStartDate }: WorkoutMinutesCardProps): ReactNode {
  const { t } = useTranslation(['insights', 'workouts']);
  const { formatCount, formatDateRange } = useFormatters();
  const { color } = useWorkoutColor();
  const recentWeeks = weeks.slice(-MAX_WEEK_COUNT);
  const totals = recentWeeks.map(({ workouts }) => workouts.minutes.total);
  const currentTotal = totals.at(-1) ?? 0;
  const weekSummaries = recentWeeks.map((week) =>
    t('workouts.weekSummary', {
      dates: formatDateRange(week),
      minutes: week.workouts.minutes.total,
    }),
  );

  if (weeks.every(({ workouts }) => workouts.minutes.entryCount === 0)) {
    return (
      <SummaryCard title={t('workouts.title')}>
        <Text variant="caption">{t('noWorkouts')}</Text>
      </SummaryCard>
    );
  }

  return (
    <SummaryCard title={t('workouts.title')}>
      <BarChart
        bars={recentWeeks.map(({ workouts, endDate }) => ({
          value: workouts.minutes.total,
          isMuted: endDate < stageStartDate,
        }))}
        color={color}
        maxValue={Math.max(1, ...totals)}
        height={56}
        summary={weekSummaries.join('. ')}
      />
      <Text variant="caption" color="secondary">
        {currentTotal > 0
          ? t('workouts:thisWeek', { minutes: formatCount(currentTotal) })
          : t('workouts:noneThisWeek')}
      </Text>
    </SummaryCard>
  );
}
