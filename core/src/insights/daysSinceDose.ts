import { groupBy, sortBy } from '../collections';
import { getDoseLogDate, LIMITS, type CheckIn, type DoseLog } from '../records';
import { convertToEpochDay } from '../time';
import { calculateCheckInFigures, type CheckInFigures } from './checkInFigures';

/** The last group holds the check-ins from this many days after a dose onward. */
export const MAX_DAYS_SINCE_DOSE = 7;

export interface DaysSinceDoseGroup extends CheckInFigures {
  /** 0 is the day of a dose. */
  daysSinceDose: number;
}

/**
 * Returns one group per day, from 0 through the last that has a check-in. A check-in without a log
 * in the longest dose interval before it is in no group.
 */
export function groupByDaysSinceDose(
  checkIns: readonly CheckIn[],
  logs: readonly DoseLog[],
): DaysSinceDoseGroup[] {
  const logDays = logs.map((log) => convertToEpochDay(getDoseLogDate(log)));
  logDays.sort((first, second) => first - second);

  let nextLogIndex = 0;
  const checkInsByDayCount = groupBy(
    sortBy(checkIns, ({ date }) => date),
    ({ date }) => {
      const day = convertToEpochDay(date);
      while ((logDays[nextLogIndex] ?? Infinity) <= day) nextLogIndex += 1;
      const dayCount = day - (logDays[nextLogIndex - 1] ?? -Infinity);
      return dayCount > LIMITS.intervalDays.max ? null : Math.min(dayCount, MAX_DAYS_SINCE_DOSE);
    },
  );

  const groups = Array.from({ length: MAX_DAYS_SINCE_DOSE + 1 }, (_, daysSinceDose) => ({
    daysSinceDose,
    ...calculateCheckInFigures(checkInsByDayCount.get(daysSinceDose) ?? []),
  }));
  return groups.slice(0, groups.findLastIndex(({ entryCount }) => entryCount > 0) + 1);
}
