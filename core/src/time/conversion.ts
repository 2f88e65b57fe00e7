import { convertFromEpochDay } from './calendar';
import { MS_PER_DAY, MS_PER_MINUTE } from './durations';
import type { Clock, Instant, LocalDate, LocalDateTime } from './types';
import { getUtcOffsetMinutes } from './utcOffset';

/**
 * Returns the instant at which clocks in `timeZone` show `dateTime`. A repeated time resolves to
 * its first occurrence. A skipped time uses the UTC offset from before the transition.
 */
export function convertToInstant(dateTime: LocalDateTime, timeZone: string): Instant {
  const wallClockMs = convertToInstantAtOffset(dateTime, 0);
  const offsetBefore = getUtcOffsetMinutes(wallClockMs - MS_PER_DAY, timeZone);
  const offsetAfter = getUtcOffsetMinutes(wallClockMs + MS_PER_DAY, timeZone);
  const candidateBefore = wallClockMs - offsetBefore * MS_PER_MINUTE;
  if (offsetBefore === offsetAfter) return candidateBefore;

  const candidateAfter = wallClockMs - offsetAfter * MS_PER_MINUTE;
  const existsBefore = getUtcOffsetMinutes(candidateBefore, timeZone) === offsetBefore;
  const existsAfter = getUtcOffsetMinutes(candidateAfter, timeZone) === offsetAfter;
  return existsAfter && !existsBefore ? candidateAfter : candidateBefore;
}

export function convertToLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  return convertToLocalDateTimeAtOffset(instant, getUtcOffsetMinutes(instant, timeZone));
}

export function convertToLocalDate(instant: Instant, timeZone: string): LocalDate {
  return convertToLocalDateAtOffset(instant, getUtcOffsetMinutes(instant, timeZone));
}

export function convertToInstantAtOffset(
  dateTime: LocalDateTime,
  utcOffsetMinutes: number,
): Instant {
  return Date.parse(`${dateTime}:00Z`) - utcOffsetMinutes * MS_PER_MINUTE;
}

/** Returns the wall-clock time at which a record was logged, whatever the current time zone. */
export function convertToLocalDateTimeAtOffset(
  instant: Instant,
  utcOffsetMinutes: number,
): LocalDateTime {
  return new Date(instant + utcOffsetMinutes * MS_PER_MINUTE).toISOString().slice(0, 16);
}

export function convertToLocalDateAtOffset(instant: Instant, utcOffsetMinutes: number): LocalDate {
  return convertFromEpochDay(Math.floor((instant + utcOffsetMinutes * MS_PER_MINUTE) / MS_PER_DAY));
}

export function getToday({ now, timeZone }: Clock): LocalDate {
  return convertToLocalDate(now, timeZone);
}
