import { canChangeAmount, getMoveRange, type ScheduledDose } from '@halflight/core/schedule';
import { getToday, joinDateTime, type LocalDate } from '@halflight/core/time';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../design';
import { useClock, useFormatters } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { useCurrentScheduleRecordsQuery } from '../schedule/scheduleQueries';
import { openLogForm, openMoveForm } from './doseNavigation';
import { useDoseSkipping } from './useDoseSkipping';

interface DoseActionSheetProps {
  dose: ScheduledDose;
  /** See `openLogForm`. */
  logDate?: LocalDate;
  hasProtocolLink?: boolean;
  onClose: () => void;
}

/** The actions that apply to a dose that is not taken. A dose of a later day cannot be logged. */
export function DoseActionSheet({
  dose,
  logDate,
  hasProtocolLink = false,
  onClose,
}: DoseActionSheetProps): ReactNode {
  const { t } = useTranslation('calendar');
  const { formatDayAndTime } = useFormatters();
  const { getCompound } = useCompounds();
  const { skipDose, unskipDose } = useDoseSkipping();
  const records = useCurrentScheduleRecordsQuery();
  const clock = useClock();
  const dueTime = formatDayAndTime(joinDateTime(dose.date, dose.time));

  const actions = [
    dose.date <= getToday(clock) && {
      label: t('actions.log'),
      icon: Plus,
      onPress: () => openLogForm([dose], logDate),
    },
    getMoveRange(records, dose.id, clock) !== null && {
      label: t('actions.move'),
      icon: CalendarClock,
      onPress: () => openMoveForm(dose),
    },
    canChangeAmount(records, dose.id, clock) && {
      label: t('actions.changeAmount'),
      icon: Pencil,
      onPress: () => router.push({ pathname: '/change-amount', params: { doseId: dose.id } }),
    },
    dose.status === 'skipped'
      ? { label: t('actions.unskip'), icon: Undo2, onPress: () => unskipDose(dose) }
      : { label: t('actions.skip'), icon: SkipForward, onPress: () => skipDose(dose) },
    hasProtocolLink && {
      label: t('actions.openProtocol'),
      icon: Layers,
      onPress: () => router.push(`/protocols/${dose.protocolId}`),
    },
  ];

  return (
    <ActionSheet
      title={getCompound(dose.compoundId).name}
      subtitle={dueTime}
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    />
  );
}
