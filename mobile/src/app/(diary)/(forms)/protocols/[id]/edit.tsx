export { EditProtocolScreen as default } from '../../../../../features/protocolEditor/EditProtocolScreen';
