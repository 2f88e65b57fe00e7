import { convertToEpochDay } from '../../time';
import {
  getIntervalDays,
  getMinimumGapDays,
  getNextCadenceDay,
  hasSameCadence,
} from '../plan/cadence';
import {
  findNextDoseDay,
  iterateStagePeriods,
  type DoseDay,
  type ScheduleTiming,
  type StageLayout,
  type StagePeriod,
} from '../plan/stagePeriods';

/** The state of a schedule at the point where an edit takes effect. */
interface EditOrigin {
  oldTiming: ScheduleTiming;
  runningPeriod: StagePeriod;
  previousDose: DoseDay | null;
  /** The first day on which the edit may put a dose. */
  earliestDay: number;
}

/**
 * Returns the `firstDueDate` of an edit as an epoch day. For a stage that starts later, this is a
 * lower bound and not the date of its first dose, so that a further edit can still fill the days
 * in between.
 */
export function getFirstDueDay(layout: StageLayout, origin: EditOrigin): number {
  let lowerBound = origin.earliestDay;
  for (const period of iterateStagePeriods(layout)) {
    if (period.endDay <= lowerBound) continue;
    const day = getLowerBoundInPeriod(period, lowerBound, origin);
    const firstDoseDay = getNextCadenceDay(period.stage, Math.max(day, period.startDay), day);
    if (firstDoseDay < period.endDay) return day;
    lowerBound = period.endDay;
  }
  return lowerBound;
}

function getLowerBoundInPeriod(
  period: StagePeriod,
  lowerBound: number,
  origin: EditOrigin,
): number {
  const { oldTiming, runningPeriod, previousDose, earliestDay } = origin;
  const { stage } = period;
  const oldStage = oldTiming.stages.find(({ id }) => id === stage.id) ?? runningPeriod.stage;
  const isCadenceKept = hasSameCadence(oldStage, stage);
  const isRunningInterval = isSamePeriod(period, runningPeriod) && stage.intervalDays !== null;

  // The old firstDueDate carries a move or resume whose dose is not due yet.
  const oldFirstDueDay = isCadenceKept ? convertToEpochDay(oldTiming.firstDueDate) : -Infinity;
  const gapEndDay = previousDose
    ? previousDose.day + getMinimumGapDays(previousDose.period.stage, stage)
    : -Infinity;
  const boundedDay = Math.max(lowerBound, oldFirstDueDay, gapEndDay);

  // An unchanged cadence keeps its dates, including one that the user chose inside the gap.
  const oldNextDose = findNextDoseDay(oldTiming, earliestDay);
  if (isCadenceKept && oldNextDose && isSamePeriod(period, oldNextDose.period)) {
    return isRunningInterval ? oldNextDose.day : Math.min(oldNextDose.day, boundedDay);
  }

  if (isRunningInterval && previousDose) {
    const anchorDay = Math.max(previousDose.day + getIntervalDays(stage), oldFirstDueDay);
    return getNextCadenceDay(stage, anchorDay, lowerBound);
  }
  return boundedDay;
}

function isSamePeriod(first: StagePeriod, second: StagePeriod): boolean {
  return first.stage.id === second.stage.id && first.startDay === second.startDay;
}
