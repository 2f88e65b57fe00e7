import { openDatabase } from '@halflight/mobile/src/db/database';
import { createLocalStore, type LocalStore } from '@halflight/mobile/src/db/localStore';
import { writeRecords } from '@halflight/mobile/src/db/writeRecords';
import BetterSqlite3 from 'better-sqlite3';
import type { SQLiteDatabase } from 'expo-sqlite';
import { createSqliteClient, type SqlValue } from '../mobile/standIns/sqliteClient';
import { convertToWrites, type DiaryRecords } from './diaryBuilders';

export function createNodeSqliteClient(filePath = ':memory:'): SQLiteDatabase {
  const connection = new BetterSqlite3(filePath);
  connection.pragma('journal_mode = WAL');
  return createSqliteClient((query, parameters) => {
    const statement = connection.prepare<[SqlValue[]], SqlValue[]>(query);
    if (!statement.reader) {
      return { columnNames: [], rows: [], changeCount: statement.run(parameters).changes };
    }
    const columnNames = statement.columns().map((column) => column.name);
    return { columnNames, rows: statement.raw().all(parameters), changeCount: 0 };
  });
}

/** Returns a migrated store on real SQLite, in memory unless `filePath` is given. */
export async function createTestStore(filePath?: string): Promise<LocalStore> {
  return createLocalStore(await openDatabase(createNodeSqliteClient(filePath)));
}

/** Returns an in-memory store that holds the records of `parts`, each with `updatedAt` 1. */
export async function createSeededStore(...parts: DiaryRecords[]): Promise<LocalStore> {
  const store = await createTestStore();
  writeRecords(store, parts.flatMap(convertToWrites), 1);
  return store;
}
