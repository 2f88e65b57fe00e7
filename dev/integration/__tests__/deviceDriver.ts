import { indexById } from '@halflight/core/collections';
import { createDeletion, createUpsert, ENTITIES } from '@halflight/core/records';
import { outbox, tombstones } from '@halflight/mobile/src/db/schema/deviceTables';
import {
  dropRequest,
  dropResponse,
  PULL_ROUTE,
  PUSH_ROUTE,
} from '../../testing/interceptedTransport';
import { buildChange } from '../../testing/serverClient';
import type { TestDevice } from '../../testing/testDevice';
import type { DeviceDriver, DeviceSnapshot } from './syncModel';

export function createDeviceDriver(initialDevice: TestDevice): DeviceDriver {
  let device = initialDevice;
  const { intercept } = device.httpTransport;

  return {
    writeRecord: (write, now) => device.writeRecords([write], now),
    setOnline: (isOnline) => device.connectivity.setOnline(isOnline),
    async restartApp() {
      device = await device.restartApp();
    },
    async runSync(fault, duringPush) {
      const restorePull = intercept(PULL_ROUTE, (request) =>
        fault === 'pullResponseLost' ? dropResponse(request) : request.forward(),
      );
      const restorePush = intercept(PUSH_ROUTE, async (request) => {
        restorePush();
        await duringPush();
        if (fault === 'pushLost') return dropRequest(request);
        return fault === 'pushResponseLost' ? dropResponse(request) : request.forward();
      });
      await device.syncEngine.syncNow();
      restorePull();
      restorePush();
    },
    readSnapshot: () => readSnapshot(device),
  };
}

function readSnapshot({ store: { database }, listRecords }: TestDevice): DeviceSnapshot {
  const upserts = ENTITIES.flatMap((entity) =>
    listRecords(entity).map((record) =>
      buildChange(createUpsert(entity, record), record.updatedAt),
    ),
  );
  const deletions = database
    .select()
    .from(tombstones)
    .all()
    .map(({ entity, id, updatedAt }) => buildChange(createDeletion(entity, id), updatedAt));
  const outboxEntries = database.select().from(outbox).all();
  return {
    rows: indexById([...upserts, ...deletions]),
    outboxIds: new Set(outboxEntries.map(({ id }) => id)),
  };
}
