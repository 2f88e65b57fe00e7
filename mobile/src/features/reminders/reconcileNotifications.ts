import { indexById } from '@halflight/core/collections';
import { MS_PER_SECOND } from '@halflight/core/time';
import { shallow } from 'zustand/vanilla/shallow';
import { readDeviceValue, storeDeviceValue } from '../../db/deviceValueRepository';
import type { Runtime } from '../../runtime';
import type { LocalNotification, NotificationSettings } from '../../services/notifications';
import { DEVICE_REMINDERS_ON, FIRE_TIMES } from './deviceValues';
import { readExpectedNotifications } from './expectedNotifications';
import {
  collectFireTimes,
  diffNotifications,
  inferDeliveryTimes,
  type NotificationChanges,
} from './notificationChanges';
import {
  createNotificationFormatter,
  TEST_NOTIFICATION_ID,
  type NotificationEnvironment,
} from './notificationText';

/** A trigger time must still be in the future when the system receives it. */
const MIN_TRIGGER_DELAY_MS = 5 * MS_PER_SECOND;

interface ReconcileOptions {
  settings: NotificationSettings;
  /** Also schedules the notifications that the device already lists as pending. */
  isFullReschedule: boolean;
}

/** Makes the device's notifications match the diary, and returns the future ones, soonest first. */
export async function reconcileNotifications(
  runtime: Runtime,
  { settings, isFullReschedule }: ReconcileOptions,
): Promise<LocalNotification[]> {
  const { notifications } = runtime.services;
  // In this order, a notification that fires between the two calls is in both lists, not in neither.
  const pendingById = indexById(await notifications.listPending());
  const displayedById = indexById(await notifications.listDisplayed());

  const environment = readNotificationEnvironment(runtime);
  const { database, now } = environment;
  const isSignedOut = runtime.session.state.getState().status === 'signedOut';
  if (!isSignedOut) displayedById.delete(TEST_NOTIFICATION_ID);
  const snapshot = { pendingById, displayedById, now };

  const previousFireTimes = readDeviceValue(database, FIRE_TIMES);
  const deliveryTimes = inferDeliveryTimes(previousFireTimes, snapshot);
  const pendingIds = new Set(pendingById.keys());
  const expectedNotifications = canNotify(runtime, settings)
    ? readExpectedNotifications(environment, { deliveryTimes, pendingIds })
    : [];
  const futureNotifications = expectedNotifications.filter(({ fireAt }) => fireAt > now);
  const changes = diffNotifications(expectedNotifications, snapshot);
  const fireTimes = collectFireTimes(expectedNotifications, deliveryTimes, snapshot);

  try {
    // Precedes the next await, during which a sign-out could erase the database.
    if (!shallow(fireTimes, previousFireTimes)) storeDeviceValue(database, FIRE_TIMES, fireTimes);
  } finally {
    // Runs when storage is full too.
    const missing = isFullReschedule ? futureNotifications : changes.missing;
    await applyChanges(runtime, { ...changes, missing }, settings);
  }
  return futureNotifications;
}

export async function displayTestNotification(runtime: Runtime): Promise<void> {
  const { notifications } = runtime.services;
  const formatter = createNotificationFormatter(readNotificationEnvironment(runtime));
  await notifications.configure(formatter.labels);
  await notifications.display(formatter.createTestNotification(), formatter.labels);
}

function canNotify({ store, syncEngine }: Runtime, { permission }: NotificationSettings): boolean {
  return (
    permission === 'granted' &&
    readDeviceValue(store.database, DEVICE_REMINDERS_ON) &&
    // A partial diary can have a schedule without its pause or its latest log.
    syncEngine.state.getState().hasCompletedFirstPull
  );
}

async function applyChanges(
  runtime: Runtime,
  { stalePending, staleDisplayed, missing, replacements }: NotificationChanges,
  { areExactAlarmsAllowed }: NotificationSettings,
): Promise<void> {
  const { notifications, appLifecycle } = runtime.services;
  // Cancelling first keeps the pending count within the limit.
  await waitForAll([
    ...stalePending.map(({ id }) => notifications.cancelPending(id)),
    ...staleDisplayed.map(({ id }) => notifications.cancelDisplayed(id)),
  ]);

  // In the foreground, a replacement would read as a reminder of the dose that was just logged.
  const displayedReplacements = appLifecycle.getState() === 'background' ? replacements : [];
  if (missing.length === 0 && displayedReplacements.length === 0) return;

  const { labels } = createNotificationFormatter(readNotificationEnvironment(runtime));
  await notifications.configure(labels);
  await waitForAll([
    ...displayedReplacements.map((notification) => notifications.display(notification, labels)),
    ...missing.map((notification) =>
      notifications.schedule(notification, {
        triggerAt: Math.max(notification.fireAt, Date.now() + MIN_TRIGGER_DELAY_MS),
        isExact: areExactAlarmsAllowed,
        labels,
      }),
    ),
  ]);
}

/** Rejects only after every call has settled, so that none overlaps the next reconciliation. */
async function waitForAll(calls: readonly Promise<void>[]): Promise<void> {
  await Promise.allSettled(calls);
  await Promise.all(calls);
}

function readNotificationEnvironment({ store, i18n, services }: Runtime): NotificationEnvironment {
  const regionalSettings = services.deviceSettings.getRegionalSettings();
  return { database: store.database, i18n, regionalSettings, now: Date.now() };
}
