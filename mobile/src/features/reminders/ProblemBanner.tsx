import BellOff from 'lucide-react-native/icons/bell-off';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../design';
import { useServices } from '../../runtime';
import { useReminderController } from './ReminderProvider';
import { isBlockingProblem, type ReminderProblem } from './reminderQueries';

export function ProblemBanner({ problem }: { problem: ReminderProblem }): ReactNode {
  const { t } = useTranslation('reminders');
  const { deviceSettings, notifications } = useServices();
  const controller = useReminderController();
  const actions: Record<ReminderProblem, () => Promise<void>> = {
    permissionNeeded: controller.requestPermission,
    permissionDenied: deviceSettings.openAppSettings,
    channelBlocked: notifications.openChannelSettings,
    schedulingFailed: controller.reconcile,
    inexactAlarms: notifications.openAlarmSettings,
  };

  return (
    <Banner
      icon={isBlockingProblem(problem) ? BellOff : ClockAlert}
      title={t(`problems.${problem}.title`)}
      message={t(`problems.${problem}.message`)}
      action={{ label: t(`problems.${problem}.action`), onPress: () => void actions[problem]() }}
    />
  );
}
