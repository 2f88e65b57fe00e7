import { sortBy } from '@halflight/core/collections';
import type {
  LocalNotification,
  NotificationEvent,
  NotificationLabels,
  NotificationPermission,
  NotificationResponse,
  Notifications,
  NotificationSettings,
  ScheduleOptions,
} from '@halflight/mobile/src/services/notifications';
import { createStore, type StoreApi } from 'zustand/vanilla';

const ANDROID_TRIGGER_LIMIT = 50;

interface PendingNotification extends LocalNotification, Omit<ScheduleOptions, 'labels'> {
  /** False when the notification is listed as pending but has no alarm. */
  isArmed: boolean;
}

interface NotificationsState {
  settings: NotificationSettings;
  /** The permission after the user has answered the system prompt. */
  promptResult: NotificationPermission;
  promptCount: number;
  openedSettingsPage: 'channel' | 'alarms' | null;
  labels: NotificationLabels | null;
  /** Soonest first. */
  pending: PendingNotification[];
  displayed: LocalNotification[];
}

export interface NotificationsStandIn extends Notifications {
  state: StoreApi<NotificationsState>;
  setSettings: (settings: Partial<NotificationSettings>) => void;
  /** Fires a pending notification, whatever its time. */
  deliverNotification: (id: string) => Promise<void>;
  deliverDueNotifications: () => Promise<void>;
  /** Taps a notification or presses an action. Before a launch, this is the launching response. */
  sendResponse: (response: NotificationResponse) => Promise<void>;
  /** Cancels every alarm and leaves it listed as pending, as Android does. */
  forceStop: () => void;
}

/** Applies the stricter of Notifee's iOS and Android rules. Permission starts as granted. */
export function createNotificationsStandIn(): NotificationsStandIn {
  const state = createStore<NotificationsState>(() => ({
    settings: { permission: 'granted', isChannelBlocked: false, areExactAlarmsAllowed: true },
    promptResult: 'granted',
    promptCount: 0,
    openedSettingsPage: null,
    labels: null,
    pending: [],
    displayed: [],
  }));
  const { getState, setState } = state;
  const queuedEvents: NotificationEvent[] = [];
  let eventHandler: ((event: NotificationEvent) => Promise<void>) | null = null;

  /** Like a native call, applies `update` asynchronously and rejects if it throws. */
  function updateState(
    update: (current: NotificationsState) => Partial<NotificationsState>,
  ): Promise<void> {
    return Promise.resolve().then(() => setState(update));
  }

  async function emitEvent(event: NotificationEvent): Promise<void> {
    if (eventHandler) await eventHandler(event);
    else queuedEvents.push(event);
  }

  async function presentNotification(notification: LocalNotification): Promise<void> {
    const { settings, labels, displayed } = getState();
    if (!labels || settings.permission !== 'granted' || settings.isChannelBlocked) return;
    setState({ displayed: [...omitById(displayed, notification.id), notification] });
    await emitEvent({ type: 'delivered', notification });
  }

  async function deliverNotification(id: string): Promise<void> {
    const { pending } = getState();
    const notification = pending.find((entry) => entry.id === id);
    if (!notification?.isArmed) return;
    setState({ pending: omitById(pending, id) });
    await presentNotification(notification);
  }

  function cancelAlarms(isMatch: (notification: PendingNotification) => boolean): void {
    setState(({ pending }) => ({
      pending: pending.map((entry) => (isMatch(entry) ? { ...entry, isArmed: false } : entry)),
    }));
  }

  return {
    state,
    display(notification) {
      // The system resolves this call without waiting for the handler of its delivery event.
      void presentNotification(notification);
      return Promise.resolve();
    },
    deliverNotification,
    getSettings: () => Promise.resolve(getState().settings),
    requestPermission: () => updateState(answerPermissionPrompt),
    openChannelSettings: () => updateState(() => ({ openedSettingsPage: 'channel' })),
    openAlarmSettings: () => updateState(() => ({ openedSettingsPage: 'alarms' })),
    configure: (labels) => updateState(() => ({ labels })),
    schedule: (notification, options) =>
      updateState((current) => ({
        pending: addPendingNotification(current, notification, options),
      })),
    listPending: () => Promise.resolve(getState().pending),
    listDisplayed: () => Promise.resolve(getState().displayed),
    cancelPending: (id) => updateState(({ pending }) => ({ pending: omitById(pending, id) })),
    cancelDisplayed: (id) =>
      updateState(({ displayed }) => ({ displayed: omitById(displayed, id) })),
    setEventHandler(handler) {
      eventHandler = handler;
      queuedEvents.splice(0).forEach((event) => void handler(event));
    },
    setSettings(changes) {
      setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
      if (changes.areExactAlarmsAllowed === false) cancelAlarms(({ isExact }) => isExact);
    },
    async deliverDueNotifications() {
      const dueNotifications = getState().pending.filter(
        ({ triggerAt }) => triggerAt <= Date.now(),
      );
      await Promise.all(dueNotifications.map(({ id }) => deliverNotification(id)));
    },
    sendResponse(response) {
      setState(({ displayed }) => ({ displayed: omitById(displayed, response.notification.id) }));
      return emitEvent(response);
    },
    forceStop() {
      eventHandler = null;
      cancelAlarms(() => true);
    },
  };
}

function answerPermissionPrompt({
  settings,
  promptResult,
  promptCount,
}: NotificationsState): Partial<NotificationsState> {
  if (settings.permission !== 'requestable') return {};
  return { settings: { ...settings, permission: promptResult }, promptCount: promptCount + 1 };
}

function addPendingNotification(
  { pending, settings, labels }: NotificationsState,
  notification: LocalNotification,
  { triggerAt, isExact }: ScheduleOptions,
): PendingNotification[] {
  const others = omitById(pending, notification.id);
  if (!labels) throw new Error('configure must be called before schedule');
  if (triggerAt <= Date.now()) {
    throw new Error(`triggerAt must be in the future, received ${triggerAt}`);
  }
  if (others.length >= ANDROID_TRIGGER_LIMIT) {
    throw new Error(`At most ${ANDROID_TRIGGER_LIMIT} notifications can be pending`);
  }
  const isArmed = !isExact || settings.areExactAlarmsAllowed;
  return sortBy(
    [...others, { ...notification, triggerAt, isExact, isArmed }],
    (entry) => entry.triggerAt,
  );
}

function omitById<Item extends { id: string }>(items: readonly Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}
