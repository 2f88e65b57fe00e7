import { sortBy } from '@halflight/core/collections';
import type { DoseLog } from '@halflight/core/records';
import type { ScheduledDose } from '@halflight/core/schedule';
import {
  convertToLocalDateTimeAtOffset,
  getDatePart,
  isDateInRange,
  joinDateTime,
  type DateRange,
  type LocalDateTime,
} from '@halflight/core/time';

export interface LoggedEntry {
  status: 'taken' | 'extra' | 'unscheduled';
  dateTime: LocalDateTime;
  log: DoseLog;
  dose: ScheduledDose | null;
}

interface OmittedEntry {
  status: 'missed' | 'skipped';
  dateTime: LocalDateTime;
  log: null;
  dose: ScheduledDose;
}

export type DoseEntry = LoggedEntry | OmittedEntry;

/**
 * Returns the logs and the missed and skipped doses of `range` in wall-clock order. `doses` must
 * extend beyond `range`, because a late or early log can link to a dose outside it.
 */
export function listDoseEntries(
  logs: readonly DoseLog[],
  doses: readonly ScheduledDose[],
  range: DateRange,
): DoseEntry[] {
  const dosesByLog = new Map(doses.map((dose) => [dose.log, dose]));
  const entries = [
    ...logs.map((log) => createLoggedEntry(log, dosesByLog.get(log) ?? null)),
    ...doses.flatMap((dose) => createOmittedEntry(dose) ?? []),
  ];
  return sortBy(
    entries.filter(({ dateTime }) => isDateInRange(getDatePart(dateTime), range)),
    ({ dateTime }) => dateTime,
  );
}

function createLoggedEntry(log: DoseLog, dose: ScheduledDose | null): LoggedEntry {
  const unlinkedStatus = log.isExtra ? 'extra' : 'unscheduled';
  const dateTime = convertToLocalDateTimeAtOffset(log.takenAt, log.utcOffsetMinutes);
  return { status: dose ? 'taken' : unlinkedStatus, dateTime, log, dose };
}

function createOmittedEntry(dose: ScheduledDose): OmittedEntry | null {
  const { status, date, time } = dose;
  if (status !== 'missed' && status !== 'skipped') return null;
  return { status, dateTime: joinDateTime(date, time), log: null, dose };
}
