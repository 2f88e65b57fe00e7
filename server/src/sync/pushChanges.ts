import { MAX_ACCOUNT_RECORD_COUNT } from '@halflight/core/api';
import type { Change } from '@halflight/core/records';
import { eq, sql } from 'drizzle-orm';
import { createAccountDeletedError } from '../auth/authentication';
import type { QueryExecutor } from '../db/database';
import { records, users } from '../db/tables';
import { deduplicateChanges } from './changeBatch';
import { enforceRecordLimit } from './recordLimit';

/** Stores each change whose `updatedAt` is later than the stored record's. Requires a transaction. */
export async function pushChanges(
  transaction: QueryExecutor,
  userId: string,
  changes: readonly Change[],
): Promise<void> {
  const batch = deduplicateChanges(changes);
  const lastVersion = await allocateVersions(transaction, userId, batch.length);
  // Every record has taken a version, so an account with fewer versions is within the limit.
  if (lastVersion > MAX_ACCOUNT_RECORD_COUNT) await enforceRecordLimit(transaction, userId, batch);
  await upsertRecords(transaction, userId, batch, lastVersion - batch.length);
}

/**
 * Returns the highest allocated version. The update locks the user's row until the transaction
 * ends, so versions become visible in ascending order and a pull cannot skip one.
 */
async function allocateVersions(
  transaction: QueryExecutor,
  userId: string,
  versionCount: number,
): Promise<number> {
  const [user] = await transaction
    .update(users)
    .set({ lastVersion: sql`${users.lastVersion} + ${versionCount}` })
    .where(eq(users.id, userId))
    .returning({ lastVersion: users.lastVersion });
  if (!user) throw createAccountDeletedError();
  return user.lastVersion;
}

/** Sends the batch as one JSON parameter, so the statement does not grow with it. */
async function upsertRecords(
  transaction: QueryExecutor,
  userId: string,
  batch: readonly Change[],
  baseVersion: number,
): Promise<void> {
  await transaction.execute(sql`
    insert into ${records} (user_id, entity, id, version, updated_at, data)
    select ${userId}, entity, id, ${baseVersion} + ordinality, "updatedAt", data
    from rows from (
      jsonb_to_recordset(${JSON.stringify(batch)})
        as (entity text, id text, "updatedAt" bigint, data jsonb)
    ) with ordinality
    on conflict (user_id, entity, id) do update
    set version = excluded.version, updated_at = excluded.updated_at, data = excluded.data
    where excluded.updated_at > ${records.updatedAt}
  `);
}
