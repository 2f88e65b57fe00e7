export { EditCheckInScreen as default } from '../../../../features/checkIn/EditCheckInScreen';
