import type { SecureStore } from '@halflight/mobile/src/services/secureStore';
import type { SQLiteDatabase } from 'expo-sqlite';
import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import { createSqliteClient } from '../standIns/sqliteClient';

const DATABASE_KEY = 'database';

export const browserSecureStore: SecureStore = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  deleteItem: (key) => del(key),
};

let isStorageFull = false;

/** While it is set, every insert fails as it does on a full disk. */
export function setStorageFull(isFull: boolean): void {
  isStorageFull = isFull;
}

/** Opens an in-memory database that is copied to IndexedDB after each write. */
export async function openBrowserSqliteClient(): Promise<SQLiteDatabase> {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const database = new Database(await get<Uint8Array>(DATABASE_KEY));
  let isSaveScheduled = false;

  /** Transactions are synchronous, so the microtask runs after the commit. */
  function scheduleSave(): void {
    if (isSaveScheduled) return;
    isSaveScheduled = true;
    queueMicrotask(() => {
      isSaveScheduled = false;
      void set(DATABASE_KEY, database.export());
    });
  }

  return createSqliteClient((query, parameters) => {
    if (isStorageFull && query.startsWith('insert')) throw new Error('database or disk is full');
    const [result] = database.exec(query, parameters);
    if (!/^\s*select/i.test(query)) scheduleSave();
    return {
      columnNames: result?.columns ?? [],
      rows: result?.values ?? [],
      changeCount: database.getRowsModified(),
    };
  });
}
