import type { Workout } from '@halflight/core/records';
import { convertToLocalDateTimeAtOffset } from '@halflight/core/time';
import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listWorkouts } from '../../db/workoutRepository';
import { ListRow, StatusCard, useIsNarrowLayout } from '../../design';
import { joinLabels } from '../../i18n/labels';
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
  const workoutColor = useWorkoutColor();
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
          tone={workoutColor}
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
  const isNarrowLayout = useIsNarrowLayout();
  const dayAndTime = formatDayAndTime(convertToLocalDateTimeAtOffset(loggedAt, utcOffsetMinutes));
  const duration = t('duration', { minutes });
  const figures = sets === null ? [duration] : [duration, t('setCount', { count: sets })];

  return (
    <ListRow
      icon={getWorkoutIcon(type)}
      tone={workoutColor}
      title={getWorkoutTypeLabel(type)}
      description={isNarrowLayout ? `${dayAndTime}\n${joinLabels(figures)}` : dayAndTime}
      value={isNarrowLayout ? undefined : figures.join('\n')}
      onPress={() => router.push(`/workouts/${id}`)}
    />
  );
}
