import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Database } from './database';

/** The build copies this directory next to the bundle, so the path holds there too. */
export const MIGRATIONS_DIRECTORY = join(import.meta.dirname, 'migrations');

/** Applies pending migrations. An advisory lock serializes instances that start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    const connection = drizzle(client);
    await connection.execute(sql`select pg_advisory_lock(hashtext('halflight_migrations'))`);
    await migrate(connection, { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
