import type { Change, RecordWrite } from '@halflight/core/records';
import type { Instant } from '@halflight/core/time';
import { buildChange } from '../../testing/serverClient';

// A specification of sync without cursors, pages, SQL or HTTP. It shares no code with the product.

export const NETWORK_FAULTS = ['none', 'pullResponseLost', 'pushLost', 'pushResponseLost'] as const;
export type NetworkFault = (typeof NETWORK_FAULTS)[number];

/** Records and tombstones by id. The test uses each id for one entity only. */
export type ModelRows = Map<string, Change>;

export interface DeviceSnapshot {
  rows: ModelRows;
  outboxIds: Set<string>;
}

/** The operations that the test applies both to a model device and to a real one. */
export interface DeviceDriver {
  writeRecord: (write: RecordWrite, now: Instant) => void;
  setOnline: (isOnline: boolean) => void;
  restartApp: () => Promise<void>;
  /** `duringPush` runs after the first push has left the device and before the server receives it. */
  runSync: (fault: NetworkFault, duringPush: () => Promise<void>) => Promise<void>;
  readSnapshot: () => DeviceSnapshot;
}

export function createModelDriver(serverRows: ModelRows): DeviceDriver {
  const rows: ModelRows = new Map();
  const outbox: ModelRows = new Map();
  let isOnline = true;

  function pullRows(): void {
    for (const [id, change] of serverRows) {
      if (change.updatedAt < getUpdatedAt(rows, id)) continue;
      rows.set(id, change);
      outbox.delete(id);
    }
  }

  function storeOnServer(batch: ModelRows): void {
    for (const [id, change] of batch) {
      if (change.updatedAt > getUpdatedAt(serverRows, id)) serverRows.set(id, change);
    }
  }

  return {
    writeRecord(write, now) {
      const change = buildChange(write, Math.max(now, getUpdatedAt(rows, write.id) + 1));
      rows.set(write.id, change);
      outbox.set(write.id, change);
    },
    setOnline(value) {
      isOnline = value;
    },
    restartApp: () => Promise.resolve(),
    async runSync(fault, duringPush) {
      if (!isOnline || fault === 'pullResponseLost') return;
      pullRows();
      if (outbox.size === 0) return;

      const firstBatch = new Map(outbox);
      await duringPush();
      if (fault === 'pushLost') return;
      storeOnServer(firstBatch);
      if (fault === 'pushResponseLost') return;
      storeOnServer(outbox);
      outbox.clear();
    },
    readSnapshot: () => ({ rows, outboxIds: new Set(outbox.keys()) }),
  };
}

function getUpdatedAt(rows: ModelRows, id: string): Instant {
  return rows.get(id)?.updatedAt ?? 0;
}
