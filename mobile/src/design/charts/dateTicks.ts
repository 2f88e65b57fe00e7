import {
  addDays,
  addMonths,
  convertToInstant,
  convertToLocalDate,
  countDaysBetween,
  getMonthRange,
  joinDateTime,
  MS_PER_DAY,
  type Instant,
  type LocalDate,
} from '@halflight/core/time';
import type { TimeDomain } from './chartGeometry';

const DAY_STEPS = [1, 2, 3, 7, 14, 21, 28];
const MEAN_DAYS_PER_MONTH = 30.44;

export interface DateTick {
  date: LocalDate;
  /** The start of `date` in the chart's time zone. */
  time: Instant;
  /** The `formatDate` style that suits the distance between ticks. */
  style: 'axisDay' | 'axisMonth';
}

interface DateTickOptions {
  domain: TimeDomain;
  timeZone: string;
  maxCount: number;
  /** Day ticks are aligned so that one falls on the date of this instant. */
  anchorAt?: Instant;
}

/** Replaces d3's time ticks, which use the runtime's local zone; Hermes caches that zone. */
export function listDateTicks({
  domain,
  timeZone,
  maxCount,
  anchorAt = domain.startAt,
}: DateTickOptions): DateTick[] {
  const startDate = convertToLocalDate(domain.startAt, timeZone);
  const minStepDays = (domain.endAt - domain.startAt) / MS_PER_DAY / maxCount;
  const stepDays = DAY_STEPS.find((dayCount) => dayCount > minStepDays);
  const anchorDayIndex = countDaysBetween(startDate, convertToLocalDate(anchorAt, timeZone));

  function getTickDate(tickIndex: number): LocalDate {
    if (stepDays) return addDays(startDate, (anchorDayIndex % stepDays) + tickIndex * stepDays);
    const stepMonths = Math.ceil(minStepDays / MEAN_DAYS_PER_MONTH);
    const firstMonthStart = addDays(getMonthRange(addDays(startDate, -1)).endDate, 1);
    return addMonths(firstMonthStart, tickIndex * stepMonths);
  }

  return Array.from({ length: maxCount + 1 }, (_, tickIndex): DateTick => {
    const date = getTickDate(tickIndex);
    const time = convertToInstant(joinDateTime(date, '00:00'), timeZone);
    return { date, time, style: stepDays ? 'axisDay' : 'axisMonth' };
  })
    .filter(({ time }) => time >= domain.startAt && time <= domain.endAt)
    .slice(0, maxCount);
}
