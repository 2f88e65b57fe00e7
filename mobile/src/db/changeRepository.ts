import type { Change, Entity } from '@halflight/core/records';
import type { Instant } from '@halflight/core/time';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from './database';
import { tombstones } from './schema/deviceTables';
import { ENTITY_TABLES } from './schema/entityTables';
import { matchIds } from './sql/matchIds';
import { replaceRows } from './sql/replaceRows';

/** Returns the `updatedAt` of each of `ids` that has a record or a tombstone. */
export function getUpdatedAtById(
  database: Database,
  entity: Entity,
  ids: readonly string[],
): Map<string, Instant> {
  const table = ENTITY_TABLES[entity];
  const rows = database
    .select({ id: table.id, updatedAt: table.updatedAt })
    .from(table)
    .where(matchIds(table.id, ids))
    .unionAll(
      database
        .select({ id: tombstones.id, updatedAt: tombstones.updatedAt })
        .from(tombstones)
        .where(matchTombstones(entity, ids)),
    )
    .all();
  return new Map(rows.map(({ id, updatedAt }) => [id, updatedAt]));
}

/** Stores `changes` of one entity unconditionally. Ids must be distinct. Requires a transaction. */
export function storeChanges(database: Database, entity: Entity, changes: readonly Change[]): void {
  const table = ENTITY_TABLES[entity];
  const upserts = changes.filter((change) => !change.deleted);
  const deletions = changes.filter((change) => change.deleted);

  if (upserts.length > 0) {
    replaceRows(
      database,
      table,
      upserts.map(({ id, updatedAt, data }) => ({ id, updatedAt, ...data })),
    );
    const upsertedIds = upserts.map(({ id }) => id);
    database.delete(tombstones).where(matchTombstones(entity, upsertedIds)).run();
  }
  if (deletions.length > 0) {
    replaceRows(
      database,
      tombstones,
      deletions.map(({ id, updatedAt }) => ({ entity, id, updatedAt })),
    );
    const deletedIds = deletions.map(({ id }) => id);
    database.delete(table).where(matchIds(table.id, deletedIds)).run();
  }
}

function matchTombstones(entity: Entity, ids: readonly string[]): SQL | undefined {
  return and(eq(tombstones.entity, entity), matchIds(tombstones.id, ids));
}
