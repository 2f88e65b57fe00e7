import type { CoachRecord, CoachRecordKind } from '@halflight/core/api';
import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Scale from 'lucide-react-native/icons/scale';
import Smile from 'lucide-react-native/icons/smile';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../design';
import { useFormatters } from '../../runtime';
import { joinLabels } from '../schedule/useScheduleFormatters';
import { useRecordLabels } from './useRecordLabels';

const KIND_ICONS: Record<CoachRecordKind, LucideIcon> = {
  dose: Syringe,
  untakenDose: CalendarX,
  weight: Scale,
  checkIn: Smile,
  workout: Dumbbell,
};

interface CoachRecordRowProps {
  record: CoachRecord;
  onPress?: () => void;
}

export function CoachRecordRow({ record, onPress }: CoachRecordRowProps): ReactNode {
  const { t } = useTranslation('coach');
  const { formatDate } = useFormatters();
  const { name, details } = useRecordLabels(record);
  return (
    <ListRow
      icon={KIND_ICONS[record.kind]}
      tone={record.kind === 'untakenDose' ? 'neutral' : 'accent'}
      title={t('records.title', { name, date: formatDate(record.date) })}
      description={joinLabels(details)}
      onPress={onPress}
    />
  );
}
