import type { Entity, StoredRecord } from '@halflight/core/records';
import { findRecord } from '../db/recordRepository';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns null when the record does not exist or has been deleted. */
export function useRecordQuery<E extends Entity>(entity: E, id: string): StoredRecord<E> | null {
  return useDatabaseQuery({
    queryKey: ['record', entity, id],
    tableNames: [entity],
    read: (database) => findRecord(database, entity, id),
  });
}
