import { indexById, sortBy, sumBy } from '../../collections';
import {
  createUpsert,
  LIMITS,
  MAX_FUTURE_ENTRY_MS,
  type CheckIn,
  type WeightEntry,
} from '../../records';
import { getToday } from '../../time';
import { joinNotes, truncateNote } from '../notes';
import type { RowError } from '../rowErrors';
import type { ImportedCheckIn, ImportedWeight, ParsedImport } from '../types';
import { findDuplicateWeights } from './duplicates';
import { planDoses } from './planDoses';
import { EMPTY_PLAN, type EntityPlan, type ImportPlan, type PlanContext } from './types';

export function planTableImport(parsed: ParsedImport, context: PlanContext): ImportPlan {
  const { doses, weights, checkIns, rowErrors } = rejectFutureRows(parsed, context);
  const plans = [
    planDoses(doses, context),
    planWeights(weights, context),
    planCheckIns(checkIns, context),
  ];
  return {
    ...EMPTY_PLAN,
    writes: plans.flatMap((plan) => plan.writes),
    duplicateWrites: plans.flatMap((plan) => plan.duplicateWrites),
    defaultTimeCount: sumBy(plans, (plan) => plan.defaultTimeCount),
    truncatedNoteCount: [...doses, ...checkIns].filter(({ note }) => truncateNote(note) !== note)
      .length,
    rowErrors,
  };
}

/** A spreadsheet often lists planned doses, which must not count as taken. */
function rejectFutureRows(parsed: ParsedImport, { clock }: PlanContext): ParsedImport {
  const latestAt = clock.now + MAX_FUTURE_ENTRY_MS;
  const today = getToday(clock);
  const futureLines = new Set<number>();
  function selectPastRows<Row extends { line: number }>(
    rows: Row[],
    isFuture: (row: Row) => boolean,
  ): Row[] {
    rows.filter(isFuture).forEach(({ line }) => futureLines.add(line));
    return rows.filter((row) => !isFuture(row));
  }

  const doses = selectPastRows(parsed.doses, ({ takenAt }) => takenAt > latestAt);
  const weights = selectPastRows(parsed.weights, ({ measuredAt }) => measuredAt > latestAt);
  const checkIns = selectPastRows(parsed.checkIns, ({ date }) => date > today);
  const futureErrors = [...futureLines].map((line): RowError => ({
    line,
    code: 'futureDate',
    value: '',
  }));
  const rowErrors = sortBy([...parsed.rowErrors, ...futureErrors], ({ line }) => line);
  return { ...parsed, doses, weights, checkIns, rowErrors };
}

function planWeights(
  weights: readonly ImportedWeight[],
  { diary, createId }: PlanContext,
): EntityPlan {
  const entries = weights.map(({ valueKg, measuredAt, utcOffsetMinutes }): WeightEntry => ({
    id: createId(),
    valueKg,
    measuredAt,
    utcOffsetMinutes,
  }));
  const duplicates = findDuplicateWeights(entries, diary.weightEntry);
  const isNew = (entry: WeightEntry): boolean => !duplicates.has(entry);
  return {
    writes: entries.filter(isNew).map((entry) => createUpsert('weightEntry', entry)),
    duplicateWrites: [...duplicates].map((entry) => createUpsert('weightEntry', entry)),
    defaultTimeCount: entries.filter((entry, index) => !weights[index]?.hasTime && isNew(entry))
      .length,
  };
}

function planCheckIns(checkIns: readonly ImportedCheckIn[], { diary }: PlanContext): EntityPlan {
  const existingById = indexById(diary.checkIn);
  const plan: EntityPlan = { writes: [], duplicateWrites: [], defaultTimeCount: 0 };
  for (const { line, ...values } of checkIns) {
    const checkIn = { ...values, id: values.date, note: truncateNote(values.note) };
    const existing = existingById.get(checkIn.id);
    if (existing) {
      plan.duplicateWrites.push(createUpsert('checkIn', extendCheckIn(existing, checkIn)));
    } else {
      plan.writes.push(createUpsert('checkIn', checkIn));
    }
  }
  return plan;
}

/** A date has one check-in, so an imported duplicate adds to the existing one and replaces nothing. */
function extendCheckIn(existing: CheckIn, imported: CheckIn): CheckIn {
  const sideEffects = [...new Set([...existing.sideEffects, ...imported.sideEffects])];
  const note = joinNotes([existing.note, imported.note]);
  const isNoteAppended =
    !existing.note.includes(imported.note) && note.length <= LIMITS.noteLength.max;
  return {
    ...existing,
    mood: existing.mood ?? imported.mood,
    energy: existing.energy ?? imported.energy,
    appetite: existing.appetite ?? imported.appetite,
    sideEffects: sideEffects.slice(0, LIMITS.sideEffectCount.max),
    note: isNoteAppended ? note : existing.note,
  };
}
