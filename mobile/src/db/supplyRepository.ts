import { groupBy } from '@halflight/core/collections';
import type { DoseLog, Supply } from '@halflight/core/records';
import {
  AMOUNT_DECIMAL_COUNT,
  deriveSupplyState,
  type SupplyState,
  type SupplyUse,
} from '@halflight/core/supplies';
import {
  convertToLocalDateTimeAtOffset,
  MS_PER_MINUTE,
  type DateRange,
  type LocalDateTime,
} from '@halflight/core/time';
import { convertAmount } from '@halflight/core/units';
import {
  and,
  count,
  desc,
  eq,
  isNull,
  ne,
  not,
  notInArray,
  or,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import type { Database } from './database';
import { matchDoseLogDates } from './doseLogRepository';
import { listRecords } from './recordRepository';
import { doseLogs, supplies } from './schema/entityTables';
import { countRows } from './sql/countRows';
import { matchIds } from './sql/matchIds';

/** The tables that the functions of this module read. */
export const SUPPLY_TABLE_NAMES = ['supply', 'doseLog'] as const;

const MG_PER_MCG = convertAmount({ amount: 1, unit: 'mcg' }, 'mg');

interface SupplyFilter {
  compoundId?: string;
  /** A log that is being edited, and so must not count against its own supply. */
  excludedLogId?: string;
}

/** Returns the supplies that are not finished, in no particular order. */
export function listActiveSupplies(
  database: Database,
  { compoundId, excludedLogId }: SupplyFilter = {},
): SupplyState[] {
  const condition = and(
    compoundId === undefined ? undefined : eq(supplies.compoundId, compoundId),
    matchActiveSupplies(excludedLogId),
  );
  return listSupplyStates(database, condition, excludedLogId);
}

export function listFinishedSupplies(database: Database): SupplyState[] {
  return listSupplyStates(database, not(matchActiveSupplies()));
}

export function findSupplyState(
  database: Database,
  supplyId: string,
  excludedLogId?: string,
): SupplyState | null {
  return listSupplyStates(database, eq(supplies.id, supplyId), excludedLogId)[0] ?? null;
}

export function findLatestSupply(database: Database, compoundId: string): Supply | null {
  const query = database.select().from(supplies).where(eq(supplies.compoundId, compoundId));
  return query.orderBy(desc(supplies.createdAt)).limit(1).get() ?? null;
}

export function countSupplies(database: Database): number {
  return countRows(database, supplies);
}

export function listSupplyLogs(database: Database, supplyId: string): DoseLog[] {
  return listRecords(database, 'doseLog', eq(doseLogs.supplyId, supplyId));
}

/** Returns the logs in `range` that name no supply, or a deleted one. */
export function listLogsWithoutSupply(
  database: Database,
  compoundId: string,
  range: DateRange,
): DoseLog[] {
  const supplyIds = database.select({ id: supplies.id }).from(supplies);
  const condition = and(
    eq(doseLogs.compoundId, compoundId),
    matchDoseLogDates(range),
    or(isNull(doseLogs.supplyId), notInArray(doseLogs.supplyId, supplyIds)),
  );
  return listRecords(database, 'doseLog', condition);
}

function listSupplyStates(
  database: Database,
  condition: SQL | undefined,
  excludedLogId?: string,
): SupplyState[] {
  const records = listRecords(database, 'supply', condition);
  if (records.length === 0) return [];
  const supplyIds = records.map(({ id }) => id);
  const uses = listSupplyUses(
    database,
    and(matchIds(doseLogs.supplyId, supplyIds), excludeLog(excludedLogId)),
  );
  const usesBySupplyId = groupBy(uses, ({ supplyId }) => supplyId);
  return records.map((supply) => deriveSupplyState(supply, usesBySupplyId.get(supply.id) ?? []));
}

function listSupplyUses(
  database: Database,
  condition: SQL | undefined,
): (SupplyUse & Pick<DoseLog, 'supplyId'>)[] {
  const { supplyId, unit, amount, equivalentMg, takenAt, utcOffsetMinutes } = doseLogs;
  const wallClockMs = sql`${takenAt} + ${utcOffsetMinutes} * ${MS_PER_MINUTE}`;
  const formatWallClock = (valueMs: number): LocalDateTime =>
    convertToLocalDateTimeAtOffset(valueMs, 0);
  return database
    .select({
      supplyId,
      unit,
      amount,
      equivalentMg,
      doseCount: count(),
      firstUsedAt: sql`min(${wallClockMs})`.mapWith(formatWallClock),
      lastUsedAt: sql`max(${wallClockMs})`.mapWith(formatWallClock),
    })
    .from(doseLogs)
    .where(condition)
    .groupBy(supplyId, unit, amount, equivalentMg)
    .all();
}

/**
 * Matches the supplies that `deriveSupplyState` does not report as finished, so that years of
 * empty ones are never loaded. A property test checks that the two agree.
 */
function matchActiveSupplies(excludedLogId?: string): SQL {
  const loggedMg = sql`coalesce(${doseLogs.amount} * ${selectMgPerUnit(doseLogs.unit)}, ${doseLogs.equivalentMg})`;
  const drawnAmount = sql`case
    when ${supplies.kind} = 'singleUsePen' then ${supplies.totalAmount}
    when ${doseLogs.unit} = ${supplies.unit} then ${doseLogs.amount}
    else ${loggedMg} / ${selectMgPerUnit(supplies.unit)}
  end`;
  const logCondition = and(eq(doseLogs.supplyId, supplies.id), excludeLog(excludedLogId));
  const balance = sql`${supplies.totalAmount} - (select total(${drawnAmount}) from ${doseLogs} where ${logCondition})`;
  return sql`(${supplies.finishedDate} is null and round(${balance}, ${AMOUNT_DECIMAL_COUNT}) > 0)`;
}

/** Evaluates to null for a unit that is not a mass. */
function selectMgPerUnit(unit: Column): SQL {
  return sql`(case ${unit} when 'mg' then 1.0 when 'mcg' then ${MG_PER_MCG} end)`;
}

function excludeLog(logId: string | undefined): SQL | undefined {
  return logId === undefined ? undefined : ne(doseLogs.id, logId);
}
