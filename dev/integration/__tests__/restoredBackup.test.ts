import { createDeletion } from '@halflight/core/records';
import { discardFailedChange } from '@halflight/mobile/src/sync/failedChanges';
import { rotateSyncEpochs } from '@halflight/server/sync/rotateSyncEpochs';
import { sql } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { PUSH_ROUTE } from '../../testing/interceptedTransport';
import { buildDoseLog } from '../../testing/recordBuilders';
import type { TestServer } from '../../testing/server';
import { createSignedInDevice, signInDevice } from '../../testing/signInDevice';
import { syncDevices } from '../../testing/testDevice';
import { it } from './fixtures';

const LOG = buildDoseLog();

/** Returns a function that restores the backup and then changes the epoch, as support does. */
async function createBackup({ app: { database } }: TestServer): Promise<() => Promise<void>> {
  await database.execute(sql`
    create table users_backup as table users;
    create table sessions_backup as table sessions;
    create table records_backup as table records;
  `);
  return async () => {
    await database.execute(sql`
      truncate users, sessions, records cascade;
      insert into users table users_backup;
      insert into sessions table sessions_backup;
      insert into records table records_backup;
      drop table users_backup, sessions_backup, records_backup;
    `);
    await rotateSyncEpochs(database);
  };
}

describe('after the server restores a backup, a device', () => {
  it('pushes a record that the server lost', async ({ server, phone, tablet }) => {
    const restoreBackup = await createBackup(server);
    phone.saveRecords({ doseLog: [LOG] });
    await syncDevices(phone);
    await restoreBackup();

    await syncDevices(phone, tablet);

    expect(tablet.listRecords('doseLog')).toMatchObject([LOG]);
  });

  it('pushes a deletion that the server lost', async ({ server, phone, tablet }) => {
    phone.saveRecords({ doseLog: [LOG] });
    await syncDevices(phone);
    const restoreBackup = await createBackup(server);
    phone.writeRecords([createDeletion('doseLog', LOG.id)]);
    await syncDevices(phone);
    await restoreBackup();

    await syncDevices(tablet, phone, tablet);

    expect(tablet.listRecords('doseLog')).toEqual([]);
  });

  it('does not push a record that the backup contains', async ({ server, phone }) => {
    phone.saveRecords({ doseLog: [LOG] });
    await syncDevices(phone);
    const restoreBackup = await createBackup(server);
    await restoreBackup();

    await syncDevices(phone);

    expect(phone.httpTransport.listRequests(PUSH_ROUTE)).toHaveLength(1);
    expect(phone.countOutboxEntries().totalCount).toBe(0);
  });

  it('detects the restore although Discard has requested a full pull', async ({
    server,
    phone,
    tablet,
  }) => {
    const restoreBackup = await createBackup(server);
    phone.saveRecords({ doseLog: [LOG] });
    await syncDevices(phone);
    discardFailedChange(phone.store, { entity: 'workout', id: 'refused', updatedAt: 1 });
    await restoreBackup();

    await syncDevices(phone, tablet);

    expect(tablet.listRecords('doseLog')).toMatchObject([LOG]);
  });

  it('pushes its whole diary if the backup predates the account', async ({ server, subject }) => {
    const restoreBackup = await createBackup(server);
    const phone = await createSignedInDevice(server, subject);
    phone.saveRecords({ doseLog: [LOG] });
    await syncDevices(phone);
    await restoreBackup();
    await syncDevices(phone);

    await signInDevice(phone, server, subject);
    const tablet = await createSignedInDevice(server, subject);
    await syncDevices(phone, tablet);

    expect(tablet.listRecords('doseLog')).toMatchObject([LOG]);
  });
});
