import { groupBy } from '../../collections';
import { getDoseLogDate, type DoseLog } from '../../records';
import {
  createLinkFields,
  generateScheduledDoses,
  RANGE_MARGIN_DAYS,
  type ScheduledDose,
  type ScheduleRecords,
} from '../../schedule';
import {
  convertToLocalDateAtOffset,
  expandDateRange,
  type Clock,
  type DateRange,
} from '../../time';

export interface LinkContext {
  records: ScheduleRecords;
  /** The imported logs whose row has no time. */
  untimedLogIds: ReadonlySet<string>;
  clock: Clock;
}

/** Returns `importedLogs`, each linked to its scheduled dose when that dose is free. */
export function linkLogs(
  importedLogs: readonly DoseLog[],
  context: LinkContext,
): readonly DoseLog[] {
  const { records, untimedLogIds, clock } = context;
  const range = getLogDateRange(importedLogs);
  if (!range) return [];
  const logs =
    untimedLogIds.size > 0 ? linkUntimedLogs(importedLogs, range, context) : importedLogs;
  const doseLog = [...records.doseLog, ...logs];
  const dosesByLogId = findDosesByLogId({ ...records, doseLog }, range, clock);
  return logs.map((log) => {
    const dose = dosesByLogId.get(log.id);
    return dose ? { ...log, ...createLinkFields(dose) } : log;
  });
}

/** Links by date, because the dose nearest to the default time can be the previous evening's. */
function linkUntimedLogs(
  logs: readonly DoseLog[],
  range: DateRange,
  { records, untimedLogIds, clock }: LinkContext,
): DoseLog[] {
  const doseLog = [...records.doseLog, ...logs.filter(({ id }) => !untimedLogIds.has(id))];
  const freeDosesByKey = groupBy(
    generateScheduledDoses({ ...records, doseLog }, range, clock).filter((dose) => !dose.log),
    (dose) => `${dose.compoundId} ${dose.date}`,
  );
  return logs.map((log) => {
    const dose = untimedLogIds.has(log.id) && freeDosesByKey.get(getCompoundDateKey(log))?.shift();
    return dose ? { ...log, ...createLinkFields(dose) } : log;
  });
}

export function getCompoundDateKey(log: DoseLog): string {
  return `${log.compoundId} ${getDoseLogDate(log)}`;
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
  const utcRange = {
    startDate: convertToLocalDateAtOffset(earliestAt, 0),
    endDate: convertToLocalDateAtOffset(latestAt, 0),
  };
  return expandDateRange(utcRange, RANGE_MARGIN_DAYS);
}
