import type { SQLiteDatabase } from 'expo-sqlite';

export type SqlValue = string | number | Uint8Array | null;

interface QueryResult {
  columnNames: string[];
  rows: SqlValue[][];
  changeCount: number;
}

type ExecuteQuery = (query: string, parameters: SqlValue[]) => QueryResult;

/** Implements the subset of expo-sqlite that Drizzle's Expo driver and the app call. */
export function createSqliteClient(executeQuery: ExecuteQuery): SQLiteDatabase {
  const client = {
    runSync: (query: string, parameters: SqlValue[] = []) => ({
      changes: executeQuery(query, parameters).changeCount,
    }),
    prepareSync: (query: string) => ({
      executeForRawResultSync: (parameters: SqlValue[]) => ({
        getAllSync: () => executeQuery(query, parameters).rows,
      }),
      executeSync(parameters: SqlValue[]) {
        const { columnNames, rows, changeCount } = executeQuery(query, parameters);
        const records = rows.map((row) =>
          Object.fromEntries(columnNames.map((name, index) => [name, row[index]])),
        );
        return {
          changes: changeCount,
          getAllSync: () => records,
          getFirstSync: () => records[0] ?? null,
        };
      },
    }),
  };
  // SQLiteDatabase is a class with private members, so no object literal is assignable to it.
  return client as unknown as SQLiteDatabase;
}
