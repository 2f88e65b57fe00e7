import { memoize } from '../memoize';
import { MS_PER_DAY, MS_PER_MINUTE } from './durations';
import type { Instant } from './types';

interface TimeZoneCache {
  formatter: Intl.DateTimeFormat;
  /** Returns the UTC offset in minutes at 00:00 UTC. */
  getMidnightOffset: (epochDay: number) => number;
}

const getTimeZoneCache = memoize((timeZone: string): TimeZoneCache => {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  });
  return {
    formatter,
    getMidnightOffset: memoize((epochDay: number) => readOffset(formatter, epochDay * MS_PER_DAY)),
  };
});

/**
 * Returns the minutes by which `timeZone` is ahead of UTC at `instant`.
 * Throws a RangeError when the runtime does not know `timeZone`.
 */
export function getUtcOffsetMinutes(instant: Instant, timeZone: string): number {
  const { formatter, getMidnightOffset } = getTimeZoneCache(timeZone);
  const epochDay = Math.floor(instant / MS_PER_DAY);
  const dayStartOffset = getMidnightOffset(epochDay);
  const hasTransition = dayStartOffset !== getMidnightOffset(epochDay + 1);
  return hasTransition ? readOffset(formatter, instant) : dayStartOffset;
}

export function isKnownTimeZone(timeZone: string): boolean {
  try {
    getTimeZoneCache(timeZone);
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

/** Throws if this runtime's Intl output would be misread, which would shift every dose time. */
export function verifyTimeZoneConversion(): void {
  // An afternoon instant, so that a 12-hour clock is detected too.
  const offsetMinutes = getUtcOffsetMinutes(Date.parse('2020-07-13T19:30:00Z'), 'America/New_York');
  if (offsetMinutes !== -240) {
    throw new Error(
      `Expected a UTC offset of -240 minutes for America/New_York, computed ${offsetMinutes}`,
    );
  }
}

/** Parses the digits of `format()`, because Hermes on iOS mislabels the output of `formatToParts`. */
function readOffset(formatter: Intl.DateTimeFormat, instant: Instant): number {
  const text = formatter.format(instant);
  const [month, day, year, hour, minute] = text.match(/\d+/g)?.map(Number) ?? [];
  if (month === undefined || year === undefined || hour === undefined || minute === undefined) {
    throw new Error(
      `Expected a numeric date and time from Intl.DateTimeFormat, received "${text}"`,
    );
  }
  // With hour12: false, some runtimes format midnight as hour 24.
  const wallClockMinutes = Date.UTC(year, month - 1, day, hour % 24, minute) / MS_PER_MINUTE;
  return wallClockMinutes - Math.floor(instant / MS_PER_MINUTE);
}
