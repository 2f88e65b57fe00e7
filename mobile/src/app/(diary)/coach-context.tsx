export { CoachContextScreen as default } from '../../features/coach/CoachContextScreen';
