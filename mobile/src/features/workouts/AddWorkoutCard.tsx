import { sumBy } from '@halflight/core/collections';
import { getWeekRange } from '@halflight/core/time';
import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listWorkoutsInRange } from '../../db/workoutRepository';
import { useDatabaseQuery, useFormatters, useRegionalSettings, useToday } from '../../runtime';
import { AddEntryCard } from '../entries/AddEntryCard';
import { useWorkoutColor } from './useWorkoutColor';

export function AddWorkoutCard(): ReactNode {
  const { t } = useTranslation('workouts');
  const { formatCount } = useFormatters();
  const workoutColor = useWorkoutColor();
  const week = getWeekRange(useToday(), useRegionalSettings().firstWeekday);
  const weekMinutes = useDatabaseQuery({
    queryKey: ['workoutMinutes', week],
    tableNames: ['workout'],
    read: (database) => sumBy(listWorkoutsInRange(database, week), ({ minutes }) => minutes),
  });

  return (
    <AddEntryCard
      title={t('add')}
      description={
        weekMinutes > 0 ? t('thisWeek', { minutes: formatCount(weekMinutes) }) : t('noneThisWeek')
      }
      icon={Dumbbell}
      tone={workoutColor}
      onPress={() => router.push('/workouts/new')}
    />
  );
}
