import type { ChangeEnvelope } from '@halflight/core/api';
import { convertToWrites } from '@halflight/dev/testing/diaryBuilders';
import {
  dropRequest,
  PULL_ROUTE,
  PUSH_ROUTE,
  type TransportResponse,
} from '@halflight/dev/testing/interceptedTransport';
import { buildPushRefusal } from '@halflight/dev/testing/pushRefusal';
import { buildDoseLog } from '@halflight/dev/testing/recordBuilders';
import { renderApp, type RenderedApp } from '@halflight/dev/testing/renderApp';
import { pressButton, runAction } from '@halflight/dev/testing/screenActions';
import type { TestServices } from '@halflight/dev/testing/testServices';
import { fireEvent, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import { writeRecords } from '../../../db/writeRecords';
import { updateSyncCheckpoint } from '../../../sync/syncCheckpoint';

function buildLogChanges(logCount: number): ChangeEnvelope[] {
  const doseLog = Array.from({ length: logCount }, () => buildDoseLog());
  return convertToWrites({ doseLog }).map((write) => ({ ...write, updatedAt: 1, deleted: false }));
}

function buildPage(changes: ChangeEnvelope[], hasMore = false): TransportResponse {
  return { status: 200, data: { changes, cursor: 'next-cursor', hasMore } };
}

function renderNewDevice(
  configureServices: (services: TestServices) => void,
): Promise<RenderedApp> {
  return renderApp({
    prepare({ store, services }) {
      updateSyncCheckpoint(store.database, { cursor: null, hasCompletedFirstPull: false });
      configureServices(services);
    },
  });
}

describe('Home on a new device', () => {
  it('shows the progress of the first pull instead of the empty state', async () => {
    await renderNewDevice(({ httpTransport }) => {
      httpTransport.intercept(PULL_ROUTE, () => new Promise(() => undefined));
      httpTransport.interceptOnce(PULL_ROUTE, () => buildPage(buildLogChanges(3), true));
    });

    expect(screen.getByText('3 entries so far')).toBeOnTheScreen();
    expect(screen.queryByText('No protocols yet')).toBeNull();
  });

  it('offers logging while it is offline', async () => {
    await renderNewDevice(({ connectivity }) => connectivity.setOnline(false));
    expect(screen.getByText(/This phone is offline/)).toBeOnTheScreen();

    await pressButton('Log dose');

    expect(screen).toHavePathname('/log-dose');
  });

  it('shows the diary after a failed first pull is retried', async () => {
    await renderNewDevice(({ httpTransport }) =>
      httpTransport.interceptOnce(PULL_ROUTE, dropRequest),
    );

    await pressButton('Try again');

    expect(screen.getByText('No protocols yet')).toBeOnTheScreen();
  });
});

describe('Home', () => {
  it('pulls on pull-to-refresh', async () => {
    const { services, listRecords } = await renderApp();
    services.httpTransport.interceptOnce(PULL_ROUTE, () => buildPage(buildLogChanges(1)));

    await runAction(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

    expect(listRecords('doseLog')).toHaveLength(1);
  });

  it('shows no banner while sync only waits for the server', async () => {
    await renderApp({
      prepare: ({ services }) => services.httpTransport.intercept(PULL_ROUTE, dropRequest),
    });

    expect(screen.getByText('No protocols yet')).toBeOnTheScreen();
    expect(screen.queryByText(/sync|server/i)).toBeNull();
  });

  it('links to a failed change', async () => {
    await renderApp({
      prepare({ store, services }) {
        writeRecords(store, convertToWrites({ doseLog: [buildDoseLog()] }), 1);
        services.httpTransport.intercept(PUSH_ROUTE, ({ bodyText }) => buildPushRefusal(bodyText));
      },
    });
    expect(screen.getByText('1 change did not sync')).toBeOnTheScreen();

    await pressButton('Review');

    expect(screen).toHavePathname('/sync');
  });

  it('asks for an app update after pulling an unknown entity', async () => {
    const changes = buildLogChanges(1).map((change) => ({ ...change, entity: 'bloodTest' }));

    await renderApp({
      prepare: ({ services }) =>
        services.httpTransport.intercept(PULL_ROUTE, () => buildPage(changes)),
    });

    expect(screen.getByText('Update Halflight to sync')).toBeOnTheScreen();
  });

  it('says when a pulled page does not fit on the disk', async () => {
    await renderApp({
      prepare({ store, services }) {
        store.database.run('pragma max_page_count = 1');
        services.httpTransport.intercept(PULL_ROUTE, () => buildPage(buildLogChanges(500)));
      },
    });

    expect(screen.getByText('Your phone is out of space')).toBeOnTheScreen();
  });
});
