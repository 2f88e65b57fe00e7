import { MS_PER_SECOND, padTwoDigits, type TimeOfDay } from '../../time';
import { foldText } from './text';

export interface TimeCell {
  time: TimeOfDay;
  /** Milliseconds after the start of the minute. */
  remainderMs: number;
  /** Minutes ahead of UTC. "utc" fixes the instant but not the user's own offset. */
  offset: number | 'utc' | null;
}

const MAX_OFFSET_HOURS = 14;

const CLOCK = String.raw`(\d{1,2})(?:(?:[:.]| ?h ?)([0-5]\d)(?:[:.]([0-5]\d(?:\.\d+)?))?)?`;
const SUFFIX = String.raw`(?:([ap])\.? ?m?\.?|(hs?|hrs?|uhr))?`;
const ZONE = String.raw`(z|utc|gmt)?(?:([+-])(\d\d?):?([0-5]\d)?)?`;
const TIME_PATTERN = new RegExp(`^${CLOCK} ?${SUFFIX} ?${ZONE}$`);
const TWELVE_HOUR_PATTERN = /^(?:0?[1-9]|1[0-2])(?:[:.]\d\d)*$/;

/** A spreadsheet writes an unformatted time as a fraction of a day, so "0.35" is not 00:35. */
const DAY_FRACTION_PATTERN = /^0\.\d+$/;

/** In a time column, "08:00-09:00" is a range and not a UTC offset. */
const TIME_RANGE_PATTERN = /^\d{1,2}(?:\D\d\d)? ?(?:[ap]m|h)? ?-/;

/** A spreadsheet can write a time with the date of its epoch, as in "12/30/1899 20:30:00". */
const EPOCH_DATE_PATTERN = /^[\d./-]*1899[\d./-]* /;

/** Parses "20:40", "8:30:00 AM", "8pm", "8h30", "20.40 Uhr", "06:10:00.000Z" and "07:05:00-05:00". */
export function parseTimeCell(cellText: string): TimeCell | null {
  const text = foldText(cellText).replace(EPOCH_DATE_PATTERN, '');
  return TIME_RANGE_PATTERN.test(text) ? null : parseFoldedTime(text);
}

/** Appends the AM or PM of another cell to a time that could be either. */
export function appendMeridiem(timeText: string, meridiem: string): string {
  const isApplicable = meridiem !== '' && TWELVE_HOUR_PATTERN.test(timeText.trim());
  return isApplicable ? `${timeText} ${meridiem}` : timeText;
}

export function parseFoldedTime(text: string): TimeCell | null {
  const match = TIME_PATTERN.exec(text);
  if (!match || DAY_FRACTION_PATTERN.test(text)) return null;
  const [, hourText, minuteText, seconds = '0', meridiem, hourSuffix, utcName] = match;
  const [offsetSign, offsetHours = '0', offsetMinutes = '0'] = match.slice(7);

  const hour = convertTo24Hour(Number(hourText), meridiem);
  const isBareNumber = !minuteText && !meridiem && !hourSuffix;
  if (hour === null || isBareNumber || Number(offsetHours) > MAX_OFFSET_HOURS) return null;

  const cell: TimeCell = {
    time: `${padTwoDigits(hour)}:${minuteText ?? '00'}`,
    remainderMs: Math.round(Number(seconds) * MS_PER_SECOND),
    offset: utcName ? 'utc' : null,
  };
  if (offsetSign) {
    const minuteCount = Number(offsetHours) * 60 + Number(offsetMinutes);
    cell.offset = offsetSign === '+' ? minuteCount : 0 - minuteCount;
  }
  return cell;
}

function convertTo24Hour(hour: number, meridiem: string | undefined): number | null {
  if (meridiem === undefined) return hour < 24 ? hour : null;
  if (hour < 1 || hour > 12) return null;
  return (hour % 12) + (meridiem === 'p' ? 12 : 0);
}
