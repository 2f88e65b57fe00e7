import * as z from 'zod';
import {
  checkInSchema,
  coachMessageSchema,
  doseLogSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  MAX_COACH_RECORD_COUNT,
  nameSchema,
  noteSchema,
  textSchema,
  timeOfDaySchema,
  UNCERTAINTY_LEVELS,
  workoutSchema,
} from '../records';
import { MS_PER_DAY, type Instant } from '../time';
import { WEIGHT_UNITS } from '../units';

export const MAX_COACH_QUESTION_LENGTH = 2000;
export const MAX_COACH_HISTORY_COUNT = 10;
export const COACH_DAILY_QUOTA = 50;

const LANGUAGE_TAG_PATTERN = /^[a-z]{1,8}(?:-[a-z\d]{1,8})*$/i;

/** Returns the next UTC midnight. */
export function getCoachQuotaResetAt(now: Instant): Instant {
  return (Math.floor(now / MS_PER_DAY) + 1) * MS_PER_DAY;
}

export const COACH_ERROR_CODES = {
  /** 403: the account has no active subscription. */
  proRequired: 'pro_required',
  /** 403: the request has no `consentedAt`. */
  consentRequired: 'consent_required',
  /** 422: the model provider declined to answer. */
  declined: 'coach_declined',
  /** 429: `Retry-After` is the time until the daily quota resets. */
  quotaExceeded: 'coach_quota_exceeded',
  /** 502: the answer or its review failed. */
  failed: 'coach_failed',
  /** 503: the server has no model provider. */
  notConfigured: 'coach_not_configured',
  /** 504: the model provider exceeded the deadline. */
  timeout: 'coach_timeout',
} as const;

const COACH_RECORD_KINDS = ['dose', 'untakenDose', 'weight', 'checkIn', 'workout'] as const;
export type CoachRecordKind = (typeof COACH_RECORD_KINDS)[number];

const commonFields = { id: idSchema, date: localDateSchema };
const doseFields = { ...commonFields, time: timeOfDaySchema, compound: nameSchema };

/** Null when the note is empty or the user has not opted in to sending notes. */
const sharedNoteSchema = noteSchema.nullable();

/** The objects are strict, so a field that is not listed here cannot reach the model provider. */
const coachRecordSchema = z.discriminatedUnion('kind', [
  doseLogSchema
    .pick({ amount: true, unit: true, equivalentMg: true, site: true })
    .extend({ ...doseFields, kind: z.literal('dose'), note: sharedNoteSchema }),
  z.strictObject({
    ...doseFields,
    kind: z.literal('untakenDose'),
    status: z.enum(['missed', 'skipped']),
  }),
  z.strictObject({
    ...commonFields,
    kind: z.literal('weight'),
    value: z.number().positive(),
    unit: z.enum(WEIGHT_UNITS),
  }),
  checkInSchema.pick({ mood: true, energy: true, appetite: true, sideEffects: true }).extend({
    ...commonFields,
    kind: z.literal('checkIn'),
    /** Calendar days since the latest dose; null when the window has no dose up to `date`. */
    daysSinceDose: z.int().min(0).nullable(),
    note: sharedNoteSchema,
  }),
  workoutSchema
    .pick({ type: true, minutes: true, sets: true })
    .extend({ ...commonFields, kind: z.literal('workout') }),
]);
export type CoachRecord = z.infer<typeof coachRecordSchema>;

const coachWindowSchema = z.strictObject({
  startDate: localDateSchema,
  /** The user's current date. */
  endDate: localDateSchema,
  /** The kinds whose older records were omitted to stay within MAX_COACH_RECORD_COUNT. */
  truncatedKinds: z.array(z.enum(COACH_RECORD_KINDS)).max(COACH_RECORD_KINDS.length),
});
export type CoachWindow = z.infer<typeof coachWindowSchema>;

export const coachRequestSchema = z.strictObject({
  question: textSchema.trim().min(1).max(MAX_COACH_QUESTION_LENGTH),
  messages: z
    .array(coachMessageSchema.pick({ role: true, text: true }))
    .max(MAX_COACH_HISTORY_COUNT),
  locale: z.string().regex(LANGUAGE_TAG_PATTERN, 'must be a BCP 47 language tag'),
  window: coachWindowSchema.optional(),
  records: z.array(coachRecordSchema).max(MAX_COACH_RECORD_COUNT),
  /** Optional here so that its absence is reported as 403 rather than 400. */
  consentedAt: instantSchema.nullish(),
});
export type CoachRequest = z.infer<typeof coachRequestSchema>;

export const coachResponseSchema = z.object({
  ...coachMessageSchema.pick({ text: true, citedIds: true, isRefusal: true }).shape,
  uncertainty: z.enum(UNCERTAINTY_LEVELS),
});
export type CoachResponse = z.infer<typeof coachResponseSchema>;
