export const charts = {
  now: 'Now',
  adjustHint: 'Adjust to hear earlier or later values.',
  laterValue: 'Later value',
  earlierValue: 'Earlier value',
} as const;
