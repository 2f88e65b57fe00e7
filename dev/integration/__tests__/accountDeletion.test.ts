import { NetworkError } from '@halflight/mobile/src/api/apiErrors';
import { describe, expect } from 'vitest';
import { dropRequest, dropResponse, PULL_ROUTE } from '../../testing/interceptedTransport';
import { buildDoseLog } from '../../testing/recordBuilders';
import { signInDevice } from '../../testing/signInDevice';
import { syncDevices, type TestDevice } from '../../testing/testDevice';
import { it } from './fixtures';

const LOG = buildDoseLog();

function expectErasedDevice(device: TestDevice): void {
  expect(device.session.state.getState().status).toBe('signedOut');
  expect(device.listRecords('doseLog')).toEqual([]);
  expect(device.countOutboxEntries().totalCount).toBe(0);
}

describe('deleting the account', () => {
  it.beforeEach(async ({ phone, tablet }) => {
    phone.saveRecords({ doseLog: [LOG] });
    await syncDevices(phone, tablet);
  });

  it('erases this device', async ({ phone }) => {
    await phone.session.deleteAccount();

    expectErasedDevice(phone);
  });

  it('erases another device at its next sync', async ({ phone, tablet }) => {
    tablet.saveRecords({ doseLog: [buildDoseLog()] });
    await phone.session.deleteAccount();

    await syncDevices(tablet);

    expectErasedDevice(tablet);
  });

  it('leaves nothing for a later sign-in', async ({ server, subject, phone }) => {
    await phone.session.deleteAccount();

    await signInDevice(phone, server, subject);
    await syncDevices(phone);

    expect(phone.syncEngine.state.getState().hasCompletedFirstPull).toBe(true);
    expect(phone.listRecords('doseLog')).toEqual([]);
  });

  it('erases a device with an expired session when it signs in again', async ({
    server,
    subject,
    phone,
    tablet,
  }) => {
    tablet.httpTransport.interceptOnce(PULL_ROUTE, () => ({ status: 401 }));
    await syncDevices(tablet);
    await phone.session.deleteAccount();

    await signInDevice(tablet, server, subject);

    expect(tablet.listRecords('doseLog')).toEqual([]);
  });

  it('erases nothing when the request fails', async ({ phone }) => {
    phone.httpTransport.interceptOnce('DELETE /account', dropRequest);

    await expect(phone.session.deleteAccount()).rejects.toThrow(NetworkError);

    expect(phone.session.state.getState().status).toBe('signedIn');
    expect(phone.listRecords('doseLog')).toMatchObject([LOG]);
  });

  it('succeeds when repeated after a lost response', async ({ phone }) => {
    phone.httpTransport.interceptOnce('DELETE /account', dropResponse);
    await expect(phone.session.deleteAccount()).rejects.toThrow(NetworkError);

    await phone.session.deleteAccount();

    expectErasedDevice(phone);
  });
});
