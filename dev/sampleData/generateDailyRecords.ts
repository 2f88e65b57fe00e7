import type { CheckIn, WeightEntry, Workout } from '@halflight/core/records';
import {
  convertToInstant,
  countDaysBetween,
  DAYS_PER_WEEK,
  getUtcOffsetMinutes,
  joinDateTime,
  type LocalDate,
} from '@halflight/core/time';
import { createSeededUuid, pickInteger, pickItem, type Random } from './random';

const FINAL_WEIGHT_KG = 80;
const TOTAL_WEIGHT_CHANGE_KG = 19;
const WEIGHT_HALF_LIFE_DAYS = 190;
const WEIGHT_NOISE_KG = 0.8;

interface DailyRecordContext {
  /** The date of the first weekly dose. */
  startDate: LocalDate;
  timeZone: string;
  random: Random;
}

export function generateWeightEntry(
  date: LocalDate,
  { startDate, timeZone, random }: DailyRecordContext,
): WeightEntry {
  const measuredAt = convertToInstant(joinDateTime(date, '07:15'), timeZone);
  const trendKg =
    FINAL_WEIGHT_KG +
    TOTAL_WEIGHT_CHANGE_KG * 0.5 ** (countDaysBetween(startDate, date) / WEIGHT_HALF_LIFE_DAYS);
  return {
    id: createSeededUuid(random),
    valueKg: Number((trendKg + (random() - 0.5) * WEIGHT_NOISE_KG).toFixed(1)),
    measuredAt,
    utcOffsetMinutes: getUtcOffsetMinutes(measuredAt, timeZone),
  };
}

export function generateCheckIn(
  date: LocalDate,
  { startDate, random }: DailyRecordContext,
): CheckIn {
  const daysSinceDose = countDaysBetween(startDate, date) % DAYS_PER_WEEK;
  const followsDose = daysSinceDose === 1 || daysSinceDose === 2;
  const sideEffects: string[] = [];
  if (followsDose && random() < 0.45) sideEffects.push('nausea');
  if (random() < 0.18) sideEffects.push(pickItem(random, ['fatigue', 'headache', 'constipation']));

  return {
    id: date,
    date,
    mood: pickInteger(random, 3, 5),
    energy: pickInteger(random, 2, 4),
    appetite: followsDose ? pickInteger(random, 1, 2) : pickInteger(random, 2, 4),
    sideEffects,
    note:
      random() < 0.08 ? pickItem(random, ['Slept badly', 'Dinner out', 'Long day at work']) : '',
  };
}

export function generateWorkout(
  date: LocalDate,
  { timeZone, random }: DailyRecordContext,
): Workout {
  const loggedAt = convertToInstant(joinDateTime(date, '18:30'), timeZone);
  const type = pickItem(random, ['strength', 'walk', 'cycling']);
  return {
    id: createSeededUuid(random),
    type,
    minutes: 5 * pickInteger(random, 4, 11),
    sets: type === 'strength' ? pickInteger(random, 9, 16) : null,
    loggedAt,
    utcOffsetMinutes: getUtcOffsetMinutes(loggedAt, timeZone),
  };
}
