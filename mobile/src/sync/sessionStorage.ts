import { ERROR_CODES, userSchema, type SignInResponse } from '@halflight/core/api';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiCredentials } from '../api/apiClient';
import type { HttpError } from '../api/apiErrors';
import { readDeviceValue, writeDeviceValue, type DeviceValue } from '../db/deviceValueRepository';
import { eraseLocalStore, type LocalStore } from '../db/localStore';
import type { SecureStore } from '../services/secureStore';

const SESSION_TOKEN_KEY = 'sessionToken';

/** `user` owns the diary on this device. An expired session keeps the diary and its outbox. */
const sessionStateSchema = z.union([
  z.object({
    status: z.literal('signedOut'),
    user: z.null(),
    wasAccountDeleted: z.literal(true).optional(),
  }),
  z.object({ status: z.enum(['signedIn', 'expired']), user: userSchema }),
]);
export type SessionState = z.infer<typeof sessionStateSchema>;

const SESSION_STATE: DeviceValue<SessionState> = {
  key: 'session',
  schema: sessionStateSchema,
  defaultValue: { status: 'signedOut', user: null },
};

export interface SessionStorage {
  state: StoreApi<SessionState>;
  credentials: ApiCredentials;
  saveSession: (response: SignInResponse) => Promise<void>;
  /** Signs out and erases the diary. */
  eraseDevice: () => Promise<void>;
}

/**
 * The status is stored with the diary and is never derived from the token: the secure store can be
 * unavailable at launch, and on iOS it outlives an uninstall.
 */
export async function openSessionStorage(
  store: LocalStore,
  secureStore: SecureStore,
): Promise<SessionStorage> {
  const state = createStore<SessionState>(() => readDeviceValue(store.database, SESSION_STATE));
  let sessionGeneration = 0;
  state.subscribe(() => {
    sessionGeneration += 1;
  });

  function saveState(sessionState: SessionState): void {
    writeDeviceValue(store, SESSION_STATE, sessionState);
    state.setState(sessionState, true);
  }

  async function saveSession({ sessionToken, user }: SignInResponse): Promise<void> {
    await secureStore.setItem(SESSION_TOKEN_KEY, sessionToken);
    saveState({ status: 'signedIn', user });
  }

  /** An expired token is kept, because the server's response to it reveals a deleted account. */
  async function readSessionToken(): Promise<string | null> {
    return state.getState().status === 'signedOut' ? null : secureStore.getItem(SESSION_TOKEN_KEY);
  }

  /** A token that remains after a failure is never sent, and the next launch deletes it. */
  async function deleteSessionToken(): Promise<void> {
    await secureStore.deleteItem(SESSION_TOKEN_KEY).catch((error: unknown) => {
      console.warn(`Failed to delete ${SESSION_TOKEN_KEY} from the secure store`, error);
    });
  }

  async function eraseDevice(): Promise<void> {
    eraseLocalStore(store);
    state.setState(SESSION_STATE.defaultValue);
    await deleteSessionToken();
  }

  async function handleUnauthorized({ code }: HttpError): Promise<void> {
    const { status, user } = state.getState();
    if (status !== 'signedIn') return;
    if (code !== ERROR_CODES.accountDeleted) return saveState({ status: 'expired', user });
    await eraseDevice();
    state.setState({ status: 'signedOut', user: null, wasAccountDeleted: true });
  }

  if (state.getState().status === 'signedOut') await deleteSessionToken();

  const credentials: ApiCredentials = {
    readSessionToken,
    getSessionGeneration: () => sessionGeneration,
    onUnauthorized: handleUnauthorized,
  };
  return { state, credentials, saveSession, eraseDevice };
}
