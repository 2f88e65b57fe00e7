export { ProtocolDetailScreen as default } from '../../../features/protocols/ProtocolDetailScreen';
