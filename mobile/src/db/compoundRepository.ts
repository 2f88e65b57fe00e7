import { mergeCompounds } from '@halflight/core/compounds';
import type { Compound } from '@halflight/core/records';
import { min } from 'drizzle-orm';
import type { Database } from './database';
import { doseLogs, protocolCompounds } from './entityTables';
import { listRecords } from './recordRepository';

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
  const loggedRows = database
    .select({ compoundId: doseLogs.compoundId })
    .from(doseLogs)
    .groupBy(doseLogs.compoundId)
    .orderBy(min(doseLogs.takenAt))
    .all();
  return [...new Set([...scheduledRows, ...loggedRows].map(({ compoundId }) => compoundId))];
}
