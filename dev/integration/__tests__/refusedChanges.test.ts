import { createDeletion } from '@halflight/core/records';
import { listFailedChanges } from '@halflight/mobile/src/db/outboxRepository';
import { discardFailedChange, retryFailedChange } from '@halflight/mobile/src/sync/failedChanges';
import { describe, expect } from 'vitest';
import { PUSH_ROUTE } from '../../testing/interceptedTransport';
import { buildDoseLog } from '../../testing/recordBuilders';
import { syncDevices, type TestDevice } from '../../testing/testDevice';
import { buildDoseLogs, it } from './fixtures';

const NOW = Date.parse('2027-01-04T08:00Z');
const LOG = buildDoseLog({ id: 'refused', amount: 0.75 });
const LOG_VERSION = { entity: 'doseLog', id: LOG.id, updatedAt: NOW } as const;

/** Invalidates the amount of LOG in transit, so the server refuses it as a stricter version would. */
function refuseAtServer(device: TestDevice, onRefusal?: () => void): () => void {
  return device.httpTransport.intercept(PUSH_ROUTE, async ({ bodyText, forward }) => {
    const response = await forward(bodyText.replace('"amount":0.75', '"amount":0'));
    if (response.status === 422) onRefusal?.();
    return response;
  });
}

/** Refuses every request that contains LOG, without naming it. */
function refuseAtProxy(device: TestDevice, status: number): void {
  device.httpTransport.intercept(PUSH_ROUTE, ({ bodyText, forward }) =>
    bodyText.includes(LOG.id) ? { status } : forward(),
  );
}

describe('a refused change', () => {
  it('fails without blocking the others', async ({ phone, tablet }) => {
    const otherLogs = buildDoseLogs(3);
    phone.saveRecords({ doseLog: [LOG, ...otherLogs] }, NOW);
    refuseAtServer(phone);

    await syncDevices(phone, tablet);

    expect(listFailedChanges(phone.store.database, 10)).toMatchObject([LOG_VERSION]);
    expect(tablet.listRecords('doseLog')).toMatchObject(otherLogs);
  });

  it.for([400, 403, 413, 422])(
    'is isolated when a %i does not name it',
    async (status, { phone, tablet }) => {
      const otherLogs = buildDoseLogs(20);
      phone.saveRecords({ doseLog: otherLogs.toSpliced(7, 0, LOG) }, NOW);
      refuseAtProxy(phone, status);

      await syncDevices(phone, tablet);

      expect(listFailedChanges(phone.store.database, 10)).toMatchObject([LOG_VERSION]);
      expect(tablet.listRecords('doseLog')).toMatchObject(otherLogs);
    },
  );

  it('stays pending when every push is refused', async ({ phone }) => {
    phone.saveRecords({ doseLog: buildDoseLogs(3) });
    phone.httpTransport.intercept(PUSH_ROUTE, () => ({ status: 403 }));

    await syncDevices(phone);

    expect(phone.countOutboxEntries()).toEqual({ totalCount: 3, failedCount: 0 });
  });

  it('does not fail an edit made while it was in flight', async ({ phone, tablet }) => {
    phone.saveRecords({ doseLog: [LOG] });
    refuseAtServer(phone, () => phone.saveRecords({ doseLog: [{ ...LOG, amount: 1 }] }));

    await syncDevices(phone, tablet);

    expect(tablet.listRecords('doseLog')).toMatchObject([{ amount: 1 }]);
  });

  it('is sent again after an edit', async ({ phone, tablet }) => {
    phone.saveRecords({ doseLog: [LOG] });
    refuseAtServer(phone);
    await syncDevices(phone);

    phone.saveRecords({ doseLog: [{ ...LOG, amount: 1 }] });
    await syncDevices(phone, tablet);

    expect(tablet.listRecords('doseLog')).toMatchObject([{ amount: 1 }]);
  });

  it('is sent again after Retry, and not before', async ({ phone, tablet }) => {
    phone.saveRecords({ doseLog: [LOG] }, NOW);
    const stopRefusing = refuseAtServer(phone);
    await syncDevices(phone);
    stopRefusing();
    await syncDevices(phone, tablet);
    expect(tablet.listRecords('doseLog')).toEqual([]);

    retryFailedChange(phone.store, LOG_VERSION);
    await syncDevices(phone, tablet);

    expect(tablet.listRecords('doseLog')).toMatchObject([LOG]);
  });
});

describe('Discard', () => {
  async function refuseAndDiscardLog(device: TestDevice): Promise<void> {
    refuseAtProxy(device, 400);
    await syncDevices(device);
    discardFailedChange(device.store, LOG_VERSION);
    await syncDevices(device);
  }

  it('removes a record that never synced', async ({ phone }) => {
    phone.saveRecords({ doseLog: [LOG] }, NOW);

    await refuseAndDiscardLog(phone);

    expect(phone.listRecords('doseLog')).toEqual([]);
    expect(phone.countOutboxEntries().totalCount).toBe(0);
  });

  it("restores the server's version after an edit", async ({ phone }) => {
    phone.saveRecords({ doseLog: [LOG] }, NOW - 1);
    await syncDevices(phone, phone);
    phone.saveRecords({ doseLog: [{ ...LOG, amount: 1 }] }, NOW);

    await refuseAndDiscardLog(phone);

    expect(phone.listRecords('doseLog')).toMatchObject([LOG]);
  });

  it("restores the server's version after a deletion", async ({ phone }) => {
    phone.saveRecords({ doseLog: [LOG] }, NOW - 1);
    await syncDevices(phone, phone);
    phone.writeRecords([createDeletion('doseLog', LOG.id)], NOW);

    await refuseAndDiscardLog(phone);

    expect(phone.listRecords('doseLog')).toMatchObject([LOG]);
  });

  it('keeps a version that has replaced the failed one', ({ phone }) => {
    phone.saveRecords({ doseLog: [LOG] }, NOW + 1);

    discardFailedChange(phone.store, LOG_VERSION);

    expect(phone.listRecords('doseLog')).toMatchObject([LOG]);
  });
});
