export { WorkoutFormScreen as default } from '../../../../features/workouts/WorkoutFormScreen';
