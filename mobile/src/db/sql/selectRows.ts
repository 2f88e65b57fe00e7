import type { InferColumnsDataTypes, SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from '../database';
import { listColumns, type ColumnsByProperty } from './listColumns';

/**
 * Like `select(selection).from(table).where(condition).all()`, for many rows. Drizzle's own row
 * mapper supports nested selections, and takes three times as long as the query.
 */
export function selectRows<Selection extends ColumnsByProperty>(
  database: Database,
  table: SQLiteTable,
  selection: Selection,
  condition?: SQL,
): InferColumnsDataTypes<Selection>[] {
  const columns = listColumns(selection);
  const rows = database
    .select<ColumnsByProperty>(selection)
    .from(table)
    .where(condition)
    .values()
    .map((values: unknown[]) => {
      const row: Record<string, unknown> = {};
      columns.forEach(({ property, column }, index) => {
        const value = values[index];
        row[property] = value === null ? null : column.mapFromDriverValue(value);
      });
      return row;
    });
  // Each row has one property per column of `selection`, which the loop cannot express as a type.
  return rows as InferColumnsDataTypes<Selection>[];
}
