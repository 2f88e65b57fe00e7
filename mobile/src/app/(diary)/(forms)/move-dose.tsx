export { MoveDoseScreen as default } from '../../../features/protocols/MoveDoseScreen';
