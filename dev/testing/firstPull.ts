import type { LocalStore } from '@halflight/mobile/src/db/localStore';
import { updateSyncCheckpoint } from '@halflight/mobile/src/sync/syncCheckpoint';
import type { TestServices } from './testServices';

/** A `prepare` option of `renderApp` that keeps the device's first pull pending. */
export function blockFirstPull({
  services,
  store,
}: {
  services: TestServices;
  store: LocalStore;
}): void {
  updateSyncCheckpoint(store.database, { hasCompletedFirstPull: false });
  services.httpTransport.intercept('GET /sync/pull', () => new Promise(() => undefined));
}
