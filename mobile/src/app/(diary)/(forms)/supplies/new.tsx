export { NewSupplyScreen as default } from '../../../../features/supplies/NewSupplyScreen';
