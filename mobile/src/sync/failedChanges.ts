import type { LocalStore } from '../db/localStore';
import {
  clearFailureMessages,
  deleteUnsyncedVersion,
  setFailureMessage,
  type RecordVersion,
} from '../db/outboxRepository';
import { updateSyncCheckpoint } from './syncCheckpoint';

// These commits have the origin "user", so that a started sync engine syncs after them.

export function retryFailedChange({ database, commit }: LocalStore, version: RecordVersion): void {
  commit({ origin: 'user', tableNames: ['outbox'] }, () => {
    setFailureMessage(database, [version], null);
  });
}

export function retryAllFailedChanges({ database, commit }: LocalStore): void {
  commit({ origin: 'user', tableNames: ['outbox'] }, () => {
    clearFailureMessages(database);
  });
}

/** Deletes the local version. The next sync restores the server's version, if there is one. */
export function discardFailedChange(
  { database, commit }: LocalStore,
  version: RecordVersion,
): void {
  commit({ origin: 'user', tableNames: [version.entity, 'outbox'] }, () => {
    deleteUnsyncedVersion(database, version);
    updateSyncCheckpoint(database, { isFullPullRequired: true });
  });
}
