import { planNotifications, type ReminderContext } from '@halflight/core/reminders';
import { listSupplyNotices } from '@halflight/core/supplies';
import { readDeviceValue } from '../../db/deviceValueRepository';
import { listInventories } from '../../db/inventoryRepository';
import { readCurrentScheduleRecords } from '../../db/scheduleRepository';
import { findSetting } from '../../db/settingRepository';
import type { LocalNotification } from '../../services/notifications';
import { SNOOZE_TIMES } from './deviceValues';
import { createNotificationFormatter, type NotificationEnvironment } from './notificationText';

/** Returns the result of `planNotifications` for the stored diary, with text and routes. */
export function readExpectedNotifications(
  environment: NotificationEnvironment,
  deviceState: Pick<ReminderContext, 'deliveryTimes' | 'pendingIds'>,
): LocalNotification[] {
  const { database, regionalSettings, now } = environment;
  const clock = { now, timeZone: regionalSettings.timeZone };
  const records = readCurrentScheduleRecords(database, clock);
  const context = {
    ...deviceState,
    areDetailsOn: findSetting(database, 'reminderDetailsOn') ?? false,
    isFollowUpOn: findSetting(database, 'reminderFollowUpOn') ?? false,
    supplyNotices: listSupplyNotices(listInventories(database, clock, records)),
    snoozeTimes: readDeviceValue(database, SNOOZE_TIMES),
  };
  const { formatNotification } = createNotificationFormatter(environment);
  return planNotifications(records, context, clock).map(formatNotification);
}
