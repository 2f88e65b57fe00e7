export { NewProtocolScreen as default } from '../../../../features/protocolEditor/NewProtocolScreen';
