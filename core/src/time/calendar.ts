import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { memoize } from '../memoize';
import { DAYS_PER_WEEK, MS_PER_DAY } from './durations';
import type { DateRange, LocalDate, LocalDateTime, TimeOfDay } from './types';

dayjs.extend(utc);

/** Returns the number of days since 1970-01-01, for loops that step through many dates. */
export function convertToEpochDay(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export const convertFromEpochDay = memoize((epochDay: number): LocalDate =>
  new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10),
);

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return convertFromEpochDay(convertToEpochDay(date) + dayCount);
}

/** Clamps to the end of a shorter month: January 31 plus one month is February 28. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return dayjs.utc(date).add(monthCount, 'month').format('YYYY-MM-DD');
}

/** Returns `endDate - startDate` in days, which is negative when `endDate` is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return convertToEpochDay(endDate) - convertToEpochDay(startDate);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return dayjs.utc(date).day();
}

export function getWeekRange(date: LocalDate, firstWeekday: number): DateRange {
  const dayIndex = (getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const startDate = addDays(date, -dayIndex);
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

export function getMonthRange(date: LocalDate): DateRange {
  const day = dayjs.utc(date);
  return {
    startDate: day.startOf('month').format('YYYY-MM-DD'),
    endDate: day.endOf('month').format('YYYY-MM-DD'),
  };
}

/** Adds `dayCount` days to both ends of `range`. */
export function expandDateRange(range: DateRange, dayCount: number): DateRange {
  return {
    startDate: addDays(range.startDate, -dayCount),
    endDate: addDays(range.endDate, dayCount),
  };
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}

export function isDateInRange(date: LocalDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first <= second ? first : second;
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first >= second ? first : second;
}

export function joinDateTime(date: LocalDate, time: TimeOfDay): LocalDateTime {
  return `${date}T${time}`;
}

export function getDatePart(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: LocalDateTime): TimeOfDay {
  return dateTime.slice(11);
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
