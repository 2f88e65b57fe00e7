import type { Stage } from '../../records';
import { DAYS_PER_WEEK } from '../../time';

type Cadence = Pick<Stage, 'intervalDays' | 'weekdays'>;

/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY = 4;

/** Returns `intervalDays`, or the shortest gap between the weekdays of a weekday stage. */
export function getIntervalDays({ intervalDays, weekdays }: Cadence): number {
  if (intervalDays !== null) return intervalDays;
  const gaps = (weekdays ?? []).map(
    (weekday, index, all) =>
      countDaysToWeekday(all.at(index - 1) ?? weekday, weekday) || DAYS_PER_WEEK,
  );
  return Math.min(...gaps);
}

/** Returns the number of days after which the dose pattern repeats. */
export function getPatternDays({ intervalDays }: Cadence): number {
  return intervalDays ?? DAYS_PER_WEEK;
}

export function getMinimumGapDays(previous: Cadence, next: Cadence): number {
  return Math.min(getIntervalDays(previous), getIntervalDays(next));
}

export function hasSameCadence(first: Cadence, second: Cadence): boolean {
  return (
    first.intervalDays === second.intervalDays && first.weekdays?.join() === second.weekdays?.join()
  );
}

/** Returns the first dose day on or after `fromDay` of a cadence that begins on `anchorDay`. */
export function getNextCadenceDay(cadence: Cadence, anchorDay: number, fromDay: number): number {
  const earliestDay = Math.max(anchorDay, fromDay);
  if (cadence.weekdays) {
    const fromWeekday = earliestDay + EPOCH_WEEKDAY;
    const offsets = cadence.weekdays.map((weekday) => countDaysToWeekday(fromWeekday, weekday));
    return earliestDay + Math.min(...offsets);
  }
  const intervalDays = getIntervalDays(cadence);
  return anchorDay + Math.ceil((earliestDay - anchorDay) / intervalDays) * intervalDays;
}

/** Returns the day on which the cadence puts the dose before one on `doseDay`. */
export function getPreviousCadenceDay(cadence: Cadence, doseDay: number): number {
  if (!cadence.weekdays) return doseDay - getIntervalDays(cadence);
  const latestDay = doseDay - 1;
  const toWeekday = latestDay + EPOCH_WEEKDAY;
  const offsets = cadence.weekdays.map((weekday) => countDaysToWeekday(weekday, toWeekday));
  return latestDay - Math.min(...offsets);
}

/** Returns 0 to 6. Both weekdays are taken modulo 7. */
function countDaysToWeekday(fromWeekday: number, toWeekday: number): number {
  return (((toWeekday - fromWeekday) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}
