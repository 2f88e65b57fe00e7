import { MAX_PUSH_BYTES } from '@halflight/core/api';
import { createDeletion, LIMITS } from '@halflight/core/records';
import { readDiarySnapshot } from '@halflight/mobile/src/db/recordRepository';
import { describe, expect } from 'vitest';
import { buildRoundTripDiary } from '../../testing/exportBuilders';
import {
  dropRequest,
  dropResponse,
  PULL_ROUTE,
  PUSH_ROUTE,
} from '../../testing/interceptedTransport';
import { buildCoachMessage, buildDoseLog } from '../../testing/recordBuilders';
import { createSignedInDevice } from '../../testing/signInDevice';
import { syncDevices } from '../../testing/testDevice';
import { buildDoseLogs, it } from './fixtures';

describe('replication', () => {
  it('copies every entity unchanged', async ({ phone, tablet }) => {
    const diary = buildRoundTripDiary();
    phone.saveRecords(diary, 1);

    await syncDevices(phone, tablet);

    expect(readDiarySnapshot(tablet.store.database)).toEqual(diary);
  });

  it('copies a deletion', async ({ phone, tablet }) => {
    const log = buildDoseLog();
    phone.saveRecords({ doseLog: [log] });
    await syncDevices(phone, tablet);
    expect(tablet.listRecords('doseLog')).toHaveLength(1);

    phone.writeRecords([createDeletion('doseLog', log.id)]);
    await syncDevices(phone, tablet);

    expect(tablet.listRecords('doseLog')).toEqual([]);
  });

  it('replaces text that PostgreSQL cannot store', async ({ phone, tablet }) => {
    phone.saveRecords({ doseLog: [buildDoseLog({ note: 'a\0b\uD83D' })] });

    await syncDevices(phone, tablet);

    expect(tablet.listRecords('doseLog')).toMatchObject([{ note: 'a\uFFFDb\uFFFD' }]);
  });

  it.for([499, 500, 501])('pages through %i records', async (logCount, { phone, tablet }) => {
    const logs = buildDoseLogs(logCount);
    phone.saveRecords({ doseLog: logs });

    await syncDevices(phone, tablet);

    expect(tablet.listRecords('doseLog')).toMatchObject(logs);
  });

  it('splits a batch that would exceed the size limit', async ({ phone }) => {
    const text = '\u0001'.repeat(LIMITS.coachMessageLength.max);
    const messages = Array.from({ length: 400 }, () => buildCoachMessage({ text }));
    expect(Buffer.byteLength(JSON.stringify(messages))).toBeGreaterThan(MAX_PUSH_BYTES);
    phone.saveRecords({ coachMessage: messages });

    await syncDevices(phone);

    const pushes = phone.httpTransport.listRequests(PUSH_ROUTE);
    const byteCounts = pushes.map(({ bodyText }) => Buffer.byteLength(bodyText));
    expect(Math.max(...byteCounts)).toBeLessThan(MAX_PUSH_BYTES);
    expect(phone.countOutboxEntries().totalCount).toBe(0);
  });

  it('skips no record while two devices push concurrently', async ({
    server,
    subject,
    phone,
    tablet,
  }) => {
    const reader = await createSignedInDevice(server, subject);

    for (let roundIndex = 0; roundIndex < 10; roundIndex += 1) {
      phone.saveRecords({ doseLog: buildDoseLogs(99) });
      tablet.saveRecords({ doseLog: buildDoseLogs(1) });
      await Promise.all([syncDevices(phone), syncDevices(tablet, reader)]);
    }
    await syncDevices(reader);

    expect(reader.listRecords('doseLog')).toHaveLength(1000);
  });
});

describe('a push', () => {
  it('does not acknowledge an edit made while it was in flight', async ({ phone, tablet }) => {
    const log = buildDoseLog({ amount: 0.5 });
    phone.saveRecords({ doseLog: [log] });
    phone.httpTransport.interceptOnce(PUSH_ROUTE, ({ forward }) => {
      phone.saveRecords({ doseLog: [{ ...log, amount: 0.25 }] });
      return forward();
    });

    await syncDevices(phone, tablet);

    expect(tablet.listRecords('doseLog')).toMatchObject([{ amount: 0.25 }]);
  });

  it('whose response is lost creates no duplicate', async ({ phone, tablet }) => {
    phone.saveRecords({ doseLog: [buildDoseLog()] });
    phone.httpTransport.interceptOnce(PUSH_ROUTE, dropResponse);
    await syncDevices(phone);
    expect(phone.countOutboxEntries().totalCount).toBe(1);

    await syncDevices(phone, tablet);

    expect(phone.countOutboxEntries().totalCount).toBe(0);
    expect(tablet.listRecords('doseLog')).toHaveLength(1);
  });
});

describe('the first pull', () => {
  it('reports its progress after each page', async ({ phone, tablet }) => {
    phone.saveRecords({ doseLog: buildDoseLogs(501) });
    const progress = new Map<number, boolean>();
    tablet.syncEngine.state.subscribe(({ pulledRecordCount, hasCompletedFirstPull }) => {
      progress.set(pulledRecordCount, hasCompletedFirstPull);
    });

    await syncDevices(phone, tablet);

    expect(Object.fromEntries(progress)).toEqual({ 0: false, 500: false, 501: true });
  });

  it('resumes after a restart from the last stored page', async ({ phone, tablet }) => {
    phone.saveRecords({ doseLog: buildDoseLogs(501) });
    tablet.httpTransport.interceptOnce(PULL_ROUTE, ({ forward }) => {
      tablet.httpTransport.interceptOnce(PULL_ROUTE, dropRequest);
      return forward();
    });
    await syncDevices(phone, tablet);

    const { syncEngine } = await tablet.restartApp();
    expect(syncEngine.state.getState().hasCompletedFirstPull).toBe(false);
    await syncEngine.syncNow();

    expect(syncEngine.state.getState().pulledRecordCount).toBe(1);
    expect(tablet.listRecords('doseLog')).toHaveLength(501);
  });

  it('precedes the first push', async ({ phone }) => {
    phone.saveRecords({ doseLog: [buildDoseLog()] });
    phone.httpTransport.interceptOnce(PULL_ROUTE, dropRequest);

    await syncDevices(phone);

    expect(phone.httpTransport.listRequests(PUSH_ROUTE)).toEqual([]);
  });
});
