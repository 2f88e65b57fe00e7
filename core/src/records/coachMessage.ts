import * as z from 'zod';
import { idSchema, instantSchema, textSchema, type RecordOf } from './fields';
import { LIMITS } from './limits';

export const COACH_ROLES = ['user', 'assistant'] as const;

export const UNCERTAINTY_LEVELS = ['low', 'medium', 'high'] as const;
export type Uncertainty = (typeof UNCERTAINTY_LEVELS)[number];

export const COACH_WINDOW_DAYS = [30, 90, 180] as const;
export type CoachWindowDays = (typeof COACH_WINDOW_DAYS)[number];

export const MAX_COACH_RECORD_COUNT = 200;

export const coachMessageSchema = z.strictObject({
  role: z.enum(COACH_ROLES),
  text: textSchema.max(LIMITS.coachMessageLength.max),
  citedIds: z.array(idSchema).max(MAX_COACH_RECORD_COUNT),
  uncertainty: z.enum(UNCERTAINTY_LEVELS).nullable(),
  isRefusal: z.boolean(),
  createdAt: instantSchema,
});
export type CoachMessage = RecordOf<typeof coachMessageSchema>;
