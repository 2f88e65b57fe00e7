import { MS_PER_DAY, MS_PER_MINUTE } from '@halflight/core/time';
import { dropRequest, PULL_ROUTE, PUSH_ROUTE } from '@halflight/dev/testing/interceptedTransport';
import { buildDoseLog } from '@halflight/dev/testing/recordBuilders';
import type { TestDevice } from '@halflight/dev/testing/testDevice';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { countSyncs, createStubbedDevice, EMPTY_PAGE } from './stubbedDevice';

let device: TestDevice;

beforeEach(async () => {
  vi.useFakeTimers({ now: Date.parse('2027-01-04T08:00Z') });
  device = await createStubbedDevice();
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

async function startEngine(): Promise<() => void> {
  const stopEngine = device.syncEngine.start();
  await vi.advanceTimersByTimeAsync(0);
  return stopEngine;
}

async function measureRetryDelaysInSeconds(retryCount: number): Promise<number[]> {
  const delays: number[] = [];
  while (delays.length < retryCount) {
    const startedAt = Date.now();
    await vi.advanceTimersToNextTimerAsync();
    delays.push((Date.now() - startedAt) / 1000);
  }
  return delays;
}

function throttleNextPull(retryAfter: string): void {
  device.httpTransport.interceptOnce(PULL_ROUTE, () => ({
    status: 429,
    headers: { 'retry-after': retryAfter },
  }));
}

describe('backoff', () => {
  it('doubles after each failure, up to 5 minutes', async () => {
    vi.spyOn(Math, 'random').mockReturnValue(1);
    device.httpTransport.intercept(PULL_ROUTE, dropRequest);
    await startEngine();

    expect(await measureRetryDelaysInSeconds(10)).toEqual([
      2, 4, 8, 16, 32, 64, 128, 256, 300, 300,
    ]);
  });

  it('is shortened by jitter to no less than half', async () => {
    vi.spyOn(Math, 'random').mockReturnValue(0);
    device.httpTransport.intercept(PULL_ROUTE, dropRequest);
    await startEngine();

    expect(await measureRetryDelaysInSeconds(3)).toEqual([1, 2, 4]);
  });

  it('restarts after a successful sync', async () => {
    vi.spyOn(Math, 'random').mockReturnValue(1);
    device.httpTransport.intercept(PULL_ROUTE, dropRequest);
    await startEngine();
    await measureRetryDelaysInSeconds(5);
    device.httpTransport.interceptOnce(PULL_ROUTE, () => EMPTY_PAGE);
    await device.syncEngine.syncNow();

    await device.syncEngine.syncNow();

    expect(await measureRetryDelaysInSeconds(1)).toEqual([2]);
  });

  it('ends when the engine is stopped', async () => {
    device.httpTransport.intercept(PULL_ROUTE, dropRequest);
    const stopEngine = await startEngine();

    stopEngine();
    await vi.advanceTimersByTimeAsync(MS_PER_DAY);

    expect(countSyncs(device)).toBe(1);
  });

  it.each([408, 429, 500, 503])('retries a push after status %i', async (status) => {
    device.saveRecords({ doseLog: [buildDoseLog()] });
    device.httpTransport.interceptOnce(PUSH_ROUTE, () => ({ status }));
    await startEngine();
    expect(device.countOutboxEntries()).toEqual({ totalCount: 1, failedCount: 0 });

    await vi.runAllTimersAsync();
    expect(device.countOutboxEntries().totalCount).toBe(0);
  });
});

describe('Retry-After', () => {
  it.each(['60', 'Mon, 04 Jan 2027 08:01:00 GMT'])('of "%s" delays the retry', async (header) => {
    vi.spyOn(Math, 'random').mockReturnValue(0);
    throttleNextPull(header);
    await startEngine();

    expect(await measureRetryDelaysInSeconds(1)).toEqual([61]);
    expect(countSyncs(device)).toBe(2);
  });

  it('also delays a sync that the user requests', async () => {
    throttleNextPull('60');
    await startEngine();

    await device.syncEngine.syncNow();

    expect(countSyncs(device)).toBe(1);
  });

  it('does not overflow the timer', async () => {
    throttleNextPull('99999999999');
    await startEngine();

    await vi.advanceTimersByTimeAsync(MS_PER_MINUTE);

    expect(countSyncs(device)).toBe(1);
  });
});

describe('a sync', () => {
  it('fails when a request has no response after 15 s', async () => {
    device.httpTransport.intercept(PULL_ROUTE, () => new Promise(() => undefined));
    await startEngine();

    await vi.advanceTimersByTimeAsync(14_999);
    expect(device.syncEngine.state.getState().failure).toBeNull();
    await vi.advanceTimersByTimeAsync(1);
    expect(device.syncEngine.state.getState().failure).toBe('serverUnavailable');
  });

  it("does not accept a captive portal's page as an acknowledgement", async () => {
    device.saveRecords({ doseLog: [buildDoseLog()] });
    device.httpTransport.intercept(PUSH_ROUTE, () => ({ status: 200, data: '<html></html>' }));

    await device.syncEngine.syncNow();

    expect(device.countOutboxEntries()).toEqual({ totalCount: 1, failedCount: 0 });
  });
});
