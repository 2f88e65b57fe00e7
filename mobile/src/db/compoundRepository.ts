import { mergeCompounds } from '@halflight/core/compounds';
import type { Compound } from '@halflight/core/records';
import { eq, min, sql } from 'drizzle-orm';
import type { Database } from './database';
import { listRecords } from './recordRepository';
import { doseLogs, protocolCompounds } from './schema/entityTables';

/** Returns the bundled catalog merged with the user's compounds and overrides. */
export function getCompoundsById(database: Database): Map<string, Compound> {
  return mergeCompounds(listRecords(database, 'compound'));
}

/** Returns the compounds of protocols in creation order, then those that only have dose logs. */
export function listUsedCompoundIds(database: Database): string[] {
  const scheduledRows = database
    .select({ compoundId: protocolCompounds.compoundId })
    .from(protocolCompounds)
    .orderBy(protocolCompounds.createdAt, protocolCompounds.id)
    .all();
  // DISTINCT and MIN take one index seek per compound, whereas GROUP BY would scan every log.
  const logged = database
    .selectDistinct({ compoundId: doseLogs.compoundId })
    .from(doseLogs)
    .as('logged');
  const firstTakenAt = database
    .select({ takenAt: min(doseLogs.takenAt) })
    .from(doseLogs)
    .where(eq(doseLogs.compoundId, logged.compoundId));
  const loggedRows = database
    .select()
    .from(logged)
    .orderBy(sql`${firstTakenAt}`)
    .all();
  return [...new Set([...scheduledRows, ...loggedRows].map(({ compoundId }) => compoundId))];
}
