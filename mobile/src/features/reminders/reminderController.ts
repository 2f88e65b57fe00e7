import { createStore, type StoreApi } from 'zustand/vanilla';
import { writeDeviceValue } from '../../db/deviceValueRepository';
import type { Runtime } from '../../runtime';
import type {
  LocalNotification,
  NotificationEvent,
  NotificationResponse,
  NotificationSettings,
} from '../../services/notifications';
import type { Services } from '../../services/services';
import { coalesceCalls } from '../../sync/coalesceCalls';
import { HAS_REQUESTED_PERMISSION } from './deviceValues';
import { handleResponseOnce, storeSnooze } from './notificationResponses';
import { discardPrematureDelivery } from './prematureDelivery';
import { reconcileNotifications } from './reconcileNotifications';

export interface ReminderState {
  /** Null until the first reconciliation has finished. */
  settings: NotificationSettings | null;
  /** Soonest first. */
  scheduledNotifications: LocalNotification[];
  hasFailed: boolean;
  /** Set from a tap until its route has opened. */
  tappedNotification: LocalNotification | null;
}

/** No function rejects. A failure is reported in `state`. */
export interface ReminderController {
  state: StoreApi<ReminderState>;
  /** Resolves after a reconciliation that started after this call. */
  reconcile: () => Promise<void>;
  requestPermission: () => Promise<void>;
  /** Reconciles now and on every foreground trigger, until the returned function is called. */
  start: (runtime: Runtime) => () => void;
}

/** Registers the handlers that run without a React tree. Call it once per process. */
export function registerReminderController(
  { notifications, backgroundTask, appLifecycle, deviceSettings }: Services,
  loadRuntime: () => Promise<Runtime>,
): ReminderController {
  const state = createStore<ReminderState>(() => ({
    settings: null,
    scheduledNotifications: [],
    hasFailed: false,
    tappedNotification: null,
  }));
  const reconcile = coalesceCalls(() => runReconciliation().catch(reportFailure));
  // Null in a new process, because a force stop cancels alarms that stay listed as pending.
  let previousAlarmKey: string | null = null;

  async function runReconciliation(): Promise<void> {
    const runtime = await loadRuntime();
    const settings = await notifications.getSettings();
    // Android drops exact alarms with their permission, and iOS stores wall-clock times.
    const alarmKey = `${settings.areExactAlarmsAllowed}:${deviceSettings.getRegionalSettings().timeZone}`;
    const scheduledNotifications = await reconcileNotifications(runtime, {
      settings,
      isFullReschedule: alarmKey !== previousAlarmKey,
    });
    previousAlarmKey = alarmKey;
    state.setState({ settings, scheduledNotifications, hasFailed: false });
  }

  function reportFailure(error: unknown): void {
    console.warn('Failed to update reminders', error);
    state.setState({ hasFailed: true });
  }

  async function syncAndReconcile(): Promise<void> {
    const { syncEngine } = await loadRuntime();
    await syncEngine.syncNow();
    await reconcile();
  }

  async function handleResponse(response: NotificationResponse): Promise<void> {
    const { database } = (await loadRuntime()).store;
    handleResponseOnce(database, response, () => {
      if (response.type === 'open') state.setState({ tappedNotification: response.notification });
      else storeSnooze(database, response.notification.id, Date.now());
    });
  }

  async function handleDelivery(notification: LocalNotification): Promise<void> {
    const { database } = (await loadRuntime()).store;
    const { timeZone } = deviceSettings.getRegionalSettings();
    discardPrematureDelivery(database, notification, { now: Date.now(), timeZone });
    await reconcile();
    // Withdraws the delivered reminder if another device has logged its dose.
    await syncAndReconcile();
  }

  async function handleEvent(event: NotificationEvent): Promise<void> {
    if (event.type === 'delivered') return handleDelivery(event.notification);
    if (event.type !== 'settingsChanged') await handleResponse(event);
    await reconcile();
  }

  async function requestPermission(): Promise<void> {
    await notifications.requestPermission();
    await reconcile();
    writeDeviceValue((await loadRuntime()).store, HAS_REQUESTED_PERMISSION, true);
  }

  function start({ store, session, syncEngine }: Runtime): () => void {
    const requestReconciliation = (): void => void reconcile();
    const unsubscribeFunctions = [
      deviceSettings.subscribe(requestReconciliation),
      appLifecycle.subscribe((lifecycleState) => {
        if (lifecycleState === 'active') requestReconciliation();
      }),
      store.subscribe(({ tableNames }) => {
        if (tableNames.some((name) => name !== 'outbox')) requestReconciliation();
      }),
      syncEngine.state.subscribe(({ hasCompletedFirstPull }, previous) => {
        if (hasCompletedFirstPull !== previous.hasCompletedFirstPull) requestReconciliation();
      }),
      session.state.subscribe(({ status }) => {
        if (status === 'signedOut') state.setState({ tappedNotification: null });
      }),
    ];
    requestReconciliation();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  notifications.setEventHandler((event) => handleEvent(event).catch(reportFailure));
  backgroundTask
    .register(() => syncAndReconcile().catch(reportFailure))
    .catch((error: unknown) => console.warn('Failed to register the background task', error));

  return {
    state,
    reconcile,
    start,
    requestPermission: () => requestPermission().catch(reportFailure),
  };
}
