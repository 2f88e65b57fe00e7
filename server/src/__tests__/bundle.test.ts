import { execFile } from 'node:child_process';
import { mkdtemp, readFile, realpath, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { createTestDatabase } from '@halflight/dev/testing/postgres';
import { spawnServer, type ServerProcess } from '@halflight/dev/testing/serverProcess';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { runWithDatabase } from '../db/database';
import { users } from '../db/tables';
import { buildLogChange, setUpTestApi, START_TIME } from './testApi';
import { runDuringUncommittedPush, waitForBlockedConnection } from './uncommittedPush';

const PROJECT_DIRECTORY = join(import.meta.dirname, '../../..');
const runProgram = promisify(execFile);

// Sessions come from this dev app. A sign-in at the bundle would fetch Google's keys.
const { server, createDevice } = await setUpTestApi({ getNow: Date.now });
const outputDirectory = await realpath(await mkdtemp(join(tmpdir(), 'halflight-server-')));

beforeAll(async () => {
  const buildScript = join(PROJECT_DIRECTORY, 'server/build.ts');
  await runProgram(process.execPath, ['--import', 'tsx', buildScript, outputDirectory]);
});
afterAll(() => rm(outputDirectory, { recursive: true }));

async function spawnBundle(databaseUrl = server.testDatabase.url): Promise<ServerProcess> {
  const bundle = await spawnServer({
    databaseUrl,
    nodeArguments: [join(outputDirectory, 'server.mjs')],
    environment: { GOOGLE_CLIENT_IDS: 'client' },
  });
  onTestFinished(async () => void (await bundle.kill()));
  return bundle;
}

describe('the server bundle, outside the checkout', () => {
  it('migrates an empty database', async () => {
    const { url, drop } = await createTestDatabase();
    onTestFinished(drop);

    await spawnBundle(url);

    expect(await runWithDatabase(url, (database) => database.$count(users))).toBe(0);
  });

  it('has no source from dev/', async () => {
    const sourceMap = JSON.parse(await readFile(join(outputDirectory, 'server.mjs.map'), 'utf8'));
    const paths: string[] = sourceMap.sources.map((source: string) =>
      resolve(outputDirectory, source),
    );

    expect(paths).toContain(join(PROJECT_DIRECTORY, 'server/src/main.ts'));
    expect(paths.filter((path) => path.startsWith(join(PROJECT_DIRECTORY, 'dev/')))).toEqual([]);
  });

  it('completes an active push and exits with 0 on SIGTERM', async () => {
    const bundle = await spawnBundle();
    const device = await createDevice();
    const change = buildLogChange();
    const databaseUrl = server.testDatabase.url;

    const [push, exit] = await runDuringUncommittedPush(
      databaseUrl,
      { userId: device.user.id, changes: [] },
      async () => {
        const blockedPush = bundle.pushWrites(device.sessionToken, [change], START_TIME);
        await waitForBlockedConnection(databaseUrl);
        const pendingExit = bundle.kill('SIGTERM');
        await vi.waitFor(() => expect(fetch(`${bundle.url}/health`)).rejects.toThrow(), 10_000);
        return [blockedPush, pendingExit];
      },
    );
    await push;

    expect(await exit).toBe(0);
    expect(await device.pullChanges()).toEqual([change]);
  });

  it('exits with 1 and names a missing variable', async () => {
    const run = runProgram(process.execPath, ['server.mjs'], {
      cwd: outputDirectory,
      env: { ...process.env, DATABASE_URL: server.testDatabase.url, GOOGLE_CLIENT_IDS: '' },
    });

    await expect(run).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^GOOGLE_CLIENT_IDS must be set.*\n$/),
    });
  });

  it('runs a support command', async () => {
    const { user } = await createDevice();

    const { stdout } = await runProgram(
      process.execPath,
      ['support.mjs', 'delete-account', user.id, '--confirm'],
      {
        cwd: outputDirectory,
        env: { ...process.env, DATABASE_URL: server.testDatabase.url },
      },
    );

    expect(stdout).toBe(`Deleted user ${user.id}\n`);
  });
});
