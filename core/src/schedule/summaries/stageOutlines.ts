import type { Stage } from '../../records';
import { convertFromEpochDay, getEarlierDate, type Clock, type LocalDate } from '../../time';
import {
  buildSchedules,
  getCurrentDay,
  getFirstSlot,
  getSchedule,
  getSlotDay,
} from '../plan/compoundSchedule';
import {
  findStagePeriod,
  getProgressDay,
  iterateDoseDays,
  iterateStagePeriods,
  type ScheduleTiming,
  type StagePeriod,
} from '../plan/stagePeriods';
import type { PlanRecords } from '../types';
import { listStageDateRanges } from './stageDateRanges';

const MAX_LISTED_DATE_COUNT = 4;

/** The dates of one stage in the current cycle. */
export interface StageOutline {
  stage: Stage;
  startDate: LocalDate;
  /** Inclusive, and without the rest weeks. Null for an ongoing stage. */
  endDate: LocalDate | null;
  /** The first dose dates of the stage from today on. */
  nextDoseDates: LocalDate[];
  /** The number of doses from today on. Null for an ongoing stage. */
  remainingDoseCount: number | null;
}

/** Returns one outline per stage of the latest revision. */
export function listStageOutlines(
  records: PlanRecords,
  protocolCompoundId: string,
  clock: Clock,
): StageOutline[] {
  const schedule = getSchedule(buildSchedules(records), protocolCompoundId);
  const revision = schedule.latestRevision;
  const currentDay = getCurrentDay(schedule, clock);
  const progressDay = getProgressDay(revision, currentDay);
  const trackingStartDate = convertFromEpochDay(getSlotDay(getFirstSlot(schedule)));

  // A move or resume shifts the whole layout, so past dates come from the revision history.
  const history = listStageDateRanges(
    { ...records, protocolCompound: [schedule.protocolCompound] },
    { startDate: trackingStartDate, endDate: convertFromEpochDay(currentDay) },
  );

  return listCyclePeriods(revision, progressDay).map((period) => {
    const { stage, cycleIndex, startDay, endDay } = period;
    const pastRanges = history.filter(
      (range) =>
        startDay <= progressDay && range.stage.id === stage.id && range.cycleIndex === cycleIndex,
    );
    const layoutStartDate = convertFromEpochDay(startDay);
    const layoutEndDate = stage.durationWeeks === null ? null : convertFromEpochDay(endDay - 1);
    const pastStartDate = pastRanges[0]?.startDate ?? layoutStartDate;
    const pastEndDate = endDay <= progressDay ? pastRanges.at(-1)?.endDate : null;
    return {
      stage,
      startDate:
        pastStartDate === trackingStartDate
          ? getEarlierDate(pastStartDate, layoutStartDate)
          : pastStartDate,
      endDate: pastEndDate ?? layoutEndDate,
      ...getRemainingDoses(revision, period, currentDay),
    };
  });
}

function listCyclePeriods(timing: ScheduleTiming, day: number): StagePeriod[] {
  const cycleIndex = findStagePeriod(timing, day)?.cycleIndex ?? 0;
  const periods: StagePeriod[] = [];
  for (const period of iterateStagePeriods(timing)) {
    if (period.cycleIndex > cycleIndex) break;
    if (period.cycleIndex === cycleIndex) periods.push(period);
  }
  return periods;
}

function getRemainingDoses(
  timing: ScheduleTiming,
  { stage, startDay, endDay }: StagePeriod,
  currentDay: number,
): Pick<StageOutline, 'nextDoseDates' | 'remainingDoseCount'> {
  const isOngoing = stage.durationWeeks === null;
  const days: number[] = [];
  for (const { day } of iterateDoseDays(timing, Math.max(startDay, currentDay))) {
    if (day >= endDay || (isOngoing && days.length === MAX_LISTED_DATE_COUNT)) break;
    days.push(day);
  }
  return {
    nextDoseDates: days.slice(0, MAX_LISTED_DATE_COUNT).map(convertFromEpochDay),
    remainingDoseCount: isOngoing ? null : days.length * stage.timesOfDay.length,
  };
}
