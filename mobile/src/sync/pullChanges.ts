import {
  ERROR_CODES,
  parseChange,
  pullResponseSchema,
  type ChangeEnvelope,
  type PullResponse,
} from '@halflight/core/api';
import { groupBy } from '@halflight/core/collections';
import type { Change, Entity } from '@halflight/core/records';
import type { ApiClient } from '../api/apiClient';
import { HttpError } from '../api/apiErrors';
import { getUpdatedAtById, storeChanges } from '../db/changeRepository';
import type { Database } from '../db/database';
import type { LocalStore } from '../db/localStore';
import { deleteOutboxEntries, type RecordVersion } from '../db/outboxRepository';
import { readSyncCheckpoint, resetReplication, updateSyncCheckpoint } from './syncCheckpoint';

/** The server holds an entity, a field or a value that only a later app version can store. */
export class UnsupportedRecordError extends Error {
  override readonly name = 'UnsupportedRecordError';
}

interface PullOptions {
  store: LocalStore;
  apiClient: ApiClient;
  /** Called after each stored page with its number of records, excluding tombstones. */
  onPageStored: (recordCount: number) => void;
}

/** Stores every change that the server has and this device lacks. */
export async function pullChanges(options: PullOptions): Promise<void> {
  const { store } = options;
  // The saved cursor is sent even when a full pull follows, because only it reveals a stale epoch.
  try {
    await pullPages(options, readSyncCheckpoint(store.database).cursor);
  } catch (error) {
    if (!(error instanceof HttpError && error.code === ERROR_CODES.staleEpoch)) throw error;
    resetReplication(store);
  }

  const { cursor, isFullPullRequired } = readSyncCheckpoint(store.database);
  if (cursor === null || isFullPullRequired) await pullPages(options, null);
}

async function pullPages(
  { store, apiClient, onPageStored }: PullOptions,
  startCursor: string | null,
): Promise<void> {
  let cursor = startCursor;
  let hasMore = true;
  while (hasMore) {
    const page: PullResponse = await apiClient.sendRequest({
      method: 'GET',
      path: '/sync/pull',
      query: { since: cursor ?? undefined },
      responseSchema: pullResponseSchema,
    });
    storePage(store, page, { isFirstPage: cursor === null });
    onPageStored(page.changes.filter((change) => !change.deleted).length);
    ({ cursor, hasMore } = page);
  }
}

/** Stores the page's changes and its cursor in one transaction, or neither. */
function storePage(
  { database, commit }: LocalStore,
  { changes, cursor, hasMore }: PullResponse,
  { isFirstPage }: { isFirstPage: boolean },
): void {
  const changesByEntity = groupBy(changes.map(parsePulledChange), (change) => change.entity);
  const tableNames = changes.length > 0 ? [...changesByEntity.keys(), 'outbox' as const] : [];

  commit({ origin: 'system', tableNames }, () => {
    for (const [entity, entityChanges] of changesByEntity) {
      mergeChanges(database, entity, entityChanges);
    }
    updateSyncCheckpoint(database, {
      cursor,
      ...(isFirstPage && { isFullPullRequired: false }),
      ...(!hasMore && { hasCompletedFirstPull: true }),
    });
  });
}

/** A pulled change replaces the local version and its outbox entry, unless that is strictly later. */
function mergeChanges(database: Database, entity: Entity, changes: readonly Change[]): void {
  const ids = changes.map(({ id }) => id);
  const localUpdatedAtById = getUpdatedAtById(database, entity, ids);
  const winningChanges = changes.filter(
    ({ id, updatedAt }) => updatedAt >= (localUpdatedAtById.get(id) ?? 0),
  );
  const replacedVersions = winningChanges.flatMap(({ id }): RecordVersion[] => {
    const updatedAt = localUpdatedAtById.get(id);
    return updatedAt === undefined ? [] : [{ entity, id, updatedAt }];
  });
  storeChanges(database, entity, winningChanges);
  deleteOutboxEntries(database, replacedVersions);
}

function parsePulledChange(envelope: ChangeEnvelope): Change {
  const result = parseChange(envelope);
  if (result.success) return result.change;
  throw new UnsupportedRecordError(
    `Cannot store ${envelope.entity} record ${envelope.id}: ${result.message}`,
  );
}
