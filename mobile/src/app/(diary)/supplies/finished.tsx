export { FinishedSuppliesScreen as default } from '../../../features/supplies/FinishedSuppliesScreen';
