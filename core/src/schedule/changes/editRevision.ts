import {
  convertFromEpochDay,
  convertToEpochDay,
  joinDateTime,
  type Clock,
  type DateRange,
  type LocalDate,
} from '../../time';
import { getPatternDays } from '../plan/cadence';
import {
  convertFromSlot,
  convertToSlot,
  getCurrentDay,
  getSlot,
  getSlotDay,
  type CompoundSchedule,
} from '../plan/compoundSchedule';
import { findLastPlannedDose, type PlannedDose } from '../plan/plannedDoses';
import { isActiveAt } from '../plan/protocolStatus';
import { findLastLayoutDoseDay, findNextDoseDay } from '../plan/stagePeriods';
import type { ScheduleContent, ScheduleRecords } from '../types';
import { anchorStages, findRunningPeriod } from './anchorStages';
import { shiftDates, type RevisionFields } from './appendRevisions';
import { getChangeBoundary } from './changeBoundary';
import { getFirstDueDay } from './firstDueDay';
import { hasSameTiming } from './scheduleContent';

export interface ScheduleEdit extends ScheduleContent {
  /** A first date that the user picked. It applies only within `firstDueDateRange`. */
  firstDueDate: LocalDate | null;
}

interface EditResult {
  revision: RevisionFields;
  /** The first dates that the user can pick, when the edit changes the date of the next dose. */
  firstDueDateRange: DateRange | null;
}

/** Builds the revision that applies `edit` to the future doses of a schedule that has started. */
export function buildEditRevision(
  records: ScheduleRecords,
  schedule: CompoundSchedule,
  edit: ScheduleEdit,
  clock: Clock,
): EditResult {
  const oldTiming = schedule.latestRevision;
  const content = { unit: edit.unit, isRepeating: edit.isRepeating, stages: edit.stages };
  const currentDay = getCurrentDay(schedule, clock);
  const lastKeptDose = findLastKeptDose(records, schedule, clock);
  // Before the first tracked dose, the user may have taken the untracked one that precedes it.
  const previousDose = lastKeptDose ?? findLastLayoutDoseDay(oldTiming, currentDay);
  const runningPeriod = findRunningPeriod(oldTiming, content, previousDose, currentDay);

  if (!runningPeriod || hasSameTiming(oldTiming, content)) {
    const startSlot = Math.max(getSlot(currentDay), (lastKeptDose?.slot ?? -Infinity) + 1);
    const revision = { ...oldTiming, ...content, effectiveFrom: convertFromSlot(startSlot) };
    return { revision, firstDueDateRange: null };
  }

  const startDay = Math.max(currentDay, (lastKeptDose?.day ?? -Infinity) + 1);
  const anchor = anchorStages(content, oldTiming.stages, runningPeriod, currentDay);
  const earliestDay = Math.max(startDay, anchor.runningStartDay);
  const layout = { ...content, scheduleStartDate: convertFromEpochDay(anchor.scheduleStartDay) };
  const firstDueDay = getFirstDueDay(layout, {
    oldTiming,
    runningPeriod,
    previousDose,
    earliestDay,
  });
  const createRevision = (day: number): RevisionFields =>
    postponePastStatusChange(schedule, {
      ...layout,
      effectiveFrom: convertFromSlot(getSlot(startDay)),
      firstDueDate: convertFromEpochDay(day),
    });

  const revision = createRevision(firstDueDay);
  const [nextDay, oldNextDay, earliestNextDay] = [
    revision,
    oldTiming,
    createRevision(earliestDay),
  ].map((timing) => findNextDoseDay(timing, earliestDay)?.day);
  if (!nextDay || !earliestNextDay || nextDay === oldNextDay || nextDay <= earliestNextDay) {
    return { revision, firstDueDateRange: null };
  }

  const pickedDay = edit.firstDueDate ? convertToEpochDay(edit.firstDueDate) : nextDay;
  const isPickedEarlier = pickedDay >= earliestNextDay && pickedDay < nextDay;
  return {
    revision: isPickedEarlier ? createRevision(pickedDay) : revision,
    firstDueDateRange: {
      startDate: convertFromEpochDay(earliestNextDay),
      endDate: convertFromEpochDay(nextDay),
    },
  };
}

/** An edit derives from the latest revision, so it also keeps the doses that precede that one. */
function findLastKeptDose(
  records: ScheduleRecords,
  schedule: CompoundSchedule,
  clock: Clock,
): PlannedDose | null {
  const { lastFixedDose, startSlot } = getChangeBoundary(records, schedule, clock);
  const latestSlot = convertToSlot(schedule.latestRevision.effectiveFrom);
  if (latestSlot <= startSlot) return lastFixedDose;
  const dose = findLastPlannedDose(
    schedule,
    getSlotDay(latestSlot),
    ({ slot }) => slot < latestSlot,
  );
  return dose && dose.slot >= startSlot ? dose : lastFixedDose;
}

/**
 * On the day of a pause or resume, an earlier time of day can put the first dose before that
 * status change, where it would count as missed or be lost. It moves to its next date instead.
 */
function postponePastStatusChange(
  schedule: CompoundSchedule,
  revision: RevisionFields,
): RevisionFields {
  const firstDose = findNextDoseDay(revision, -Infinity);
  if (!firstDose) return revision;

  const { stage } = firstDose.period;
  const date = convertFromEpochDay(firstDose.day);
  const hasActiveDose = stage.timesOfDay.some((time) =>
    isActiveAt(schedule, joinDateTime(date, time)),
  );
  const isProtocolActive = schedule.status === 'active';
  return hasActiveDose === isProtocolActive
    ? revision
    : shiftDates(revision, getPatternDays(stage));
}
