import * as z from 'zod';
import {
  createIntegerSchema,
  instantSchema,
  nameSchema,
  utcOffsetMinutesSchema,
  type RecordOf,
} from './fields';
import { LIMITS } from './limits';

export const COMMON_WORKOUT_TYPES = ['strength', 'walk', 'run', 'cycling', 'swim', 'yoga'] as const;
export type CommonWorkoutType = (typeof COMMON_WORKOUT_TYPES)[number];

export const workoutSchema = z.strictObject({
  /** One of COMMON_WORKOUT_TYPES, which the app translates, or the user's own text. */
  type: nameSchema,
  minutes: createIntegerSchema(LIMITS.workoutMinutes),
  sets: createIntegerSchema(LIMITS.workoutSets).nullable(),
  loggedAt: instantSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
});
export type Workout = RecordOf<typeof workoutSchema>;

export function isCommonWorkoutType(type: string): type is CommonWorkoutType {
  return COMMON_WORKOUT_TYPES.some((commonType) => commonType === type);
}
