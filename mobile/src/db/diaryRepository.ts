import {
  ENTITIES,
  getDoseLogDate,
  getWeightDate,
  getWorkoutDate,
  type Entity,
} from '@halflight/core/records';
import { getEarlierDate, type LocalDate } from '@halflight/core/time';
import { count, sql, sum } from 'drizzle-orm';
import { findFirstCheckIn } from './checkInRepository';
import type { Database } from './database';
import { findFirstDoseLog } from './doseLogRepository';
import { listRecords } from './recordRepository';
import { ENTITY_TABLES } from './schema/entityTables';
import { countRows } from './sql/countRows';
import { findFirstWeightEntry } from './weightEntryRepository';
import { findFirstWorkout } from './workoutRepository';

/** Keeps a sum of timestamps within the range of exact integers. */
const CHECKSUM_MODULUS = 2 ** 31 - 1;

export function countRecordsByEntity(database: Database): Map<Entity, number> {
  return new Map(ENTITIES.map((entity) => [entity, countRows(database, ENTITY_TABLES[entity])]));
}

/** Returns `today` when no record is earlier. */
export function getFirstRecordDate(database: Database, today: LocalDate): LocalDate {
  const log = findFirstDoseLog(database);
  const weightEntry = findFirstWeightEntry(database);
  const workout = findFirstWorkout(database);
  const dates = [
    ...listRecords(database, 'protocol').map(({ startDate }) => startDate),
    log && getDoseLogDate(log),
    weightEntry && getWeightDate(weightEntry),
    workout && getWorkoutDate(workout),
    findFirstCheckIn(database)?.date ?? null,
  ];
  return dates.filter((date) => date !== null).reduce(getEarlierDate, today);
}

/** Returns a value that changes whenever a record is added, edited or deleted. */
export function readDiaryVersion(database: Database): string {
  const totals = Object.values(ENTITY_TABLES).map((table) =>
    database
      .select({ rowCount: count(), checksum: sum(sql`${table.updatedAt} % ${CHECKSUM_MODULUS}`) })
      .from(table)
      .get(),
  );
  return JSON.stringify(totals);
}
