import { MAX_ACCOUNT_RECORD_COUNT } from '@halflight/core/api';
import type { Change } from '@halflight/core/records';
import { lockUser } from '../account/userRepository';
import { createAccountDeletedError } from '../auth/authentication';
import { runTransaction, type Database } from '../db/database';
import { deduplicateChanges } from './changeBatch';
import { enforceRecordLimit } from './recordLimit';
import { storeChanges } from './storeChanges';

/** Merges all of `changes` into the user's records, or none if they exceed the record limit. */
export async function pushChanges(
  database: Database,
  userId: string,
  changes: readonly Change[],
): Promise<void> {
  const batch = deduplicateChanges(changes);

  // Every record takes a version, so records need no counting while versions are within the limit.
  const isStored = await storeChanges(database, userId, batch, MAX_ACCOUNT_RECORD_COUNT);
  if (isStored) return;

  await runTransaction(database, async (transaction) => {
    if (!(await lockUser(transaction, userId))) throw createAccountDeletedError();
    await enforceRecordLimit(transaction, userId, batch);
    await storeChanges(transaction, userId, batch);
  });
}
