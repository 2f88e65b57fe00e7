export { ChangeAmountScreen as default } from '../../../features/protocols/ChangeAmountScreen';
