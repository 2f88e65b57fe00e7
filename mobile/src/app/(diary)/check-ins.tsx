export { CheckInListScreen as default } from '../../features/checkIn/CheckInListScreen';
