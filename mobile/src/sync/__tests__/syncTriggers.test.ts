import { PULL_ROUTE } from '@halflight/dev/testing/interceptedTransport';
import { buildDoseLog } from '@halflight/dev/testing/recordBuilders';
import type { TestDevice } from '@halflight/dev/testing/testDevice';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { countSyncs, createStubbedDevice, EMPTY_PAGE } from './stubbedDevice';

let device: TestDevice;
let stopEngine: () => void;

beforeEach(async () => {
  vi.useFakeTimers();
  device = await createStubbedDevice();
  stopEngine = device.syncEngine.start();
  await vi.runAllTimersAsync();
});

afterEach(() => {
  vi.useRealTimers();
});

function delayNextPull(delayMs: number): void {
  device.httpTransport.interceptOnce(
    PULL_ROUTE,
    () => new Promise((resolve) => setTimeout(() => resolve(EMPTY_PAGE), delayMs)),
  );
}

describe('a started sync engine', () => {
  it('syncs at launch', () => {
    expect(countSyncs(device)).toBe(1);
  });

  it('syncs after a write', async () => {
    device.saveRecords({ doseLog: [buildDoseLog()] });
    await vi.runAllTimersAsync();

    expect(device.countOutboxEntries().totalCount).toBe(0);
  });

  it('syncs on resume', async () => {
    device.appLifecycle.setState('background');
    await vi.runAllTimersAsync();
    device.appLifecycle.setState('active');
    await vi.runAllTimersAsync();

    expect(countSyncs(device)).toBe(2);
  });

  it('sends no request while offline', async () => {
    device.connectivity.setOnline(false);
    device.saveRecords({ doseLog: [buildDoseLog()] });
    await vi.runAllTimersAsync();

    expect(countSyncs(device)).toBe(1);
    expect(device.syncEngine.state.getState().failure).toBe('offline');
  });

  it('syncs on reconnect', async () => {
    device.connectivity.setOnline(false);
    device.saveRecords({ doseLog: [buildDoseLog()] });
    await vi.runAllTimersAsync();

    device.connectivity.setOnline(true);
    await vi.runAllTimersAsync();

    expect(device.countOutboxEntries().totalCount).toBe(0);
  });

  it('does not sync after sign-out', async () => {
    await device.session.signOut();
    await vi.runAllTimersAsync();
    expect(countSyncs(device)).toBe(1);
  });

  it('syncs after sign-in', async () => {
    await device.session.signOut();
    await vi.runAllTimersAsync();

    await device.signIn('id-token');
    await vi.runAllTimersAsync();
    expect(countSyncs(device)).toBe(2);
  });

  it('runs one further sync for all triggers during a sync, after it ends', async () => {
    delayNextPull(1000);
    for (let writeIndex = 0; writeIndex < 5; writeIndex += 1) {
      device.saveRecords({ doseLog: [buildDoseLog()] });
      await vi.advanceTimersByTimeAsync(100);
    }
    expect(countSyncs(device)).toBe(2);

    await vi.runAllTimersAsync();
    expect(countSyncs(device)).toBe(3);
  });

  it('ignores triggers after it is stopped', async () => {
    stopEngine();

    device.saveRecords({ doseLog: [buildDoseLog()] });
    await vi.runAllTimersAsync();

    expect(countSyncs(device)).toBe(1);
  });

  it('restores the time of the last sync after a restart', async () => {
    const { syncEngine } = await device.restartApp();

    expect(syncEngine.state.getState().lastSyncedAt).toBe(Date.now());
  });
});
