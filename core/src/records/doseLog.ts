import * as z from 'zod';
import {
  amountSchema,
  doseUnitSchema,
  idSchema,
  instantSchema,
  noteSchema,
  utcOffsetMinutesSchema,
  type RecordOf,
} from './fields';

export const INJECTION_SITES = [
  'abdomenL',
  'abdomenMid',
  'abdomenR',
  'thighL',
  'thighR',
  'armL',
  'armR',
  'gluteL',
  'gluteR',
  'other',
] as const;
export type InjectionSite = (typeof INJECTION_SITES)[number];

export const SITE_ZONES = ['upper', 'lower'] as const;
export type SiteZone = (typeof SITE_ZONES)[number];

export const doseLogSchema = z.strictObject({
  compoundId: idSchema,
  protocolCompoundId: idSchema.nullable(),
  stageId: idSchema.nullable(),
  scheduledDoseId: idSchema.nullable(),
  /** An extra dose is never linked to a scheduled dose. */
  isExtra: z.boolean(),
  /** True when the user selected the link instead of accepting the automatic one. */
  isLinkManual: z.boolean(),
  amount: amountSchema,
  unit: doseUnitSchema,
  /** Entered by the user for a dose in mL or units; never computed. */
  equivalentMg: amountSchema.nullable(),
  takenAt: instantSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  site: z.enum(INJECTION_SITES),
  /** Set for abdomen sites only. */
  siteZone: z.enum(SITE_ZONES).nullable(),
  supplyId: idSchema.nullable(),
  note: noteSchema,
});
export type DoseLog = RecordOf<typeof doseLogSchema>;

/** The id is the id of the skipped scheduled dose. */
export const doseSkipSchema = z.strictObject({ skippedAt: instantSchema });
export type DoseSkip = RecordOf<typeof doseSkipSchema>;
