import { entitlementSchema, type Entitlement, type PaidPlan } from '@halflight/core/api';
import type * as z from 'zod';

export interface BillingPlan {
  id: PaidPlan;
  /** Charged once per billing period, in the major unit of `currencyCode`. */
  price: number;
  /** ISO 4217. */
  currencyCode: string;
}

type PurchaseResult = { status: 'purchased'; entitlement: Entitlement } | { status: 'cancelled' };

/** Every method rejects when the store or the server fails. */
export interface Billing {
  /** Resolves to an empty list when this build cannot make purchases. */
  getPlans: () => Promise<BillingPlan[]>;
  purchase: (plan: PaidPlan) => Promise<PurchaseResult>;
  /** Resolves with `isPro` false when there is nothing to restore. */
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
  /** Opens the store page on which a subscription is changed or cancelled. */
  openStoreSubscriptions: () => Promise<void>;
}

/** The subset of the authenticated API client that billing calls. */
interface BillingApiClient {
  sendRequest: <ResponseBody>(request: {
    method: 'GET' | 'POST';
    path: string;
    body?: unknown;
    responseSchema: z.ZodType<ResponseBody>;
  }) => Promise<ResponseBody>;
}

export type CreateBilling = (apiClient: BillingApiClient) => Billing;

/** The server is the only source of the entitlement, whichever store sold it. */
export function fetchEntitlement(apiClient: BillingApiClient): Promise<Entitlement> {
  return apiClient.sendRequest({
    method: 'GET',
    path: '/entitlement',
    responseSchema: entitlementSchema,
  });
}
