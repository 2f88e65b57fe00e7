import {
  addDays,
  addMonths,
  DAYS_PER_WEEK,
  getMonthRange,
  getWeekRange,
  type DateRange,
  type LocalDate,
} from '@halflight/core/time';

export const CALENDAR_VIEWS = ['week', 'month'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

export function getViewRange(view: CalendarView, date: LocalDate, firstWeekday: number): DateRange {
  return view === 'week' ? getWeekRange(date, firstWeekday) : getMonthRange(date);
}

export function addPeriods(view: CalendarView, date: LocalDate, periodCount: number): LocalDate {
  return view === 'week'
    ? addDays(date, periodCount * DAYS_PER_WEEK)
    : addMonths(date, periodCount);
}
