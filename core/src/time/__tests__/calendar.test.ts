import { describe, expect, it } from 'vitest';
import { addDays, addMonths, countDaysBetween, getMonthRange, getWeekRange, listDates } from '..';

describe('calendar arithmetic', () => {
  it('adds days across a leap day', () => {
    expect(addDays('2028-02-27', 3)).toBe('2028-03-01');
  });

  it('clamps added months to the end of the month', () => {
    expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  });

  it('counts days to an earlier date as negative', () => {
    expect(countDaysBetween('2027-01-04', '2026-12-31')).toBe(-4);
  });

  it.each([
    [0, '2027-01-17', '2027-01-23'],
    [1, '2027-01-11', '2027-01-17'],
    [6, '2027-01-16', '2027-01-22'],
  ])('starts the week on weekday %i', (firstWeekday, startDate, endDate) => {
    expect(getWeekRange('2027-01-17', firstWeekday)).toEqual({ startDate, endDate });
  });

  it('lists every date of a month', () => {
    expect(listDates(getMonthRange('2027-02-10'))).toHaveLength(28);
  });
});
