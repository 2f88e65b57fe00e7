export { LogDoseScreen as default } from '../../../features/doseLog/LogDoseScreen';
