import type { CoachRecord, CoachWindow } from '../api';
import { groupBy, sortBy } from '../collections';
import { MAX_COACH_RECORD_COUNT, type CoachWindowDays } from '../records';
import { addDays, isDateInRange, type DateRange, type LocalDate } from '../time';

export const DEFAULT_COACH_WINDOW_DAYS: CoachWindowDays = 90;

export interface CoachSelection {
  window: CoachWindow;
  records: CoachRecord[];
  /** The number of records in the window that exceed MAX_COACH_RECORD_COUNT. */
  omittedCount: number;
}

/** Returns the `windowDays` dates that end with `endDate`. */
export function getCoachDateRange(endDate: LocalDate, windowDays: number): DateRange {
  return { startDate: addDays(endDate, 1 - windowDays), endDate };
}

/**
 * Selects at most MAX_COACH_RECORD_COUNT of `records`, which must be ordered newest first.
 * Kinds are served round-robin, so each gets an equal share and an unused share goes to the others.
 */
export function selectCoachRecords(
  records: readonly CoachRecord[],
  range: DateRange,
): CoachSelection {
  const candidates = records.filter((record) => isDateInRange(record.date, range));
  const rankedCandidates = [...groupBy(candidates, (record) => record.kind).values()].flatMap(
    (recordsOfKind) => recordsOfKind.map((record, rank) => ({ record, rank })),
  );
  const omittedRecords = new Set(
    sortBy(rankedCandidates, ({ rank }) => rank)
      .slice(MAX_COACH_RECORD_COUNT)
      .map(({ record }) => record),
  );
  const truncatedKinds = new Set([...omittedRecords].map((record) => record.kind));

  return {
    window: { ...range, truncatedKinds: [...truncatedKinds] },
    records: candidates.filter((record) => !omittedRecords.has(record)),
    omittedCount: omittedRecords.size,
  };
}
