import type { DoseLog } from '../../records';
import {
  createLinkFields,
  generateScheduledDoses,
  RANGE_MARGIN_DAYS,
  type ScheduledDose,
  type ScheduleRecords,
} from '../../schedule';
import { addDays, convertToLocalDateAtOffset, type Clock, type DateRange } from '../../time';

/** Returns `importedLogs`, each linked to the free scheduled dose that it is nearest to. */
export function linkLogs(
  importedLogs: readonly DoseLog[],
  records: ScheduleRecords,
  clock: Clock,
): DoseLog[] {
  const range = getLogDateRange(importedLogs);
  if (!range) return [];
  const doseLog = [...records.doseLog, ...importedLogs];
  const dosesByLogId = findDosesByLogId({ ...records, doseLog }, range, clock);
  return importedLogs.map((log) => {
    const dose = dosesByLogId.get(log.id);
    return dose ? { ...log, ...createLinkFields(dose) } : log;
  });
}

export function findDosesByLogId(
  records: ScheduleRecords,
  range: DateRange,
  clock: Clock,
): Map<string, ScheduledDose> {
  const dosesByLogId = new Map<string, ScheduledDose>();
  for (const dose of generateScheduledDoses(records, range, clock)) {
    if (dose.log) dosesByLogId.set(dose.log.id, dose);
  }
  return dosesByLogId;
}

/** Returns the dates of every dose that one of `logs` can link to, or null when there is no log. */
export function getLogDateRange(logs: readonly DoseLog[]): DateRange | null {
  if (logs.length === 0) return null;
  const earliestAt = logs.reduce((instant, log) => Math.min(instant, log.takenAt), Infinity);
  const latestAt = logs.reduce((instant, log) => Math.max(instant, log.takenAt), -Infinity);
  return {
    startDate: addDays(convertToLocalDateAtOffset(earliestAt, 0), -RANGE_MARGIN_DAYS),
    endDate: addDays(convertToLocalDateAtOffset(latestAt, 0), RANGE_MARGIN_DAYS),
  };
}
