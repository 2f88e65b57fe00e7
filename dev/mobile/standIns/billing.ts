import {
  fetchEntitlement,
  type BillingPlan,
  type CreateBilling,
} from '@halflight/mobile/src/services/billing';
import * as z from 'zod';

const PLANS: BillingPlan[] = [
  { id: 'annual', price: 39.99, currencyCode: 'USD' },
  { id: 'monthly', price: 5.99, currencyCode: 'USD' },
];

/** "succeed", "cancel" and "fail" are outcomes of a purchase; the others apply to `getPlans`. */
export const BILLING_BEHAVIORS = ['succeed', 'cancel', 'fail', 'noPlans', 'unreachable'] as const;
export type BillingBehavior = (typeof BILLING_BEHAVIORS)[number];

export interface BillingStandIn {
  createBilling: CreateBilling;
  getBehavior: () => BillingBehavior;
  setBehavior: (behavior: BillingBehavior) => void;
  getStoreOpenCount: () => number;
}

/** A store that charges nothing. A purchase is granted by the dev server. */
export function createBillingStandIn(): BillingStandIn {
  let behavior: BillingBehavior = 'succeed';
  let storeOpenCount = 0;

  const createBilling: CreateBilling = (apiClient) => ({
    getPlans: () =>
      behavior === 'unreachable'
        ? Promise.reject(new Error('Billing stand-in behavior is "unreachable"'))
        : Promise.resolve(behavior === 'noPlans' ? [] : PLANS),
    async purchase(plan) {
      if (behavior === 'cancel') return { status: 'cancelled' };
      if (behavior !== 'succeed') throw new Error(`Billing stand-in behavior is "${behavior}"`);
      await apiClient.sendRequest({
        method: 'POST',
        path: '/dev/entitlement',
        body: { plan },
        responseSchema: z.unknown(),
      });
      return { status: 'purchased', entitlement: await fetchEntitlement(apiClient) };
    },
    restore: () => fetchEntitlement(apiClient),
    getEntitlement: () => fetchEntitlement(apiClient),
    openStoreSubscriptions() {
      storeOpenCount += 1;
      return Promise.resolve();
    },
  });

  return {
    createBilling,
    getBehavior: () => behavior,
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },
    getStoreOpenCount: () => storeOpenCount,
  };
}
