import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { checkConnection } from './checkConnection';
import { memoizeWeakly } from './memoizeWeakly';

const CONNECTION_TIMEOUT_MS = 5000;
/** Releases the row locks of an instance that vanishes during a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

/** A database or a transaction. `transaction` is omitted so that callers use `runTransaction`. */
export type QueryExecutor = Omit<NodePgDatabase, 'transaction'>;
export type Database = QueryExecutor & { $client: pg.Pool };

/** One executor per connection lets memoized prepared statements outlive a transaction. */
const getConnection = memoizeWeakly((client: pg.PoolClient) => drizzle(client));

/** Opens and checks a connection pool. A dropped connection is reported and replaced on demand. */
export async function openDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void = () => undefined,
): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process. Every client emits one when its
  // connection drops, and the pool emits the same error again if that client was idle.
  pool.on('connect', (client) => client.on('error', onConnectionError));
  pool.on('error', () => undefined);
  await checkConnection(pool);
  return drizzle(pool);
}

export function closeDatabase(database: Database): Promise<void> {
  return database.$client.end();
}

/** Opens the database for the duration of `callback`. */
export async function runWithDatabase<Result>(
  databaseUrl: string,
  callback: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(databaseUrl);
  try {
    return await callback(database);
  } finally {
    await closeDatabase(database);
  }
}

/**
 * Checks out the connection itself, because Drizzle never releases one whose BEGIN fails, so
 * dropped connections would exhaust the pool.
 */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: QueryExecutor) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const connection = getConnection(client);
    return await connection.transaction(() => callback(connection));
  } finally {
    client.release();
  }
}
