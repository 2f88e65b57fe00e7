import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationEvent, NotificationPermission, Notifications } from '../notifications';
import {
  CHANNEL_ID,
  convertFromNotifee,
  convertToNotifee,
  DOSE_CATEGORY_ID,
  LOG_ACTION_ID,
  SNOOZE_ACTION_ID,
} from './notifeePayload';

const ANDROID_13_API_LEVEL = 33;

export const deviceNotifications: Notifications = {
  async getSettings() {
    const { authorizationStatus, android } = await notifee.getNotificationSettings();
    return {
      permission: convertAuthorizationStatus(authorizationStatus),
      isChannelBlocked: await notifee.isChannelBlocked(CHANNEL_ID),
      areExactAlarmsAllowed: android.alarm !== AndroidNotificationSetting.DISABLED,
    };
  },
  async requestPermission() {
    await notifee.requestPermission();
  },
  openChannelSettings: () => notifee.openNotificationSettings(CHANNEL_ID),
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  async configure({ channelName, logAction, snoozeAction }) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.HIGH,
      // A channel that is created without a sound stays silent.
      sound: 'default',
    });
    const actions = [
      { id: LOG_ACTION_ID, title: logAction, foreground: true },
      { id: SNOOZE_ACTION_ID, title: snoozeAction },
    ];
    await notifee.setNotificationCategories([{ id: DOSE_CATEGORY_ID, actions }]);
  },
  async schedule(notification, { triggerAt, isExact, labels }) {
    await notifee.createTriggerNotification(convertToNotifee(notification, labels), {
      type: TriggerType.TIMESTAMP,
      timestamp: triggerAt,
      alarmManager: {
        type: isExact
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    });
  },
  async display(notification, labels) {
    await notifee.displayNotification(convertToNotifee(notification, labels));
  },
  async listPending() {
    const entries = await notifee.getTriggerNotifications();
    return entries.map(({ notification }) => convertFromNotifee(notification));
  },
  async listDisplayed() {
    const entries = await notifee.getDisplayedNotifications();
    return entries.map(({ notification }) => convertFromNotifee(notification));
  },
  cancelPending: (id) => notifee.cancelTriggerNotification(id),
  cancelDisplayed: (id) => notifee.cancelDisplayedNotification(id),
  setEventHandler(handler) {
    async function handleEvent(notifeeEvent: Event): Promise<void> {
      const event = convertEvent(notifeeEvent);
      if (event) await handler(event);
    }
    notifee.onBackgroundEvent(handleEvent);
    notifee.onForegroundEvent((event) => void handleEvent(event));
    notifee
      .getInitialNotification()
      .then(async (detail) => {
        if (detail) await handleEvent({ type: EventType.PRESS, detail });
      })
      .catch((error: unknown) => console.warn('Failed to read the initial notification', error));
  },
};

function convertAuthorizationStatus(status: AuthorizationStatus): NotificationPermission {
  if (status === AuthorizationStatus.NOT_DETERMINED) return 'requestable';
  if (status !== AuthorizationStatus.DENIED) return 'granted';
  // Notifee reports DENIED on Android before the first request too.
  const hasSystemPrompt = Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL;
  return hasSystemPrompt ? 'requestable' : 'denied';
}

function convertEvent({ type, detail }: Event): NotificationEvent | null {
  switch (type) {
    case EventType.PRESS:
    case EventType.ACTION_PRESS:
      if (!detail.notification) return null;
      return {
        type: detail.pressAction?.id === SNOOZE_ACTION_ID ? 'snooze' : 'open',
        notification: convertFromNotifee(detail.notification),
      };
    case EventType.DELIVERED:
      return { type: 'delivered', notification: convertFromNotifee(detail.notification ?? {}) };
    case EventType.APP_BLOCKED:
    case EventType.CHANNEL_BLOCKED:
      return { type: 'settingsChanged' };
    default:
      return null;
  }
}
