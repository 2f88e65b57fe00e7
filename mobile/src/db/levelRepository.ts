import { sortBy } from '@halflight/core/collections';
import {
  buildLevelEstimates,
  getLevelWindow,
  getLookbackStart,
  getProjectionRange,
  type LevelEstimate,
  type LevelLog,
} from '@halflight/core/levels';
import type { Compound } from '@halflight/core/records';
import type { ScheduledDose } from '@halflight/core/schedule';
import type { Clock, Instant } from '@halflight/core/time';
import { and, eq, gte } from 'drizzle-orm';
import type { Database } from './database';
import { doseLogs } from './entityTables';
import { matchIds } from './recordRepository';
import { listScheduledDoses } from './scheduleRepository';

export interface CompoundLevels {
  /** One per unit. Empty for a compound without a half-life. */
  estimates: LevelEstimate[];
  /** True when a schedule conflict keeps doses out of the projection. */
  hasConflict: boolean;
}

/** Pass `scheduledDoses` to share one schedule read among several compounds. */
export function readCompoundLevels(
  database: Database,
  { id: compoundId, halfLifeHours }: Compound,
  clock: Clock,
  scheduledDoses: readonly ScheduledDose[] = listScheduledDoses(
    database,
    getProjectionRange(clock),
    clock,
  ),
): CompoundLevels {
  if (halfLifeHours === null) return { estimates: [], hasConflict: false };
  const compoundDoses = scheduledDoses.filter((dose) => dose.compoundId === compoundId);
  const logs = listLevelLogs(database, compoundId, getLookbackStart(halfLifeHours, clock));
  return {
    estimates: buildLevelEstimates({ halfLifeHours, logs, scheduledDoses: compoundDoses }, clock),
    hasConflict: compoundDoses.some((dose) => dose.hasConflict),
  };
}

/** Compounds with a log inside the chart's window come first, and those without a half-life last. */
export function listCompoundsByRelevance(
  database: Database,
  compounds: readonly Compound[],
  clock: Clock,
): Compound[] {
  const { startAt } = getLevelWindow(clock);
  const rows = database
    .selectDistinct({ compoundId: doseLogs.compoundId })
    .from(doseLogs)
    .where(
      and(
        matchIds(
          doseLogs.compoundId,
          compounds.map(({ id }) => id),
        ),
        gte(doseLogs.takenAt, startAt),
      ),
    )
    .all();
  const recentIds = new Set(rows.map(({ compoundId }) => compoundId));

  return sortBy(compounds, ({ id, halfLifeHours }) => {
    if (halfLifeHours === null) return 2;
    return recentIds.has(id) ? 0 : 1;
  });
}

function listLevelLogs(database: Database, compoundId: string, startAt: Instant): LevelLog[] {
  const { takenAt, amount, unit, equivalentMg } = doseLogs;
  return database
    .select({ takenAt, amount, unit, equivalentMg })
    .from(doseLogs)
    .where(and(eq(doseLogs.compoundId, compoundId), gte(takenAt, startAt)))
    .all();
}
