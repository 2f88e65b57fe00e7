import type { Stage } from '@halflight/core/records';
import type { TimeOfDay } from '@halflight/core/time';
import type { DoseUnit } from '@halflight/core/units';
import type { Formatters } from '../../i18n/formatters';

/** The initial values of time fields, in the order in which they are added. */
const INITIAL_TIMES = ['08:00', '20:00', '12:00', '16:00'] as const;

export interface StageValues {
  id: string;
  amount: string;
  equivalentMg: string;
  cadence: 'interval' | 'weekdays';
  intervalDays: string;
  weekdays: number[];
  timesOfDay: TimeOfDay[];
  /** Blank means ongoing. */
  durationWeeks: string;
  /** Null hides the field. */
  restWeeks: string | null;
}

export interface ScheduleValues {
  unit: DoseUnit;
  isRepeating: boolean;
  stages: StageValues[];
}

export function createEmptyStage(id: string): StageValues {
  return {
    id,
    amount: '',
    equivalentMg: '',
    cadence: 'interval',
    intervalDays: '',
    weekdays: [],
    timesOfDay: [INITIAL_TIMES[0]],
    durationWeeks: '',
    restWeeks: null,
  };
}

/** Copies the days and times of `previousStage`, but never its amount. */
export function createFollowingStage(id: string, previousStage: StageValues): StageValues {
  const { cadence, intervalDays, weekdays, timesOfDay } = previousStage;
  return { ...createEmptyStage(id), cadence, intervalDays, weekdays, timesOfDay };
}

export function convertToStageValues(stage: Stage, { formatNumber }: Formatters): StageValues {
  const formatOptional = (value: number | null): string =>
    value === null ? '' : formatNumber(value);
  return {
    id: stage.id,
    amount: formatNumber(stage.amount),
    equivalentMg: formatOptional(stage.equivalentMg),
    cadence: stage.weekdays ? 'weekdays' : 'interval',
    intervalDays: formatOptional(stage.intervalDays),
    weekdays: stage.weekdays ?? [],
    timesOfDay: stage.timesOfDay,
    durationWeeks: formatOptional(stage.durationWeeks),
    restWeeks: stage.restWeeks === 0 ? null : formatNumber(stage.restWeeks),
  };
}

export function appendTimeOfDay(timesOfDay: readonly TimeOfDay[]): TimeOfDay[] {
  const unusedTime = INITIAL_TIMES.find((time) => !timesOfDay.includes(time));
  return [...timesOfDay, unusedTime ?? INITIAL_TIMES[0]];
}
