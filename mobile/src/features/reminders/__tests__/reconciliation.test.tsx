import { createSettingWrite, createUpsert } from '@halflight/core/records';
import { convertToWrites } from '@halflight/dev/testing/diaryBuilders';
import { buildLinkedLog } from '@halflight/dev/testing/doseBuilders';
import { dropRequest, PULL_ROUTE } from '@halflight/dev/testing/interceptedTransport';
import { launchApp, renderApp } from '@halflight/dev/testing/renderApp';
import { pressButton, runAction } from '@halflight/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';
import { writeRecords } from '../../../db/writeRecords';
import { updateSyncCheckpoint } from '../../../sync/syncCheckpoint';
import {
  buildThursdayPlan,
  changeSystemSettings,
  deliverNextNotification,
  listAlarmTimes,
  queuePulledWrites,
  resumeApp,
} from './reminderActions';

const plan = buildThursdayPlan();
const logWrite = createUpsert('doseLog', buildLinkedLog(plan, '2027-01-21'));

describe('reconciliation', () => {
  it('schedules 50 notifications at launch, and the last asks to open the app', async () => {
    const { services } = await renderApp({ records: plan });

    const pending = await services.notifications.listPending();

    expect(pending.slice(49)).toMatchObject([{ title: 'Open Halflight to keep your reminders' }]);
  });

  it('schedules nothing again when nothing has changed', async () => {
    const { services } = await renderApp({ records: plan });
    const schedule = jest.spyOn(services.notifications, 'schedule');

    await resumeApp(services);

    expect(schedule).not.toHaveBeenCalled();
  });

  it('restores the alarms that a force stop cancelled', async () => {
    const { services } = await renderApp({ records: plan });
    screen.unmount();
    services.notifications.forceStop();

    await launchApp(services);

    expect(listAlarmTimes(services)).toHaveLength(50);
  });

  it('uses inexact alarms after the exact-alarm permission is revoked', async () => {
    const { services } = await renderApp({ records: plan });

    await changeSystemSettings(services, { areExactAlarmsAllowed: false });

    expect(listAlarmTimes(services)).toHaveLength(50);
  });

  it('keeps an alarm that is late', async () => {
    const { services } = await renderApp({ records: plan });

    jest.setSystemTime(Date.parse('2027-01-21T10:20Z'));
    await resumeApp(services);

    expect(listAlarmTimes(services)[0]).toBe('2027-01-21T10:00');
  });

  it('follows the wall clock after a zone change', async () => {
    const { services } = await renderApp({ records: plan });

    await runAction(() =>
      services.deviceSettings.setRegionalSettings({ timeZone: 'America/New_York' }),
    );

    expect(listAlarmTimes(services)[0]).toBe('2027-01-21T15:00');
  });

  it('rewrites the pending text after a language change', async () => {
    const { services, runtime } = await renderApp({ records: plan });

    await runAction(() =>
      writeRecords(runtime.store, [createSettingWrite('locale', 'de')], Date.now()),
    );

    expect((await services.notifications.listPending())[0].body).toBe(
      'Öffne Halflight, um sie einzutragen.',
    );
  });

  it('does not repeat an early reminder that was dismissed while the app was closed', async () => {
    const protocolCompound = [{ ...plan.protocolCompound[0], reminderLeadMin: 15 }];
    const { services } = await renderApp({ records: { ...plan, protocolCompound } });
    screen.unmount();
    jest.setSystemTime(Date.parse('2027-01-21T09:50Z'));
    services.notifications.state.setState(({ pending }) => ({ pending: pending.slice(1) }));

    await launchApp(services);

    expect(listAlarmTimes(services)[0]).toBe('2027-01-28T09:45');
  });

  it('removes the displayed reminder of a dose that the user skips', async () => {
    const { services } = await renderApp({ records: plan });
    await deliverNextNotification(services);
    expect(await services.notifications.listDisplayed()).toHaveLength(1);

    await pressButton(/^Skip/);

    expect(await services.notifications.listDisplayed()).toEqual([]);
  });

  it('cancels the reminder of a dose whose log arrives by sync', async () => {
    const { services, runtime } = await renderApp({ records: plan });

    queuePulledWrites(services, [logWrite]);
    await runAction(runtime.syncEngine.syncNow);

    expect(listAlarmTimes(services)[0]).toBe('2027-01-28T10:00');
  });

  it('schedules nothing until the first pull is complete', async () => {
    const { services, runtime } = await renderApp({
      prepare(device) {
        updateSyncCheckpoint(device.store.database, { hasCompletedFirstPull: false });
        device.services.httpTransport.interceptOnce(PULL_ROUTE, dropRequest);
        queuePulledWrites(device.services, convertToWrites(plan), { hasMore: true });
      },
    });
    expect(listAlarmTimes(services)).toEqual([]);

    await runAction(runtime.syncEngine.syncNow);

    expect(listAlarmTimes(services)[0]).toBe('2027-01-21T10:00');
  });

  it.each(['signOut', 'deleteAccount'])('cancels every notification after %s', async (method) => {
    const { services, runtime } = await renderApp({ records: plan });
    services.httpTransport.intercept('DELETE /account', () => ({ status: 204 }));
    await deliverNextNotification(services);

    await runAction(runtime.session[method]);

    expect(services.notifications.state.getState()).toMatchObject({ pending: [], displayed: [] });
  });
});
