import {
  canChangeAmount,
  createSkipWrite,
  getMoveRange,
  type ScheduledDose,
  type ScheduleRecords,
} from '@halflight/core/schedule';
import { getToday, joinDateTime } from '@halflight/core/time';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../design';
import { useClock, useFormatters, useSaveRecords } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { joinLabels } from '../schedule/useScheduleFormatters';

interface NextDoseSheetProps {
  records: ScheduleRecords;
  dose: ScheduledDose;
  onClose: () => void;
}

/** The actions that apply to one upcoming dose. */
export function NextDoseSheet({ records, dose, onClose }: NextDoseSheetProps): ReactNode {
  const { t } = useTranslation('protocols');
  const { formatDayAndTime } = useFormatters();
  const { getCompound } = useCompounds();
  const clock = useClock();
  const saveRecords = useSaveRecords();
  const doseId = dose.id;

  const actions = [
    dose.date <= getToday(clock) && {
      label: t('doseActions.log'),
      icon: Plus,
      onPress: () => router.push({ pathname: '/log-dose', params: { doseIds: doseId } }),
    },
    getMoveRange(records, doseId, clock) !== null && {
      label: t('doseActions.move'),
      icon: CalendarClock,
      onPress: () => router.push({ pathname: '/move-dose', params: { doseId } }),
    },
    canChangeAmount(records, doseId, clock) && {
      label: t('doseActions.changeAmount'),
      icon: Pencil,
      onPress: () => router.push({ pathname: '/change-amount', params: { doseId } }),
    },
    {
      label: t('doseActions.skip'),
      icon: SkipForward,
      onPress: () =>
        saveRecords([createSkipWrite(doseId, clock.now)], {
          message: t('doseActions.skipped'),
          isUndoable: true,
        }),
    },
  ];

  return (
    <ActionSheet
      title={joinLabels([
        getCompound(dose.compoundId).name,
        formatDayAndTime(joinDateTime(dose.date, dose.time)),
      ])}
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    />
  );
}
