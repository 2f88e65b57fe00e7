import { listStageDateRanges } from '@halflight/core/schedule';
import type { DateRange } from '@halflight/core/time';
import { between, count } from 'drizzle-orm';
import { listUsedCompoundIds } from './compoundRepository';
import type { Database } from './database';
import { matchDoseLogDates } from './doseLogRepository';
import { readPlanRecords } from './scheduleRepository';
import { checkIns, doseLogs, weightEntries } from './schema/entityTables';
import { countRows } from './sql/countRows';
import { matchDateRange } from './sql/matchDateRange';

export interface CompoundOutline {
  compoundId: string;
  logCount: number;
  isScheduled: boolean;
}

export interface ReportOutline {
  /** The compounds that have a log or a stage in the range, in order of first use. */
  compounds: CompoundOutline[];
  weightCount: number;
  checkInCount: number;
}

/** Counts what a report of `range` can contain, without loading its entries. */
export function readReportOutline(database: Database, range: DateRange): ReportOutline {
  const stages = listStageDateRanges(readPlanRecords(database), range);
  const logCounts = database
    .select({ compoundId: doseLogs.compoundId, logCount: count() })
    .from(doseLogs)
    .where(matchDoseLogDates(range))
    .groupBy(doseLogs.compoundId)
    .all();
  const compounds = listUsedCompoundIds(database).map((compoundId) => ({
    compoundId,
    logCount: logCounts.find((row) => row.compoundId === compoundId)?.logCount ?? 0,
    isScheduled: stages.some((stage) => stage.compoundId === compoundId),
  }));
  const { measuredAt, utcOffsetMinutes } = weightEntries;

  return {
    compounds: compounds.filter(({ logCount, isScheduled }) => logCount > 0 || isScheduled),
    weightCount: countRows(
      database,
      weightEntries,
      matchDateRange(measuredAt, utcOffsetMinutes, range),
    ),
    checkInCount: countRows(
      database,
      checkIns,
      between(checkIns.id, range.startDate, range.endDate),
    ),
  };
}
