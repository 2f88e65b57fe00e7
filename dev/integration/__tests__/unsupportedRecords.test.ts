import { readSyncCheckpoint } from '@halflight/mobile/src/sync/syncCheckpoint';
import { records } from '@halflight/server/db/tables';
import { eq, sql } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { buildDoseLog, buildWeightEntry } from '../../testing/recordBuilders';
import { syncDevices } from '../../testing/testDevice';
import { it } from './fixtures';

const LOG = buildDoseLog();

describe.for([
  { name: 'an unknown entity', columns: { entity: sql`'bloodTest'` } },
  { name: 'an unknown field', columns: { data: sql`${records.data} || '{"needleMm": 4}'` } },
  { name: 'an unknown value', columns: { data: sql`${records.data} || '{"unit": "nmol"}'` } },
])('a device that pulls $name', ({ columns }) => {
  it.beforeEach(async ({ server, phone }) => {
    phone.saveRecords({ doseLog: [LOG], weightEntry: [buildWeightEntry()] });
    await syncDevices(phone);
    await server.app.database.update(records).set(columns).where(eq(records.id, LOG.id));
  });

  it('asks for an app update', async ({ tablet }) => {
    await syncDevices(tablet);

    expect(tablet.syncEngine.state.getState().failure).toBe('updateRequired');
  });

  it('keeps its own changes pending', async ({ tablet }) => {
    tablet.saveRecords({ doseLog: [buildDoseLog()] });

    await syncDevices(tablet);

    expect(tablet.countOutboxEntries()).toEqual({ totalCount: 1, failedCount: 0 });
  });

  it('does not advance its cursor', async ({ tablet }) => {
    await syncDevices(tablet);

    expect(readSyncCheckpoint(tablet.store.database).cursor).toBeNull();
  });
});
