import {
  convertToInstant,
  convertToInstantAtOffset,
  getUtcOffsetMinutes,
  type Clock,
  type Instant,
  type LocalDateTime,
} from '@halflight/core/time';

/** When a dose, weight or workout happened, with the UTC offset at which it is displayed. */
export interface EntryTime {
  instant: Instant;
  utcOffsetMinutes: number;
}

export function createEntryTime({ now, timeZone }: Clock): EntryTime {
  return { instant: now, utcOffsetMinutes: getUtcOffsetMinutes(now, timeZone) };
}

/**
 * Moves `entryTime` to the wall-clock time `dateTime`. An entry from another time zone keeps its
 * offset; an entry from `timeZone` follows that zone's daylight saving transitions.
 */
export function moveEntryTime(
  { instant, utcOffsetMinutes }: EntryTime,
  dateTime: LocalDateTime,
  timeZone: string,
): EntryTime {
  return getUtcOffsetMinutes(instant, timeZone) === utcOffsetMinutes
    ? createEntryTime({ now: convertToInstant(dateTime, timeZone), timeZone })
    : { instant: convertToInstantAtOffset(dateTime, utcOffsetMinutes), utcOffsetMinutes };
}
