import { createApiClient, type ApiClient } from '../api/apiClient';
import type { LocalStore } from '../db/localStore';
import type { AppLifecycle } from '../services/appLifecycle';
import type { Connectivity } from '../services/connectivity';
import type { HttpTransport } from '../services/httpTransport';
import type { SecureStore } from '../services/secureStore';
import { createSession, type Session } from './session';
import { openSessionStorage } from './sessionStorage';
import { createSyncEngine, type SyncEngine } from './syncEngine';

interface AccountClientDependencies {
  store: LocalStore;
  secureStore: SecureStore;
  httpTransport: HttpTransport;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
}

export interface AccountClient {
  session: Session;
  apiClient: ApiClient;
  syncEngine: SyncEngine;
}

/** Restores the session without sending a request. Create one client per `store`. */
export async function createAccountClient({
  store,
  secureStore,
  httpTransport,
  connectivity,
  appLifecycle,
}: AccountClientDependencies): Promise<AccountClient> {
  const sessionStorage = await openSessionStorage(store, secureStore);
  const apiClient = createApiClient(httpTransport, sessionStorage.credentials);
  const session = createSession(store, sessionStorage, apiClient);
  const syncEngine = createSyncEngine({
    store,
    apiClient,
    sessionState: session.state,
    connectivity,
    appLifecycle,
  });
  return { session, apiClient, syncEngine };
}
