import * as z from 'zod';
import { createNumberSchema, instantSchema, utcOffsetMinutesSchema, type RecordOf } from './fields';
import { LIMITS } from './limits';

export const weightEntrySchema = z.strictObject({
  /** Unrounded, so that a value entered in pounds converts back exactly. */
  valueKg: createNumberSchema(LIMITS.weightKg),
  measuredAt: instantSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
});
export type WeightEntry = RecordOf<typeof weightEntrySchema>;
