import { randomBytes } from 'node:crypto';
import { MS_PER_DAY, MS_PER_HOUR, type Instant } from '@halflight/core/time';
import { eq, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database';
import { memoizeWeakly } from '../db/memoizeWeakly';
import { deletedAccountTokens, sessions } from '../db/tables';
import { hashToken } from './hashToken';

const SESSION_TOKEN_BYTES = 32;
const SESSION_IDLE_TIMEOUT_MS = 180 * MS_PER_DAY;
/** `lastUsedAt` is updated at most this often, so that most requests authenticate without a write. */
const LAST_USED_RESOLUTION_MS = MS_PER_HOUR;

export interface ActiveSession {
  status: 'active';
  userId: string;
  tokenHash: string;
}

export type Session = ActiveSession | { status: 'invalid' | 'accountDeleted' };

const prepareSessionQuery = memoizeWeakly((database: QueryExecutor) =>
  database
    .select()
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('select_session'),
);

/** Returns the session token. Only its hash is stored. */
export async function createSession(
  database: QueryExecutor,
  userId: string,
  now: Instant,
): Promise<string> {
  const sessionToken = randomBytes(SESSION_TOKEN_BYTES).toString('base64url');
  await database
    .insert(sessions)
    .values({ tokenHash: hashToken(sessionToken), userId, lastUsedAt: now });
  return sessionToken;
}

/**
 * Looks up a token and, if its session is active, restarts the idle timeout. The row of an expired
 * session is kept, so that its device still learns of a later account deletion.
 */
export async function resumeSession(
  database: QueryExecutor,
  sessionToken: string,
  now: Instant,
): Promise<Session> {
  const tokenHash = hashToken(sessionToken);
  const [session] = await prepareSessionQuery(database).execute({ tokenHash });
  if (!session) {
    const deletedTokenCount = await database.$count(
      deletedAccountTokens,
      eq(deletedAccountTokens.tokenHash, tokenHash),
    );
    return { status: deletedTokenCount > 0 ? 'accountDeleted' : 'invalid' };
  }

  const idleMs = now - session.lastUsedAt;
  if (idleMs >= SESSION_IDLE_TIMEOUT_MS) return { status: 'invalid' };
  if (idleMs >= LAST_USED_RESOLUTION_MS) {
    await database
      .update(sessions)
      .set({ lastUsedAt: now })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return { status: 'active', userId: session.userId, tokenHash };
}

export async function deleteSession(database: QueryExecutor, tokenHash: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}
