import type { Stage } from '../records';
import { countStageDays, type StagePeriod } from './stagePeriods';
import type { ScheduleContent } from './types';

export interface StageAnchor {
  scheduleStartDay: number;
  /** The start of the stage that runs after the edit. Earlier stages get no further dose. */
  runningStartDay: number;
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
