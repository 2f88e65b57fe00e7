import type { CheckIn, DoseLog, WeightEntry, Workout } from '../records';
import type { ScheduledDose } from '../schedule';
import type { DateRange } from '../time';
import { calculateAdherence, type Adherence } from './adherence';
import { calculateCheckInFigures, type CheckInFigures } from './checkInFigures';
import type { RangeLookup } from './rangeLookup';
import { calculateAverage, type Average } from './statistics';
import { calculateWorkoutFigures, type WorkoutFigures } from './workoutFigures';

export interface RecordLookups {
  listDoses: RangeLookup<ScheduledDose>;
  listDoseLogs: RangeLookup<DoseLog>;
  listWeights: RangeLookup<WeightEntry>;
  listWorkouts: RangeLookup<Workout>;
  listCheckIns: RangeLookup<CheckIn>;
}

export interface WeeklySummary extends DateRange {
  adherence: Adherence;
  /** Includes the logs that have no scheduled dose. */
  doseLogCount: number;
  weightKg: Average | null;
  /** The difference from the previous week's average. Null unless both weeks have a weight. */
  weightChangeKg: number | null;
  workouts: WorkoutFigures;
  checkIns: CheckInFigures;
}

/** `weeks` must be consecutive and in chronological order. */
export function summarizeWeeks(
  weeks: readonly DateRange[],
  lookups: RecordLookups,
): WeeklySummary[] {
  const weightAverages = weeks.map((week) =>
    calculateAverage(lookups.listWeights(week).map(({ valueKg }) => valueKg)),
  );
  return weeks.map((week, index) => {
    const weightKg = weightAverages[index] ?? null;
    const previousWeightKg = weightAverages[index - 1];
    return {
      ...week,
      adherence: calculateAdherence(lookups.listDoses(week)),
      doseLogCount: lookups.listDoseLogs(week).length,
      weightKg,
      weightChangeKg: weightKg && previousWeightKg ? weightKg.value - previousWeightKg.value : null,
      workouts: calculateWorkoutFigures(lookups.listWorkouts(week), week),
      checkIns: calculateCheckInFigures(lookups.listCheckIns(week)),
    };
  });
}
