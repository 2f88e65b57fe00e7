import type { Stage } from '../../records';
import { convertFromEpochDay, DAYS_PER_WEEK, type LocalDate } from '../../time';
import {
  findStagePeriod,
  getProgressDay,
  type ScheduleTiming,
  type StagePeriod,
} from '../plan/stagePeriods';

/** `weekNumber` starts at 1. `weekCount` is null for an ongoing stage. `endDate` is inclusive. */
type StagePhase =
  | { phase: 'notStarted'; startDate: LocalDate }
  | { phase: 'dosing'; weekNumber: number; weekCount: number | null }
  | { phase: 'resting'; weekNumber: number; weekCount: number }
  | { phase: 'complete'; endDate: LocalDate };

export type StageProgress = StagePhase & {
  stage: Stage;
  stageIndex: number;
  stageCount: number;
  /** Starts at 1. Null unless the schedule repeats. */
  cycleNumber: number | null;
};

/** Returns null when `timing` has no stages. */
export function getStageProgress(timing: ScheduleTiming, currentDay: number): StageProgress | null {
  const day = getProgressDay(timing, currentDay);
  const period = findStagePeriod(timing, day);
  if (!period) return null;
  return {
    ...getStagePhase(timing, period, day),
    stage: period.stage,
    stageIndex: period.stageIndex,
    stageCount: timing.stages.length,
    cycleNumber: timing.isRepeating ? period.cycleIndex + 1 : null,
  };
}

function getStagePhase(timing: ScheduleTiming, period: StagePeriod, day: number): StagePhase {
  const { stage, stageIndex, startDay, endDay } = period;
  const getWeekNumber = (fromDay: number): number =>
    Math.floor((day - fromDay) / DAYS_PER_WEEK) + 1;

  if (day < startDay) return { phase: 'notStarted', startDate: convertFromEpochDay(startDay) };
  if (day < endDay) {
    return { phase: 'dosing', weekNumber: getWeekNumber(startDay), weekCount: stage.durationWeeks };
  }
  if (timing.isRepeating || stageIndex < timing.stages.length - 1) {
    return { phase: 'resting', weekNumber: getWeekNumber(endDay), weekCount: stage.restWeeks };
  }
  return { phase: 'complete', endDate: convertFromEpochDay(endDay - 1) };
}
