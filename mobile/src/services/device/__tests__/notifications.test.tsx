import { loadNotificationsAdapter } from './notifeeHarness';

const labels = { channelName: 'Reminders', logAction: 'Log dose', snoozeAction: 'Snooze' };
const notification = {
  id: 'due/a,b',
  title: '2 doses due',
  body: 'A & <B>',
  fireAt: Date.now() + 3_600_000,
  path: '/log-dose',
  doseIds: ['a', 'b'],
};
const options = { triggerAt: notification.fireAt, isExact: true, labels };

async function scheduleNotification(platform, overrides = {}) {
  const harness = loadNotificationsAdapter(platform);
  await harness.adapter.schedule(notification, { ...options, ...overrides });
  const [payload, trigger] = harness.nativeModule.createTriggerNotification.mock.lastCall;
  return { ...harness, payload, trigger };
}

describe('the notifications adapter on Android', () => {
  it('creates a channel with sound and high importance', async () => {
    const { adapter, nativeModule, notifee } = loadNotificationsAdapter('android');

    await adapter.configure(labels);

    expect(nativeModule.createChannel.mock.lastCall).toMatchObject([
      { id: 'reminders', sound: 'default', importance: notifee.AndroidImportance.HIGH },
    ]);
  });

  it.each([
    [true, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    [false, 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('maps isExact %s to %s', async (isExact, alarmType) => {
    const { trigger, notifee } = await scheduleNotification('android', { isExact });

    expect(trigger).toMatchObject({
      timestamp: notification.fireAt,
      alarmManager: { type: notifee.AlarmType[alarmType] },
    });
  });

  it('opens the app for a tap and for Log dose, but not for Snooze', async () => {
    const { android } = (await scheduleNotification('android')).payload;

    expect([android, ...android.actions].map(({ pressAction }) => pressAction)).toEqual([
      { id: 'default', launchActivity: 'default' },
      { id: 'log', launchActivity: 'default' },
      { id: 'snooze' },
    ]);
  });

  it('escapes HTML in the text', async () => {
    expect((await scheduleNotification('android')).payload.body).toBe('A &amp; &lt;B&gt;');
  });

  it('lists a pending notification as it was scheduled', async () => {
    const { adapter, nativeModule, payload } = await scheduleNotification('android');
    nativeModule.getTriggerNotifications.mockResolvedValue([{ notification: payload }]);

    expect(await adapter.listPending()).toEqual([notification]);
  });

  it('lists a displayed notification that has no data', async () => {
    const { adapter, nativeModule } = loadNotificationsAdapter('android');
    nativeModule.getDisplayedNotifications.mockResolvedValue([{ notification: { id: '0' } }]);

    expect(await adapter.listDisplayed()).toMatchObject([{ id: '0', doseIds: [] }]);
  });

  it.each([
    [33, 'requestable'],
    [32, 'denied'],
  ])('maps DENIED at API level %i to "%s"', async (apiLevel, permission) => {
    const { adapter, nativeModule, notifee } = loadNotificationsAdapter('android', apiLevel);
    nativeModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus: notifee.AuthorizationStatus.DENIED,
      android: {},
    });

    expect((await adapter.getSettings()).permission).toBe(permission);
  });

  it('reports a blocked channel', async () => {
    const { adapter, nativeModule } = loadNotificationsAdapter('android');
    nativeModule.getNotificationSettings.mockResolvedValue({ android: {} });
    nativeModule.isChannelBlocked.mockResolvedValue(true);

    expect((await adapter.getSettings()).isChannelBlocked).toBe(true);
  });

  it('reports denied exact alarms', async () => {
    const { adapter, nativeModule, notifee } = loadNotificationsAdapter('android');
    nativeModule.getNotificationSettings.mockResolvedValue({
      android: { alarm: notifee.AndroidNotificationSetting.DISABLED },
    });

    expect((await adapter.getSettings()).areExactAlarmsAllowed).toBe(false);
  });

  it.each([
    ['PRESS', 'default', [{ type: 'open', notification }]],
    ['ACTION_PRESS', 'log', [{ type: 'open', notification }]],
    ['ACTION_PRESS', 'snooze', [{ type: 'snooze', notification }]],
    ['DELIVERED', null, [{ type: 'delivered', notification }]],
    ['APP_BLOCKED', null, [{ type: 'settingsChanged' }]],
    ['TRIGGER_NOTIFICATION_CREATED', null, []],
  ])('converts the headless event %s with action %s', async (type, id, expectedEvents) => {
    const { adapter, notifee, payload, runHeadlessTask } = await scheduleNotification('android');
    const handler = jest.fn();
    adapter.setEventHandler(handler);

    await runHeadlessTask({
      type: notifee.EventType[type],
      detail: { notification: payload, pressAction: { id } },
    });

    expect(handler.mock.calls.flat()).toEqual(expectedEvents);
  });

  it('reports the tap that launched the app', async () => {
    const { adapter, nativeModule, payload } = await scheduleNotification('android');
    nativeModule.getInitialNotification.mockResolvedValue({ notification: payload });

    const event = await new Promise((resolve) => adapter.setEventHandler(resolve));

    expect(event).toEqual({ type: 'open', notification });
  });
});

describe('the notifications adapter on iOS', () => {
  it('schedules unescaped text with sound and the dose category', async () => {
    expect((await scheduleNotification('ios')).payload).toMatchObject({
      body: 'A & <B>',
      ios: { sound: 'default', categoryId: 'dose' },
    });
  });

  it('opens the app for Log dose, but not for Snooze', async () => {
    const { adapter, nativeModule } = loadNotificationsAdapter('ios');

    await adapter.configure(labels);

    const actions = [
      { id: 'log', title: 'Log dose', foreground: true },
      { id: 'snooze', title: 'Snooze' },
    ];
    expect(nativeModule.setNotificationCategories).toHaveBeenCalledWith([{ id: 'dose', actions }]);
  });

  it('gives no actions to a notification without doses', async () => {
    const { adapter, nativeModule } = loadNotificationsAdapter('ios');

    await adapter.display({ ...notification, doseIds: [] }, labels);

    expect(nativeModule.displayNotification.mock.lastCall[0].ios).not.toHaveProperty('categoryId');
  });

  it('cancels pending and displayed notifications separately', async () => {
    const { adapter, nativeModule } = loadNotificationsAdapter('ios');

    await adapter.cancelPending('a');
    await adapter.cancelDisplayed('b');

    expect(nativeModule.cancelTriggerNotification.mock.calls).toEqual([['a']]);
    expect(nativeModule.cancelDisplayedNotification.mock.calls).toEqual([['b']]);
  });

  it.each([
    ['NOT_DETERMINED', 'requestable'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
  ])('maps %s to "%s"', async (status, permission) => {
    const { adapter, nativeModule, notifee } = loadNotificationsAdapter('ios');
    const authorizationStatus = notifee.AuthorizationStatus[status];
    nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });

    expect(await adapter.getSettings()).toEqual({
      permission,
      isChannelBlocked: false,
      areExactAlarmsAllowed: true,
    });
  });

  it('reports a tap in the foreground', async () => {
    const { adapter, notifee, payload, emitForegroundEvent } = await scheduleNotification('ios');
    const handler = jest.fn();
    adapter.setEventHandler(handler);

    emitForegroundEvent({ type: notifee.EventType.PRESS, detail: { notification: payload } });

    expect(handler).toHaveBeenCalledWith({ type: 'open', notification });
  });
});
