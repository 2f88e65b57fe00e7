export const charts = {
  now: 'Now',
  adjustHint: 'Adjust to hear earlier or later values.',
} as const;
