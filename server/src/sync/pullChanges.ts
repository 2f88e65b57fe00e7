import { ERROR_CODES, type PullResponse } from '@halflight/core/api';
import { and, eq, gt } from 'drizzle-orm';
import { createAccountDeletedError } from '../auth/authentication';
import type { QueryExecutor } from '../db/database';
import { records, users } from '../db/tables';
import { ApiError } from '../http/apiError';
import { formatCursor, type Cursor } from './cursor';

const PAGE_SIZE = 500;

/** Returns the next page of the user's records in version order. A null `since` starts at the first. */
export async function pullChanges(
  database: QueryExecutor,
  userId: string,
  since: Cursor | null,
): Promise<PullResponse> {
  const [latest] = await database
    .select({ epoch: users.syncEpoch, version: users.lastVersion })
    .from(users)
    .where(eq(users.id, userId));
  if (!latest) throw createAccountDeletedError();

  const { epoch, version } = since ?? { epoch: latest.epoch, version: 0 };
  // A version that was never allocated reveals a restored backup whose epoch was not rotated.
  if (epoch !== latest.epoch || version > latest.version) {
    throw new ApiError(409, ERROR_CODES.staleEpoch, 'since predates a restore of the database');
  }

  const rows = await database
    .select({
      entity: records.entity,
      id: records.id,
      version: records.version,
      updatedAt: records.updatedAt,
      data: records.data,
    })
    .from(records)
    .where(and(eq(records.userId, userId), gt(records.version, version)))
    .orderBy(records.version)
    .limit(PAGE_SIZE + 1);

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
