import { instantSchema } from '@halflight/core/records';
import * as z from 'zod';
import type { Database } from '../db/database';
import { readDeviceValue, storeDeviceValue, type DeviceValue } from '../db/deviceValueRepository';
import type { LocalStore } from '../db/localStore';
import { enqueueAllRecords } from '../db/outboxRepository';

const syncCheckpointSchema = z.object({
  /** The server's cursor after the last stored page. */
  cursor: z.string().nullable(),
  hasCompletedFirstPull: z.boolean(),
  /** True when a discarded record may have a server version that precedes `cursor`. */
  isFullPullRequired: z.boolean(),
  lastSyncedAt: instantSchema.nullable(),
});
type SyncCheckpoint = z.infer<typeof syncCheckpointSchema>;

const SYNC_CHECKPOINT: DeviceValue<SyncCheckpoint> = {
  key: 'syncCheckpoint',
  schema: syncCheckpointSchema,
  defaultValue: {
    cursor: null,
    hasCompletedFirstPull: false,
    isFullPullRequired: false,
    lastSyncedAt: null,
  },
};

export function readSyncCheckpoint(database: Database): SyncCheckpoint {
  return readDeviceValue(database, SYNC_CHECKPOINT);
}

/** Notifies no query, because screens read the checkpoint through the sync engine's state. */
export function updateSyncCheckpoint(database: Database, fields: Partial<SyncCheckpoint>): void {
  storeDeviceValue(database, SYNC_CHECKPOINT, { ...readSyncCheckpoint(database), ...fields });
}

/** Makes the next sync pull every record, then push each local one that the server has lost. */
export function resetReplication({ database, commit }: LocalStore): void {
  commit({ origin: 'system', tableNames: ['outbox'] }, () => {
    enqueueAllRecords(database);
    updateSyncCheckpoint(database, { cursor: null });
  });
}
