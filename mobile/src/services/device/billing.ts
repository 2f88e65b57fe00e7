import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { fetchEntitlement, type CreateBilling } from '../billing';

const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

/** Store billing is not connected: no plan is on sale, and the server grants the entitlement. */
export const createDeviceBilling: CreateBilling = (apiClient) => ({
  getPlans: () => Promise.resolve([]),
  purchase: (plan) => Promise.reject(new Error(`Plan "${plan}" is not offered by getPlans()`)),
  restore: () => fetchEntitlement(apiClient),
  getEntitlement: () => fetchEntitlement(apiClient),
  async openStoreSubscriptions() {
    await openURL(STORE_SUBSCRIPTIONS_URL);
  },
});
