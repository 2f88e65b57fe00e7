export { HalfLifeScreen as default } from '../../../features/levels/HalfLifeScreen';
