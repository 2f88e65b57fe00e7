import {
  convertToLocalDateTimeAtOffset,
  getDatePart,
  getTimePart,
  MS_PER_DAY,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  padTwoDigits,
  type LocalDate,
} from '../../time';
import { findMonth } from '../vocabulary/months';
import { foldText } from './text';
import { parseFoldedTime, type TimeCell } from './timeCell';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

type DateByOrder = Record<DateOrder, LocalDate | null>;

export interface DateCell {
  /** The date under each order, null where it is invalid. At least one is set. */
  dateByOrder: DateByOrder;
  time: TimeCell | null;
}

const MIN_YEAR = 1971;
const MAX_YEAR = 2199;
const TWO_DIGIT_YEAR_BASE = 2000;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);

const DATE_AND_TIME_PATTERN =
  /^(.*?\d)(?:t|,? (?:(?:at|um|a|as|alle|ore|alle ore|a las|-) )?)(\d{1,2}(?:[:.]\d\d| ?h| ?[ap]\.? ?m).*)$/;
/** The optional leading word is a weekday. */
const NUMERIC_DATE_PATTERN = /^(?:[a-z-]+\.?,? )?(\d{1,4})([-/.]) ?(\d{1,2})\2 ?(\d{1,4})\.?$/;
const DAY = String.raw`(\d{1,2})(?:st|nd|rd|th|er|o|°)?`;
const MONTH = '([a-z]{3,10})';
/** Text can follow only a four-digit year: the 10 of "16 March 10 pm" is not a year. */
const YEAR = String.raw`['’]?(\d{4}|\d\d$)\D*`;
const SEPARATOR = '[ .,/-]*(?:(?:de|del|of) )?';
const DAY_MONTH_YEAR_PATTERN = new RegExp(`^\\D*${DAY}${SEPARATOR}${MONTH}${SEPARATOR}${YEAR}$`);
const MONTH_DAY_YEAR_PATTERN = new RegExp(`^\\D*?${MONTH}${SEPARATOR}${DAY}[ .,/-]+${YEAR}$`);
const YEAR_MONTH_DAY_PATTERN = new RegExp(`^\\D*(\\d{4})${SEPARATOR}${MONTH}${SEPARATOR}${DAY}$`);
/** "March 16-22" and "Week 2 March 16" name a week, and have no year. */
const WEEK_PATTERN =
  /[a-z]\.? \d{1,2}[a-z]* ?- ?\d\d$|^(?:week|wk|semana|woche|kw|semaine|settimana)/;
const COMPACT_DATE_PATTERN = /^(20\d\d)(\d\d)(\d\d)$/;
/** Days since the spreadsheet epoch, from 2009 to 2064. */
const SERIAL_DATE_PATTERN = /^[45]\d{4}([.,]\d+)?$/;
const EPOCH_SECONDS_PATTERN = /^1\d{9}$/;
const EPOCH_MS_PATTERN = /^1\d{12}$/;

/** Parses a date with an optional time. Returns null when no order gives a valid date. */
export function parseDateCell(cellText: string): DateCell | null {
  const text = foldText(cellText);
  if (SERIAL_DATE_PATTERN.test(text)) return convertSerialDate(Number(text.replace(',', '.')));
  if (EPOCH_SECONDS_PATTERN.test(text)) return convertEpochMs(Number(text) * MS_PER_SECOND, 'utc');
  if (EPOCH_MS_PATTERN.test(text)) return convertEpochMs(Number(text), 'utc');

  const [, dateText = text, timeText] = DATE_AND_TIME_PATTERN.exec(text) ?? [];
  const time = timeText === undefined ? null : parseFoldedTime(timeText);
  if (timeText !== undefined && time === null) return null;

  const dateByOrder = parseNumericDate(dateText) ?? assignToEveryOrder(parseNamedDate(dateText));
  return DATE_ORDERS.some((order) => dateByOrder[order] !== null) ? { dateByOrder, time } : null;
}

function parseNumericDate(text: string): DateByOrder | null {
  const match = NUMERIC_DATE_PATTERN.exec(text.replace(COMPACT_DATE_PATTERN, '$1-$2-$3'));
  if (!match) return null;
  const [, first = '', , second = '', third = ''] = match;
  const yearFirst = createDate(first, Number(second), Number(third));
  if (first.length === 4) return assignToEveryOrder(yearFirst);
  return {
    dayFirst: createDate(third, Number(second), Number(first)),
    monthFirst: createDate(third, Number(first), Number(second)),
    // Year-first formats pad the month.
    yearFirst: second.length === 2 ? yearFirst : null,
  };
}

/** Parses "31 Jan 2026", "Monday, March 2nd, 2026", "5 de octubre de 2026" and "31-Jan-26". */
function parseNamedDate(text: string): LocalDate | null {
  if (WEEK_PATTERN.test(text)) return null;
  const [day, monthName = '', year = ''] = splitNamedDate(text);
  const month = findMonth(monthName);
  return month === null ? null : createDate(year, month, Number(day));
}

/** Returns the day, the month name and the year, or an empty array. */
function splitNamedDate(text: string): (string | undefined)[] {
  const dayFirst = DAY_MONTH_YEAR_PATTERN.exec(text);
  if (dayFirst) return dayFirst.slice(1);
  const monthFirst = MONTH_DAY_YEAR_PATTERN.exec(text);
  if (monthFirst) return [monthFirst[2], monthFirst[1], monthFirst[3]];
  return YEAR_MONTH_DAY_PATTERN.exec(text)?.slice(1).reverse() ?? [];
}

function createDate(yearText: string, month: number, day: number): LocalDate | null {
  const year = Number(yearText) + (yearText.length === 2 ? TWO_DIGIT_YEAR_BASE : 0);
  if (year < MIN_YEAR || year > MAX_YEAR) return null;
  // Date.UTC carries an out-of-range month or day into the next field.
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isValid ? `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}` : null;
}

function convertSerialDate(dayCount: number): DateCell {
  const secondCount = Math.round((dayCount * MS_PER_DAY) / MS_PER_SECOND);
  const cell = convertEpochMs(SPREADSHEET_EPOCH_MS + secondCount * MS_PER_SECOND, null);
  return Number.isInteger(dayCount) ? { ...cell, time: null } : cell;
}

function convertEpochMs(epochMs: number, offset: TimeCell['offset']): DateCell {
  const dateTime = convertToLocalDateTimeAtOffset(epochMs, 0);
  return {
    dateByOrder: assignToEveryOrder(getDatePart(dateTime)),
    time: { time: getTimePart(dateTime), remainderMs: epochMs % MS_PER_MINUTE, offset },
  };
}

function assignToEveryOrder(date: LocalDate | null): DateByOrder {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}
