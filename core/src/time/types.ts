/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** A calendar date without a time zone, `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

/** A 24-hour wall-clock time, `HH:mm`. */
export type TimeOfDay = string;

/** A wall-clock date and time without a time zone, `YYYY-MM-DDTHH:mm`. */
export type LocalDateTime = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** The current instant and the device's IANA time zone. Core never reads either itself. */
export interface Clock {
  now: Instant;
  timeZone: string;
}
