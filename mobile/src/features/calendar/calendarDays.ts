import { groupBy, sortBy } from '@halflight/core/collections';
import type { DoseLog } from '@halflight/core/records';
import {
  generateScheduledDose,
  generateScheduledDoses,
  RANGE_MARGIN_DAYS,
  type DoseStatus,
  type ScheduledDose,
  type ScheduleRecords,
} from '@halflight/core/schedule';
import {
  addDays,
  convertToLocalDateTimeAtOffset,
  getDatePart,
  isDateInRange,
  joinDateTime,
  listDates,
  type Clock,
  type DateRange,
  type LocalDate,
  type LocalDateTime,
} from '@halflight/core/time';
import type { Database } from '../../db/database';
import { readScheduleRecords } from '../../db/scheduleRepository';

export const DOSE_STATUSES: readonly DoseStatus[] = ['taken', 'missed', 'upcoming', 'skipped'];

/** A scheduled dose without a log, or a log with the dose that it counts as, if any. */
export type CalendarEntry = { id: string; dateTime: LocalDateTime } & (
  { dose: ScheduledDose; log: null } | { dose: ScheduledDose | null; log: DoseLog }
);

export interface CalendarDay {
  date: LocalDate;
  /** In time order. A dose that was logged on another day is listed on both days. */
  entries: CalendarEntry[];
  /** One per scheduled dose and unscheduled log, so each injection has a marker on one day only. */
  statuses: DoseStatus[];
}

export function readCalendarDays(
  database: Database,
  range: DateRange,
  clock: Clock,
): CalendarDay[] {
  return buildCalendarDays(readScheduleRecords(database, range), range, clock);
}

export function buildCalendarDays(
  records: ScheduleRecords,
  range: DateRange,
  clock: Clock,
): CalendarDay[] {
  // A log inside the range can be linked by time to a dose just outside it.
  const paddedRange = {
    startDate: addDays(range.startDate, -RANGE_MARGIN_DAYS),
    endDate: addDays(range.endDate, RANGE_MARGIN_DAYS),
  };
  const doses = generateScheduledDoses(records, paddedRange, clock);
  const dosesByLogId = new Map(doses.map((dose) => [dose.log?.id, dose]));

  const logEntries = records.doseLog.flatMap((log): CalendarEntry[] => {
    const dateTime = convertToLocalDateTimeAtOffset(log.takenAt, log.utcOffsetMinutes);
    const date = getDatePart(dateTime);
    if (!isDateInRange(date, range)) return [];
    const dose = dosesByLogId.get(log.id) ?? findNamedDose(records, log, clock);
    return dose?.date === date ? [] : [{ id: log.id, dateTime, dose, log }];
  });
  const entriesByDate = groupBy([...doses.map(createDoseEntry), ...logEntries], ({ dateTime }) =>
    getDatePart(dateTime),
  );

  return listDates(range).map((date) => {
    const entries = sortBy(entriesByDate.get(date) ?? [], getDisplayedDateTime);
    const statuses = entries
      .filter(({ dose }) => dose === null || dose.date === date)
      .map(({ dose }) => dose?.status ?? 'taken');
    return { date, entries, statuses };
  });
}

export function createDoseEntry(dose: ScheduledDose): CalendarEntry {
  return { id: dose.id, dateTime: joinDateTime(dose.date, dose.time), dose, log: dose.log };
}

/** A taken dose is listed under its due date, but shows the time of its log. */
function getDisplayedDateTime({ dateTime, log }: CalendarEntry): LocalDateTime {
  return log ? convertToLocalDateTimeAtOffset(log.takenAt, log.utcOffsetMinutes) : dateTime;
}

/** Returns the dose that `log` names, unless another log has taken it. */
function findNamedDose(records: ScheduleRecords, log: DoseLog, clock: Clock): ScheduledDose | null {
  if (log.scheduledDoseId === null) return null;
  const dose = generateScheduledDose(records, log.scheduledDoseId, clock);
  return dose?.log?.id === log.id ? dose : null;
}
