const EVENT_NAME = 'app.notifee.notification-event';
const NATIVE_METHOD_NAMES = [
  'cancelDisplayedNotification',
  'cancelTriggerNotification',
  'createChannel',
  'createTriggerNotification',
  'displayNotification',
  'getDisplayedNotifications',
  'getInitialNotification',
  'getNotificationSettings',
  'getTriggerNotifications',
  'isChannelBlocked',
  'setNotificationCategories',
];

/**
 * Loads the adapter on Notifee's real JavaScript, so that its validators check every call, with
 * only the native module mocked. Notifee reads the platform at import, hence the module reset.
 */
export function loadNotificationsAdapter(platform: 'ios' | 'android', apiLevel = 34) {
  const nativeModule = Object.fromEntries(
    NATIVE_METHOD_NAMES.map((name) => [name, jest.fn().mockResolvedValue(null)]),
  );
  const listenersByEventName = new Map();
  const taskProvidersByName = new Map();

  jest.resetModules();
  jest.doMock('react-native', () => ({
    Platform: { OS: platform, Version: apiLevel },
    NativeModules: { NotifeeApiModule: { ...nativeModule, ANDROID_API_LEVEL: apiLevel } },
    NativeEventEmitter: jest.fn(() => ({
      addListener: (name, listener) => listenersByEventName.set(name, listener),
    })),
    AppRegistry: {
      registerHeadlessTask: (name, provideTask) => taskProvidersByName.set(name, provideTask),
    },
  }));

  return {
    adapter: jest.requireActual('../notifications').deviceNotifications,
    notifee: jest.requireActual('@notifee/react-native'),
    nativeModule,
    emitForegroundEvent: (event) => listenersByEventName.get(EVENT_NAME)(event),
    runHeadlessTask: (event) => taskProvidersByName.get(EVENT_NAME)()(event),
  };
}
