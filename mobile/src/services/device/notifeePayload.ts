import { AndroidStyle, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import * as z from 'zod';
import appConfig from '../../../app.json';
import type { LocalNotification, NotificationLabels } from '../notifications';

export const CHANNEL_ID = 'reminders';
export const DOSE_CATEGORY_ID = 'dose';
export const LOG_ACTION_ID = 'log';
export const SNOOZE_ACTION_ID = 'snooze';

/** Created by plugins/withNotificationIcon.cjs. */
const SMALL_ICON_NAME = 'notification_icon';

/** The defaults apply to a notification that the system created, such as a group summary. */
const dataSchema = z.object({
  title: z.string().catch(''),
  body: z.string().catch(''),
  fireAt: z.coerce.number().catch(0),
  path: z.string().catch('/'),
  doseIds: z
    .string()
    .min(1)
    .transform((text) => text.split(','))
    .catch([]),
});

export function convertToNotifee(
  { id, title, body, fireAt, path, doseIds }: LocalNotification,
  labels: NotificationLabels,
): Notification {
  const hasActions = doseIds.length > 0;
  const actions = [
    { title: labels.logAction, pressAction: { id: LOG_ACTION_ID, launchActivity: 'default' } },
    { title: labels.snoozeAction, pressAction: { id: SNOOZE_ACTION_ID } },
  ];
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { title, body, fireAt: String(fireAt), path, doseIds: doseIds.join(',') },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: SMALL_ICON_NAME,
      color: appConfig.expo.android.adaptiveIcon.backgroundColor,
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      showTimestamp: true,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
      ...(hasActions && { actions }),
    },
    ios: { sound: 'default', ...(hasActions && { categoryId: DOSE_CATEGORY_ID }) },
  };
}

export function convertFromNotifee({ id = '', data = {} }: Notification): LocalNotification {
  return { id, ...dataSchema.parse(data) };
}

/** Android parses the title and the body as HTML. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}
