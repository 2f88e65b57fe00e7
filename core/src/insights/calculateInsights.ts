import { sortBy } from '../collections';
import {
  getDoseLogDate,
  getWeightDate,
  getWorkoutDate,
  type CheckIn,
  type WeightEntry,
  type Workout,
} from '../records';
import type { ScheduleRecords } from '../schedule';
import { getToday, type Clock, type DateRange } from '../time';
import { calculateAdherence, type Adherence } from './adherence';
import { calculateCheckInFigures, type CheckInFigures } from './checkInFigures';
import { groupByDaysSinceDose, type DaysSinceDoseGroup } from './daysSinceDose';
import { buildDoseHistory, type DoseHistory } from './doseHistory';
import { listWeekRanges } from './periods';
import { createRangeLookup } from './rangeLookup';
import { listStageBands, type StageBand } from './stageBands';
import type { InsightSubject } from './subjects';
import { summarizeWeeks, type RecordLookups, type WeeklySummary } from './weeklySummaries';
import {
  calculateWeightFigures,
  calculateWeightTrend,
  type WeightFigures,
  type WeightTrendPoint,
} from './weightFigures';
import { calculateWorkoutFigures, type WorkoutFigures } from './workoutFigures';

/** Keyed by entity like a DiarySnapshot. Records outside the requested range are ignored. */
export interface InsightRecords extends ScheduleRecords {
  weightEntry: readonly WeightEntry[];
  workout: readonly Workout[];
  checkIn: readonly CheckIn[];
}

interface InsightOptions {
  subject: InsightSubject;
  range: DateRange;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface StageSummary extends StageBand {
  weight: WeightFigures;
  workouts: WorkoutFigures;
}

/** Every list is in chronological order. */
export interface Insights {
  adherence: Adherence;
  weightEntries: WeightEntry[];
  weightTrend: WeightTrendPoint[];
  checkIns: CheckInFigures;
  stages: StageSummary[];
  weeks: WeeklySummary[];
  daysSinceDose: DaysSinceDoseGroup[];
}

/** `records` needs the subject's logs within LOG_MARGIN_DAYS of `range`. */
export function calculateInsights(
  records: InsightRecords,
  { subject, range, firstWeekday }: InsightOptions,
  clock: Clock,
): Insights {
  const history = buildDoseHistory(records, subject, range, clock);
  const lookups = createRecordLookups(records, history);
  const weightEntries = lookups.listWeights(range);
  const checkIns = lookups.listCheckIns(range);
  return {
    adherence: calculateAdherence(lookups.listDoses(range)),
    weightEntries,
    weightTrend: calculateWeightTrend(weightEntries),
    checkIns: calculateCheckInFigures(checkIns),
    stages: listStageBands(history, range, getToday(clock)).map((band) => ({
      ...band,
      weight: calculateWeightFigures(lookups.listWeights(band)),
      workouts: calculateWorkoutFigures(lookups.listWorkouts(band), band),
    })),
    weeks: summarizeWeeks(listWeekRanges(range, firstWeekday), lookups),
    daysSinceDose: groupByDaysSinceDose(checkIns, history.compoundLogs),
  };
}

function createRecordLookups(records: InsightRecords, history: DoseHistory): RecordLookups {
  const weightEntries = sortBy(records.weightEntry, ({ measuredAt }) => measuredAt);
  return {
    listDoses: createRangeLookup(history.doses, ({ date }) => date),
    listDoseLogs: createRangeLookup(history.logs, getDoseLogDate),
    listWeights: createRangeLookup(weightEntries, getWeightDate),
    listWorkouts: createRangeLookup(records.workout, getWorkoutDate),
    listCheckIns: createRangeLookup(records.checkIn, ({ date }) => date),
  };
}
