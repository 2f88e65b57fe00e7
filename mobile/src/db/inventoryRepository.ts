import { getDoseLogDate } from '@halflight/core/records';
import type { ScheduleRecords } from '@halflight/core/schedule';
import { forecastSupplies, sortByDrawOrder, type Inventory } from '@halflight/core/supplies';
import type { Clock, Instant, LocalDate } from '@halflight/core/time';
import { max, min, sql } from 'drizzle-orm';
import type { Database } from './database';
import { findLatestDoseLog } from './doseLogRepository';
import { readCurrentScheduleRecords, SCHEDULE_TABLE_NAMES } from './scheduleRepository';
import { supplies } from './schema/entityTables';
import { listActiveSupplies } from './supplyRepository';

/** The tables that `listInventories` reads. */
export const INVENTORY_TABLE_NAMES = [...SCHEDULE_TABLE_NAMES, 'supply'] as const;

interface SuppliedCompound {
  compoundId: string;
  lastAddedAt: Instant;
  lastFinishedDate: LocalDate | null;
}

/**
 * Returns the inventory of each compound whose supplies the user tracks, oldest first. A caller that
 * has the result of `readCurrentScheduleRecords` passes it as `currentRecords`.
 */
export function listInventories(
  database: Database,
  clock: Clock,
  currentRecords?: ScheduleRecords,
): Inventory[] {
  const compounds = listSuppliedCompounds(database);
  if (compounds.length === 0) return [];
  const activeStates = listActiveSupplies(database);
  const records = currentRecords ?? readCurrentScheduleRecords(database, clock);

  return compounds.flatMap((compound) => {
    const { compoundId, lastAddedAt } = compound;
    const states = sortByDrawOrder(
      activeStates.filter(({ supply }) => supply.compoundId === compoundId),
    );
    if (states.length === 0 && hasUntrackedSupply(database, compound)) return [];
    const forecast = forecastSupplies({ compoundId, states }, records, clock);
    return { compoundId, states, forecast, lastAddedAt };
  });
}

function listSuppliedCompounds(database: Database): SuppliedCompound[] {
  return database
    .select({
      compoundId: supplies.compoundId,
      lastAddedAt: sql<Instant>`max(${supplies.createdAt})`,
      lastFinishedDate: max(supplies.finishedDate),
    })
    .from(supplies)
    .groupBy(supplies.compoundId)
    .orderBy(min(supplies.createdAt), supplies.compoundId)
    .all();
}

/** A dose logged after the last supply was finished came from one that the diary does not have. */
function hasUntrackedSupply(
  database: Database,
  { compoundId, lastFinishedDate }: SuppliedCompound,
): boolean {
  const log = findLatestDoseLog(database, compoundId);
  if (!log || log.supplyId !== null) return false;
  const logDate = getDoseLogDate(log);
  return lastFinishedDate === null || logDate > lastFinishedDate;
}
