export { SubscriptionScreen as default } from '../../features/paywall/SubscriptionScreen';
