import type { CoachRecord } from '../api';
import { sortBy } from '../collections';
import {
  getWeightDate,
  getWorkoutDate,
  type CheckIn,
  type DoseLog,
  type WeightEntry,
  type Workout,
} from '../records';
import type { ScheduledDose } from '../schedule';
import {
  convertToLocalDateTimeAtOffset,
  countDaysBetween,
  getDatePart,
  getTimePart,
  type LocalDate,
} from '../time';
import { convertFromKg, type WeightUnit } from '../units';

export interface CoachRecordSources {
  doseLogs: readonly DoseLog[];
  scheduledDoses: readonly ScheduledDose[];
  weightEntries: readonly WeightEntry[];
  checkIns: readonly CheckIn[];
  workouts: readonly Workout[];
}

export interface CoachRecordOptions {
  getCompoundName: (compoundId: string) => string;
  weightUnit: WeightUnit;
  hasNotes: boolean;
}

/** Converts diary records to the form in which the Coach receives them, newest first. */
export function createCoachRecords(
  sources: CoachRecordSources,
  options: CoachRecordOptions,
): CoachRecord[] {
  const doses = sortBy(sources.doseLogs, (log) => log.takenAt).map((log) =>
    convertDoseLog(log, options),
  );
  const doseDates = doses.map((dose) => dose.date).sort();
  const records = [
    ...doses,
    ...sortBy(sources.scheduledDoses, (dose) => dose.dueAt).flatMap(
      (dose) => convertUntakenDose(dose, options) ?? [],
    ),
    ...sortBy(sources.weightEntries, (entry) => entry.measuredAt).map((entry) =>
      convertWeightEntry(entry, options),
    ),
    ...sortBy(sources.workouts, (workout) => workout.loggedAt).map(convertWorkout),
    ...sources.checkIns.map((checkIn) => convertCheckIn(checkIn, doseDates, options)),
  ];
  // The sort is stable, so the records of one kind and date stay ordered by time.
  return sortBy(records, (record) => record.date).reverse();
}

function convertDoseLog(log: DoseLog, options: CoachRecordOptions): CoachRecord {
  const dateTime = convertToLocalDateTimeAtOffset(log.takenAt, log.utcOffsetMinutes);
  return {
    id: log.id,
    kind: 'dose',
    date: getDatePart(dateTime),
    time: getTimePart(dateTime),
    compound: options.getCompoundName(log.compoundId),
    amount: log.amount,
    unit: log.unit,
    equivalentMg: log.equivalentMg,
    site: log.site,
    note: getSharedNote(log.note, options),
  };
}

/** Returns null for a taken dose, which its log represents, and for an upcoming dose. */
function convertUntakenDose(dose: ScheduledDose, options: CoachRecordOptions): CoachRecord | null {
  const { id, date, time, status } = dose;
  if (status !== 'missed' && status !== 'skipped') return null;
  const compound = options.getCompoundName(dose.compoundId);
  return { id, kind: 'untakenDose', date, time, compound, status };
}

function convertWeightEntry(entry: WeightEntry, { weightUnit }: CoachRecordOptions): CoachRecord {
  return {
    id: entry.id,
    kind: 'weight',
    date: getWeightDate(entry),
    value: Math.round(convertFromKg(entry.valueKg, weightUnit) * 10) / 10,
    unit: weightUnit,
  };
}

function convertWorkout(workout: Workout): CoachRecord {
  const { id, type, minutes, sets } = workout;
  return { id, kind: 'workout', date: getWorkoutDate(workout), type, minutes, sets };
}

/** `doseDates` must be in ascending order. */
function convertCheckIn(
  { id, date, mood, energy, appetite, sideEffects, note }: CheckIn,
  doseDates: readonly LocalDate[],
  options: CoachRecordOptions,
): CoachRecord {
  const lastDoseDate = doseDates.findLast((doseDate) => doseDate <= date);
  return {
    id,
    kind: 'checkIn',
    date,
    mood,
    energy,
    appetite,
    sideEffects,
    daysSinceDose: lastDoseDate === undefined ? null : countDaysBetween(lastDoseDate, date),
    note: getSharedNote(note, options),
  };
}

function getSharedNote(note: string, { hasNotes }: CoachRecordOptions): string | null {
  return hasNotes && note !== '' ? note : null;
}
