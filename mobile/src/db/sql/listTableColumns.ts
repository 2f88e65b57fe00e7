import { getTableColumns } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

/** Returns objects, not tuples: without a JIT, destructuring a tuple allocates an iterator. */
export function listTableColumns(table: SQLiteTable): { property: string; column: SQLiteColumn }[] {
  return Object.entries(getTableColumns(table)).map(([property, column]) => ({ property, column }));
}
