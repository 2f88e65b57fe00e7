export { LevelMethodScreen as default } from '../../features/levels/LevelMethodScreen';
