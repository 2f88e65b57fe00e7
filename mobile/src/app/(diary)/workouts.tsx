export { WorkoutListScreen as default } from '../../features/workouts/WorkoutListScreen';
