import { INJECTION_SITES, type DoseLog } from '@halflight/core/records';
import type { SiteSelection, SiteUse } from '@halflight/core/sites';
import type { DateRange, Instant } from '@halflight/core/time';
import { and, count, desc, eq, gt, lte, not, sql, type SQL } from 'drizzle-orm';
import type { Database } from './database';
import { doseLogs } from './schema/entityTables';
import { matchDateRange } from './sql/matchDateRange';
import { matchIds } from './sql/matchIds';

const { id, scheduledDoseId, site, siteZone, takenAt, utcOffsetMinutes } = doseLogs;

/** A position in the newest-first order. `id` breaks ties between logs of the same instant. */
export type DoseLogCursor = Pick<DoseLog, 'takenAt' | 'id'>;

export interface DoseLogQuery {
  condition: SQL | undefined;
  /** Exclusive. Null starts at the newest log. */
  cursor: DoseLogCursor | null;
  limit: number;
}

/** Restricts site uses to those that precede the logs of a form. */
export interface SiteUseFilter {
  latestAt: Instant;
  excludedLogIds: readonly string[];
}

interface SiteCount extends SiteSelection {
  doseCount: number;
}

/** Newest first. */
export function listDoseLogs(
  database: Database,
  { condition, cursor, limit }: DoseLogQuery,
): DoseLog[] {
  const isAfterCursor = cursor
    ? sql`(${takenAt}, ${id}) < (${cursor.takenAt}, ${cursor.id})`
    : undefined;
  return database
    .select()
    .from(doseLogs)
    .where(and(condition, isAfterCursor))
    .orderBy(desc(takenAt), desc(id))
    .limit(limit)
    .all();
}

export function matchCompound(compoundId: string): SQL {
  return eq(doseLogs.compoundId, compoundId);
}

export function matchDoseLogDates(range: DateRange): SQL {
  return matchDateRange(takenAt, utcOffsetMinutes, range);
}

export function findFirstDoseLog(database: Database): DoseLog | null {
  return database.select().from(doseLogs).orderBy(takenAt).limit(1).get() ?? null;
}

export function findLatestDoseLog(database: Database, compoundId: string): DoseLog | null {
  return listLatestDoseLogs(database, [compoundId])[0] ?? null;
}

/** Returns the latest log of each of `compoundIds` that has one, with one index seek each. */
export function listLatestDoseLogs(database: Database, compoundIds: readonly string[]): DoseLog[] {
  const latestId = database
    .select({ id })
    .from(doseLogs)
    .where(eq(doseLogs.compoundId, sql`requested.value`))
    .orderBy(desc(takenAt), desc(id))
    .limit(1);
  const latestIds = sql`select ${latestId} from json_each(${JSON.stringify(compoundIds)}) requested`;
  return database
    .select()
    .from(doseLogs)
    .where(sql`${id} in (${latestIds})`)
    .all();
}

/** Returns those of `doseIds` that more than one log names. */
export function listDuplicatedDoseIds(database: Database, doseIds: readonly string[]): string[] {
  return database
    .select({ scheduledDoseId })
    .from(doseLogs)
    .where(matchIds(scheduledDoseId, doseIds))
    .groupBy(scheduledDoseId)
    .having(gt(count(), 1))
    .all()
    .flatMap((row) => row.scheduledDoseId ?? []);
}

/** Returns the latest use of each site that has one. */
export function listLatestSiteUses(database: Database, filter?: SiteUseFilter): SiteUse[] {
  const condition =
    filter && and(lte(takenAt, filter.latestAt), not(matchIds(id, filter.excludedLogIds)));
  return INJECTION_SITES.flatMap((injectionSite) =>
    database
      .select({ site, siteZone, takenAt, utcOffsetMinutes })
      .from(doseLogs)
      .where(and(eq(site, injectionSite), condition))
      .orderBy(desc(takenAt))
      .limit(1)
      .all(),
  );
}

/** Counts logs by site and zone. A null `range` counts all of them. */
export function countSiteUses(database: Database, range: DateRange | null): SiteCount[] {
  return database
    .select({ site, siteZone, doseCount: count() })
    .from(doseLogs)
    .where(range ? matchDoseLogDates(range) : undefined)
    .groupBy(site, siteZone)
    .all();
}
