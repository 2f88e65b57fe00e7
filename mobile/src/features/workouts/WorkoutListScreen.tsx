import type { Workout } from '@halflight/core/records';
import { convertToLocalDateTimeAtOffset } from '@halflight/core/time';
import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listWorkouts } from '../../db/workoutRepository';
import { ListRow, StatusCard } from '../../design';
import { useDatabaseQuery, useFormatters } from '../../runtime';
import { EntryListScreen } from '../entries/EntryListScreen';
import { useWorkoutColor } from './useWorkoutColor';
import { useWorkoutTypeLabel } from './useWorkoutTypeLabel';
import { getWorkoutIcon } from './workoutIcons';

export function WorkoutListScreen(): ReactNode {
  const { t } = useTranslation('workouts');
  const workouts = useDatabaseQuery({
    queryKey: ['workouts'],
    tableNames: ['workout'],
    read: listWorkouts,
  });
  const addAction = { label: t('add'), onPress: (): void => router.push('/workouts/new') };

  return (
    <EntryListScreen
      title={t('title')}
      entries={workouts}
      renderRow={(workout) => <WorkoutRow workout={workout} />}
      addAction={addAction}
      emptyState={
        <StatusCard
          icon={Dumbbell}
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={addAction}
        />
      }
    />
  );
}

function WorkoutRow({ workout }: { workout: Workout }): ReactNode {
  const { id, type, minutes, sets, loggedAt, utcOffsetMinutes } = workout;
  const { t } = useTranslation('workouts');
  const { formatDayAndTime } = useFormatters();
  const getWorkoutTypeLabel = useWorkoutTypeLabel();
  const workoutColor = useWorkoutColor();
  const duration = t('duration', { minutes });

  return (
    <ListRow
      icon={getWorkoutIcon(type)}
      tone={workoutColor}
      title={getWorkoutTypeLabel(type)}
      description={formatDayAndTime(convertToLocalDateTimeAtOffset(loggedAt, utcOffsetMinutes))}
      value={sets === null ? duration : `${duration}\n${t('setCount', { count: sets })}`}
      onPress={() => router.push(`/workouts/${id}`)}
    />
  );
}
