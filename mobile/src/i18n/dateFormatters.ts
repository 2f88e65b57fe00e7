import {
  addDays,
  countDaysBetween,
  getDatePart,
  getTimePart,
  type DateRange,
  type LocalDate,
  type LocalDateTime,
  type TimeOfDay,
} from '@halflight/core/time';
import type { TFunction } from 'i18next';
import { NO_BREAK_SPACE } from './labels';

const DATE_STYLES = {
  /** Jan 21 */
  monthDay: { month: 'short', day: 'numeric' },
  /** Thu, Jan 21 */
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Thursday, January 21 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Jan 21, 2027 */
  yearMonthDay: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Jan 21, in any year */
  axisDay: { month: 'short', day: 'numeric' },
  /** Jan 2027 */
  axisMonth: { year: 'numeric', month: 'short' },
  /** January 2027 */
  monthYear: { year: 'numeric', month: 'long' },
  month: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** These styles also show the year when it is not the current one. */
const AUTOMATIC_YEAR_STYLES: readonly DateStyle[] = ['monthDay', 'weekdayMonthDay', 'long'];
const NAMED_DAYS: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};
const REFERENCE_SUNDAY = '2000-01-02';

export interface DateFormatters {
  formatDate: (date: LocalDate, style?: DateStyle) => string;
  /** "Dec 10 – Jan 6" */
  formatDateRange: (range: DateRange, style?: DateStyle) => string;
  /** "Today", "Tomorrow", "Yesterday" or "Thu, Jan 21" */
  formatDay: (date: LocalDate) => string;
  /** "Today", "Tomorrow", "Yesterday", "In 4 days" or "3 days ago" */
  formatRelativeDay: (date: LocalDate) => string;
  formatTime: (time: TimeOfDay) => string;
  /** "Today, 9:41 AM" */
  formatDayAndTime: (dateTime: LocalDateTime) => string;
  /** `weekday` 0 is Sunday. */
  formatWeekday: (weekday: number, style?: 'weekday' | 'weekdayShort' | 'weekdayNarrow') => string;
}

interface DateFormatOptions {
  dateLocale: string;
  uses24HourClock: boolean;
  today: LocalDate;
}

/** Constructing an Intl formatter is slow on Hermes, so instances are shared. */
const intlFormatters = new Map<string, Intl.DateTimeFormat>();

function formatWallClock(
  dateTime: LocalDateTime,
  locale: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const key = locale + JSON.stringify(options);
  const formatter =
    intlFormatters.get(key) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  intlFormatters.set(key, formatter);
  return formatter.format(Date.parse(`${dateTime}:00Z`));
}

export function createDateFormatters(
  t: TFunction,
  { dateLocale, uses24HourClock, today }: DateFormatOptions,
): DateFormatters {
  function formatDate(date: LocalDate, style: DateStyle = 'monthDay'): string {
    const needsYear =
      AUTOMATIC_YEAR_STYLES.includes(style) && date.slice(0, 4) !== today.slice(0, 4);
    return formatWallClock(`${date}T12:00`, dateLocale, {
      ...DATE_STYLES[style],
      ...(needsYear && { year: 'numeric' }),
    });
  }

  function formatTime(time: TimeOfDay): string {
    const text = formatWallClock(`${REFERENCE_SUNDAY}T${time}`, dateLocale, {
      hour: uses24HourClock ? '2-digit' : 'numeric',
      minute: '2-digit',
      hourCycle: uses24HourClock ? 'h23' : 'h12',
    });
    // A time whose "PM" wraps to the next line can be misread by 12 hours.
    return text.replace(/\s/g, NO_BREAK_SPACE);
  }

  function findDayName(date: LocalDate): string | null {
    const key = NAMED_DAYS[countDaysBetween(today, date)];
    return key ? t(key) : null;
  }

  return {
    formatDate,
    formatTime,
    formatDateRange: ({ startDate, endDate }, style) =>
      startDate === endDate
        ? formatDate(startDate, style)
        : `${formatDate(startDate, style)} – ${formatDate(endDate, style)}`,
    formatDay: (date) => findDayName(date) ?? formatDate(date, 'weekdayMonthDay'),
    formatRelativeDay(date) {
      const dayCount = countDaysBetween(today, date);
      return (
        findDayName(date) ?? t(dayCount > 0 ? 'inDays' : 'daysAgo', { count: Math.abs(dayCount) })
      );
    },
    formatDayAndTime(dateTime) {
      const date = getDatePart(dateTime);
      return t('dayAndTime', {
        day: findDayName(date) ?? formatDate(date),
        time: formatTime(getTimePart(dateTime)),
      });
    },
    formatWeekday: (weekday, style = 'weekday') =>
      formatDate(addDays(REFERENCE_SUNDAY, weekday), style),
  };
}
