import type { PaidPlan } from '@halflight/core/api';
import { MS_PER_DAY, type Instant } from '@halflight/core/time';

const BILLING_PERIOD_DAYS: Record<PaidPlan, number> = { monthly: 30, annual: 365 };

export function getBillingPeriodEnd(plan: PaidPlan, startsAt: Instant): Instant {
  return startsAt + BILLING_PERIOD_DAYS[plan] * MS_PER_DAY;
}
