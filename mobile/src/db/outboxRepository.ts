import { groupBy, indexById } from '@halflight/core/collections';
import { createUpsert, ENTITIES, type Change } from '@halflight/core/records';
import { and, count, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from './database';
import { listRecordsByIds } from './recordRepository';
import { outbox, tombstones } from './schema/deviceTables';
import { ENTITY_TABLES } from './schema/entityTables';

/** Identifies one version of a record. An edit replaces the record's outbox entry with a new one. */
export type RecordVersion = Pick<Change, 'entity' | 'id' | 'updatedAt'>;

export interface OutboxCounts {
  totalCount: number;
  failedCount: number;
}

export function countOutboxEntries(database: Database): OutboxCounts {
  const counts = database
    .select({ totalCount: count(), failedCount: count(outbox.failureMessage) })
    .from(outbox)
    .get();
  return counts ?? { totalCount: 0, failedCount: 0 };
}

export function hasFailureMessage(database: Database, failureMessage: string): boolean {
  const condition = eq(outbox.failureMessage, failureMessage);
  return database.select().from(outbox).where(condition).limit(1).get() !== undefined;
}

export function listPendingChanges(database: Database, limit: number): Change[] {
  return listChanges(database, isNull(outbox.failureMessage), limit);
}

export function listFailedChanges(database: Database, limit: number): Change[] {
  return listChanges(database, isNotNull(outbox.failureMessage), limit);
}

/** Returns the number of entries deleted, which excludes records that have changed since. */
export function deleteOutboxEntries(
  database: Database,
  versions: readonly RecordVersion[],
): number {
  return database.delete(outbox).where(matchVersions(versions)).run().changes;
}

/** Marks the entries of `versions` as failed, or as pending when `failureMessage` is null. */
export function setFailureMessage(
  database: Database,
  versions: readonly RecordVersion[],
  failureMessage: string | null,
): void {
  database.update(outbox).set({ failureMessage }).where(matchVersions(versions)).run();
}

export function clearFailureMessages(database: Database): void {
  database.update(outbox).set({ failureMessage: null }).run();
}

/** Adds a pending entry for every record and tombstone that has no entry. */
export function enqueueAllRecords(database: Database): void {
  const selections = [
    sql`select entity, id, updated_at from ${tombstones}`,
    ...ENTITIES.map(
      (entity) => sql`select ${entity}, id, updated_at from ${ENTITY_TABLES[entity]}`,
    ),
  ];
  for (const selection of selections) {
    database.run(sql`insert or ignore into ${outbox} (entity, id, updated_at) ${selection}`);
  }
}

/** Deletes an unsynced version without leaving a tombstone, unless the record has changed since. */
export function deleteUnsyncedVersion(database: Database, version: RecordVersion): void {
  if (deleteOutboxEntries(database, [version]) === 0) return;

  const { entity, id } = version;
  const table = ENTITY_TABLES[entity];
  database.delete(table).where(eq(table.id, id)).run();
  database
    .delete(tombstones)
    .where(and(eq(tombstones.entity, entity), eq(tombstones.id, id)))
    .run();
}

/** Returns the changes of the `limit` oldest entries that match `condition`. */
function listChanges(database: Database, condition: SQL, limit: number): Change[] {
  const entries = database
    .select({ entity: outbox.entity, id: outbox.id, updatedAt: outbox.updatedAt })
    .from(outbox)
    .where(condition)
    .orderBy(sql`rowid`)
    .limit(limit)
    .all();

  return [...groupBy(entries, (entry) => entry.entity)].flatMap(([entity, entityEntries]) => {
    const ids = entityEntries.map(({ id }) => id);
    const recordsById = indexById(listRecordsByIds(database, entity, ids));
    return entityEntries.map(({ id, updatedAt }) => {
      const record = recordsById.get(id);
      const data = record ? createUpsert(entity, record).data : null;
      return { entity, id, updatedAt, deleted: data === null, data };
    });
  });
}

function matchVersions(versions: readonly RecordVersion[]): SQL {
  const tuples = JSON.stringify(
    versions.map(({ entity, id, updatedAt }) => [entity, id, updatedAt]),
  );
  return sql`(${outbox.entity}, ${outbox.id}, ${outbox.updatedAt}) in
    (select value ->> 0, value ->> 1, value ->> 2 from json_each(${tuples}))`;
}
