export { SiteMapScreen as default } from '../../features/sites/SiteMapScreen';
