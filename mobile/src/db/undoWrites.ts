import { groupBy, indexById } from '@halflight/core/collections';
import { createDeletion, createUpsert, type RecordWrite } from '@halflight/core/records';
import type { Database } from './database';
import { listRecordsByIds } from './recordRepository';

/** Returns the writes that restore the current state of every record that `writes` would change. */
export function createUndoWrites(
  database: Database,
  writes: readonly RecordWrite[],
): RecordWrite[] {
  return [...groupBy(writes, (write) => write.entity)].flatMap(([entity, entityWrites]) => {
    const ids = entityWrites.map(({ id }) => id);
    const recordsById = indexById(listRecordsByIds(database, entity, ids));
    return ids.map((id) => {
      const record = recordsById.get(id);
      return record ? createUpsert(entity, record) : createDeletion(entity, id);
    });
  });
}
