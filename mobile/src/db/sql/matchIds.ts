import { sql, type Column, type SQL } from 'drizzle-orm';

/** Like `inArray`, but binds one parameter, so `ids` is not subject to SQLite's parameter limit. */
export function matchIds(column: Column, ids: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(ids)}))`;
}
