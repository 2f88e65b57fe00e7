import { groupBy, indexById } from '@halflight/core/collections';
import { parseRecordWrite, type Change, type RecordWrite } from '@halflight/core/records';
import type { Instant } from '@halflight/core/time';
import { getUpdatedAtById, storeChanges } from './changeRepository';
import type { LocalStore } from './localStore';
import { outbox } from './schema/deviceTables';
import { replaceRows } from './sql/replaceRows';

/**
 * The only write path for the user's records: validates `writes`, then stores them with their
 * outbox entries in one transaction. If a record occurs more than once, its last write applies.
 * Returns the stored changes.
 */
export function writeRecords(
  store: LocalStore,
  writes: readonly RecordWrite[],
  now: Instant,
): Change[] {
  const { database } = store;
  const writesByEntity = groupBy(writes.map(validateWrite), (write) => write.entity);
  const changeBatches: Change[][] = [];

  store.commit({ origin: 'user', tableNames: [...writesByEntity.keys(), 'outbox'] }, () => {
    for (const [entity, entityWrites] of writesByEntity) {
      const writesById = indexById(entityWrites);
      const previousUpdatedAtById = getUpdatedAtById(database, entity, [...writesById.keys()]);
      const changes = [...writesById.values()].map(({ id, data, editedAt = now }): Change => {
        // An edit must win against the version that it replaces, even if this clock is behind.
        const updatedAt = Math.max(editedAt, (previousUpdatedAtById.get(id) ?? 0) + 1);
        return { entity, id, updatedAt, deleted: data === null, data };
      });
      storeChanges(database, entity, changes);
      replaceRows(
        database,
        outbox,
        changes.map(({ id, updatedAt }) => ({ entity, id, updatedAt })),
      );
      changeBatches.push(changes);
    }
  });
  return changeBatches.flat();
}

function validateWrite(write: RecordWrite): RecordWrite {
  const result = parseRecordWrite(write);
  if (!result.success) {
    throw new Error(`Invalid ${write.entity} record ${write.id}: ${result.message}`);
  }
  return { ...write, data: result.write.data };
}
