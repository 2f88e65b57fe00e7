import { planNotifications, type ReminderContext } from '@halflight/core/reminders';
import { readDeviceValue } from '../../db/deviceValueRepository';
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
  const context = {
    ...deviceState,
    areDetailsOn: findSetting(database, 'reminderDetailsOn') ?? false,
    isFollowUpOn: findSetting(database, 'reminderFollowUpOn') ?? false,
    snoozeTimes: readDeviceValue(database, SNOOZE_TIMES),
  };
  const { formatNotification } = createNotificationFormatter(environment);
  const records = readCurrentScheduleRecords(database, clock);
  return planNotifications(records, context, clock).map(formatNotification);
}
