import { REMINDER_LEAD_MINUTES } from '@halflight/core/records';
import { MS_PER_MINUTE, type Clock } from '@halflight/core/time';
import type { Database } from '../../db/database';
import { readDeviceValue, storeDeviceValue } from '../../db/deviceValueRepository';
import { findScheduledDose } from '../../db/scheduleRepository';
import type { LocalNotification } from '../../services/notifications';
import { FIRE_TIMES } from './deviceValues';

const MAX_LEAD_MS = Math.max(...REMINDER_LEAD_MINUTES) * MS_PER_MINUTE;

/**
 * An Android alarm keeps its instant when the zone changes while the app is closed, so after travel
 * to the west it fires hours early. Without its entry in FIRE_TIMES, the next reconciliation
 * withdraws `notification` and schedules it again.
 */
export function discardPrematureDelivery(
  database: Database,
  notification: LocalNotification,
  clock: Clock,
): void {
  const isPremature = notification.doseIds
    .flatMap((doseId) => findScheduledDose(database, doseId, clock) ?? [])
    .some(({ dueAt }) => dueAt - notification.fireAt > MAX_LEAD_MS);
  if (!isPremature) return;

  const otherEntries = Object.entries(readDeviceValue(database, FIRE_TIMES)).filter(
    ([id]) => id !== notification.id,
  );
  storeDeviceValue(database, FIRE_TIMES, Object.fromEntries(otherEntries));
}
