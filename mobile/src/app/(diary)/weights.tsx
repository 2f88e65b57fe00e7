export { WeightListScreen as default } from '../../features/weight/WeightListScreen';
