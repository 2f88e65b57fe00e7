import { describe, expect, onTestFinished } from 'vitest';
import { PUSH_ROUTE } from '../../testing/interceptedTransport';
import type { TestServer } from '../../testing/server';
import { spawnServer, type ServerProcess } from '../../testing/serverProcess';
import { createSignedInDevice } from '../../testing/signInDevice';
import { syncDevices, type TestDevice } from '../../testing/testDevice';
import { buildDoseLogs, it } from './fixtures';

const PUSH_COUNT_PER_DEVICE = 20;
const LOG_COUNT_PER_PUSH = 10;

it.override('serverLogLevel', 'silent');

/** Starts a further instance on the database of `server`, in a process of its own. */
async function spawnInstance(server: TestServer, port?: number): Promise<ServerProcess> {
  const instance = await spawnServer({ databaseUrl: server.testDatabase.url, port });
  onTestFinished(async () => {
    await instance.kill();
  });
  return instance;
}

async function streamPushes(device: TestDevice): Promise<void> {
  for (let pushIndex = 0; pushIndex < PUSH_COUNT_PER_DEVICE; pushIndex += 1) {
    device.saveRecords({ doseLog: buildDoseLogs(LOG_COUNT_PER_PUSH) });
    await syncDevices(device);
  }
}

/** Runs `injectFault` as the server acknowledges a push, while other devices are mid-request. */
function injectFaultMidStream(device: TestDevice, injectFault: () => Promise<unknown>): void {
  const { intercept, listRequests } = device.httpTransport;
  intercept(PUSH_ROUTE, async ({ forward }) => {
    const response = await forward();
    if (listRequests(PUSH_ROUTE).length === PUSH_COUNT_PER_DEVICE / 2) await injectFault();
    return response;
  });
}

/** An acknowledged change is never sent again, so a lost one would be missing on another device. */
async function expectConvergence(devices: TestDevice[]): Promise<void> {
  await syncDevices(...devices, ...devices);
  for (const device of devices) {
    expect(device.listRecords('doseLog')).toHaveLength(
      devices.length * PUSH_COUNT_PER_DEVICE * LOG_COUNT_PER_PUSH,
    );
    expect(device.listRecords('doseLog')).toEqual(devices[0]?.listRecords('doseLog'));
    expect(device.countOutboxEntries().totalCount).toBe(0);
  }
}

describe('no change is lost and devices converge', () => {
  it('when the server process is killed during pushes', async ({ server, subject }) => {
    const instance = await spawnInstance(server);
    const phone = await createSignedInDevice(instance, subject);
    const tablet = await createSignedInDevice(instance, subject);
    injectFaultMidStream(phone, () => instance.kill('SIGKILL'));

    await Promise.all([phone, tablet].map(streamPushes));
    expect(phone.syncEngine.state.getState().failure).toBe('serverUnavailable');
    await spawnInstance(server, instance.port);

    await expectConvergence([phone, tablet]);
  });

  it('when the database connections drop during pushes', async ({ server, phone, tablet }) => {
    injectFaultMidStream(phone, server.testDatabase.terminateConnections);

    await Promise.all([phone, tablet].map(streamPushes));

    await expectConvergence([phone, tablet]);
  });

  it('when two instances share one database', async ({ server, subject, phone }) => {
    const tablet = await createSignedInDevice(await spawnInstance(server), subject);

    await Promise.all([phone, tablet].map(streamPushes));

    await expectConvergence([phone, tablet]);
  });
});
