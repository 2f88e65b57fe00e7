export const workouts = {
  types: {
    strength: 'Strength',
    walk: 'Walk',
    run: 'Run',
    cycling: 'Cycling',
    swim: 'Swim',
    yoga: 'Yoga',
  },
} as const;
