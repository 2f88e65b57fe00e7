import {
  SNOOZE_MINUTES,
  type DoseNotification,
  type NotificationDetail,
  type PlannedNotification,
  type SupplyNotification,
} from '@halflight/core/reminders';
import { getToday, type Instant } from '@halflight/core/time';
import type { i18n } from 'i18next';
import { getCompoundsById } from '../../db/compoundRepository';
import type { Database } from '../../db/database';
import { createFormatters } from '../../i18n/formatters';
import { readLocalePreferences } from '../../runtime/preferences';
import type { RegionalSettings } from '../../services/deviceSettings';
import type { LocalNotification, NotificationLabels } from '../../services/notifications';

export const TEST_NOTIFICATION_ID = 'test';

export interface NotificationEnvironment {
  database: Database;
  i18n: i18n;
  regionalSettings: RegionalSettings;
  now: Instant;
}

type NotificationText = Pick<LocalNotification, 'title' | 'body'>;

type NoticeKey = 'notification.planEnded' | `supplies:notification.${SupplyNotification['kind']}`;

interface NotificationFormatter {
  labels: NotificationLabels;
  formatNotification: (notification: PlannedNotification) => LocalNotification;
  createTestNotification: () => LocalNotification;
}

export function createNotificationFormatter({
  database,
  i18n: i18nInstance,
  regionalSettings,
  now,
}: NotificationEnvironment): NotificationFormatter {
  const preferences = readLocalePreferences(database, regionalSettings);
  const t = i18nInstance.getFixedT(preferences.language, ['reminders', 'compounds', 'supplies']);
  const { formatAmount, formatList, formatTime } = createFormatters(i18nInstance, {
    ...regionalSettings,
    ...preferences,
    today: getToday({ now, timeZone: regionalSettings.timeZone }),
  });
  const compoundsById = getCompoundsById(database);
  const doseTextCache = new Map<string, NotificationText>();

  function formatDetail({ compoundId, quantity }: NotificationDetail): string {
    const compound = compoundsById.get(compoundId)?.name ?? t('compounds:unknown');
    if (!quantity) return compound;
    return t('notification.detail', { compound, amount: formatAmount(quantity) });
  }

  function formatDetails(details: readonly NotificationDetail[]): string | null {
    return details.length > 0 ? formatList(details.map(formatDetail)) : null;
  }

  /** Most of a schedule's notifications have the same text, and i18next is slow without a JIT. */
  function formatDoseText({ kind, dueTime, doseIds, details }: DoseNotification): NotificationText {
    const key = kind === 'followUp' ? 'followUp' : 'due';
    const count = doseIds.length;
    const cacheKey = JSON.stringify([key, dueTime, count, details]);
    const text = doseTextCache.get(cacheKey) ?? {
      title: t(`notification.${key}.title`, { count, time: formatTime(dueTime) }),
      body: formatDetails(details) ?? t(`notification.${key}.body`, { count }),
    };
    doseTextCache.set(cacheKey, text);
    return text;
  }

  function formatNoticeText(
    key: NoticeKey,
    details: readonly NotificationDetail[],
  ): NotificationText {
    const compounds = formatDetails(details);
    const body = compounds ? t(`${key}.detailedBody`, { compounds }) : t(`${key}.body`);
    return { title: t(`${key}.title`), body };
  }

  function formatNotification(notification: PlannedNotification): LocalNotification {
    const { id, fireAt, details } = notification;
    switch (notification.kind) {
      case 'due':
      case 'snooze':
      case 'followUp': {
        const { doseIds } = notification;
        return { id, fireAt, ...formatDoseText(notification), path: '/log-dose', doseIds };
      }
      case 'planEnded': {
        const text = formatNoticeText('notification.planEnded', details);
        const path = `/protocols/${notification.protocolId}`;
        return { id, fireAt, ...text, path, doseIds: [] };
      }
      case 'supplyLow':
      case 'supplyDiscard': {
        const text = formatNoticeText(`supplies:notification.${notification.kind}`, details);
        return { id, fireAt, ...text, path: '/supplies', doseIds: [] };
      }
      case 'limit': {
        const title = t('notification.limit.title');
        return { id, fireAt, title, body: t('notification.limit.body'), path: '/', doseIds: [] };
      }
    }
  }

  return {
    labels: {
      channelName: t('title'),
      logAction: t('notification.logAction'),
      snoozeAction: t('notification.snoozeAction', { minutes: SNOOZE_MINUTES }),
    },
    formatNotification,
    createTestNotification: () => ({
      id: TEST_NOTIFICATION_ID,
      fireAt: now,
      title: t('notification.test.title'),
      body: t('notification.test.body'),
      path: '/reminders',
      doseIds: [],
    }),
  };
}
