import { indexById } from '@halflight/core/collections';
import type { InstantsByNotificationId } from '@halflight/core/reminders';
import type { Instant } from '@halflight/core/time';
import type { LocalNotification } from '../../services/notifications';
import { isWithinRetention } from './deviceValues';

export interface DeviceSnapshot {
  pendingById: ReadonlyMap<string, LocalNotification>;
  displayedById: ReadonlyMap<string, LocalNotification>;
  now: Instant;
}

export interface NotificationChanges {
  stalePending: LocalNotification[];
  staleDisplayed: LocalNotification[];
  /** Expected in the future, and not pending with the expected time and text. */
  missing: LocalNotification[];
  /** Reminders for the doses that are still open after a stale reminder has been withdrawn. */
  replacements: LocalNotification[];
}

export function diffNotifications(
  expectedNotifications: readonly LocalNotification[],
  { pendingById, displayedById, now }: DeviceSnapshot,
): NotificationChanges {
  const expectedById = indexById(expectedNotifications);

  function isStale({ id, title, body, fireAt }: LocalNotification): boolean {
    const expected = expectedById.get(id);
    if (!expected || expected.title !== title || expected.body !== body) return true;
    // Past times are equivalent, so an inexact alarm that is late stays pending.
    return Math.max(expected.fireAt, now) !== Math.max(fireAt, now);
  }

  /** A zone change can move a pending notification into the past. */
  function isDue({ id, fireAt }: LocalNotification): boolean {
    return Math.min(fireAt, expectedById.get(id)?.fireAt ?? Infinity) <= now;
  }

  function findReplacement(withdrawn: LocalNotification): LocalNotification | undefined {
    return expectedNotifications.findLast(
      ({ fireAt, doseIds }) =>
        fireAt <= now && doseIds.some((id) => withdrawn.doseIds.includes(id)),
    );
  }

  const pending = [...pendingById.values()];
  const displayed = [...displayedById.values()].map((entry) => ({ ...entry, fireAt: now }));
  const existing = [...pending, ...displayed];
  const currentById = indexById(existing.filter((entry) => !isStale(entry)));
  const absent = expectedNotifications.filter(({ id }) => !currentById.has(id));
  const replacements = existing
    .filter((entry) => isDue(entry) && isStale(entry))
    .map(findReplacement);

  return {
    stalePending: pending.filter(isStale),
    staleDisplayed: displayed.filter(isStale),
    missing: absent.filter(({ fireAt }) => fireAt > now),
    replacements: absent.filter((entry) => replacements.includes(entry)),
  };
}

/** iOS reports no delivery in the background, so deliveries are inferred from the device's lists. */
export function inferDeliveryTimes(
  fireTimes: InstantsByNotificationId,
  { pendingById, displayedById, now }: DeviceSnapshot,
): InstantsByNotificationId {
  return Object.fromEntries(
    Object.entries(fireTimes)
      .filter(([id, fireAt]) => displayedById.has(id) || (fireAt <= now && !pendingById.has(id)))
      .map(([id, fireAt]) => [id, Math.min(fireAt, now)]),
  );
}

/** Returns the input of the next `inferDeliveryTimes`. */
export function collectFireTimes(
  expectedNotifications: readonly LocalNotification[],
  deliveryTimes: InstantsByNotificationId,
  { pendingById, now }: DeviceSnapshot,
): InstantsByNotificationId {
  // A recent delivery outlives its notification, because an undo can reopen the dose.
  const recentDeliveries = Object.entries(deliveryTimes).filter(([, deliveredAt]) =>
    isWithinRetention(deliveredAt, now),
  );
  const expectedEntries = expectedNotifications
    .filter(({ id, fireAt }) => fireAt > now || pendingById.has(id) || id in deliveryTimes)
    .map(({ id, fireAt }) => [id, fireAt] as const);
  return Object.fromEntries([...recentDeliveries, ...expectedEntries]);
}
