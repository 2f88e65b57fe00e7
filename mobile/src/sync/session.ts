import { ERROR_CODES, signInResponseSchema, type SignInRequest } from '@halflight/core/api';
import * as z from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/apiClient';
import { HttpError } from '../api/apiErrors';
import type { LocalStore } from '../db/localStore';
import { countOutboxEntries } from '../db/outboxRepository';
import type { SessionState, SessionStorage } from './sessionStorage';
import { resetReplication } from './syncCheckpoint';

/** The diary on this device belongs to another account. Nothing changes until one function is called. */
interface DifferentAccountResult {
  status: 'differentAccount';
  unsyncedChangeCount: number;
  eraseAndContinue: () => Promise<void>;
  cancel: () => void;
}

export type SignInResult = { status: 'signedIn' } | DifferentAccountResult;

export interface Session {
  state: StoreApi<SessionState>;
  /** Rejects with the API client's errors, or when the secure store cannot save the token. */
  signIn: (request: SignInRequest) => Promise<SignInResult>;
  /** Erases the diary on this device at once, unsynced changes included. Works offline. */
  signOut: () => Promise<void>;
  /** Erases the account on the server, then this device. If it rejects, this device is unchanged. */
  deleteAccount: () => Promise<void>;
}

export function createSession(
  store: LocalStore,
  { state, credentials, saveSession, eraseDevice }: SessionStorage,
  apiClient: ApiClient,
): Session {
  async function signIn(request: SignInRequest): Promise<SignInResult> {
    const response = await apiClient.sendRequest({
      method: 'POST',
      path: '/auth/google',
      body: request,
      responseSchema: signInResponseSchema,
      isAnonymous: true,
    });
    const diaryOwner = state.getState().user ?? response.user;

    if (diaryOwner.googleSub !== response.user.googleSub) {
      return {
        status: 'differentAccount',
        unsyncedChangeCount: countOutboxEntries(store.database).totalCount,
        async eraseAndContinue() {
          await eraseDevice();
          await saveSession(response);
        },
        cancel: () => revokeSession(response.sessionToken),
      };
    }

    // The same person gets a new user id after a deletion, or after a restore of an older backup.
    if (diaryOwner.id !== response.user.id) {
      if (await wasAccountDeleted()) await eraseDevice();
      else resetReplication(store);
    }
    await saveSession(response);
    return { status: 'signedIn' };
  }

  /** Sends the previous session's token. Rejects if the server gives no answer about it. */
  async function wasAccountDeleted(): Promise<boolean> {
    const sessionToken = await credentials.readSessionToken();
    if (sessionToken === null) return false;
    try {
      await apiClient.sendRequest({
        method: 'GET',
        path: '/entitlement',
        responseSchema: z.unknown(),
        sessionToken,
      });
      return false;
    } catch (error) {
      if (!(error instanceof HttpError && error.status === 401)) throw error;
      return error.code === ERROR_CODES.accountDeleted;
    }
  }

  async function signOut(): Promise<void> {
    // An unavailable secure store prevents only the revocation.
    const sessionToken = await credentials.readSessionToken().catch(() => null);
    await eraseDevice();
    if (sessionToken !== null) revokeSession(sessionToken);
  }

  /** The outcome is ignored: this device no longer holds the token, and an unused token expires. */
  function revokeSession(sessionToken: string): void {
    const request = apiClient.sendRequest({
      method: 'DELETE',
      path: '/auth/session',
      responseSchema: z.unknown(),
      sessionToken,
    });
    void Promise.allSettled([request]);
  }

  async function deleteAccount(): Promise<void> {
    try {
      await apiClient.sendRequest({
        method: 'DELETE',
        path: '/account',
        responseSchema: z.unknown(),
      });
    } catch (error) {
      // This request or a concurrent one received account_deleted, which has erased the device.
      if (state.getState().status === 'signedOut') return;
      throw error;
    }
    await eraseDevice();
  }

  return { state, signIn, signOut, deleteAccount };
}
