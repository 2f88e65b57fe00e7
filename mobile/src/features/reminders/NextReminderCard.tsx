import { convertToLocalDateTime } from '@halflight/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Text, useToast } from '../../design';
import { useFormatters, useRegionalSettings, useRuntime } from '../../runtime';
import { NotificationPreview } from './NotificationPreview';
import { displayTestNotification } from './reconcileNotifications';
import { useReminderState } from './ReminderProvider';

/** Shows what the device has scheduled, not what the diary implies. */
export function NextReminderCard(): ReactNode {
  const { t } = useTranslation('reminders');
  const runtime = useRuntime();
  const { formatDayAndTime } = useFormatters();
  const { timeZone } = useRegionalSettings();
  const showToast = useToast();
  const notification = useReminderState(({ scheduledNotifications }) =>
    scheduledNotifications.find(({ doseIds }) => doseIds.length > 0),
  );

  function sendTestNotification(): void {
    displayTestNotification(runtime).then(
      () => showToast({ message: t('test.sent') }),
      () => showToast({ message: t('test.failed') }),
    );
  }

  return (
    <Card>
      <Column accessible>
        <Text variant="caption" color="secondary">
          {t('next.label')}
        </Text>
        <Text variant={notification ? 'title' : 'heading'}>
          {notification
            ? formatDayAndTime(convertToLocalDateTime(notification.fireAt, timeZone))
            : t('next.none')}
        </Text>
      </Column>
      {notification && <NotificationPreview title={notification.title} body={notification.body} />}
      <Button label={t('test.send')} variant="tinted" size="small" onPress={sendTestNotification} />
    </Card>
  );
}
