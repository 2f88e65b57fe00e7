import type { LocalStore } from '@halflight/mobile/src/db/localStore';
import { updateSyncCheckpoint } from '@halflight/mobile/src/sync/syncCheckpoint';
import { PULL_ROUTE } from './interceptedTransport';
import type { TestServices } from './testServices';

/** A `prepare` callback for renderApp: the device's first pull starts and gets no response. */
export function suspendFirstPull({
  services,
  store,
}: {
  services: TestServices;
  store: LocalStore;
}): void {
  updateSyncCheckpoint(store.database, { hasCompletedFirstPull: false });
  services.httpTransport.intercept(PULL_ROUTE, () => new Promise(() => undefined));
}
