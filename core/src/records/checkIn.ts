import * as z from 'zod';
import {
  createIntegerSchema,
  localDateSchema,
  nameSchema,
  noteSchema,
  type RecordOf,
} from './fields';
import { LIMITS } from './limits';

export const COMMON_SIDE_EFFECTS = [
  'nausea',
  'fatigue',
  'headache',
  'constipation',
  'reflux',
  'diarrhea',
  'vomiting',
  'bloating',
  'belching',
  'indigestion',
  'stomachPain',
  'dizziness',
  'siteReaction',
  'hairLoss',
] as const;
export type CommonSideEffect = (typeof COMMON_SIDE_EFFECTS)[number];

export const ratingSchema = createIntegerSchema(LIMITS.rating);

/** The id is the date. The form requires the ratings; they are null only in imported check-ins. */
export const checkInSchema = z.strictObject({
  date: localDateSchema,
  mood: ratingSchema.nullable(),
  energy: ratingSchema.nullable(),
  appetite: ratingSchema.nullable(),
  /** Each is one of COMMON_SIDE_EFFECTS, which the app translates, or the user's own text. */
  sideEffects: z.array(nameSchema).max(LIMITS.sideEffectCount.max),
  note: noteSchema,
});
export type CheckIn = RecordOf<typeof checkInSchema>;

export function isCommonSideEffect(sideEffect: string): sideEffect is CommonSideEffect {
  return COMMON_SIDE_EFFECTS.some((commonSideEffect) => commonSideEffect === sideEffect);
}
