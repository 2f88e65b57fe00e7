import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database';
import { users } from '../db/tables';

/**
 * Invalidates every cursor, so that each device pushes its whole diary again and pulls from the
 * start. Returns the number of accounts.
 */
export async function rotateSyncEpochs(database: QueryExecutor): Promise<number> {
  const { rowCount } = await database.update(users).set({ syncEpoch: sql`default` });
  return rowCount ?? 0;
}
