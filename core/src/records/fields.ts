import * as z from 'zod';
import { DOSE_UNITS } from '../units';
import { LIMITS } from './limits';

const MAX_INSTANT = Date.UTC(9999, 0, 1);
const MAX_UTC_OFFSET_MINUTES = 18 * 60;
const SURROGATE_PAIR_OR_INVALID_CODE_UNIT = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\0\uD800-\uDFFF]/g;

/** Replaces NUL and lone surrogates, which PostgreSQL cannot store, with U+FFFD. */
function sanitizeText(text: string): string {
  return text.replace(SURROGATE_PAIR_OR_INVALID_CODE_UNIT, (match) =>
    match.length === 2 ? match : '\uFFFD',
  );
}

export const textSchema = z.string().overwrite(sanitizeText);
export const nameSchema = textSchema.trim().min(1).max(LIMITS.nameLength.max);
export const noteSchema = textSchema.max(LIMITS.noteLength.max);

/** A UUID, a catalog slug, a setting key, a date or a scheduled dose id. */
export const ID_PATTERN = /^[\w:-]{1,100}$/;
export const idSchema = z.string().regex(ID_PATTERN);

export const instantSchema = z.int().min(0).max(MAX_INSTANT);
export const utcOffsetMinutesSchema = z
  .int()
  .min(-MAX_UTC_OFFSET_MINUTES)
  .max(MAX_UTC_OFFSET_MINUTES);
export const localDateSchema = z.iso.date();
export const timeOfDaySchema = z.iso.time({ precision: -1 });
export const localDateTimeSchema = z.iso
  .datetime({ local: true, precision: -1 })
  .length('YYYY-MM-DDTHH:mm'.length);

export const amountSchema = z.number().positive().max(LIMITS.amount.max);
export const doseUnitSchema = z.enum(DOSE_UNITS);

export interface Bounds {
  min: number;
  max: number;
}

export function createNumberSchema({ min, max }: Bounds): z.ZodNumber {
  return z.number().min(min).max(max);
}

export function createIntegerSchema(bounds: Bounds): z.ZodNumber {
  return createNumberSchema(bounds).int();
}

/** The record whose `data` is described by `Schema`. */
export type RecordOf<Schema extends z.ZodType> = { id: string } & z.infer<Schema>;
