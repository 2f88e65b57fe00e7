import { sortBy } from '@halflight/core/collections';
import {
  buildLevelEstimates,
  getLevelWindow,
  getLookbackStart,
  type LevelEstimate,
  type LevelLog,
  type LevelSpan,
  type LevelWindow,
} from '@halflight/core/levels';
import type { Compound } from '@halflight/core/records';
import type { ScheduledDose } from '@halflight/core/schedule';
import { getToday, type Clock, type Instant } from '@halflight/core/time';
import { and, eq, gte } from 'drizzle-orm';
import type { Database } from './database';
import { listScheduledDoses } from './scheduleRepository';
import { doseLogs } from './schema/entityTables';
import { matchIds } from './sql/matchIds';
import { selectRows } from './sql/selectRows';

interface CompoundLevels {
  /** One per unit. Empty for a compound without a half-life. */
  estimates: LevelEstimate[];
  /** True when a schedule conflict keeps doses out of the projection. */
  hasConflict: boolean;
}

export function readCompoundLevels(
  database: Database,
  compound: Compound,
  span: LevelSpan,
  clock: Clock,
): CompoundLevels {
  const window = getLevelWindow(span, clock);
  const range = { startDate: getToday(clock), endDate: window.endDate };
  const doses = listScheduledDoses(database, range, clock);
  return {
    estimates: readLevelEstimates(database, compound, doses, window),
    hasConflict: doses.some((dose) => dose.compoundId === compound.id && dose.hasConflict),
  };
}

/** `doses` may include other compounds, so that one schedule read can serve several calls. */
export function readLevelEstimates(
  database: Database,
  { id, halfLifeHours }: Compound,
  doses: readonly ScheduledDose[],
  window: LevelWindow,
): LevelEstimate[] {
  if (halfLifeHours === null) return [];
  const scheduledDoses = doses.filter(({ compoundId }) => compoundId === id);
  const logs = listLevelLogs(database, id, getLookbackStart(halfLifeHours, window));
  return buildLevelEstimates({ halfLifeHours, logs, scheduledDoses }, window);
}

/** Compounds with a log inside the chart's window come first, and those without a half-life last. */
export function listCompoundsByRelevance(
  database: Database,
  compounds: readonly Compound[],
  clock: Clock,
): Compound[] {
  const { startAt } = getLevelWindow('full', clock);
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
  const condition = and(eq(doseLogs.compoundId, compoundId), gte(takenAt, startAt));
  return selectRows(database, doseLogs, { takenAt, amount, unit, equivalentMg }, condition);
}
