import { convertToLocalDateAtOffset, type LocalDate } from '../time';
import type { DoseLog } from './doseLog';
import type { WeightEntry } from './weightEntry';
import type { Workout } from './workout';

// A record's date comes from its own UTC offset, so travel never moves it to another day.

export function getDoseLogDate(log: Pick<DoseLog, 'takenAt' | 'utcOffsetMinutes'>): LocalDate {
  return convertToLocalDateAtOffset(log.takenAt, log.utcOffsetMinutes);
}

export function getWeightDate(
  entry: Pick<WeightEntry, 'measuredAt' | 'utcOffsetMinutes'>,
): LocalDate {
  return convertToLocalDateAtOffset(entry.measuredAt, entry.utcOffsetMinutes);
}

export function getWorkoutDate(workout: Workout): LocalDate {
  return convertToLocalDateAtOffset(workout.loggedAt, workout.utcOffsetMinutes);
}
