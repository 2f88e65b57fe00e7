import { sortBy } from '@halflight/core/collections';
import type { Entity, RecordWrite, StoredRecord } from '@halflight/core/records';
import type { Instant } from '@halflight/core/time';
import type { LocalStore } from '@halflight/mobile/src/db/localStore';
import { countOutboxEntries, type OutboxCounts } from '@halflight/mobile/src/db/outboxRepository';
import { listRecords } from '@halflight/mobile/src/db/recordRepository';
import { writeRecords } from '@halflight/mobile/src/db/writeRecords';
import type { SecureStore } from '@halflight/mobile/src/services/secureStore';
import { createAccountClient, type AccountClient } from '@halflight/mobile/src/sync/accountClient';
import type { SignInResult } from '@halflight/mobile/src/sync/session';
import {
  createAppLifecycleStandIn,
  type AppLifecycleStandIn,
} from '../mobile/standIns/appLifecycle';
import {
  createConnectivityStandIn,
  type ConnectivityStandIn,
} from '../mobile/standIns/connectivity';
import { createMemorySecureStore } from '../mobile/standIns/secureStore';
import { convertToWrites, type DiaryRecords } from './diaryBuilders';
import { createInterceptedTransport, type InterceptedTransport } from './interceptedTransport';
import { createTestStore } from './localStore';

interface DeviceServices {
  store: LocalStore;
  secureStore: SecureStore;
  httpTransport: InterceptedTransport;
  connectivity: ConnectivityStandIn;
  appLifecycle: AppLifecycleStandIn;
}

/** The app's account client on a SQLite database of its own. Its sync engine is not started. */
export interface TestDevice extends AccountClient, DeviceServices {
  signIn: (idToken: string) => Promise<SignInResult>;
  /** `now` is the device's clock, and defaults to the current time. */
  writeRecords: (writes: readonly RecordWrite[], now?: Instant) => void;
  saveRecords: (records: DiaryRecords, now?: Instant) => void;
  /** Returns the records in id order. */
  listRecords: <E extends Entity>(entity: E) => StoredRecord<E>[];
  countOutboxEntries: () => OutboxCounts;
  /** Returns the device after an app restart, which keeps only what was stored. */
  restartApp: () => Promise<TestDevice>;
}

export async function createTestDevice(
  serverUrl: string | null,
  filePath?: string,
): Promise<TestDevice> {
  return launchApp({
    store: await createTestStore(filePath),
    secureStore: createMemorySecureStore(),
    httpTransport: createInterceptedTransport(serverUrl),
    connectivity: createConnectivityStandIn(),
    appLifecycle: createAppLifecycleStandIn(),
  });
}

/** Syncs the devices one after another. */
export async function syncDevices(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await device.syncEngine.syncNow();
}

async function launchApp(services: DeviceServices): Promise<TestDevice> {
  const { store } = services;
  const accountClient = await createAccountClient(services);
  return {
    ...services,
    ...accountClient,
    signIn: (idToken) =>
      accountClient.session.signIn({
        idToken,
        ageConfirmed: true,
        disclaimerAcceptedAt: Date.now(),
      }),
    writeRecords: (writes, now = Date.now()) => writeRecords(store, writes, now),
    saveRecords: (records, now = Date.now()) => writeRecords(store, convertToWrites(records), now),
    listRecords: (entity) => sortBy(listRecords(store.database, entity), ({ id }) => id),
    countOutboxEntries: () => countOutboxEntries(store.database),
    restartApp: () => launchApp(services),
  };
}
