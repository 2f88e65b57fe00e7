export { WeightFormScreen as default } from '../../../../features/weight/WeightFormScreen';
