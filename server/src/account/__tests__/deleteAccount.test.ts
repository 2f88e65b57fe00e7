import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  buildLogChange,
  formatFailure,
  setUpTestApi,
  type TestDevice,
} from '../../__tests__/testApi';
import {
  runDuringUncommittedPush,
  waitForBlockedConnection,
} from '../../__tests__/uncommittedPush';
import { hashToken } from '../../auth/hashToken';
import { coachUsage } from '../../db/tables';
import { grantEntitlement } from '../../entitlement/entitlementRepository';
import { pushChanges } from '../../sync/pushChanges';

const { server, logLines, createDevice } = await setUpTestApi();
const { database } = server.app;

async function createPopulatedAccount(): Promise<TestDevice> {
  const device = await createDevice();
  const userId = device.user.id;
  await device.pushChanges([buildLogChange()]);
  await grantEntitlement(database, userId, { plan: 'annual', expiresAt: null });
  await database.insert(coachUsage).values({ userId, utcDate: '2027-01-04', questionCount: 1 });
  return device;
}

/** Returns "<table> <row as JSON>" for each row of each table that the catalog lists. */
async function listAllRows(): Promise<string[]> {
  const tables = await database.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by name`,
  );
  const allRows: string[] = [];
  for (const { name } of tables.rows) {
    const { rows } = await database.execute(sql`select * from ${sql.identifier(name)}`);
    allRows.push(...rows.map((row) => `${name} ${JSON.stringify(row)}`));
  }
  return allRows;
}

async function deleteAccount(device: TestDevice): Promise<void> {
  expect((await device.inject({ method: 'DELETE', url: '/account' })).statusCode).toBe(204);
}

describe('DELETE /account', () => {
  it('leaves nothing in any table but unlinked token hashes', async () => {
    const earlierRows = await listAllRows();
    const device = await createPopulatedAccount();

    await deleteAccount(device);

    expect((await listAllRows()).filter((row) => !earlierRows.includes(row))).toEqual([
      `deleted_account_tokens {"token_hash":"${hashToken(device.sessionToken)}"}`,
      expect.stringMatching(/^used_id_tokens {"token_hash":"[\da-f]{64}","expires_at":"\d+"}$/),
    ]);
  });

  it('keeps every row of other accounts', async () => {
    await createPopulatedAccount();
    const earlierRows = await listAllRows();

    await deleteAccount(await createPopulatedAccount());

    expect(await listAllRows()).toEqual(expect.arrayContaining(earlierRows));
  });

  it("reports the deletion to the account's other devices", async () => {
    const phone = await createDevice();
    const tablet = await createDevice(phone.user.googleSub);

    await deleteAccount(phone);

    expect(formatFailure(await tablet.pushChanges([buildLogChange()]))).toBe('401 account_deleted');
  });

  it('rejects a push that was authenticated before the deletion', async () => {
    const device = await createDevice();
    await deleteAccount(device);

    const push = pushChanges(database, device.user.id, [buildLogChange()]);

    await expect(push).rejects.toMatchObject({ statusCode: 401, code: 'account_deleted' });
  });

  it('deletes the records of a push that commits during the deletion', async () => {
    const device = await createDevice();
    const push = { userId: device.user.id, changes: [buildLogChange()] };
    const databaseUrl = server.testDatabase.url;

    const { deletion } = await runDuringUncommittedPush(databaseUrl, push, async () => {
      const pendingDeletion = deleteAccount(device);
      await waitForBlockedConnection(databaseUrl);
      return { deletion: pendingDeletion };
    });
    await deletion;

    expect((await listAllRows()).filter((row) => row.includes(push.userId))).toEqual([]);
  });

  it('gives the same subject an empty account at the next sign-in', async () => {
    const device = await createPopulatedAccount();
    await deleteAccount(device);

    const newDevice = await createDevice(device.user.googleSub);

    expect(await newDevice.pullChanges()).toEqual([]);
  });

  it('logs the user id', async () => {
    const device = await createDevice();

    await deleteAccount(device);

    expect(logLines.find((line) => line.includes('Account deleted'))).toContain(device.user.id);
  });
});
