import type { PaidPlan } from '@halflight/core/api';

export interface TestAccount {
  /** The `sub` claim of the account's ID tokens. */
  subject: string;
  name: string;
  description: string;
  hasSampleData: boolean;
  plan: PaidPlan | null;
}

/** The app's account picker imports this module, so it must not import Node modules. */
export const TEST_ACCOUNTS: readonly TestAccount[] = [
  {
    subject: 'empty',
    name: 'Empty account',
    description: 'No data',
    hasSampleData: false,
    plan: null,
  },
  {
    subject: 'sample',
    name: 'Sample account',
    description: 'Five months of data',
    hasSampleData: true,
    plan: null,
  },
  {
    subject: 'pro',
    name: 'Pro account',
    description: 'Five months of data and an annual plan',
    hasSampleData: true,
    plan: 'annual',
  },
];
