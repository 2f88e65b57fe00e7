import type { Change } from '@halflight/core/records';
import { sql } from 'drizzle-orm';
import { vi } from 'vitest';
import { runTransaction, runWithDatabase } from '../db/database';
import { storeChanges } from '../sync/storeChanges';

const LOCK_WAIT_TIMEOUT_MS = 20_000;

/** Runs `callback` while another instance's push is applied but not committed, then commits it. */
export function runDuringUncommittedPush<Result>(
  databaseUrl: string,
  push: { userId: string; changes: Change[] },
  callback: () => Promise<Result>,
): Promise<Result> {
  return runWithDatabase(databaseUrl, (database) =>
    runTransaction(database, async (transaction) => {
      await storeChanges(transaction, push.userId, push.changes);
      return callback();
    }),
  );
}

/** Resolves with the process id of a connection that is waiting for a lock. */
export function waitForBlockedConnection(databaseUrl: string): Promise<number> {
  const query = sql`
    select pid from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'
  `;
  return runWithDatabase(databaseUrl, (database) =>
    vi.waitUntil(
      async () => (await database.execute<{ pid: number }>(query)).rows[0]?.pid,
      LOCK_WAIT_TIMEOUT_MS,
    ),
  );
}
