import { LIMITS, nameSchema, ratingSchema } from '../../records';
import { convertToLocalDateAtOffset } from '../../time';
import { convertToNumber, parseQuantityCell } from '../cells/quantityCell';
import { isBlank } from '../cells/text';
import { joinNotes } from '../notes';
import { CellError } from '../rowErrors';
import type { ImportedCheckIn } from '../types';
import { findSeverity } from '../vocabulary/flags';
import { findCommonSideEffect } from '../vocabulary/sideEffects';
import { RATING_NAMES, type CheckInDraft } from './drafts';
import { readTimestamp, type ReadContext } from './readValues';

const NO_TIME = { text: '', value: null };

/** Returns null when the row records nothing, as when every severity is 0. */
export function readCheckIn(draft: CheckInDraft, context: ReadContext): ImportedCheckIn | null {
  const sideEffects = [
    ...draft.symptoms.filter(({ severityText }) => isPresent(severityText)).map(({ name }) => name),
    ...splitSideEffects(draft.sideEffectsText),
  ].map((name) => findCommonSideEffect(name) ?? name);
  const hasRating = RATING_NAMES.some((name) => draft[name] !== '');
  if (!hasRating && sideEffects.length === 0 && draft.note === '') return null;

  const { instant, utcOffsetMinutes } = readTimestamp({ ...draft, time: NO_TIME }, context);
  return limitSideEffects({
    line: draft.line,
    date: convertToLocalDateAtOffset(instant, utcOffsetMinutes),
    mood: readRating(draft.mood),
    energy: readRating(draft.energy),
    appetite: readRating(draft.appetite),
    sideEffects,
    note: draft.note,
  });
}

/** Combines two rows of one date, because the diary has one check-in a day. */
export function mergeCheckIns(first: ImportedCheckIn, second: ImportedCheckIn): ImportedCheckIn {
  const hasConflict = RATING_NAMES.some(
    (name) => first[name] !== null && second[name] !== null && first[name] !== second[name],
  );
  if (hasConflict) throw new CellError('conflictingRatings', String(first.line));
  return limitSideEffects({
    ...first,
    mood: first.mood ?? second.mood,
    energy: first.energy ?? second.energy,
    appetite: first.appetite ?? second.appetite,
    sideEffects: [...first.sideEffects, ...second.sideEffects],
    note: first.note === second.note ? first.note : joinNotes([first.note, second.note]),
  });
}

/** Removes repeated side effects, and moves those that do not fit as tags to the note. */
function limitSideEffects(checkIn: ImportedCheckIn): ImportedCheckIn {
  const names = [...new Set(checkIn.sideEffects)];
  const sideEffects = names
    .filter((name) => nameSchema.safeParse(name).success)
    .slice(0, LIMITS.sideEffectCount.max);
  const overflow = names.filter((name) => !sideEffects.includes(name));
  return { ...checkIn, sideEffects, note: joinNotes([checkIn.note, ...overflow]) };
}

function splitSideEffects(text: string): string[] {
  return text
    .split(text.includes(';') ? /[;\n]/ : /[,|\n]/)
    .map((name) => name.trim())
    .filter((name) => !isBlank(name) && findSeverity(name) !== 'absent');
}

function isPresent(severityText: string): boolean {
  const quantity = parseQuantityCell(severityText);
  if (quantity) return convertToNumber(quantity.numberText, '.') > 0;
  const severity = findSeverity(severityText);
  if (severity === null) throw new CellError('invalidSeverity', severityText);
  return severity === 'present';
}

function readRating(text: string): number | null {
  if (text === '') return null;
  const result = ratingSchema.safeParse(Number(text));
  if (!result.success) throw new CellError('invalidRating', text);
  return result.data;
}
