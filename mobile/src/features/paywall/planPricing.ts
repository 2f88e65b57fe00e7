import { removeFloatingPointError } from '@halflight/core/units';
import type { BillingPlan } from '../../services/billing';

const MONTHS_PER_YEAR = 12;

export function getMonthlyPrice({ id, price }: BillingPlan): number {
  return id === 'annual' ? price / MONTHS_PER_YEAR : price;
}

/** Returns the saving of `plan` against the monthly plan, rounded down to a whole percent. */
export function getSavingRatio(plan: BillingPlan, plans: readonly BillingPlan[]): number {
  const monthlyPlan = plans.find(({ id }) => id === 'monthly');
  if (!monthlyPlan) return 0;
  const pricePercent = removeFloatingPointError((100 * getMonthlyPrice(plan)) / monthlyPlan.price);
  return Math.max(0, 100 - Math.ceil(pricePercent)) / 100;
}
