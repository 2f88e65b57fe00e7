import { groupBy, indexById } from '../../collections';
import {
  createUpsert,
  getWeightDate,
  type DoseLog,
  type RecordWrite,
  type WeightEntry,
} from '../../records';
import { createLinkFields } from '../../schedule';
import {
  convertToLocalDateTimeAtOffset,
  getTimePart,
  MS_PER_HOUR,
  MS_PER_MINUTE,
} from '../../time';
import { convertAmount, getEffectiveQuantity, type Quantity } from '../../units';
import { DEFAULT_IMPORT_TIME } from '../table/readValues';
import {
  findDosesByLogId,
  getCompoundDateKey,
  getLogDateRange,
  linkLogs,
  type LinkContext,
} from './links';
import { createMatcher } from './matcher';

/** Two apps rarely hold the same minute for one injection; two doses of one day are further apart. */
const SAME_DOSE_WINDOW_MS = 3 * MS_PER_HOUR;

/** Covers the rounding of one weight to a tenth of a kilogram and to a tenth of a pound. */
const SAME_WEIGHT_TOLERANCE_KG = 0.08;

/** Returns the imported logs that repeat an earlier row, an existing log or a taken dose. */
export function findDuplicateLogs(
  importedLogs: readonly DoseLog[],
  context: LinkContext,
): Set<DoseLog> {
  const repeatedLogs = new Set(
    listRepeatedItems(
      importedLogs,
      (log) => `${log.compoundId} ${log.takenAt} ${log.amount} ${log.unit} ${log.site}`,
    )
      // Equal rows without a time can be two doses of one day.
      .filter((log) => !context.untimedLogIds.has(log.id)),
  );
  const distinctLogs = importedLogs.filter((log) => !repeatedLogs.has(log));
  return new Set([...repeatedLogs, ...findMatchingLogs(distinctLogs, context)]);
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

/** As an extra dose, a duplicate cannot take the next scheduled dose and cancel its reminder. */
export function createDuplicateLogWrite(log: DoseLog): RecordWrite {
  return createUpsert('doseLog', { ...log, ...createLinkFields(null), isExtra: true });
}

/** Stricter rules run first, so that a looser one cannot take the exact match of another row. */
export function findMatchingLogs(
  importedLogs: readonly DoseLog[],
  context: LinkContext,
): ReadonlySet<DoseLog> {
  const { records, untimedLogIds, clock } = context;
  const matcher = createMatcher(importedLogs, records.doseLog);
  const getMinuteKey = (log: DoseLog): string =>
    `${log.compoundId} ${Math.floor(log.takenAt / MS_PER_MINUTE)}`;
  matcher.applyRule({ getKey: getMinuteKey, isMatch: hasSameAmount });
  matcher.applyRule({
    getKey: getCompoundDateKey,
    isMatch: (imported, existing) =>
      hasSameAmount(imported, existing) &&
      (untimedLogIds.has(imported.id) ||
        hasDefaultTime(existing) ||
        hasNearbyTime(imported, existing)),
  });
  matcher.applyRule({ getKey: getMinuteKey });

  const unmatchedLogs = matcher.listUnmatchedItems();
  const range = records.doseLog.length > 0 ? getLogDateRange(unmatchedLogs) : null;
  if (range) {
    const takenDoses = findDosesByLogId(records, range, clock);
    const linkedLogs = indexById(
      linkLogs(unmatchedLogs, { ...context, records: { ...records, doseLog: [] } }),
    );
    matcher.applyRule({
      getKey: ({ id }) => linkedLogs.get(id)?.scheduledDoseId ?? takenDoses.get(id)?.id ?? null,
    });
  }
  return matcher.matchedItems;
}

export function findMatchingWeights(
  importedWeights: readonly WeightEntry[],
  existingWeights: readonly WeightEntry[],
): ReadonlySet<WeightEntry> {
  const matcher = createMatcher(importedWeights, existingWeights);
  const getMinuteKey = (entry: WeightEntry): number => Math.floor(entry.measuredAt / MS_PER_MINUTE);
  matcher.applyRule({ getKey: getMinuteKey, isMatch: hasSameWeight });
  matcher.applyRule({ getKey: getWeightDate, isMatch: hasSameWeight });
  matcher.applyRule({ getKey: getMinuteKey });
  return matcher.matchedItems;
}

function hasSameWeight(first: WeightEntry, second: WeightEntry): boolean {
  return Math.abs(first.valueKg - second.valueKg) <= SAME_WEIGHT_TOLERANCE_KG;
}

function hasSameAmount(first: DoseLog, second: DoseLog): boolean {
  return (
    isSameQuantity(first, second) ||
    isSameQuantity(getEffectiveQuantity(first), getEffectiveQuantity(second))
  );
}

function isSameQuantity(first: Quantity, second: Quantity): boolean {
  return convertAmount(first, second.unit) === second.amount;
}

/** A file that is imported again in another time zone has the same clock times at other instants. */
function hasNearbyTime(first: DoseLog, second: DoseLog): boolean {
  const instantDifferenceMs = first.takenAt - second.takenAt;
  const clockDifferenceMs =
    instantDifferenceMs + (first.utcOffsetMinutes - second.utcOffsetMinutes) * MS_PER_MINUTE;
  return (
    Math.min(Math.abs(instantDifferenceMs), Math.abs(clockDifferenceMs)) <= SAME_DOSE_WINDOW_MS
  );
}

/** A stored log does not record whether its time came from a file or is the default. */
export function hasDefaultTime({ takenAt, utcOffsetMinutes }: DoseLog): boolean {
  return (
    getTimePart(convertToLocalDateTimeAtOffset(takenAt, utcOffsetMinutes)) === DEFAULT_IMPORT_TIME
  );
}

function listRepeatedItems<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  return [...groupBy(items, getKey).values()].flatMap((group) => group.slice(1));
}
