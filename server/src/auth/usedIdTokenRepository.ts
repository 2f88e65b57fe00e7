import { MS_PER_HOUR, type Instant } from '@halflight/core/time';
import { lt } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database';
import { usedIdTokens } from '../db/tables';
import type { VerifiedIdToken } from './googleIdToken';

/** Exceeds the verifier's clock tolerance plus the clock skew between instances. */
const RETENTION_AFTER_EXPIRY_MS = MS_PER_HOUR;

/** Marks the token as used. Returns false if it already was. */
export async function claimIdToken(
  database: QueryExecutor,
  { tokenHash, expiresAt }: VerifiedIdToken,
): Promise<boolean> {
  const { rowCount } = await database
    .insert(usedIdTokens)
    .values({ tokenHash, expiresAt })
    .onConflictDoNothing();
  return rowCount === 1;
}

export async function deleteExpiredIdTokens(database: QueryExecutor, now: Instant): Promise<void> {
  await database
    .delete(usedIdTokens)
    .where(lt(usedIdTokens.expiresAt, now - RETENTION_AFTER_EXPIRY_MS));
}
