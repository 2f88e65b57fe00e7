import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { SQLiteDatabase } from 'expo-sqlite';
import migrations from './migrations/migrations';

export type Database = ExpoSQLiteDatabase & { $client: SQLiteDatabase };

/** Wraps `sqliteClient` in Drizzle and applies pending migrations in one transaction. */
export async function openDatabase(sqliteClient: SQLiteDatabase): Promise<Database> {
  const database = drizzle(sqliteClient);
  await migrate(database, migrations);
  return database;
}
