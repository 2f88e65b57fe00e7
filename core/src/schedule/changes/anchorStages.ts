import type { Stage } from '../../records';
import {
  countStageDays,
  findStagePeriod,
  getProgressDay,
  type DoseDay,
  type ScheduleTiming,
  type StagePeriod,
} from '../plan/stagePeriods';
import type { ScheduleContent } from '../types';

interface StageAnchor {
  scheduleStartDay: number;
  /** The start of the stage that runs after the edit. Earlier stages get no further dose. */
  runningStartDay: number;
}

/**
 * Returns the period whose start date an edit keeps. That is the period of `currentDay`, unless it
 * has had no dose yet and `content` adds days before it: then the user is postponing it, and the
 * previous period is still the running one.
 */
export function findRunningPeriod(
  oldTiming: ScheduleTiming,
  content: ScheduleContent,
  previousDose: DoseDay | null,
  currentDay: number,
): StagePeriod | null {
  const period = findStagePeriod(oldTiming, getProgressDay(oldTiming, currentDay));
  const previousPeriod = period && findStagePeriod(oldTiming, period.startDay - 1);
  if (!previousPeriod || !previousDose) return period;

  const isBeforeFirstDose =
    previousDose.period.stage.id === previousPeriod.stage.id &&
    previousDose.period.cycleIndex === previousPeriod.cycleIndex;
  const editedDays = countStageDays(listStagesBetween(content, previousPeriod.stage, period.stage));
  const isPostponed = previousPeriod.startDay + editedDays > period.startDay;
  return isBeforeFirstDose && isPostponed ? previousPeriod : period;
}

/**
 * Positions edited stages so that the running stage keeps its start date and cycle number. If it
 * was removed or would already be over, the next stage starts on `currentDay`.
 */
export function anchorStages(
  { stages, isRepeating }: ScheduleContent,
  oldStages: readonly Stage[],
  runningPeriod: StagePeriod,
  currentDay: number,
): StageAnchor {
  const finishedCycleDays = isRepeating ? runningPeriod.cycleIndex * countStageDays(stages) : 0;
  const createAnchor = (stageIndex: number, startDay: number): StageAnchor => ({
    scheduleStartDay: startDay - countStageDays(stages.slice(0, stageIndex)) - finishedCycleDays,
    runningStartDay: startDay,
  });

  const runningIndex = stages.findIndex(({ id }) => id === runningPeriod.stage.id);
  if (runningIndex === -1) {
    const finishedIds = new Set(oldStages.slice(0, runningPeriod.stageIndex).map(({ id }) => id));
    const lastFinishedIndex = stages.findLastIndex(
      ({ id, durationWeeks }) => finishedIds.has(id) && durationWeeks !== null,
    );
    return createAnchor(lastFinishedIndex + 1, currentDay);
  }

  const runningDays = countStageDays(stages.slice(runningIndex, runningIndex + 1));
  const isOver = runningPeriod.startDay + runningDays <= currentDay;
  const hasNextStage = isRepeating || runningIndex < stages.length - 1;
  return isOver && hasNextStage
    ? createAnchor(runningIndex + 1, currentDay)
    : createAnchor(runningIndex, runningPeriod.startDay);
}

/** Includes `first` and excludes `last`. Empty when either is absent or `last` never follows. */
function listStagesBetween(
  { stages, isRepeating }: ScheduleContent,
  first: Stage,
  last: Stage,
): Stage[] {
  const sequence = isRepeating ? [...stages, ...stages] : stages;
  const firstIndex = sequence.findIndex(({ id }) => id === first.id);
  const lastIndex = sequence.findIndex(({ id }, index) => index > firstIndex && id === last.id);
  return firstIndex === -1 || lastIndex === -1 ? [] : sequence.slice(firstIndex, lastIndex);
}
