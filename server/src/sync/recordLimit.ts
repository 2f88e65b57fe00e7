import { MAX_ACCOUNT_RECORD_COUNT, RECORD_LIMIT_MESSAGE } from '@halflight/core/api';
import { getRecordKey, type Change } from '@halflight/core/records';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database';
import { records } from '../db/tables';
import { createChangesRejectedError } from './changesRejectedError';

/**
 * Throws a 422 that lists the new records for which the account has no capacity. Edits and deletions
 * always pass, and tombstones are not counted. The caller must hold the lock on the user's row.
 */
export async function enforceRecordLimit(
  transaction: QueryExecutor,
  userId: string,
  changes: readonly Change[],
): Promise<void> {
  const isLiveRecord = and(eq(records.userId, userId), isNotNull(records.data));
  const upserts = changes.filter((change) => !change.deleted);
  const entities = [...new Set(upserts.map((change) => change.entity))];
  const ids = upserts.map((change) => change.id);
  const existingRecords = await transaction
    .select({ entity: records.entity, id: records.id })
    .from(records)
    .where(and(isLiveRecord, inArray(records.entity, entities), inArray(records.id, ids)));
  const existingKeys = new Set(existingRecords.map(getRecordKey));
  const insertions = upserts.filter((change) => !existingKeys.has(getRecordKey(change)));
  if (insertions.length === 0) return;

  const recordCount = await transaction.$count(records, isLiveRecord);
  const excessInsertions = insertions.slice(Math.max(0, MAX_ACCOUNT_RECORD_COUNT - recordCount));
  if (excessInsertions.length === 0) return;

  throw createChangesRejectedError(
    excessInsertions.map(({ entity, id }) => ({ entity, id, message: RECORD_LIMIT_MESSAGE })),
  );
}
