export { SupplyDetailScreen as default } from '../../../features/supplies/SupplyDetailScreen';
