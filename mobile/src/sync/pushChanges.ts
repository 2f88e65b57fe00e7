import {
  MAX_PUSH_CHANGE_COUNT,
  pushRejectionSchema,
  pushResponseSchema,
} from '@halflight/core/api';
import { splitIntoChunks } from '@halflight/core/collections';
import type { Change } from '@halflight/core/records';
import type { ApiClient } from '../api/apiClient';
import { HttpError } from '../api/apiErrors';
import type { CommitEvent, LocalStore } from '../db/localStore';
import { deleteOutboxEntries, listPendingChanges, setFailureMessage } from '../db/outboxRepository';

/**
 * In UTF-16 code units, so a body has at most 1.5 MB. That is well below MAX_PUSH_BYTES, because a
 * batch must also upload within the request deadline on a slow network.
 */
const MAX_BATCH_JSON_LENGTH = 500_000;

/** 4xx statuses that do not depend on the request body. */
const NON_REFUSAL_STATUSES = [401, 408, 429];

const OUTBOX_COMMIT: CommitEvent = { origin: 'system', tableNames: ['outbox'] };

interface PushOptions {
  store: LocalStore;
  apiClient: ApiClient;
}

interface Rejection {
  change: Change;
  message: string;
}

/** Sends the outbox until each entry is acknowledged or marked as failed. */
export async function pushChanges(options: PushOptions): Promise<void> {
  for (;;) {
    const changes = listPendingChanges(options.store.database, MAX_PUSH_CHANGE_COUNT);
    if (changes.length === 0) return;
    await pushBatch(options, changes);
  }
}

/** Acknowledges or rejects at least one of `changes`, or throws. The others stay pending. */
async function pushBatch(options: PushOptions, changes: readonly Change[]): Promise<void> {
  const { store, apiClient } = options;
  if (changes.length > 1 && JSON.stringify(changes).length > MAX_BATCH_JSON_LENGTH) {
    return pushHalves(options, changes);
  }

  try {
    await sendChanges(apiClient, changes);
  } catch (error) {
    if (error instanceof HttpError && isRefusal(error)) {
      return handleRefusal(options, changes, error);
    }
    throw error;
  }
  store.commit(OUTBOX_COMMIT, () => {
    deleteOutboxEntries(store.database, changes);
  });
}

async function pushHalves(options: PushOptions, changes: readonly Change[]): Promise<void> {
  for (const half of splitIntoChunks(changes, Math.ceil(changes.length / 2))) {
    await pushBatch(options, half);
  }
}

/** When `refusal` names no change, as in a proxy's response, bisection finds the refused ones. */
async function handleRefusal(
  options: PushOptions,
  changes: readonly Change[],
  refusal: HttpError,
): Promise<void> {
  const { store, apiClient } = options;
  const namedRejections = listNamedRejections(changes, refusal);
  if (namedRejections.length > 0) return storeRejections(store, namedRejections);
  if (changes.length > 1) return pushHalves(options, changes);

  // If an empty push is refused too, the change is not the cause: this throws and it stays pending.
  await sendChanges(apiClient, []);
  const rejections = changes.map((change) => ({ change, message: refusal.message }));
  storeRejections(store, rejections);
}

async function sendChanges(apiClient: ApiClient, changes: readonly Change[]): Promise<void> {
  await apiClient.sendRequest({
    method: 'POST',
    path: '/sync/push',
    body: { changes },
    responseSchema: pushResponseSchema,
  });
}

function isRefusal({ status }: HttpError): boolean {
  return status >= 400 && status < 500 && !NON_REFUSAL_STATUSES.includes(status);
}

function listNamedRejections(changes: readonly Change[], refusal: HttpError): Rejection[] {
  const rejectedChanges = pushRejectionSchema.safeParse(refusal.body).data?.rejectedChanges ?? [];
  return rejectedChanges.flatMap(({ entity, id, message }) =>
    changes
      .filter((change) => change.entity === entity && change.id === id)
      .map((change) => ({ change, message })),
  );
}

function storeRejections(store: LocalStore, rejections: readonly Rejection[]): void {
  store.commit(OUTBOX_COMMIT, () => {
    for (const { change, message } of rejections) {
      setFailureMessage(store.database, [change], message);
    }
  });
}
