import { convertToLocalDateTime } from '@halflight/core/time';
import {
  Button,
  Column,
  DividedList,
  EqualColumns,
  ListRow,
  Text,
  Touchable,
} from '@halflight/mobile/src/design';
import { NotificationPreview } from '@halflight/mobile/src/features/reminders/NotificationPreview';
import { useFormatters, useRegionalSettings } from '@halflight/mobile/src/runtime';
import type { LocalNotification } from '@halflight/mobile/src/services/notifications';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { DeviceStandIns } from '../standIns/deviceStandIns';

interface NotificationSectionProps {
  standIns: DeviceStandIns;
  onClose: () => void;
}

export function NotificationSection({
  standIns: { notifications },
  onClose,
}: NotificationSectionProps): ReactNode {
  const { pending, displayed, labels } = useStore(notifications.state);
  const { formatDayAndTime } = useFormatters();
  const { timeZone } = useRegionalSettings();

  function openNotification(notification: LocalNotification): void {
    onClose();
    void notifications.sendResponse({ type: 'open', notification });
  }

  return (
    <>
      <Text role="heading" variant="cardTitle">{`Displayed (${displayed.length})`}</Text>
      {displayed.map((notification) => (
        <Column key={notification.id} gap="sm">
          <Touchable
            aria-label={`Tap ${notification.title}`}
            onPress={() => openNotification(notification)}
          >
            <NotificationPreview title={notification.title} body={notification.body} />
          </Touchable>
          {labels && notification.doseIds.length > 0 && (
            <EqualColumns>
              <Button
                label={labels.logAction}
                variant="tinted"
                size="small"
                onPress={() => openNotification(notification)}
              />
              <Button
                label={labels.snoozeAction}
                variant="tinted"
                size="small"
                onPress={() => void notifications.sendResponse({ type: 'snooze', notification })}
              />
            </EqualColumns>
          )}
        </Column>
      ))}
      <Text role="heading" variant="cardTitle">{`Pending (${pending.length})`}</Text>
      <DividedList>
        {pending.map(({ id, title, triggerAt, isExact }) => (
          <ListRow
            key={id}
            title={formatDayAndTime(convertToLocalDateTime(triggerAt, timeZone))}
            description={isExact ? title : `${title} (inexact)`}
            trailing={
              <Button
                label="Deliver"
                variant="tinted"
                size="small"
                onPress={() => void notifications.deliverNotification(id)}
              />
            }
          />
        ))}
      </DividedList>
    </>
  );
}
