export { SuppliesScreen as default } from '../../../features/supplies/SuppliesScreen';
