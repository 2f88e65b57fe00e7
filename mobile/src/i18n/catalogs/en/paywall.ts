export const paywall = {
  title: 'Halflight Pro',
  subtitle: 'See what changed at each stage.',
  benefits: {
    stages: { title: 'Insights by stage', description: 'Weight and training, stage by stage' },
    summaries: { title: 'Adherence and summaries', description: 'Each week on one card' },
    coach: { title: 'AI Coach', description: 'Answers that cite your own records' },
  },
  plans: {
    label: 'Plan',
    saving: 'Save {{percent}}',
    annual: {
      name: 'Annual',
      description: '{{monthlyPrice}} a month, billed yearly',
      subscribe: 'Subscribe for {{price}} a year',
    },
    monthly: {
      name: 'Monthly',
      description: 'Billed every month',
      subscribe: 'Subscribe for {{price}} a month',
    },
  },
  freeFeatures: 'Logging, reminders, levels and export stay free.',
  renewal: 'Renews until you cancel in the store.',
  restore: 'Restore purchases',
  terms: 'Terms',
  privacy: 'Privacy',
  activated: 'Halflight Pro is active',
  checking: 'Checking your subscription',
  loadingPlans: 'Loading plans',
  offline: {
    title: 'Needs connection',
    message: 'Pro features need the internet. Your diary and reminders keep working without it.',
  },
  plansFailed: { title: 'Plans could not be loaded', message: 'The store did not respond.' },
  noPlans: {
    title: 'Purchases are not available in this build',
    message: 'If your account already has Pro, you can restore it.',
  },
  expired: {
    title: 'Your subscription ended on {{date}}',
    message: 'Everything you recorded is still here.',
  },
  notices: {
    cancelled: { title: 'Purchase cancelled', message: 'You were not charged.' },
    purchaseFailed: {
      title: 'The purchase did not go through',
      message: 'Please try again. If you were charged, choose Restore purchases.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'This account has no active subscription.',
    },
    restoreFailed: {
      title: 'Purchases could not be restored',
      message: 'Check your connection and try again.',
    },
  },
  manage: {
    title: 'Manage subscription',
    plans: { annual: 'Annual plan', monthly: 'Monthly plan', none: 'Free plan' },
    activeUntil: 'The current period ends on {{date}}.',
    included: 'Included in Pro',
    seePlans: 'See Pro plans',
    openStore: 'Change or cancel in the store',
    storeFailed: 'The store could not be opened. Look for Subscriptions in its app.',
    storeNote: 'Deleting the app or your account does not cancel a subscription.',
  },
} as const;
