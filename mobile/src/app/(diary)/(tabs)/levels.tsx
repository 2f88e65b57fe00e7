export { LevelsScreen as default } from '../../../features/levels/LevelsScreen';
