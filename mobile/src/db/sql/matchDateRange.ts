import { convertToEpochDay, MS_PER_DAY, MS_PER_MINUTE, type DateRange } from '@halflight/core/time';
import { between, sql, type Column, type SQL } from 'drizzle-orm';

/** Matches the rows whose date, at their own UTC offset, is in `range`. */
export function matchDateRange(instant: Column, utcOffsetMinutes: Column, range: DateRange): SQL {
  const firstMs = convertToEpochDay(range.startDate) * MS_PER_DAY;
  const lastMs = (convertToEpochDay(range.endDate) + 1) * MS_PER_DAY - 1;
  const wallClockMs = sql`${instant} + ${utcOffsetMinutes} * ${MS_PER_MINUTE}`;
  // Implied by the exact condition, but only this one can use an index on `instant`.
  const indexedCondition = between(instant, firstMs - MS_PER_DAY, lastMs + MS_PER_DAY);
  return sql`(${indexedCondition} and ${between(wallClockMs, firstMs, lastMs)})`;
}
