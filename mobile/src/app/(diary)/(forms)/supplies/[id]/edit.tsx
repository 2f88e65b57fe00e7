export { EditSupplyScreen as default } from '../../../../../features/supplies/EditSupplyScreen';
