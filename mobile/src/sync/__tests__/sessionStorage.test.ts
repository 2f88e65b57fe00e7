import { PULL_ROUTE } from '@halflight/dev/testing/interceptedTransport';
import { createTestStore } from '@halflight/dev/testing/localStore';
import { buildDoseLog } from '@halflight/dev/testing/recordBuilders';
import type { TestDevice } from '@halflight/dev/testing/testDevice';
import { TEST_SESSION } from '@halflight/dev/testing/testServices';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createAccountClient } from '../accountClient';
import { createStubbedDevice } from './stubbedDevice';

const KEYCHAIN_ERROR = new Error('The keychain is locked');

let device: TestDevice;

beforeEach(async () => {
  device = await createStubbedDevice();
});

afterEach(() => {
  vi.restoreAllMocks();
});

describe('at launch', () => {
  it('restores the session without a request', async () => {
    const { session, httpTransport } = await device.restartApp();

    expect(session.state.getState()).toEqual({ status: 'signedIn', user: TEST_SESSION.user });
    expect(httpTransport.listRequests(PULL_ROUTE)).toEqual([]);
  });

  it('deletes a token that an earlier installation left in the keychain', async () => {
    const { session } = await createAccountClient({ ...device, store: await createTestStore() });

    expect(session.state.getState().status).toBe('signedOut');
    expect(await device.secureStore.getItem('sessionToken')).toBeNull();
  });
});

describe('when the secure store is unavailable', () => {
  it('stays signed in', async () => {
    vi.spyOn(device.secureStore, 'getItem').mockRejectedValue(KEYCHAIN_ERROR);
    const { session, syncEngine } = await device.restartApp();

    await syncEngine.syncNow();

    expect(session.state.getState().status).toBe('signedIn');
  });

  it('syncs once it is available again', async () => {
    vi.spyOn(device.secureStore, 'getItem').mockRejectedValueOnce(KEYCHAIN_ERROR);
    await device.syncEngine.syncNow();
    expect(device.syncEngine.state.getState().failure).toBe('unexpected');

    await device.syncEngine.syncNow();
    expect(device.syncEngine.state.getState().failure).toBeNull();
  });

  it('rejects a sign-in', async () => {
    await device.session.signOut();
    vi.spyOn(device.secureStore, 'setItem').mockRejectedValue(KEYCHAIN_ERROR);

    await expect(device.signIn('id-token')).rejects.toBe(KEYCHAIN_ERROR);
    expect(device.session.state.getState().status).toBe('signedOut');
  });

  it('still signs out', async () => {
    vi.spyOn(console, 'warn').mockReturnValue();
    vi.spyOn(device.secureStore, 'getItem').mockRejectedValue(KEYCHAIN_ERROR);
    vi.spyOn(device.secureStore, 'deleteItem').mockRejectedValue(KEYCHAIN_ERROR);

    await device.session.signOut();

    const { session } = await device.restartApp();
    expect(session.state.getState().status).toBe('signedOut');
  });
});

describe('when the secure store has lost the token', () => {
  it('expires the session and keeps the diary', async () => {
    device.saveRecords({ doseLog: [buildDoseLog()] });
    await device.secureStore.deleteItem('sessionToken');

    await device.syncEngine.syncNow();

    expect(device.session.state.getState().status).toBe('expired');
    expect(device.listRecords('doseLog')).toHaveLength(1);
  });
});
