import { buildDiary, buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { buildStage } from '@halflight/dev/testing/recordBuilders';
import { launchApp, renderApp } from '@halflight/dev/testing/renderApp';
import { pressButton, pressControl, runAction } from '@halflight/dev/testing/screenActions';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { writeDeviceValue } from '../../../db/deviceValueRepository';
import { LOCK_ON } from '../../lock/lockController';
import { buildThursdayPlan, deliverNextNotification, sendResponse } from './reminderActions';

const plan = buildThursdayPlan();
const planWithFollowUp = { ...plan, setting: [{ id: 'reminderFollowUpOn', value: true }] };

async function saveDose(): Promise<void> {
  await pressControl('radio', 'Left abdomen');
  await pressButton('Save dose');
}

describe('a tap on a reminder', () => {
  it('acceptance check 3: logs the dose, which Calendar shows as taken and History lists', async () => {
    const { services } = await renderApp({ url: '/calendar', records: plan });

    await sendResponse(services, 'open', await deliverNextNotification(services));
    await saveDose();

    expect(screen.getByRole('button', { name: /January 21, 1 dose taken$/ })).toBeOnTheScreen();
    await runAction(() => router.push('/history'));
    expect(screen.getByRole('button', { name: /^Semaglutide 0.5\smg/ })).toBeOnTheScreen();
  });

  it('opens every dose that is due at that time', async () => {
    const records = buildDiary(plan, buildThursdayPlan('tirzepatide'));
    const { services } = await renderApp({ records });

    await sendResponse(services, 'open', await deliverNextNotification(services));

    expect(screen.getByRole('button', { name: 'Save 2 doses' })).toBeOnTheScreen();
  });

  it('opens the pre-filled form from a cold start', async () => {
    const { services } = await renderApp({ records: plan });
    const notification = await deliverNextNotification(services);
    screen.unmount();
    services.notifications.forceStop();

    await sendResponse(services, 'open', notification);
    await launchApp(services);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('0.5');
  });

  it('waits until the app is unlocked', async () => {
    const { services } = await renderApp({
      records: plan,
      prepare: ({ store }) => writeDeviceValue(store, LOCK_ON, true),
    });
    services.localAuthentication.setResult('cancelled');
    await runAction(() => services.appLifecycle.setState('background'));
    await sendResponse(services, 'open', await deliverNextNotification(services));
    await runAction(() => services.appLifecycle.setState('active'));
    expect(screen).toHavePathname('/');

    services.localAuthentication.setResult('success');
    await pressButton('Unlock');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('0.5');
  });

  it('is ignored when the system reports it again at a later launch', async () => {
    const { services } = await renderApp({ records: plan });
    const notification = await deliverNextNotification(services);
    await sendResponse(services, 'open', notification);
    screen.unmount();
    await launchApp(services);

    await sendResponse(services, 'open', notification);

    expect(screen).toHavePathname('/');
  });

  it('opens no second form for the same dose', async () => {
    const { services } = await renderApp({ records: planWithFollowUp });
    await sendResponse(services, 'open', await deliverNextNotification(services));

    await sendResponse(services, 'open', await deliverNextNotification(services));
    await saveDose();

    expect(screen).toHavePathname('/');
  });

  it('opens the log of a dose that is already logged, and adds no second one', async () => {
    const { services, listRecords } = await renderApp({ records: plan });
    const notification = await deliverNextNotification(services);
    await pressButton('Log dose');
    await saveDose();

    await sendResponse(services, 'open', notification);
    await pressButton('Save changes');

    expect(listRecords('doseLog')).toHaveLength(1);
  });
});

describe('a tap on a notice', () => {
  it('opens the protocol whose last stage has ended', async () => {
    const records = buildPlan({ stages: [buildStage({ durationWeeks: 3 })] });
    const { services } = await renderApp({ records });

    await sendResponse(services, 'open', await deliverNextNotification(services));

    expect(screen).toHavePathname(`/protocols/${records.protocol[0].id}`);
  });
});
