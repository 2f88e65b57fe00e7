import type { CoachRecord } from '@halflight/core/api';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Scale from 'lucide-react-native/icons/scale';
import Smile from 'lucide-react-native/icons/smile';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../design';
import { useFormatters } from '../../runtime';
import { joinLabels } from '../schedule/useScheduleFormatters';
import { useWorkoutColor } from '../workouts/useWorkoutColor';
import { getWorkoutIcon } from '../workouts/workoutIcons';
import { useRecordLabels } from './useRecordLabels';

const KIND_ICONS = {
  dose: Syringe,
  untakenDose: CalendarX,
  weight: Scale,
  checkIn: Smile,
};

interface CoachRecordRowProps {
  record: CoachRecord;
  onPress?: () => void;
}

export function CoachRecordRow({ record, onPress }: CoachRecordRowProps): ReactNode {
  const { t } = useTranslation('coach');
  const { formatDate } = useFormatters();
  const { name, lines } = useRecordLabels(record);
  const workoutColor = useWorkoutColor();
  return (
    <ListRow
      icon={record.kind === 'workout' ? getWorkoutIcon(record.type) : KIND_ICONS[record.kind]}
      tone={record.kind === 'workout' ? workoutColor : 'accent'}
      title={t('records.title', { name, date: formatDate(record.date) })}
      description={lines.map(joinLabels).filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}
