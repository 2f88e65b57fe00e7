export { HeightAndGoalScreen as default } from '../../../features/insights/HeightAndGoalScreen';
