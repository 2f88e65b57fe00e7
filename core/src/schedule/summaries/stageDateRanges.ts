import type { Stage } from '../../records';
import {
  addDays,
  convertFromEpochDay,
  convertToEpochDay,
  getDatePart,
  type DateRange,
} from '../../time';
import type { DoseUnit } from '../../units';
import { hasSameCadence } from '../plan/cadence';
import {
  buildSchedules,
  getSlotDay,
  type CompoundSchedule,
  type RevisionSegment,
} from '../plan/compoundSchedule';
import { getProgressDay, iterateStagePeriods, type StagePeriod } from '../plan/stagePeriods';
import type { PlanRecords } from '../types';

/** Consecutive days that the user spent in one stage at one amount and frequency. */
export interface StageDateRange extends DateRange {
  protocolId: string;
  protocolCompoundId: string;
  compoundId: string;
  stage: Stage;
  stageIndex: number;
  cycleIndex: number;
  unit: DoseUnit;
}

/** `endDay` is exclusive. */
interface DayRange {
  startDay: number;
  endDay: number;
}

/**
 * Returns the stage history across all revisions, clipped to `range` and ordered by schedule, then
 * date. Rest weeks, pauses and the days after a protocol ended belong to no stage.
 */
export function listStageDateRanges(records: PlanRecords, range: DateRange): StageDateRange[] {
  const bounds = {
    startDay: convertToEpochDay(range.startDate),
    endDay: convertToEpochDay(range.endDate) + 1,
  };
  return buildSchedules(records).flatMap((schedule) =>
    mergeAdjacentRanges(
      listActiveRanges(schedule).flatMap((activeRange) =>
        listRangesOfSchedule(schedule, intersectRanges(activeRange, bounds)),
      ),
    ),
  );
}

function listRangesOfSchedule(schedule: CompoundSchedule, bounds: DayRange): StageDateRange[] {
  const { id: protocolCompoundId, protocolId, compoundId } = schedule.protocolCompound;
  return schedule.segments.flatMap((segment) =>
    listClippedPeriods(segment, bounds).map((period) => ({
      protocolId,
      protocolCompoundId,
      compoundId,
      stage: period.stage,
      stageIndex: period.stageIndex,
      cycleIndex: period.cycleIndex,
      unit: segment.revision.unit,
      startDate: convertFromEpochDay(period.startDay),
      endDate: convertFromEpochDay(period.endDay - 1),
    })),
  );
}

function listClippedPeriods(segment: RevisionSegment, bounds: DayRange): StagePeriod[] {
  const { startDay, endDay } = intersectRanges(bounds, {
    startDay: getSlotDay(segment.startSlot),
    endDay: getSlotDay(segment.endSlot),
  });
  if (startDay >= endDay) return [];

  const progressDay = getProgressDay(segment.revision, startDay);
  const periods: StagePeriod[] = [];
  for (const period of iterateStagePeriods(segment.revision)) {
    if (period.endDay <= progressDay) continue;
    const clippedStartDay = period.startDay <= progressDay ? startDay : period.startDay;
    if (clippedStartDay >= endDay) break;
    periods.push({ ...period, startDay: clippedStartDay, endDay: Math.min(period.endDay, endDay) });
  }
  return periods;
}

/** The day of a pause and the day of a resume both count as active. */
function listActiveRanges({ inactiveIntervals }: CompoundSchedule): DayRange[] {
  const ranges: DayRange[] = [];
  let startDay = -Infinity;
  for (const { startAt, endAt } of inactiveIntervals) {
    const endDay = convertToEpochDay(getDatePart(startAt)) + 1;
    ranges.push({ startDay, endDay });
    startDay = endAt ? Math.max(endDay, convertToEpochDay(getDatePart(endAt))) : Infinity;
  }
  return [...ranges, { startDay, endDay: Infinity }];
}

function intersectRanges(first: DayRange, second: DayRange): DayRange {
  return {
    startDay: Math.max(first.startDay, second.startDay),
    endDay: Math.min(first.endDay, second.endDay),
  };
}

function mergeAdjacentRanges(ranges: readonly StageDateRange[]): StageDateRange[] {
  const mergedRanges: StageDateRange[] = [];
  for (const range of ranges) {
    const previous = mergedRanges.at(-1);
    if (previous && isContinuation(previous, range)) {
      mergedRanges[mergedRanges.length - 1] = { ...range, startDate: previous.startDate };
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

function isContinuation(previous: StageDateRange, next: StageDateRange): boolean {
  return (
    previous.stage.id === next.stage.id &&
    previous.cycleIndex === next.cycleIndex &&
    previous.stage.amount === next.stage.amount &&
    previous.stage.equivalentMg === next.stage.equivalentMg &&
    previous.unit === next.unit &&
    hasSameCadence(previous.stage, next.stage) &&
    previous.stage.timesOfDay.length === next.stage.timesOfDay.length &&
    addDays(previous.endDate, 1) === next.startDate
  );
}
