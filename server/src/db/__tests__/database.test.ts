import { createTestDatabase } from '@halflight/dev/testing/postgres';
import { startTestServer } from '@halflight/dev/testing/server';
import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { buildLogChange, formatFailure, setUpTestApi } from '../../__tests__/testApi';
import {
  runDuringUncommittedPush,
  waitForBlockedConnection,
} from '../../__tests__/uncommittedPush';
import { runTransaction, runWithDatabase } from '../database';
import { migrateDatabase } from '../migrateDatabase';
import { users } from '../tables';

const { server, createDevice } = await setUpTestApi();
const databaseUrl = server.testDatabase.url;

describe('migrateDatabase', () => {
  it('succeeds in each of several instances that start together', async () => {
    const { url, drop } = await createTestDatabase();
    onTestFinished(drop);

    await Promise.all(Array.from({ length: 4 }, () => runWithDatabase(url, migrateDatabase)));

    expect(await runWithDatabase(url, (database) => database.$count(users))).toBe(0);
  });
});

describe('openDatabase', () => {
  it('names DATABASE_URL and the address, but not the password, when the login is refused', async () => {
    const url = Object.assign(new URL(databaseUrl), {
      username: 'no_such_role',
      password: 'secret',
    });

    const { message } = await runWithDatabase(url.href, migrateDatabase).catch((error) => error);

    expect(message).toContain('DATABASE_URL');
    expect(message).toContain(`no_such_role@${url.host}`);
    expect(message).not.toContain('secret');
  });
});

describe('a dropped connection', () => {
  it('is replaced when it was idle', async () => {
    const device = await createDevice();

    await server.testDatabase.terminateConnections();

    await expect
      .poll(async () => (await device.pushChanges([buildLogChange()])).statusCode, {
        timeout: 10_000,
      })
      .toBe(200);
  });

  it('fails only the request whose transaction was using it', async () => {
    const device = await createDevice();

    const response = await runDuringUncommittedPush(
      databaseUrl,
      { userId: device.user.id, changes: [] },
      async () => {
        const blockedDeletion = device.inject({ method: 'DELETE', url: '/account' });
        const processId = await waitForBlockedConnection(databaseUrl);
        await server.app.database.execute(sql`select pg_terminate_backend(${processId})`);
        return blockedDeletion;
      },
    );

    expect(formatFailure(response)).toBe('500 internal_error');
    expect((await device.pushChanges([buildLogChange()])).statusCode).toBe(200);
  });

  it('leaves the pool when its BEGIN fails', async () => {
    await runWithDatabase(databaseUrl, async (database) => {
      database.$client.once('acquire', (client) => client.end());

      await expect(runTransaction(database, async () => null)).rejects.toThrow('begin');

      expect(database.$client.totalCount).toBe(0);
    });
  });
});

describe('GET /health', () => {
  it('responds with 200 while the database is available', async () => {
    expect((await server.app.inject('/health')).statusCode).toBe(200);
  });

  it('responds with 503 while the database is unavailable', async () => {
    const { app, testDatabase, close } = await startTestServer({ log: { level: 'silent' } });
    onTestFinished(close);

    await testDatabase.drop();

    expect(formatFailure(await app.inject('/health'))).toBe('503 database_unavailable');
  });
});
