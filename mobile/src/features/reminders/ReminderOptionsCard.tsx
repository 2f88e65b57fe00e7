import { createSettingWrite } from '@halflight/core/records';
import { FOLLOW_UP_HOURS } from '@halflight/core/reminders';
import Eye from 'lucide-react-native/icons/eye';
import Repeat from 'lucide-react-native/icons/repeat';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, SwitchRow } from '../../design';
import {
  useDeviceValueQuery,
  useFormatters,
  useSaveDeviceValue,
  useSaveRecords,
  useSettingQuery,
} from '../../runtime';
import { DEVICE_REMINDERS_ON } from './deviceValues';

export function ReminderOptionsCard(): ReactNode {
  const { t } = useTranslation('reminders');
  const { formatDuration } = useFormatters();
  const isDeviceOn = useDeviceValueQuery(DEVICE_REMINDERS_ON);
  const isFollowUpOn = useSettingQuery('reminderFollowUpOn') ?? false;
  const areDetailsOn = useSettingQuery('reminderDetailsOn') ?? false;
  const saveDeviceValue = useSaveDeviceValue();
  const saveRecords = useSaveRecords();

  return (
    <ListCard>
      <SwitchRow
        icon={Smartphone}
        title={t('options.device.title')}
        description={t('options.device.description')}
        value={isDeviceOn}
        onChange={(value) => saveDeviceValue(DEVICE_REMINDERS_ON, value)}
      />
      <SwitchRow
        icon={Repeat}
        title={t('options.followUp.title')}
        description={t('options.followUp.description', {
          duration: formatDuration(FOLLOW_UP_HOURS, 'hours'),
        })}
        value={isFollowUpOn}
        onChange={(value) => saveRecords([createSettingWrite('reminderFollowUpOn', value)])}
      />
      <SwitchRow
        icon={Eye}
        title={t('options.details.title')}
        description={t('options.details.description')}
        value={areDetailsOn}
        onChange={(value) => saveRecords([createSettingWrite('reminderDetailsOn', value)])}
      />
    </ListCard>
  );
}
