import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

export type ColumnsByProperty = Record<string, SQLiteColumn>;

/** Returns objects, not tuples: without a JIT, destructuring a tuple allocates an iterator. */
export function listColumns(
  columns: ColumnsByProperty,
): { property: string; column: SQLiteColumn }[] {
  return Object.entries(columns).map(([property, column]) => ({ property, column }));
}
