import type { CoachRecord } from '@halflight/core/api';
import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Scale from 'lucide-react-native/icons/scale';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, type ColorPair } from '../../design';
import { joinLabels } from '../../i18n/labels';
import { useFormatters } from '../../runtime';
import { getMoodIcon } from '../checkIn/ratings';
import { useCompounds } from '../compounds/useCompounds';
import { useWorkoutColor } from '../workouts/useWorkoutColor';
import { getWorkoutIcon } from '../workouts/workoutIcons';
import { useRecordLabels } from './useRecordLabels';

interface CoachRecordRowProps {
  record: CoachRecord;
  hasIcon?: boolean;
  onPress?: () => void;
}

export function CoachRecordRow({
  record,
  hasIcon = true,
  onPress,
}: CoachRecordRowProps): ReactNode {
  const { t } = useTranslation('coach');
  const { formatDate } = useFormatters();
  const { name, lines } = useRecordLabels(record);
  const { icon, tone } = useRecordIcon(record);
  return (
    <ListRow
      icon={hasIcon ? icon : undefined}
      tone={tone}
      title={t('records.title', { name, date: formatDate(record.date) })}
      description={lines.map(joinLabels).filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}

/** Returns the icon and color that `record` has in its own list. */
function useRecordIcon(record: CoachRecord): { icon: LucideIcon; tone?: ColorPair } {
  const { usedCompoundIds, getCompound, getCompoundColor } = useCompounds();
  const workoutColor = useWorkoutColor();

  /** A CoachRecord has the name of its compound, but not the id. */
  function findCompoundColor(name: string): ColorPair | undefined {
    const compoundId = usedCompoundIds.find((id) => getCompound(id).name === name);
    return compoundId === undefined ? undefined : getCompoundColor(compoundId);
  }

  switch (record.kind) {
    case 'dose':
      return { icon: Syringe, tone: findCompoundColor(record.compound) };
    case 'untakenDose':
      return { icon: CalendarX, tone: findCompoundColor(record.compound) };
    case 'weight':
      return { icon: Scale };
    case 'checkIn':
      return { icon: getMoodIcon(record.mood) };
    case 'workout':
      return { icon: getWorkoutIcon(record.type), tone: workoutColor };
  }
}
