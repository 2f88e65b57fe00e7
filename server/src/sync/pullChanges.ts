import { ERROR_CODES, type PullResponse } from '@halflight/core/api';
import { eq, sql } from 'drizzle-orm';
import { createAccountDeletedError } from '../auth/authentication';
import type { QueryExecutor } from '../db/database';
import { memoize } from '../db/memoize';
import { records, users } from '../db/tables';
import { ApiError } from '../http/apiError';
import { formatCursor, type Cursor } from './cursor';

const PAGE_SIZE = 500;

const prepareLatestCursorQuery = memoize((database: QueryExecutor) =>
  database
    .select({ epoch: users.syncEpoch, version: users.lastVersion })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('select_latest_cursor'),
);

/**
 * The limit is a subquery so that the planner reads the version index in order. Given a constant,
 * it assumes an account of average size and sorts all remaining records for every page.
 */
const preparePageQuery = memoize((database: QueryExecutor) =>
  database
    .select({
      entity: sql<string>`entity`,
      id: sql<string>`id`,
      version: sql`version`.mapWith(Number),
      updatedAt: sql`updated_at`.mapWith(Number),
      data: sql`data`,
    })
    .from(
      sql`(
        select * from ${records}
        where user_id = ${sql.placeholder('userId')} and version > ${sql.placeholder('version')}
        order by version
        limit (select ${PAGE_SIZE + 1}::integer)
      ) as page`,
    )
    .orderBy(sql`version`)
    .prepare('select_record_page'),
);

/** Returns the next page of the user's records in version order. A null `since` starts at the first. */
export async function pullChanges(
  database: QueryExecutor,
  userId: string,
  since: Cursor | null,
): Promise<PullResponse> {
  const [latest] = await prepareLatestCursorQuery(database).execute({ userId });
  if (!latest) throw createAccountDeletedError();

  const { epoch, version } = since ?? { epoch: latest.epoch, version: 0 };
  // A version that was never allocated reveals a restored backup whose epoch was not rotated.
  if (epoch !== latest.epoch || version > latest.version) {
    throw new ApiError(409, ERROR_CODES.staleEpoch, 'since predates a restore of the database');
  }

  const rows = await preparePageQuery(database).execute({ userId, version });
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
