import path from 'node:path';
import type { Entity, StoredRecord } from '@halflight/core/records';
import { convertToInstant, type LocalDateTime } from '@halflight/core/time';
import { openDatabase } from '@halflight/mobile/src/db/database';
import { createLocalStore, type LocalStore } from '@halflight/mobile/src/db/localStore';
import { listRecords } from '@halflight/mobile/src/db/recordRepository';
import { outbox } from '@halflight/mobile/src/db/schema/deviceTables';
import { writeRecords } from '@halflight/mobile/src/db/writeRecords';
import { registerReminderController } from '@halflight/mobile/src/features/reminders/reminderController';
import { AppRoot } from '@halflight/mobile/src/features/shell/AppRoot';
import { createRuntimeLoader, type Runtime } from '@halflight/mobile/src/runtime';
import { openSessionStorage } from '@halflight/mobile/src/sync/sessionStorage';
import { updateSyncCheckpoint } from '@halflight/mobile/src/sync/syncCheckpoint';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { convertToWrites, type DiaryRecords } from './diaryBuilders';
import { advanceTime } from './screenActions';
import { TEST_CLOCK } from './testClock';
import { createTestServices, TEST_SESSION, type TestServices } from './testServices';

const ROUTES_DIRECTORY = path.join(__dirname, '../../mobile/src/app');

interface RenderAppOptions {
  url?: string;
  /** Stored as already synced. */
  records?: DiaryRecords;
  /** The wall-clock time in the time zone of `services`. Defaults to TEST_CLOCK. */
  now?: LocalDateTime;
  isSignedIn?: boolean;
  services?: TestServices;
  /** Runs after the records are stored and before the app launches. */
  prepare?: (device: { services: TestServices; store: LocalStore }) => unknown;
}

export interface RenderedApp {
  services: TestServices;
  runtime: Runtime;
  listRecords: <E extends Entity>(entity: E) => StoredRecord<E>[];
}

/** Launches the app on its real routes and real SQLite, with Jest's fake timers. */
export async function renderApp({
  url = '/',
  records = {},
  now,
  isSignedIn = true,
  services = createTestServices(),
  prepare,
}: RenderAppOptions = {}): Promise<RenderedApp> {
  const store = createLocalStore(await openDatabase(await services.openSqliteClient()));
  writeRecords(store, convertToWrites(records), 1);
  store.database.delete(outbox).run();
  if (isSignedIn) {
    await (await openSessionStorage(store, services.secureStore)).saveSession(TEST_SESSION);
    updateSyncCheckpoint(store.database, { cursor: 'test-cursor', hasCompletedFirstPull: true });
  }
  await prepare?.({ services, store });

  const { timeZone } = services.deviceSettings.getRegionalSettings();
  jest.useFakeTimers({ now: now === undefined ? TEST_CLOCK.now : convertToInstant(now, timeZone) });
  const loadRuntime = await launchApp(services, url);
  return {
    services,
    runtime: await loadRuntime(),
    listRecords: (entity) => listRecords(store.database, entity),
  };
}

/** Launches the app on whatever `services` has stored. Call `screen.unmount()` first to restart. */
export async function launchApp(
  services: TestServices,
  url = '/',
): Promise<() => Promise<Runtime>> {
  const loadRuntime = createRuntimeLoader(services);
  const reminderController = registerReminderController(services, loadRuntime);
  renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }: { children: ReactNode }) => (
      <AppRoot
        services={services}
        loadRuntime={loadRuntime}
        reminderController={reminderController}
      >
        {children}
      </AppRoot>
    ),
  });
  // The first step opens the database and mounts the routes; the second runs their effects.
  await advanceTime();
  await advanceTime();
  return loadRuntime;
}
