import { LIMITS, type DoseLog } from '../records';
import {
  generateScheduledDoses,
  listStageDateRanges,
  selectCompoundRecords,
  type ScheduledDose,
  type ScheduleRecords,
  type StageDateRange,
} from '../schedule';
import { addDays, type Clock, type DateRange } from '../time';
import type { InsightSubject } from './subjects';

/** A stage band continues over missed, skipped or moved doses for at most this many days. */
export const MAX_DOSE_DELAY_DAYS = 14;

/** The logs of this many days on either side of a range can affect its figures. */
export const LOG_MARGIN_DAYS = LIMITS.intervalDays.max + MAX_DOSE_DELAY_DAYS;

export interface DoseHistory {
  doses: ScheduledDose[];
  stageRanges: StageDateRange[];
  /** The compound's logs, except those of other protocols from the subject's first stage on. */
  logs: DoseLog[];
  /** Every log of the compound. */
  compoundLogs: readonly DoseLog[];
}

/** Returns the doses of `subject` in and around `range`. */
export function buildDoseHistory(
  records: ScheduleRecords,
  subject: InsightSubject,
  range: DateRange,
  clock: Clock,
): DoseHistory {
  const isOfSubject = ({ protocolCompoundId }: { protocolCompoundId: string }): boolean =>
    protocolCompoundId === subject.protocolCompoundId;
  const compoundRecords = selectCompoundRecords(records, subject.compoundId);
  // A dose after the range can have been taken early, inside it.
  const extendedRange = {
    startDate: addDays(range.startDate, -LOG_MARGIN_DAYS),
    endDate: addDays(range.endDate, MAX_DOSE_DELAY_DAYS),
  };
  const compoundDoses = generateScheduledDoses(compoundRecords, extendedRange, clock);
  const stageRanges = listStageDateRanges(compoundRecords, extendedRange).filter(isOfSubject);

  const { startDate } = stageRanges[0] ?? extendedRange;
  const otherDoses = compoundDoses.filter((dose) => !isOfSubject(dose) && dose.date >= startDate);
  const otherLogs = new Set(otherDoses.map(({ log }) => log));
  return {
    doses: compoundDoses.filter(isOfSubject),
    stageRanges,
    logs: compoundRecords.doseLog.filter((log) => !otherLogs.has(log)),
    compoundLogs: compoundRecords.doseLog,
  };
}
