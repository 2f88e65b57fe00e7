import { createSettingWrite, createUpsert } from '@halflight/core/records';
import { buildDiary } from '@halflight/dev/testing/diaryBuilders';
import { buildLinkedLog, getDoseId } from '@halflight/dev/testing/doseBuilders';
import { launchApp, renderApp } from '@halflight/dev/testing/renderApp';
import { runAction } from '@halflight/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';
import { createRuntimeLoader } from '../../../runtime';
import { registerReminderController } from '../reminderController';
import {
  buildThursdayPlan,
  deliverNextNotification,
  listAlarmTimes,
  queuePulledWrites,
  sendResponse,
} from './reminderActions';

const plan = buildThursdayPlan();
const secondPlan = buildThursdayPlan('tirzepatide');
const logWrite = createUpsert('doseLog', buildLinkedLog(plan, '2027-01-21'));

describe('without a React tree', () => {
  async function startHeadlessProcess(records) {
    const { services } = await renderApp({ records });
    screen.unmount();
    services.appLifecycle.setState('background');
    registerReminderController(services, createRuntimeLoader(services));
    return services;
  }

  it('schedules one more notification after a delivery', async () => {
    const services = await startHeadlessProcess(plan);

    await deliverNextNotification(services);

    expect(listAlarmTimes(services)).toHaveLength(50);
  });

  it('pulls before it reconciles in the background task', async () => {
    const services = await startHeadlessProcess(plan);
    queuePulledWrites(services, [logWrite]);

    await services.backgroundTask.runTask();

    expect(listAlarmTimes(services)[0]).toBe('2027-01-28T10:00');
  });

  it('narrows a delivered reminder to the dose that no other device has logged', async () => {
    const services = await startHeadlessProcess(buildDiary(plan, secondPlan));
    queuePulledWrites(services, [logWrite]);

    await deliverNextNotification(services);

    expect(await services.notifications.listDisplayed()).toMatchObject([
      { doseIds: [getDoseId(secondPlan, '2027-01-21')] },
    ]);
  });

  it('hides the details of a displayed reminder when another device turns them off', async () => {
    const setting = [{ id: 'reminderDetailsOn', value: true }];
    const services = await startHeadlessProcess({ ...plan, setting });
    await deliverNextNotification(services);
    queuePulledWrites(services, [createSettingWrite('reminderDetailsOn', false)]);

    await runAction(services.backgroundTask.runTask);

    expect(await services.notifications.listDisplayed()).toMatchObject([
      { body: 'Open Halflight to log it.' },
    ]);
  });

  async function deliverAfterWestwardTravel() {
    const services = await startHeadlessProcess(plan);
    services.deviceSettings.setRegionalSettings({ timeZone: 'America/New_York' });
    await deliverNextNotification(services);
    return services;
  }

  it('withdraws an alarm that fires 5 hours early after a zone change', async () => {
    const services = await deliverAfterWestwardTravel();

    expect(await services.notifications.listDisplayed()).toEqual([]);
  });

  it('reminds at the local due time after an alarm that fired 5 hours early', async () => {
    const services = await deliverAfterWestwardTravel();

    expect(listAlarmTimes(services)[0]).toBe('2027-01-21T15:00');
  });

  it('displays a pending reminder whose dose a zone change has made overdue', async () => {
    const services = await startHeadlessProcess(plan);
    services.deviceSettings.setRegionalSettings({ timeZone: 'Asia/Tokyo' });

    await runAction(services.backgroundTask.runTask);

    expect(await services.notifications.listDisplayed()).toMatchObject([
      { doseIds: [getDoseId(plan, '2027-01-21')] },
    ]);
  });

  it('stores a snooze that survives the next launch', async () => {
    const services = await startHeadlessProcess(plan);
    await sendResponse(services, 'snooze', await deliverNextNotification(services));
    expect(listAlarmTimes(services)[0]).toBe('2027-01-21T10:30');

    await launchApp(services);

    expect(listAlarmTimes(services)[0]).toBe('2027-01-21T10:30');
  });
});
