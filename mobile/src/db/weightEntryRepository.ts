import type { WeightEntry } from '@halflight/core/records';
import type { DateRange, Instant } from '@halflight/core/time';
import { and, desc, lte, ne, type SQL } from 'drizzle-orm';
import type { Database } from './database';
import { weightEntries } from './schema/entityTables';
import { matchDateRange } from './sql/matchDateRange';

const { id, measuredAt, updatedAt, utcOffsetMinutes } = weightEntries;

// Entries of the same minute share `measuredAt`, so `updatedAt` orders them.
const OLDEST_FIRST = [measuredAt, updatedAt];
const NEWEST_FIRST = OLDEST_FIRST.map((column) => desc(column));

/** Newest first. */
export function listWeightEntries(database: Database): WeightEntry[] {
  return database
    .select()
    .from(weightEntries)
    .orderBy(...NEWEST_FIRST)
    .all();
}

/** Oldest first. */
export function listWeightEntriesInRange(database: Database, range: DateRange): WeightEntry[] {
  const condition = matchDateRange(measuredAt, utcOffsetMinutes, range);
  return database
    .select()
    .from(weightEntries)
    .where(condition)
    .orderBy(...OLDEST_FIRST)
    .all();
}

export function findFirstWeightEntry(database: Database): WeightEntry | null {
  return (
    database
      .select()
      .from(weightEntries)
      .orderBy(...OLDEST_FIRST)
      .limit(1)
      .get() ?? null
  );
}

export function findLatestWeightEntry(database: Database, condition?: SQL): WeightEntry | null {
  const query = database.select().from(weightEntries).where(condition);
  return (
    query
      .orderBy(...NEWEST_FIRST)
      .limit(1)
      .get() ?? null
  );
}

/** Returns the latest entry up to `instant`, other than the one that is being edited. */
export function findPreviousWeightEntry(
  database: Database,
  instant: Instant,
  editedId: string,
): WeightEntry | null {
  return findLatestWeightEntry(database, and(lte(measuredAt, instant), ne(id, editedId)));
}
