export { calculateAdherence, roundRatio, type Adherence } from './adherence';
export { calculateBmi, calculateGoalProgress } from './bodyFigures';
export {
  calculateInsights,
  type InsightRecords,
  type Insights,
  type StageSummary,
} from './calculateInsights';
export {
  calculateCheckInFigures,
  calculateSideEffectShare,
  type CheckInFigures,
} from './checkInFigures';
export { MAX_DAYS_SINCE_DOSE, type DaysSinceDoseGroup } from './daysSinceDose';
export { buildDoseHistory, LOG_MARGIN_DAYS } from './doseHistory';
export { getPeriodRange, PERIODS, type Period } from './periods';
export { listRequirements, type Requirement } from './requirements';
export { listStageBands, type StageBand } from './stageBands';
export type { Average } from './statistics';
export { listSubjectOptions, type SubjectOption } from './subjects';
export type { WeeklySummary } from './weeklySummaries';
export {
  calculateWeightTrend,
  MIN_RATE_DAY_COUNT,
  MIN_RATE_WEIGHT_COUNT,
  type WeightTrendPoint,
} from './weightFigures';
export type { WorkoutTotal } from './workoutFigures';
