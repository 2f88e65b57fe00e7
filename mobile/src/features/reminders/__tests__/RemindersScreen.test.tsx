import { convertToWrites } from '@halflight/dev/testing/diaryBuilders';
import { PUSH_ROUTE } from '@halflight/dev/testing/interceptedTransport';
import { buildProtocolStatusChange } from '@halflight/dev/testing/recordBuilders';
import { renderApp, type RenderedApp } from '@halflight/dev/testing/renderApp';
import { pressButton, pressControl, runAction } from '@halflight/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';
import { writeRecords } from '../../../db/writeRecords';
import type { NotificationSettings } from '../../../services/notifications';
import {
  buildThursdayPlan,
  changeSystemSettings,
  listAlarmTimes,
  queuePulledWrites,
} from './reminderActions';

const url = '/reminders';
const plan = buildThursdayPlan();

function renderWithSettings(
  settings: Partial<NotificationSettings>,
  options = {},
): Promise<RenderedApp> {
  return renderApp({
    url,
    records: plan,
    prepare: ({ services }) => services.notifications.setSettings(settings),
    ...options,
  });
}

describe('Reminders', () => {
  it('shows the time and the text of the next reminder', async () => {
    await renderApp({ url, records: plan });

    expect(screen.getByText('Today, 10:00 AM')).toBeOnTheScreen();
    expect(screen.getByText('Dose due at 10:00 AM')).toBeOnTheScreen();
  });

  it('offers to create a protocol when there is none', async () => {
    await renderApp({ url });

    expect(screen.getByRole('button', { name: 'Create protocol' })).toBeOnTheScreen();
  });

  it('has no next reminder for a paused protocol', async () => {
    const pause = buildProtocolStatusChange({ protocolId: plan.protocol[0].id });

    await renderApp({ url, records: { ...plan, protocolStatusChange: [pause] } });

    expect(screen.getByText('None scheduled')).toBeOnTheScreen();
    expect(screen.getByText('Weekly plan · Paused')).toBeOnTheScreen();
  });

  it('reschedules when the lead time changes', async () => {
    const { services } = await renderApp({ url, records: plan });

    await pressControl('radio', '15 min');

    expect(listAlarmTimes(services)[0]).toBe('2027-01-21T09:45');
  });

  it("cancels a compound's reminders when its switch is turned off", async () => {
    const { services } = await renderApp({ url, records: plan });

    await pressControl('switch', 'Remind me of Semaglutide in Weekly plan');

    expect(listAlarmTimes(services)).toEqual([]);
  });

  it("cancels this device's reminders without syncing the choice", async () => {
    const { services } = await renderApp({ url, records: plan });

    await pressControl('switch', 'Remind on this device');

    expect(listAlarmTimes(services)).toEqual([]);
    expect(services.httpTransport.listRequests(PUSH_ROUTE)).toEqual([]);
  });

  it('adds a follow-up 2 hours after each dose', async () => {
    const { services } = await renderApp({ url, records: plan });

    await pressControl('switch', 'Follow up');

    expect(listAlarmTimes(services).slice(0, 2)).toEqual(['2027-01-21T10:00', '2027-01-21T12:00']);
  });

  it('names the compound and the amount only after the user turns that on', async () => {
    const { notifications } = (await renderApp({ url, records: plan })).services;
    expect(JSON.stringify(await notifications.listPending())).not.toMatch(/semaglutide|mg/i);

    await pressControl('switch', 'Show dose details');

    expect((await notifications.listPending())[0].body).toMatch(/^Semaglutide 0.5\smg$/);
  });

  it('displays a test notification', async () => {
    const { services } = await renderApp({ url, records: plan });

    await pressButton('Send a test notification');

    expect(await services.notifications.listDisplayed()).toMatchObject([
      { title: 'Test notification' },
    ]);
  });
});

describe('the banner on Reminders', () => {
  it('acceptance check 7: links to the system settings when permission is denied', async () => {
    const { services } = await renderWithSettings({ permission: 'denied' });

    await pressButton('Open settings');

    expect(screen.getByText('Reminders cannot be shown')).toBeOnTheScreen();
    expect(services.deviceSettings.getAppSettingsOpenCount()).toBe(1);
  });

  it('disappears when the user returns with permission granted', async () => {
    const { services } = await renderWithSettings({ permission: 'denied' });

    await changeSystemSettings(services, { permission: 'granted' });

    expect(screen.queryByText('Reminders cannot be shown')).toBeNull();
    expect(listAlarmTimes(services)[0]).toBe('2027-01-21T10:00');
  });

  it.each([
    ['channel', { isChannelBlocked: true }, 'Open settings'],
    ['alarms', { areExactAlarmsAllowed: false }, 'Allow alarms'],
  ])('opens the %s settings for %j', async (expectedPage, settings, buttonName) => {
    const { services } = await renderWithSettings(settings);

    await pressButton(buttonName);

    expect(services.notifications.state.getState().openedSettingsPage).toBe(expectedPage);
  });

  it('turns reminders back on for this device', async () => {
    const { services } = await renderApp({ url, records: plan });
    await pressControl('switch', 'Remind on this device');

    await pressButton('Turn on');

    expect(listAlarmTimes(services)[0]).toBe('2027-01-21T10:00');
  });

  it('offers a retry when one notification could not be scheduled', async () => {
    const { services } = await renderApp({ url, records: plan });
    jest.spyOn(services.notifications, 'schedule').mockRejectedValueOnce(new Error('Rejected'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    await pressControl('radio', '15 min');
    expect(listAlarmTimes(services)).toHaveLength(49);

    await pressButton('Try again');

    expect(listAlarmTimes(services)).toHaveLength(50);
  });
});

describe('the banner on Home', () => {
  it('appears when reminders are on and cannot be shown', async () => {
    await renderWithSettings({ isChannelBlocked: true }, { url: '/' });

    expect(screen.getByText('Reminders cannot be shown')).toBeOnTheScreen();
  });

  it('is absent when every reminder is off', async () => {
    const protocolCompound = [{ ...plan.protocolCompound[0], reminderOn: false }];

    await renderWithSettings(
      { permission: 'denied' },
      { url: '/', records: { ...plan, protocolCompound } },
    );

    expect(screen.queryByText('Reminders cannot be shown')).toBeNull();
  });

  it('requests permission on a second device that has pulled a protocol', async () => {
    const { services, runtime } = await renderWithSettings(
      { permission: 'requestable' },
      { url: '/', records: {} },
    );
    queuePulledWrites(services, convertToWrites(plan));
    await runAction(runtime.syncEngine.syncNow);

    await pressButton('Allow notifications');

    expect(listAlarmTimes(services)[0]).toBe('2027-01-21T10:00');
  });
});

describe('saving the first protocol', () => {
  async function saveFirstProtocol(): Promise<RenderedApp> {
    const app = await renderWithSettings({ permission: 'requestable' }, { url: '/', records: {} });
    await runAction(() => writeRecords(app.runtime.store, convertToWrites(plan), Date.now()));
    return app;
  }

  it('gives the reason before the system prompt', async () => {
    const { services } = await saveFirstProtocol();

    expect(screen.getByText('Know when a dose is due')).toBeOnTheScreen();
    expect(services.notifications.state.getState().promptCount).toBe(0);
  });

  it('schedules reminders once the user accepts', async () => {
    const { services } = await saveFirstProtocol();

    await pressButton('Continue');

    expect(listAlarmTimes(services)[0]).toBe('2027-01-21T10:00');
  });

  it('links to the system settings after a refusal that Android reports as requestable', async () => {
    const { services } = await saveFirstProtocol();
    services.notifications.state.setState({ promptResult: 'requestable' });

    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('leaves the request on Home after "Not now"', async () => {
    await saveFirstProtocol();

    await pressButton('Not now');

    expect(screen.getByRole('button', { name: 'Allow notifications' })).toBeOnTheScreen();
  });
});
