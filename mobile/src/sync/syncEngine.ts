import type { Instant } from '@halflight/core/time';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/apiClient';
import { HttpError, NetworkError } from '../api/apiErrors';
import type { LocalStore } from '../db/localStore';
import { isStorageFullError } from '../db/storageErrors';
import type { AppLifecycle } from '../services/appLifecycle';
import type { Connectivity } from '../services/connectivity';
import { coalesceCalls } from './coalesceCalls';
import { pullChanges, UnsupportedRecordError } from './pullChanges';
import { pushChanges } from './pushChanges';
import { createRetryScheduler } from './retryScheduler';
import type { SessionState } from './sessionStorage';
import { readSyncCheckpoint, updateSyncCheckpoint } from './syncCheckpoint';

/** "unexpected" covers a malformed response and local faults, such as an unavailable secure store. */
export type SyncFailure =
  'offline' | 'serverUnavailable' | 'updateRequired' | 'storageFull' | 'unexpected';

export interface SyncState {
  isSyncing: boolean;
  /** Why the latest finished sync did not complete; null if it did. */
  failure: SyncFailure | null;
  lastSyncedAt: Instant | null;
  /** False while this device may hold only part of the account's diary. */
  hasCompletedFirstPull: boolean;
  /** Records received since launch or sign-in. */
  pulledRecordCount: number;
}

export interface SyncEngine {
  state: StoreApi<SyncState>;
  /** Syncs now and on every trigger, until the returned function is called. */
  start: () => () => void;
  /** Resolves after a sync that started after this call. A failure is reported in `state`. */
  syncNow: () => Promise<void>;
}

interface SyncEngineDependencies {
  store: LocalStore;
  apiClient: ApiClient;
  sessionState: StoreApi<SessionState>;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
}

export function createSyncEngine(dependencies: SyncEngineDependencies): SyncEngine {
  const { store, apiClient, sessionState, connectivity, appLifecycle } = dependencies;
  const state = createStore<SyncState>(() => readInitialState(store));
  const retryScheduler = createRetryScheduler();
  const syncNow = coalesceCalls(runSync);

  sessionState.subscribe(() => {
    retryScheduler.reset();
    state.setState(readInitialState(store));
  });

  async function runSync(): Promise<void> {
    const session = sessionState.getState();
    if (session.status !== 'signedIn') return;
    if (!connectivity.isOnline()) return state.setState({ failure: 'offline' });
    if (retryScheduler.isThrottled()) return state.setState({ failure: 'serverUnavailable' });

    state.setState({ isSyncing: true });
    try {
      // Pulling first keeps an outdated app from overwriting fields that it does not know.
      await pullChanges({ store, apiClient, onPageStored: recordPullProgress });
      await pushChanges({ store, apiClient });
      recordSuccess();
    } catch (error) {
      if (sessionState.getState() === session) recordFailure(error);
    }
  }

  function recordPullProgress(recordCount: number): void {
    state.setState(({ pulledRecordCount }) => ({
      pulledRecordCount: pulledRecordCount + recordCount,
      hasCompletedFirstPull: readSyncCheckpoint(store.database).hasCompletedFirstPull,
    }));
  }

  function recordSuccess(): void {
    const lastSyncedAt = Date.now();
    updateSyncCheckpoint(store.database, { lastSyncedAt });
    retryScheduler.reset();
    state.setState({ isSyncing: false, failure: null, lastSyncedAt });
  }

  function recordFailure(error: unknown): void {
    const failure = classifyError(error);
    if (failure !== 'updateRequired') {
      retryScheduler.recordFailure(error instanceof HttpError ? error.retryAfterMs : null);
    }
    state.setState({ isSyncing: false, failure });
  }

  function start(): () => void {
    const requestSync = (): void => void syncNow();
    const unsubscribeFunctions = [
      retryScheduler.start(requestSync),
      sessionState.subscribe(requestSync),
      connectivity.subscribe(requestSync),
      store.subscribe(({ origin }) => {
        if (origin === 'user') requestSync();
      }),
      appLifecycle.subscribe((lifecycleState) => {
        if (lifecycleState === 'active') requestSync();
      }),
    ];
    requestSync();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  return { state, start, syncNow };
}

function readInitialState({ database }: LocalStore): SyncState {
  const { lastSyncedAt, hasCompletedFirstPull } = readSyncCheckpoint(database);
  return {
    isSyncing: false,
    failure: null,
    lastSyncedAt,
    hasCompletedFirstPull,
    pulledRecordCount: 0,
  };
}

function classifyError(error: unknown): SyncFailure {
  if (error instanceof UnsupportedRecordError) return 'updateRequired';
  if (error instanceof NetworkError || error instanceof HttpError) return 'serverUnavailable';
  return isStorageFullError(error) ? 'storageFull' : 'unexpected';
}
