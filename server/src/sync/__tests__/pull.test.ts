import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  buildLogChange,
  buildLogChanges,
  formatFailure,
  setUpTestApi,
  START_TIME,
} from '../../__tests__/testApi';
import { runTransaction, runWithDatabase } from '../../db/database';
import { users } from '../../db/tables';
import { pullChanges } from '../pullChanges';
import { rotateSyncEpochs } from '../rotateSyncEpochs';

const { server, createDevice } = await setUpTestApi();

describe('GET /sync/pull', () => {
  it.each([
    { recordCount: 0, firstPageSize: 0, hasMore: false },
    { recordCount: 499, firstPageSize: 499, hasMore: false },
    { recordCount: 500, firstPageSize: 500, hasMore: false },
    { recordCount: 501, firstPageSize: 500, hasMore: true },
  ])(
    'pages $recordCount records with equal timestamps',
    async ({ recordCount, firstPageSize, hasMore }) => {
      const device = await createDevice();
      const changes = buildLogChanges(recordCount);
      await server.pushWrites(device.sessionToken, changes, START_TIME);

      const firstPage = await device.pullPage();
      const secondPage = await device.pullPage(firstPage.cursor);

      expect(firstPage).toMatchObject({ changes: changes.slice(0, firstPageSize), hasMore });
      expect(secondPage).toMatchObject({ changes: changes.slice(firstPageSize), hasMore: false });
    },
  );

  it('returns a record again after it is edited', async () => {
    const device = await createDevice();
    await device.pushChanges([buildLogChange({ id: 'log' }), buildLogChange()]);
    const { cursor } = await device.pullPage();
    const edit = buildLogChange({ id: 'log', note: 'edited', updatedAt: START_TIME + 1 });

    await device.pushChanges([edit]);

    expect((await device.pullPage(cursor)).changes).toEqual([edit]);
  });

  it('returns a new record that is dated before those already pulled', async () => {
    const device = await createDevice();
    await device.pushChanges([buildLogChange()]);
    const { cursor } = await device.pullPage();
    const backdatedChange = buildLogChange({ updatedAt: 0 });

    await device.pushChanges([backdatedChange]);

    expect((await device.pullPage(cursor)).changes).toEqual([backdatedChange]);
  });

  it('returns no record of another user', async () => {
    const owner = await createDevice();
    const otherUser = await createDevice();

    await owner.pushChanges([buildLogChange()]);

    expect(await otherUser.pullChanges()).toEqual([]);
  });

  it('reads one page of rows, however many remain', async () => {
    const device = await createDevice();
    await server.pushWrites(device.sessionToken, buildLogChanges(5000));

    const { rows } = await runWithDatabase(server.testDatabase.url, (database) =>
      runTransaction(database, async (transaction) => {
        await pullChanges(transaction, device.user.id, null);
        return transaction.execute(sql`
          select (seq_tup_read + idx_tup_fetch)::integer as "readRowCount"
          from pg_stat_xact_user_tables where relname = 'records'
        `);
      }),
    );

    expect(rows).toEqual([{ readRowCount: 501 }]);
  });

  it('rejects a cursor of an earlier epoch', async () => {
    const device = await createDevice();
    const { cursor } = await device.pullPage();
    await rotateSyncEpochs(server.app.database);

    const response = await device.inject({ url: `/sync/pull?since=${cursor}` });

    expect(formatFailure(response)).toBe('409 stale_epoch');
  });

  it('rejects a cursor that is ahead of a restored database', async () => {
    const device = await createDevice();
    await device.pushChanges([buildLogChange()]);
    const { cursor } = await device.pullPage();
    await server.app.database
      .update(users)
      .set({ lastVersion: 0 })
      .where(eq(users.id, device.user.id));

    const response = await device.inject({ url: `/sync/pull?since=${cursor}` });

    expect(formatFailure(response)).toBe('409 stale_epoch');
  });

  it("rejects another user's cursor", async () => {
    const device = await createDevice();
    const otherUser = await createDevice();
    const { cursor } = await otherUser.pullPage();

    const response = await device.inject({ url: `/sync/pull?since=${cursor}` });

    expect(formatFailure(response)).toBe('409 stale_epoch');
  });

  it.each(['since=12', 'since=%00', 'since=a&since=b'])('rejects the query %s', async (query) => {
    const device = await createDevice();

    const response = await device.inject({ url: `/sync/pull?${query}` });

    expect(formatFailure(response)).toBe('400 invalid_request');
  });
});
