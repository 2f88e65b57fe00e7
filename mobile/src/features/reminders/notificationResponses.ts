import type { Instant } from '@halflight/core/time';
import type { Database } from '../../db/database';
import { readDeviceValue, storeDeviceValue } from '../../db/deviceValueRepository';
import type { NotificationResponse } from '../../services/notifications';
import { HANDLED_RESPONSE_KEYS, isWithinRetention, SNOOZE_TIMES } from './deviceValues';

const MAX_HANDLED_RESPONSE_COUNT = 20;

/** Calls `handleResponse` unless the system has reported `response` before. */
export function handleResponseOnce(
  database: Database,
  { type, notification }: NotificationResponse,
  handleResponse: () => void,
): void {
  const key = `${type}:${notification.fireAt}:${notification.id}`;
  const handledKeys = readDeviceValue(database, HANDLED_RESPONSE_KEYS);
  if (handledKeys.includes(key)) return;
  handleResponse();
  const latestKeys = [...handledKeys, key].slice(-MAX_HANDLED_RESPONSE_COUNT);
  storeDeviceValue(database, HANDLED_RESPONSE_KEYS, latestKeys);
}

export function storeSnooze(database: Database, notificationId: string, now: Instant): void {
  const recentSnoozes = Object.entries(readDeviceValue(database, SNOOZE_TIMES)).filter(
    ([, snoozedAt]) => isWithinRetention(snoozedAt, now),
  );
  storeDeviceValue(database, SNOOZE_TIMES, {
    ...Object.fromEntries(recentSnoozes),
    [notificationId]: now,
  });
}
