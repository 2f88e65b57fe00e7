import { MAX_ACCOUNT_RECORD_COUNT } from '@halflight/core/api';
import type { Change } from '@halflight/core/records';
import { eq, sql } from 'drizzle-orm';
import { createAccountDeletedError } from '../auth/authentication';
import type { QueryExecutor } from '../db/database';
import { memoize } from '../db/memoize';
import { records, users } from '../db/tables';
import { deduplicateChanges } from './changeBatch';
import { enforceRecordLimit } from './recordLimit';

/**
 * The update locks the user's row until the transaction ends, so versions become visible in
 * ascending order and a pull cannot skip one.
 */
const prepareVersionAllocation = memoize((transaction: QueryExecutor) =>
  transaction
    .update(users)
    .set({ lastVersion: sql`${users.lastVersion} + ${sql.placeholder('versionCount')}` })
    .where(eq(users.id, sql.placeholder('userId')))
    .returning({ lastVersion: users.lastVersion })
    .prepare('allocate_versions'),
);

/** Takes the batch as one JSON parameter, so that one statement serves every batch size. */
const prepareRecordUpsert = memoize((transaction: QueryExecutor) =>
  transaction
    .insert(records)
    .select(
      sql`
        select ${sql.placeholder('userId')}, entity, id,
          ${sql.placeholder('baseVersion')} + ordinality, "updatedAt", data
        from rows from (
          jsonb_to_recordset(${sql.placeholder('batchJson')})
            as (entity text, id text, "updatedAt" bigint, data jsonb)
        ) with ordinality
      `,
    )
    .onConflictDoUpdate({
      target: [records.userId, records.entity, records.id],
      set: {
        version: sql`excluded.version`,
        updatedAt: sql`excluded.updated_at`,
        data: sql`excluded.data`,
      },
      setWhere: sql`excluded.updated_at > ${records.updatedAt}`,
    })
    .prepare('upsert_records'),
);

/** Stores each change whose `updatedAt` is later than the stored record's. Requires a transaction. */
export async function pushChanges(
  transaction: QueryExecutor,
  userId: string,
  changes: readonly Change[],
): Promise<void> {
  const batch = deduplicateChanges(changes);
  const [user] = await prepareVersionAllocation(transaction).execute({
    userId,
    versionCount: batch.length,
  });
  if (!user) throw createAccountDeletedError();

  // Every record has taken a version, so an account with fewer versions is within the limit.
  if (user.lastVersion > MAX_ACCOUNT_RECORD_COUNT) {
    await enforceRecordLimit(transaction, userId, batch);
  }

  await prepareRecordUpsert(transaction).execute({
    userId,
    baseVersion: user.lastVersion - batch.length,
    batchJson: JSON.stringify(batch),
  });
}
