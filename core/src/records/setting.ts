import * as z from 'zod';
import { WEIGHT_UNITS } from '../units';
import { COACH_WINDOW_DAYS } from './coachMessage';
import { createNumberSchema, instantSchema, type RecordOf } from './fields';
import { LIMITS } from './limits';

export const LANGUAGES = ['en', 'es', 'pt-BR', 'de', 'fr', 'it'] as const;
export type Language = (typeof LANGUAGES)[number];

export const SETTING_VALUE_SCHEMAS = {
  weightUnit: z.enum(WEIGHT_UNITS),
  locale: z.enum(LANGUAGES),
  analyticsOn: z.boolean(),
  heightCm: createNumberSchema(LIMITS.heightCm),
  goalWeightKg: createNumberSchema(LIMITS.weightKg),
  reminderDetailsOn: z.boolean(),
  reminderFollowUpOn: z.boolean(),
  coachConsentedAt: instantSchema,
  coachWindowDays: z.literal(COACH_WINDOW_DAYS),
  coachNotesOn: z.boolean(),
  /** When coachWindowDays or coachNotesOn last changed. Earlier messages are not sent again. */
  coachContextChangedAt: instantSchema,
};

export type SettingKey = keyof typeof SETTING_VALUE_SCHEMAS;
export type SettingValue<Key extends SettingKey> = z.infer<(typeof SETTING_VALUE_SCHEMAS)[Key]>;

/** One record per preference, with its key as the id. A preference without a record is unset. */
export const settingSchema = z.strictObject({
  value: z.union([z.string(), z.number(), z.boolean()]),
});
export type Setting = RecordOf<typeof settingSchema>;

export function isSettingKey(id: string): id is SettingKey {
  return Object.hasOwn(SETTING_VALUE_SCHEMAS, id);
}
