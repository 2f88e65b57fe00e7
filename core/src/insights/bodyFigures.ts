const CM_PER_METER = 100;

interface GoalWeights {
  startKg: number;
  currentKg: number;
  goalKg: number;
}

interface GoalProgress {
  /** The part of the distance from start to goal that is covered, from 0 to 1. */
  ratio: number;
  /** Never negative; 0 once the goal is reached or passed. */
  remainingKg: number;
}

export function calculateBmi(weightKg: number, heightCm: number): number {
  return weightKg / (heightCm / CM_PER_METER) ** 2;
}

/** The goal can be below, above or equal to the start weight. */
export function calculateGoalProgress({ startKg, currentKg, goalKg }: GoalWeights): GoalProgress {
  const remainingKg = Math.abs(goalKg - currentKg);
  const isPassed = (goalKg - startKg) * (goalKg - currentKg) < 0;
  if (isPassed || remainingKg === 0) return { ratio: 1, remainingKg: 0 };
  return { ratio: Math.max(0, 1 - remainingKg / Math.abs(goalKg - startKg)), remainingKg };
}
