import { sortBy } from '../collections';
import { buildSchedules, listUpcomingDoses, type ScheduleRecords } from '../schedule';
import type { Clock } from '../time';
import { listDoseNotifications } from './doseNotifications';
import { listPlanEndedNotices } from './notices';
import { listSupplyNotifications } from './supplyNotifications';
import type { PlannedNotification, ReminderContext } from './types';

/** Notifee's limit on Android. iOS allows 64. */
const MAX_PENDING_COUNT = 50;

/**
 * Returns every notification that may exist on a device, ordered by `fireAt`. Those after
 * `clock.now` must be pending. Earlier ones may remain on the device, but must not be created.
 */
export function planNotifications(
  records: ScheduleRecords,
  context: ReminderContext,
  clock: Clock,
): PlannedNotification[] {
  const schedules = buildSchedules(records).filter(
    ({ status, protocolCompound }) => status === 'active' && protocolCompound.reminderOn,
  );
  const openDoses = schedules.flatMap((schedule) =>
    listUpcomingDoses(records, schedule, MAX_PENDING_COUNT + 1, clock),
  );
  const notices = listPlanEndedNotices(schedules, clock.timeZone);
  const notifications = [
    ...listDoseNotifications(openDoses, records.protocolCompound, context, clock.now),
    ...listSupplyNotifications(context, clock),
    // A delivered notice keeps its time in the past, so each id is sent once.
    ...notices.map((notice) => ({
      ...notice,
      fireAt: context.deliveryTimes[notice.id] ?? notice.fireAt,
    })),
  ];
  return applyPendingLimit(
    sortBy(notifications, ({ fireAt }) => fireAt),
    ({ id, fireAt }) => fireAt > clock.now || context.pendingIds.has(id),
  ).map((notification) => (context.areDetailsOn ? notification : { ...notification, details: [] }));
}

/** The limit notice takes the time of the first notification that does not fit. */
function applyPendingLimit(
  sortedNotifications: PlannedNotification[],
  isPending: (notification: PlannedNotification) => boolean,
): PlannedNotification[] {
  const pendingNotifications = sortedNotifications.filter(isPending);
  const firstOmitted = pendingNotifications[MAX_PENDING_COUNT - 1];
  if (!firstOmitted || pendingNotifications.length === MAX_PENDING_COUNT) {
    return sortedNotifications;
  }
  return [
    ...sortedNotifications.slice(0, sortedNotifications.indexOf(firstOmitted)),
    { id: 'limit', kind: 'limit', fireAt: firstOmitted.fireAt, details: [] },
  ];
}
