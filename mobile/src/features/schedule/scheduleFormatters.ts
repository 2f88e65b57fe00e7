import { sortBy } from '@halflight/core/collections';
import type { Stage } from '@halflight/core/records';
import type { ScheduledDose, StageProgress } from '@halflight/core/schedule';
import { DAYS_PER_WEEK, type LocalDate } from '@halflight/core/time';
import type { DoseUnit } from '@halflight/core/units';
import type { TFunction } from 'i18next';
import type { Formatters } from '../../i18n/formatters';
import { joinLabels } from '../../i18n/labels';

type PlannedAmount = Pick<ScheduledDose, 'amount' | 'unit' | 'equivalentMg'>;

export interface ScheduleFormatters {
  /** "0.5 mg", "10 units (2.5 mg)", or a placeholder while the schedule has a conflict. */
  formatDoseAmount: (dose: PlannedAmount & { hasConflict?: boolean }) => string;
  /** "0.5 mg every 7 days" */
  formatStage: (stage: Stage, unit: DoseUnit) => string;
  /** "Dec 10 – Jan 6", or "From Feb 4" without an end date. */
  formatStageDates: (startDate: LocalDate, endDate: LocalDate | null) => string;
  /** "Then 2 weeks of rest", or null for a stage without rest. */
  formatRest: (stage: Stage) => string | null;
  /** "Stage 2 of 3 · week 3 of 4" */
  formatProgress: (progress: StageProgress) => string;
}

export function createScheduleFormatters(
  t: TFunction<'schedule'>,
  formatters: Formatters,
  firstWeekday: number,
): ScheduleFormatters {
  const { formatAmount, formatDate, formatDateRange, formatDuration, formatList, formatWeekday } =
    formatters;

  function formatPlannedAmount({ equivalentMg, ...quantity }: PlannedAmount): string {
    const amount = formatAmount(quantity);
    if (equivalentMg === null) return amount;
    const equivalent = formatAmount({ amount: equivalentMg, unit: 'mg' });
    return t('stage.amountWithEquivalent', { amount, equivalent });
  }

  function formatCadence({ intervalDays, weekdays }: Stage, amount: string): string {
    if (intervalDays === 1) return t('stage.daily', { amount });
    if (intervalDays !== null) return t('stage.interval', { amount, count: intervalDays });
    const names = sortBy(
      weekdays ?? [],
      (day) => (day - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK,
    ).map((weekday) => formatWeekday(weekday, 'weekdayShort'));
    return t('stage.weekdays', { amount, weekdays: formatList(names) });
  }

  function formatProgress(progress: StageProgress): string {
    if (progress.phase === 'complete') return t('progress.complete');
    if (progress.phase === 'notStarted') {
      return t('progress.notStarted', { date: formatDate(progress.startDate, 'weekdayMonthDay') });
    }

    const {
      phase,
      cycleNumber,
      stageIndex,
      stageCount,
      weekNumber: number,
      weekCount: total,
    } = progress;
    const position = joinLabels([
      cycleNumber !== null && t('progress.cycle', { number: cycleNumber }),
      stageCount > 1 && t('progress.stage', { number: stageIndex + 1, total: stageCount }),
    ]);
    if (total === null) {
      return joinLabels([
        position,
        t(position ? 'progress.ongoingWeek' : 'progress.onlyStageOngoing', { number }),
      ]);
    }
    if (phase === 'resting')
      return joinLabels([position, t('progress.restWeek', { number, total })]);
    return joinLabels([
      position,
      t(position ? 'progress.week' : 'progress.onlyStageWeek', { number, total }),
    ]);
  }

  return {
    formatProgress,
    formatDoseAmount: (dose) =>
      dose.hasConflict ? t('amountUncertain') : formatPlannedAmount(dose),
    formatStage(stage, unit) {
      const schedule = formatCadence(stage, formatPlannedAmount({ ...stage, unit }));
      const count = stage.timesOfDay.length;
      return count === 1 ? schedule : t('stage.timesPerDay', { schedule, count });
    },
    formatStageDates: (startDate, endDate) =>
      endDate
        ? formatDateRange({ startDate, endDate })
        : t('stage.from', { date: formatDate(startDate) }),
    formatRest: ({ restWeeks }) =>
      restWeeks === 0 ? null : t('stage.rest', { duration: formatDuration(restWeeks, 'weeks') }),
  };
}
