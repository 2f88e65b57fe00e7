import { splitIntoChunks } from '@halflight/core/collections';
import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { SQLiteBindValue } from 'expo-sqlite';
import type { Database } from '../database';
import { listColumns } from './listColumns';

/** Keeps a statement on the widest table below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

/**
 * Inserts `rows`, which are keyed by the table's property names, replacing any row with the same
 * primary key. Bypasses Drizzle's insert builder, which allocates several objects per value.
 */
export function replaceRows(
  database: Database,
  table: SQLiteTable,
  rows: readonly Record<string, unknown>[],
): void {
  const columns = listColumns(getTableColumns(table));
  const columnList = columns.map(({ column }) => `"${column.name}"`).join(',');
  const rowPlaceholder = `(${columns.map(() => '?').join(',')})`;

  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    const parameters: SQLiteBindValue[] = [];
    for (const row of chunk) {
      for (const { property, column } of columns) {
        const value = row[property] ?? null;
        // Drizzle types every driver value as unknown; SQLite columns map to strings and numbers.
        parameters.push(
          value === null ? null : (column.mapToDriverValue(value) as SQLiteBindValue),
        );
      }
    }
    const placeholders = chunk.map(() => rowPlaceholder).join(',');
    database.$client.runSync(
      `insert or replace into "${getTableName(table)}" (${columnList}) values ${placeholders}`,
      parameters,
    );
  }
}
