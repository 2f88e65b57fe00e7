import * as z from 'zod';
import { instantSchema } from '../records';

export const PAID_PLANS = ['monthly', 'annual'] as const;
export type PaidPlan = (typeof PAID_PLANS)[number];

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  plan: z.enum([...PAID_PLANS, 'none']),
  expiresAt: instantSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = { isPro: false, plan: 'none', expiresAt: null };
