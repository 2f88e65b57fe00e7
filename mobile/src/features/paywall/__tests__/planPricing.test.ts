import { describe, expect, it } from 'vitest';
import type { BillingPlan } from '../../../services/billing';
import { getSavingRatio } from '../planPricing';

function buildBillingPlan(id: BillingPlan['id'], price: number): BillingPlan {
  return { id, price, currencyCode: 'USD' };
}

describe('getSavingRatio', () => {
  it.each([
    [39.99, 5.99, 0.44],
    [59.99, 9.99, 0.49],
    [59.94, 9.99, 0.5],
    [130, 10, 0],
  ])('of %d a year against %d a month is %d', (annualPrice, monthlyPrice, expectedRatio) => {
    const annualPlan = buildBillingPlan('annual', annualPrice);

    expect(getSavingRatio(annualPlan, [buildBillingPlan('monthly', monthlyPrice)])).toBe(
      expectedRatio,
    );
  });

  it('is 0 without a monthly plan', () => {
    const annualPlan = buildBillingPlan('annual', 39.99);

    expect(getSavingRatio(annualPlan, [annualPlan])).toBe(0);
  });
});
