import type { Change } from '@halflight/core/records';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database';
import { memoizeWeakly } from '../db/memoizeWeakly';
import { records, users } from '../db/tables';

/**
 * The update locks the user's row until the commit, so versions become visible in ascending order
 * and a pull cannot skip one. Each column is one array parameter, so one statement serves every size.
 */
const prepareStoreStatement = memoizeWeakly((database: QueryExecutor) => {
  const changeCount = sql.placeholder('changeCount');
  const lastVersion = sql`${users.lastVersion} + ${changeCount}`;
  const allocation = database
    .update(users)
    .set({ lastVersion })
    .where(
      and(eq(users.id, sql.placeholder('userId')), lte(lastVersion, sql.placeholder('maxVersion'))),
    )
    .returning({ id: users.id, lastVersion: users.lastVersion });

  const upsert = database
    .insert(records)
    .select(
      sql`
        select allocation.id, change.entity, change.id,
          allocation.last_version - ${changeCount} + change.ordinality,
          change.updated_at, nullif(change.data, 'null')
        from allocation, rows from (
          unnest(${sql.placeholder('entities')}::text[]),
          unnest(${sql.placeholder('ids')}::text[]),
          unnest(${sql.placeholder('updatedAts')}::bigint[]),
          jsonb_array_elements(${sql.placeholder('dataJson')})
        ) with ordinality as change (entity, id, updated_at, data)
      `,
    )
    .onConflictDoUpdate({
      target: [records.userId, records.entity, records.id],
      set: {
        version: sql`excluded.version`,
        updatedAt: sql`excluded.updated_at`,
        data: sql`excluded.data`,
      },
      setWhere: sql`excluded.updated_at > ${records.updatedAt}`,
    });

  const allocationCte = database.$with('allocation').as(allocation);
  const upsertCte = database.$with('upsert').as(upsert);
  return database
    .with(allocationCte, upsertCte)
    .select()
    .from(allocationCte)
    .prepare('store_changes');
});

/**
 * Atomically stores each change whose `updatedAt` is later than its record's. No two changes may
 * name the same record. Stores nothing and returns false if a version would exceed `maxVersion` or
 * the user does not exist.
 */
export async function storeChanges(
  database: QueryExecutor,
  userId: string,
  changes: readonly Change[],
  maxVersion = Number.MAX_SAFE_INTEGER,
): Promise<boolean> {
  const allocations = await prepareStoreStatement(database).execute({
    userId,
    maxVersion,
    changeCount: changes.length,
    entities: changes.map((change) => change.entity),
    ids: changes.map((change) => change.id),
    updatedAts: changes.map((change) => change.updatedAt),
    dataJson: JSON.stringify(changes.map((change) => change.data)),
  });
  return allocations.length > 0;
}
