import type { RecordWrite, ScheduleRevision } from '../../records';
import { convertFromEpochDay, type LocalDate } from '../../time';
import { generateScheduledDose } from '../doses/generateScheduledDoses';
import { getMinimumGapDays } from '../plan/cadence';
import {
  buildSchedules,
  convertFromSlot,
  convertToSlot,
  getSchedule,
  getSlotDay,
} from '../plan/compoundSchedule';
import { findLastPlannedDose, type PlannedDose } from '../plan/plannedDoses';
import { iterateDoseDays } from '../plan/stagePeriods';
import type { ScheduledDose, ScheduleRecords, WriteContext } from '../types';
import { appendRevisions } from './appendRevisions';
import { findNextOpenDose, getChangeBoundary } from './changeBoundary';
import { hasSameTimesOfDay } from './scheduleContent';

/**
 * Returns the writes that make `chosen`, one of the competing revisions, decide every open dose.
 * Unlike an edit, this includes an overdue dose, whose amount was in question.
 */
export function resolveConflict(
  records: ScheduleRecords,
  chosen: ScheduleRevision,
  context: WriteContext,
): RecordWrite[] {
  const { clock } = context;
  const schedule = getSchedule(buildSchedules(records), chosen.protocolCompoundId);
  const firstOpenSlot = Math.min(
    getChangeBoundary(records, schedule, clock).startSlot,
    findNextOpenDose(records, schedule, clock)?.slot ?? Infinity,
  );
  const firstDisputedSlot = Math.min(
    ...schedule.headRevisions.map(({ effectiveFrom }) => convertToSlot(effectiveFrom)),
  );
  const startSlot = Math.max(firstOpenSlot, firstDisputedSlot);

  const previousDose = findLastPlannedDose(
    schedule,
    getSlotDay(startSlot),
    ({ slot }) => slot < startSlot,
  );
  const wasTakenUnderOtherRevision =
    previousDose !== null &&
    previousDose.slot >= firstDisputedSlot &&
    previousDose.revision.id !== chosen.id &&
    hasOwnLog(generateScheduledDose(records, previousDose.id, clock));
  const firstDueDate = wasTakenUnderOtherRevision
    ? getFirstDateAfterGap(chosen, previousDose)
    : chosen.firstDueDate;

  const revision = { ...chosen, firstDueDate, effectiveFrom: convertFromSlot(startSlot) };
  return appendRevisions(records, schedule, { revisions: [revision] }, context);
}

/** A log that names another dose was entered under the competing revision. */
function hasOwnLog(dose: ScheduledDose | null): boolean {
  if (!dose?.log) return false;
  return dose.log.scheduledDoseId === null || dose.log.scheduledDoseId === dose.id;
}

/** Skips the doses of `chosen` that would repeat `takenDose` or follow it within the minimum gap. */
function getFirstDateAfterGap(chosen: ScheduleRevision, takenDose: PlannedDose): LocalDate {
  const takenStage = takenDose.period.stage;
  let firstDueDate = chosen.firstDueDate;
  for (const { day, period } of iterateDoseDays(chosen, takenDose.day)) {
    const isSameDayPlan = day === takenDose.day && hasSameTimesOfDay(takenStage, period.stage);
    const isAfterGap = day >= takenDose.day + getMinimumGapDays(takenStage, period.stage);
    if (isSameDayPlan || isAfterGap) return convertFromEpochDay(day);
    if (period.stage.durationWeeks !== null) firstDueDate = convertFromEpochDay(period.endDay);
  }
  return firstDueDate;
}
