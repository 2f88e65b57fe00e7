import { MS_PER_HOUR } from '../time';

/** Inclusive bounds of record fields, shared by forms, the local write path and the server. */
export const LIMITS = {
  /** An amount must also be greater than 0. */
  amount: { max: 100_000 },
  halfLifeHours: { min: 0.1, max: 2000 },
  intervalDays: { min: 1, max: 90 },
  durationWeeks: { min: 1, max: 104 },
  restWeeks: { min: 0, max: 104 },
  timesPerDay: { min: 1, max: 4 },
  stageCount: { max: 50 },
  weightKg: { min: 20, max: 400 },
  heightCm: { min: 100, max: 250 },
  workoutMinutes: { min: 1, max: 600 },
  workoutSets: { min: 1, max: 200 },
  rating: { min: 1, max: 5 },
  sideEffectCount: { max: 40 },
  nameLength: { max: 60 },
  noteLength: { max: 500 },
  sourceLength: { max: 500 },
  coachMessageLength: { max: 4000 },
} as const;

/** How far after now a new entry may be dated. Checked on entry only, because device clocks differ. */
export const MAX_FUTURE_ENTRY_MS = MS_PER_HOUR;
