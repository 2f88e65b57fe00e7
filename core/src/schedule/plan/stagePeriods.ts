import { sumBy } from '../../collections';
import type { ScheduleRevision, Stage } from '../../records';
import { convertToEpochDay, DAYS_PER_WEEK } from '../../time';
import { getMinimumGapDays, getNextCadenceDay, getPreviousCadenceDay } from './cadence';

export type StageLayout = Pick<ScheduleRevision, 'scheduleStartDate' | 'isRepeating' | 'stages'>;
export type ScheduleTiming = StageLayout & Pick<ScheduleRevision, 'firstDueDate'>;

/** One occurrence of a stage. End days are exclusive, and Infinity for an ongoing stage. */
export interface StagePeriod {
  stage: Stage;
  stageIndex: number;
  cycleIndex: number;
  startDay: number;
  endDay: number;
  restEndDay: number;
}

export interface DoseDay {
  day: number;
  period: StagePeriod;
}

/** Returns the total length of `stages`, rest weeks included. */
export function countStageDays(stages: readonly Stage[]): number {
  const weekCount = sumBy(stages, (stage) => (stage.durationWeeks ?? Infinity) + stage.restWeeks);
  return weekCount * DAYS_PER_WEEK;
}

/** Yields periods in order, without end when the layout repeats. */
export function* iterateStagePeriods(layout: StageLayout): Generator<StagePeriod, undefined> {
  let startDay = convertToEpochDay(layout.scheduleStartDate);
  let cycleIndex = 0;
  do {
    for (const [stageIndex, stage] of layout.stages.entries()) {
      const endDay = startDay + (stage.durationWeeks ?? Infinity) * DAYS_PER_WEEK;
      const restEndDay = endDay + stage.restWeeks * DAYS_PER_WEEK;
      yield { stage, stageIndex, cycleIndex, startDay, endDay, restEndDay };
      startDay = restEndDay;
    }
    cycleIndex += 1;
  } while (layout.isRepeating && layout.stages.length > 0);
}

/**
 * Returns the period whose stage or rest contains `day`: the first one before the start, the last
 * one after the end, and null when there are no stages.
 */
export function findStagePeriod(layout: StageLayout, day: number): StagePeriod | null {
  let lastPeriod: StagePeriod | null = null;
  for (const period of iterateStagePeriods(layout)) {
    if (day < period.restEndDay) return period;
    lastPeriod = period;
  }
  return lastPeriod;
}

/**
 * Returns the day of the stage layout that the user has reached on `day`. A move or resume shifts
 * the whole layout, which can put `day` in a finished stage, so progress holds at the dose before
 * `firstDueDate` until the layout reaches it.
 */
export function getProgressDay(timing: ScheduleTiming, day: number): number {
  const firstDueDay = convertToEpochDay(timing.firstDueDate);
  if (day >= firstDueDay || timing.firstDueDate <= timing.scheduleStartDate) return day;
  const period = findStagePeriod(timing, firstDueDay - 1);
  return period ? Math.max(day, getPreviousCadenceDay(period.stage, firstDueDay)) : day;
}

/** Yields the days on or after `fromDay` that have doses. Earlier periods cost O(1) each. */
export function* iterateDoseDays(
  timing: ScheduleTiming,
  fromDay: number,
): Generator<DoseDay, undefined> {
  const firstDueDay = convertToEpochDay(timing.firstDueDate);
  let previous: DoseDay | null = null;

  for (const period of iterateStagePeriods(timing)) {
    const { stage, startDay, endDay } = period;
    const gapEndDay: number = previous
      ? previous.day + getMinimumGapDays(previous.period.stage, stage)
      : startDay;
    const firstDay = getNextCadenceDay(stage, Math.max(startDay, firstDueDay, gapEndDay), startDay);
    if (firstDay >= endDay) continue;

    let day = getNextCadenceDay(stage, firstDay, Math.min(fromDay, endDay));
    while (day < endDay) {
      yield { day, period };
      day = getNextCadenceDay(stage, firstDay, day + 1);
    }
    previous = { day: getPreviousCadenceDay(stage, day), period };
  }
}

export function findNextDoseDay(timing: ScheduleTiming, fromDay: number): DoseDay | null {
  return iterateDoseDays(timing, fromDay).next().value ?? null;
}

/** Returns the last dose day before `endDay` that `layout` has when followed from its start. */
export function findLastLayoutDoseDay(layout: StageLayout, endDay: number): DoseDay | null {
  const timing = { ...layout, firstDueDate: layout.scheduleStartDate };
  let lastDoseDay: DoseDay | null = null;
  for (const doseDay of iterateDoseDays(timing, -Infinity)) {
    if (doseDay.day >= endDay) break;
    lastDoseDay = doseDay;
  }
  return lastDoseDay;
}
