import { RECORD_LIMIT_MESSAGE } from '@halflight/core/api';
import { createDeletion, type RecordWrite } from '@halflight/core/records';
import {
  buildPlan,
  convertToWrites,
  type DiaryRecords,
} from '@halflight/dev/testing/diaryBuilders';
import { dropRequest, PULL_ROUTE, PUSH_ROUTE } from '@halflight/dev/testing/interceptedTransport';
import { buildPushRefusal } from '@halflight/dev/testing/pushRefusal';
import {
  buildCheckIn,
  buildCoachMessage,
  buildCompound,
  buildDoseLog,
  buildProtocolStatusChange,
  buildSupply,
  buildWeightEntry,
  buildWorkout,
} from '@halflight/dev/testing/recordBuilders';
import { renderApp, type RenderedApp } from '@halflight/dev/testing/renderApp';
import { pressButton } from '@halflight/dev/testing/screenActions';
import { screen } from 'expo-router/testing-library';
import { writeRecords } from '../../../db/writeRecords';

const LOG = buildDoseLog({ amount: 0.25, takenAt: Date.parse('2027-01-21T08:00Z') });
const LOG_WRITES = convertToWrites({ doseLog: [LOG] });

/** The server refuses the first push and accepts later ones. */
function renderFailedChanges(writes: RecordWrite[], message?: string): Promise<RenderedApp> {
  return renderApp({
    url: '/sync',
    prepare({ store, services }) {
      writeRecords(store, writes, Date.parse('2027-01-21T09:00Z'));
      services.httpTransport.interceptOnce(PUSH_ROUTE, ({ bodyText }) =>
        buildPushRefusal(bodyText, message),
      );
    },
  });
}

describe('the Sync screen', () => {
  it('shows the time of the last sync', async () => {
    await renderApp({ url: '/sync' });

    expect(screen.getByRole('heading', { name: 'Up to date' })).toBeOnTheScreen();
    expect(screen.getByText('Today, 9:41 AM')).toBeOnTheScreen();
  });

  it('counts the changes that wait while offline', async () => {
    await renderApp({
      url: '/sync',
      prepare({ store, services }) {
        services.connectivity.setOnline(false);
        writeRecords(store, convertToWrites({ doseLog: [LOG], workout: [buildWorkout()] }), 1);
      },
    });

    expect(screen.getByRole('heading', { name: 'Offline' })).toBeOnTheScreen();
    expect(screen.getByText('2')).toBeOnTheScreen();
  });

  it('recovers from an unreachable server with "Sync now"', async () => {
    await renderApp({
      url: '/sync',
      prepare: ({ services }) => services.httpTransport.interceptOnce(PULL_ROUTE, dropRequest),
    });
    expect(screen.getByRole('heading', { name: 'Server not reachable' })).toBeOnTheScreen();

    await pressButton('Sync now');

    expect(screen.getByRole('heading', { name: 'Up to date' })).toBeOnTheScreen();
  });
});

describe('a failed change', () => {
  it("of any entity is described in the user's words", async () => {
    const plan = buildPlan();
    const records: Required<DiaryRecords> = {
      ...plan,
      setting: [{ id: 'weightUnit', value: 'kg' }],
      compound: [buildCompound()],
      protocolStatusChange: [buildProtocolStatusChange({ protocolId: plan.protocol[0].id })],
      doseLog: [LOG],
      doseSkip: [{ id: `${plan.protocolCompound[0].id}:2027-01-11:0`, skippedAt: 1 }],
      supply: [buildSupply()],
      weightEntry: [buildWeightEntry()],
      checkIn: [buildCheckIn()],
      workout: [buildWorkout()],
      coachMessage: [buildCoachMessage()],
    };

    await renderFailedChanges(convertToWrites(records));

    const expectedTexts = [
      'Weight unit',
      'Custom blend',
      'Protocol',
      'Protocol status',
      'Compound in a protocol · Weekly plan',
      'Schedule · Weekly plan',
      'Semaglutide 0.25 mg',
      'Logged dose · Today, 8:00 AM',
      'Skipped dose · Mon, Jan 11',
      'Pen or vial · 2 mg',
      '90 kg',
      'Check-in',
      'Workout · Jan 4, 8:00 AM',
      'Coach message',
    ];
    expect(expectedTexts.filter((text) => !screen.queryByText(text))).toEqual([]);
  });

  it('offers no Edit when it is a deletion', async () => {
    await renderFailedChanges([createDeletion('doseLog', LOG.id)]);

    expect(screen.getByText('Deleted · Today, 9:00 AM')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Edit/ })).toBeNull();
  });

  it('opens its record with Edit', async () => {
    await renderFailedChanges(LOG_WRITES);

    await pressButton(/^Edit Semaglutide/);

    expect(screen).toHavePathname(`/dose-logs/${LOG.id}`);
  });

  it("opens a skipped dose's day in the Calendar tab with Edit", async () => {
    await renderFailedChanges(
      convertToWrites({ doseSkip: [{ id: 'plan:2027-01-11:0', skippedAt: 1 }] }),
    );

    await pressButton('Edit Skipped dose');

    expect(screen).toHavePathnameWithParams('/calendar?date=2027-01-11');
  });

  it('syncs after Retry', async () => {
    await renderFailedChanges(LOG_WRITES);

    await pressButton(/^Retry Semaglutide/);

    expect(screen.getByRole('heading', { name: 'Up to date' })).toBeOnTheScreen();
  });

  it('syncs after "Retry all", even when it is beyond the visible list', async () => {
    const logs = Array.from({ length: 22 }, () => buildDoseLog());
    await renderFailedChanges(convertToWrites({ doseLog: logs }));
    expect(screen.getByText('2 more changes did not sync.')).toBeOnTheScreen();

    await pressButton('Retry all');

    expect(screen.getByRole('heading', { name: 'Up to date' })).toBeOnTheScreen();
  });

  it('is removed after Discard is confirmed', async () => {
    const { listRecords } = await renderFailedChanges(LOG_WRITES);

    await pressButton(/^Discard Semaglutide/);
    await pressButton('Discard change');

    expect(listRecords('doseLog')).toEqual([]);
  });

  it('is kept when Discard is cancelled', async () => {
    const { listRecords } = await renderFailedChanges(LOG_WRITES);

    await pressButton(/^Discard Semaglutide/);
    await pressButton('Cancel');

    expect(listRecords('doseLog')).toMatchObject([LOG]);
  });

  it('is explained when the account is full', async () => {
    await renderFailedChanges(LOG_WRITES, RECORD_LIMIT_MESSAGE);

    expect(screen.getByText(/reached its limit of 500,000 entries/)).toBeOnTheScreen();
  });
});
