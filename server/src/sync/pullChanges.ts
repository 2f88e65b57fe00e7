import { ERROR_CODES, type PullResponse } from '@halflight/core/api';
import { eq, sql } from 'drizzle-orm';
import { createAccountDeletedError } from '../auth/authentication';
import type { QueryExecutor } from '../db/database';
import { memoizeWeakly } from '../db/memoizeWeakly';
import { records, users } from '../db/tables';
import { ApiError } from '../http/apiError';
import { formatCursor, type Cursor } from './cursor';

const PAGE_SIZE = 500;

type PageRow = Omit<typeof records.$inferSelect, 'userId'>;

/**
 * Reads the user's latest cursor and the page in one round trip. The limit is a subquery so that the
 * planner reads the version index in order. Given a constant, it assumes an account of average size
 * and sorts all remaining records for every page.
 */
const preparePageQuery = memoizeWeakly((database: QueryExecutor) =>
  database
    .select({
      epoch: users.syncEpoch,
      lastVersion: users.lastVersion,
      rows: sql<PageRow[]>`(
        select coalesce(json_agg(page order by version), '[]') from (
          select entity, id, version, updated_at as "updatedAt", data from ${records}
          where user_id = ${sql.placeholder('userId')} and version > ${sql.placeholder('version')}
          order by version
          limit (select ${PAGE_SIZE + 1}::integer)
        ) as page
      )`,
    })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('select_record_page'),
);

/** Returns the next page of the user's records in version order. A null `since` starts at the first. */
export async function pullChanges(
  database: QueryExecutor,
  userId: string,
  since: Cursor | null,
): Promise<PullResponse> {
  const version = since?.version ?? 0;
  const [result] = await preparePageQuery(database).execute({ userId, version });
  if (!result) throw createAccountDeletedError();

  const { epoch, lastVersion, rows } = result;
  // A version that was never allocated reveals a restored backup whose epoch was not rotated.
  if (since && (since.epoch !== epoch || version > lastVersion)) {
    throw new ApiError(409, ERROR_CODES.staleEpoch, 'since predates a restore of the database');
  }

  const page = rows.slice(0, PAGE_SIZE);
  return {
    changes: page.map(({ entity, id, updatedAt, data }) => ({
      entity,
      id,
      updatedAt,
      deleted: data === null,
      data,
    })),
    cursor: formatCursor({ epoch, version: page.at(-1)?.version ?? version }),
    hasMore: rows.length > PAGE_SIZE,
  };
}
