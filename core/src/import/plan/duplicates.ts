import { groupBy } from '../../collections';
import type { DoseLog, WeightEntry } from '../../records';
import type { ScheduleRecords } from '../../schedule';
import {
  convertToLocalDateAtOffset,
  convertToLocalDateTimeAtOffset,
  getTimePart,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  type Clock,
} from '../../time';
import { convertAmount } from '../../units';
import { DEFAULT_IMPORT_TIME } from '../table/readValues';
import { findDosesByLogId, getLogDateRange } from './links';
import { createMatcher } from './matcher';

/** Two apps rarely hold the same minute for one injection; two doses of one day are further apart. */
const SAME_DOSE_WINDOW_MS = 3 * MS_PER_HOUR;

/** Covers the rounding of one weight to a tenth of a kilogram and to a tenth of a pound. */
const SAME_WEIGHT_TOLERANCE_KG = 0.08;

/** Returns the imported logs that repeat an earlier row, an existing log or a taken dose. */
export function findDuplicateLogs(
  importedLogs: readonly DoseLog[],
  records: ScheduleRecords,
  clock: Clock,
): Set<DoseLog> {
  const repeatedLogs = new Set(
    listRepeatedItems(
      importedLogs,
      (log) => `${log.compoundId} ${log.takenAt} ${log.amount} ${log.unit} ${log.site}`,
    )
      // Equal rows without a time can be two doses of one day.
      .filter((log) => !hasDefaultTime(log)),
  );
  const distinctLogs = importedLogs.filter((log) => !repeatedLogs.has(log));
  return new Set([...repeatedLogs, ...findMatchingLogs(distinctLogs, records, clock)]);
}

/** Returns the imported weights that repeat an earlier row or an existing weight. */
export function findDuplicateWeights(
  importedWeights: readonly WeightEntry[],
  existingWeights: readonly WeightEntry[],
): Set<WeightEntry> {
  return new Set([
    ...listRepeatedItems(importedWeights, (entry) => `${entry.measuredAt} ${entry.valueKg}`),
    ...findMatchingWeights(importedWeights, existingWeights),
  ]);
}

export function findMatchingLogs(
  importedLogs: readonly DoseLog[],
  records: ScheduleRecords,
  clock: Clock,
): ReadonlySet<DoseLog> {
  const matcher = createMatcher(importedLogs, records.doseLog);
  matcher.applyRule({
    getKey: (log) => `${log.compoundId} ${Math.floor(log.takenAt / MS_PER_MINUTE)}`,
  });
  matcher.applyRule({
    getKey: (log) =>
      `${log.compoundId} ${convertToLocalDateAtOffset(log.takenAt, log.utcOffsetMinutes)}`,
    isMatch: isSameDose,
  });

  const range = records.doseLog.length > 0 ? getLogDateRange(matcher.listUnmatched()) : null;
  if (range) {
    const takenDoses = findDosesByLogId(records, range, clock);
    const nearestDoses = findDosesByLogId(
      { ...records, doseLog: matcher.listUnmatched() },
      range,
      clock,
    );
    matcher.applyRule({
      getKey: ({ id }) => (nearestDoses.get(id) ?? takenDoses.get(id))?.id ?? null,
    });
  }
  return matcher.matchedItems;
}

export function findMatchingWeights(
  importedWeights: readonly WeightEntry[],
  existingWeights: readonly WeightEntry[],
): ReadonlySet<WeightEntry> {
  const matcher = createMatcher(importedWeights, existingWeights);
  matcher.applyRule({ getKey: (entry) => Math.floor(entry.measuredAt / MS_PER_MINUTE) });
  matcher.applyRule({
    getKey: (entry) => convertToLocalDateAtOffset(entry.measuredAt, entry.utcOffsetMinutes),
    isMatch: (imported, existing) =>
      Math.abs(imported.valueKg - existing.valueKg) <= SAME_WEIGHT_TOLERANCE_KG,
  });
  return matcher.matchedItems;
}

function isSameDose(imported: DoseLog, existing: DoseLog): boolean {
  const isNear = Math.abs(imported.takenAt - existing.takenAt) <= SAME_DOSE_WINDOW_MS;
  const hasSameAmount = convertAmount(imported, existing.unit) === existing.amount;
  return hasSameAmount && (isNear || hasDefaultTime(imported) || hasDefaultTime(existing));
}

function hasDefaultTime({ takenAt, utcOffsetMinutes }: DoseLog): boolean {
  return (
    getTimePart(convertToLocalDateTimeAtOffset(takenAt, utcOffsetMinutes)) === DEFAULT_IMPORT_TIME
  );
}

function listRepeatedItems<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  return [...groupBy(items, getKey).values()].flatMap((group) => group.slice(1));
}
