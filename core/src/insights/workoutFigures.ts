import { sumBy } from '../collections';
import type { Workout } from '../records';
import { countDaysBetween, DAYS_PER_WEEK, type DateRange } from '../time';

export interface WorkoutTotal {
  total: number;
  entryCount: number;
  /** Null without an entry, and for a range shorter than a week. */
  perWeek: number | null;
}

export interface WorkoutFigures {
  minutes: WorkoutTotal;
  /** Counts only the workouts that have sets. */
  sets: WorkoutTotal;
}

/** `workouts` must be those of `range`. */
export function calculateWorkoutFigures(
  workouts: readonly Workout[],
  range: DateRange,
): WorkoutFigures {
  const weekCount = (countDaysBetween(range.startDate, range.endDate) + 1) / DAYS_PER_WEEK;
  const calculateTotal = (values: readonly number[]): WorkoutTotal => {
    const total = sumBy(values, (value) => value);
    const hasRate = values.length > 0 && weekCount >= 1;
    return { total, entryCount: values.length, perWeek: hasRate ? total / weekCount : null };
  };
  return {
    minutes: calculateTotal(workouts.map(({ minutes }) => minutes)),
    sets: calculateTotal(workouts.flatMap(({ sets }) => sets ?? [])),
  };
}
