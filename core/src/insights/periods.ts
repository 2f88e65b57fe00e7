import {
  addDays,
  DAYS_PER_WEEK,
  getEarlierDate,
  getLaterDate,
  getWeekRange,
  type DateRange,
  type LocalDate,
} from '../time';

export const PERIODS = ['fourWeeks', 'twelveWeeks', 'year', 'all'] as const;
export type Period = (typeof PERIODS)[number];

const PERIOD_DAY_COUNTS = { fourWeeks: 28, twelveWeeks: 84, year: 365 };

/** Returns the days of `period` through `today`, but none before `firstRecordDate`. */
export function getPeriodRange(
  period: Period,
  firstRecordDate: LocalDate,
  today: LocalDate,
): DateRange {
  const earliestDate = getEarlierDate(firstRecordDate, today);
  const startDate = period === 'all' ? earliestDate : addDays(today, 1 - PERIOD_DAY_COUNTS[period]);
  return { startDate: getLaterDate(startDate, earliestDate), endDate: today };
}

/** Returns the calendar weeks of `range` in order. The first and last are clipped to it. */
export function listWeekRanges(range: DateRange, firstWeekday: number): DateRange[] {
  const weeks: DateRange[] = [];
  let { startDate } = getWeekRange(range.startDate, firstWeekday);
  while (startDate <= range.endDate) {
    weeks.push({
      startDate: getLaterDate(startDate, range.startDate),
      endDate: getEarlierDate(addDays(startDate, DAYS_PER_WEEK - 1), range.endDate),
    });
    startDate = addDays(startDate, DAYS_PER_WEEK);
  }
  return weeks;
}
