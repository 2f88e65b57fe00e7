import type { InstantsByNotificationId } from '@halflight/core/reminders';
import { MS_PER_DAY, type Instant } from '@halflight/core/time';
import * as z from 'zod';
import type { DeviceValue } from '../../db/deviceValueRepository';

/** Longer than a dose can stay open after its reminder, in any time zone. */
const HISTORY_RETENTION_MS = 3 * MS_PER_DAY;

const instantsSchema = z.record(z.string(), z.number());

export const DEVICE_REMINDERS_ON: DeviceValue<boolean> = {
  key: 'deviceRemindersOn',
  schema: z.boolean(),
  defaultValue: true,
};

/** Android does not report whether the user has already answered the permission prompt. */
export const HAS_REQUESTED_PERMISSION: DeviceValue<boolean> = {
  key: 'hasRequestedNotificationPermission',
  schema: z.boolean(),
  defaultValue: false,
};

/** Of pending and delivered notifications. The system keeps no record of a dismissed one. */
export const FIRE_TIMES: DeviceValue<InstantsByNotificationId> = {
  key: 'notificationFireTimes',
  schema: instantsSchema,
  defaultValue: {},
};

export const SNOOZE_TIMES: DeviceValue<InstantsByNotificationId> = {
  key: 'notificationSnoozeTimes',
  schema: instantsSchema,
  defaultValue: {},
};

/** Stored, because Android can report the tap that launched the app again at a later launch. */
export const HANDLED_RESPONSE_KEYS: DeviceValue<string[]> = {
  key: 'handledNotificationResponses',
  schema: z.array(z.string()),
  defaultValue: [],
};

export function isWithinRetention(instant: Instant, now: Instant): boolean {
  return now - instant < HISTORY_RETENTION_MS;
}
