export { EditDoseScreen as default } from '../../../../features/doseLog/EditDoseScreen';
