import { LIMITS, type RecordWrite, type Stage } from '../../records';
import { convertFromEpochDay, DAYS_PER_WEEK, type Clock } from '../../time';
import type { Quantity } from '../../units';
import { getIntervalDays, getPreviousCadenceDay } from '../plan/cadence';
import {
  buildSchedules,
  convertFromSlot,
  convertToSlot,
  getSchedule,
  hasConflict,
  type CompoundSchedule,
} from '../plan/compoundSchedule';
import { findPlannedDose, type PlannedDose } from '../plan/plannedDoses';
import { countStageDays } from '../plan/stagePeriods';
import type { ScheduleRecords, WriteContext } from '../types';
import { appendRevisions, type RevisionFields } from './appendRevisions';
import { findNextOpenDose } from './changeBoundary';

interface AmountChange extends Quantity {
  doseId: string;
  equivalentMg: number | null;
}

interface AmountChangeTarget {
  schedule: CompoundSchedule;
  dose: PlannedDose;
  nextOpenDose: PlannedDose;
  /** True to end the stage before `dose` and start a new one; false to change the stage itself. */
  shouldSplitStage: boolean;
}

export function canChangeAmount(records: ScheduleRecords, doseId: string, clock: Clock): boolean {
  return findTarget(records, doseId, clock) !== null;
}

/** Returns the writes that change the amount from a dose to the end of its stage. No date changes. */
export function changeAmount(
  records: ScheduleRecords,
  { doseId, unit, ...amounts }: AmountChange,
  context: WriteContext,
): RecordWrite[] {
  const target = findTarget(records, doseId, context.clock);
  if (!target) throw new Error(`The amount cannot change from doseId ${doseId}`);

  const { schedule, dose, nextOpenDose, shouldSplitStage } = target;
  if (unit !== dose.revision.unit) {
    throw new Error(`unit must be the schedule's ${dose.revision.unit}, received ${unit}`);
  }
  const { stage } = dose.period;
  const isSameAmount =
    stage.amount === amounts.amount && stage.equivalentMg === amounts.equivalentMg;
  if (isSameAmount && dose.revision === schedule.latestRevision) return [];

  function replaceAmount(revision: RevisionFields): RevisionFields {
    if (revision.unit !== unit) return revision;
    const stages = revision.stages.map((entry) =>
      entry.id === stage.id ? { ...entry, ...amounts } : entry,
    );
    return { ...revision, stages };
  }

  const revisions = schedule.segments
    .filter(({ endSlot }) => endSlot > nextOpenDose.slot)
    .map(({ revision, startSlot }) => ({
      ...(shouldSplitStage
        ? splitStage(target, { ...stage, ...amounts, id: context.createId() })
        : replaceAmount(revision)),
      effectiveFrom: convertFromSlot(Math.max(startSlot, nextOpenDose.slot)),
    }));
  return appendRevisions(records, schedule, { revisions }, context);
}

function findTarget(
  records: ScheduleRecords,
  doseId: string,
  clock: Clock,
): AmountChangeTarget | null {
  const schedules = buildSchedules(records);
  const dose = findPlannedDose(schedules, doseId);
  if (!dose) return null;
  const schedule = getSchedule(schedules, dose.revision.protocolCompoundId);
  const latestSlot = convertToSlot(schedule.latestRevision.effectiveFrom);
  const nextOpenDose = findNextOpenDose(records, schedule, clock, Math.min(dose.slot, latestSlot));
  if (hasConflict(schedule) || !nextOpenDose || dose.slot < nextOpenDose.slot) return null;
  // An open dose precedes the latest revision if it was due, taken or skipped during that edit.
  if (dose.slot < latestSlot) return { schedule, dose, nextOpenDose, shouldSplitStage: false };

  // The revision starts at the next open dose, so a later dose needs a stage boundary of its own.
  const { stage, startDay } = dose.period;
  const isFirstOfStage =
    dose.timeOfDayIndex === 0 && getPreviousCadenceDay(stage, dose.day) < startDay;
  const shouldSplitStage = !isFirstOfStage && canSplitStage(dose, nextOpenDose);
  const hasBoundary = shouldSplitStage || (isFirstOfStage && !dose.revision.isRepeating);
  return hasBoundary || dose.id === nextOpenDose.id
    ? { schedule, dose, nextOpenDose, shouldSplitStage }
    : null;
}

/** Stages last whole weeks. Only a running ongoing stage can adjust its start date to fit that. */
function canSplitStage(dose: PlannedDose, nextOpenDose: PlannedDose): boolean {
  const { revision, period } = dose;
  const isFull = revision.stages.length >= LIMITS.stageCount.max;
  const isRemainderTooShort = period.endDay - dose.day < getIntervalDays(period.stage);
  if (revision.isRepeating || isFull || isRemainderTooShort || dose.timeOfDayIndex > 0) {
    return false;
  }

  const isAligned = countElapsedWeeks(dose) * DAYS_PER_WEEK === dose.day - period.startDay;
  const isRunning = period.stageIndex === nextOpenDose.period.stageIndex;
  return isAligned || (isRunning && period.stage.durationWeeks === null);
}

function splitStage({ dose, nextOpenDose }: AmountChangeTarget, newStage: Stage): RevisionFields {
  const { revision, period } = dose;
  const { stage, stageIndex } = period;
  const elapsedWeeks = countElapsedWeeks(dose);
  const remainingWeeks = stage.durationWeeks === null ? null : stage.durationWeeks - elapsedWeeks;
  const earlierStages = [
    ...revision.stages.slice(0, stageIndex),
    { ...stage, durationWeeks: elapsedWeeks, restWeeks: 0 },
  ];
  const scheduleStartDate = convertFromEpochDay(dose.day - countStageDays(earlierStages));
  const isStartKept = scheduleStartDate === revision.scheduleStartDate;
  return {
    ...revision,
    scheduleStartDate,
    firstDueDate: isStartKept ? revision.firstDueDate : nextOpenDose.date,
    stages: [
      ...earlierStages,
      { ...newStage, durationWeeks: remainingWeeks },
      ...revision.stages.slice(stageIndex + 1),
    ],
  };
}

function countElapsedWeeks({ day, period }: PlannedDose): number {
  return Math.min(Math.ceil((day - period.startDay) / DAYS_PER_WEEK), LIMITS.durationWeeks.max);
}
