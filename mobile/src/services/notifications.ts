import type { Instant } from '@halflight/core/time';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  fireAt: Instant;
  /** The route that a tap opens. */
  path: string;
  /** A notification with doses has the Log dose and Snooze actions. */
  doseIds: string[];
}

/** Android 13 and later reports "requestable" after a refusal too. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface NotificationSettings {
  permission: NotificationPermission;
  /** Always false on iOS. */
  isChannelBlocked: boolean;
  /** Always true on iOS. */
  areExactAlarmsAllowed: boolean;
}

export interface NotificationLabels {
  channelName: string;
  logAction: string;
  snoozeAction: string;
}

export interface ScheduleOptions {
  /** Must be in the future. */
  triggerAt: Instant;
  /** Must be false unless `areExactAlarmsAllowed`, or the notification is listed but never fires. */
  isExact: boolean;
  labels: NotificationLabels;
}

/** "open" is a tap or the Log dose action. The system can report one response several times. */
export interface NotificationResponse {
  type: 'open' | 'snooze';
  notification: LocalNotification;
}

export type NotificationEvent =
  | NotificationResponse
  | { type: 'delivered'; notification: LocalNotification }
  | { type: 'settingsChanged' };

export interface Notifications {
  getSettings: () => Promise<NotificationSettings>;
  requestPermission: () => Promise<void>;
  openChannelSettings: () => Promise<void>;
  openAlarmSettings: () => Promise<void>;
  /** Creates or renames the Android channel and the iOS actions. Precedes `schedule` and `display`. */
  configure: (labels: NotificationLabels) => Promise<void>;
  /** Replaces a pending notification that has the same id. */
  schedule: (notification: LocalNotification, options: ScheduleOptions) => Promise<void>;
  display: (notification: LocalNotification, labels: NotificationLabels) => Promise<void>;
  /** On Android, this includes notifications whose alarms a force stop has cancelled. */
  listPending: () => Promise<LocalNotification[]>;
  listDisplayed: () => Promise<LocalNotification[]>;
  cancelPending: (id: string) => Promise<void>;
  cancelDisplayed: (id: string) => Promise<void>;
  /** Call it once, from the entry point: `handler` also runs without a React tree. */
  setEventHandler: (handler: (event: NotificationEvent) => Promise<void>) => void;
}
