import type { ReactNode } from 'react';
import { useEditedRecord } from '../entries/useEditedRecord';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { WorkoutFormScreen } from './WorkoutFormScreen';

export function EditWorkoutScreen(): ReactNode {
  const workout = useEditedRecord('workout');
  return workout ? <WorkoutFormScreen workout={workout} /> : <NotFoundScreen />;
}
