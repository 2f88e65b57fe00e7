import { sortBy } from '../collections';
import type { ScheduledDose } from '../schedule';
import {
  addDays,
  convertToInstant,
  getToday,
  joinDateTime,
  MS_PER_HOUR,
  type Clock,
  type DateRange,
  type Instant,
} from '../time';
import { convertAmount, getEffectiveQuantity, type DoseUnit } from '../units';
import { buildLevelSeries, estimateLevel, type LevelPoint } from './levelSeries';
import { convertToLevelDoses, groupDosesByUnit, type LevelLog, type UnitGroup } from './unitGroups';

const PAST_DAYS = 30;
const FUTURE_DAYS = 14;
/** The smallest estimate that is displayed as a number. */
export const MIN_DISPLAYED_ESTIMATE = 0.001;

/** About one point of screen width on a phone. */
const SAMPLE_STEP_MS = 3 * MS_PER_HOUR;
/** After this many half-lives, the remainder of an amount is below its floating-point precision. */
const LOOKBACK_HALF_LIFE_COUNT = 53;

export interface LevelWindow {
  startAt: Instant;
  now: Instant;
  endAt: Instant;
}

/** The estimated amount on board of one compound in one unit. */
export interface LevelEstimate {
  unit: DoseUnit;
  window: LevelWindow;
  currentPoint: LevelPoint;
  /** From the start of the window until now. */
  pastPoints: LevelPoint[];
  /** From now on, counting logged doses only. */
  decayPoints: LevelPoint[];
  /** From now on, adding future scheduled doses. Empty when there are none. */
  projectedPoints: LevelPoint[];
  /** The times of the doses inside the window. */
  loggedTimes: Instant[];
  scheduledTimes: Instant[];
}

interface LevelInput {
  halfLifeHours: number;
  logs: readonly LevelLog[];
  /** The compound's doses in `getProjectionRange`, of any status. */
  scheduledDoses: readonly ScheduledDose[];
}

export function getProjectionRange(clock: Clock): DateRange {
  const today = getToday(clock);
  return { startDate: today, endDate: addDays(today, FUTURE_DAYS) };
}

/** Logs before the returned instant cannot affect a displayed value, so they need not be read. */
export function getLookbackStart(halfLifeHours: number, clock: Clock): Instant {
  return getLevelWindow(clock).startAt - LOOKBACK_HALF_LIFE_COUNT * halfLifeHours * MS_PER_HOUR;
}

/** Returns one estimate per unit that has a dose or a displayable amount inside the window. */
export function buildLevelEstimates(
  { halfLifeHours, logs, scheduledDoses }: LevelInput,
  clock: Clock,
): LevelEstimate[] {
  const window = getLevelWindow(clock);
  const projectedLogs = scheduledDoses
    .filter(
      ({ status, hasConflict, dueAt }) =>
        status === 'upcoming' && !hasConflict && dueAt > clock.now,
    )
    .map(({ dueAt, amount, unit, equivalentMg }) => ({
      takenAt: dueAt,
      amount,
      unit,
      equivalentMg,
    }));

  return listUnitGroups(logs, projectedLogs)
    .map((group) => buildEstimate(group, projectedLogs, halfLifeHours, window))
    .filter((estimate) => hasLoggedLevel(estimate) || estimate.scheduledTimes.length > 0);
}

/** Returns false for an estimate that consists of its projection only. */
export function hasLoggedLevel({ loggedTimes, pastPoints }: LevelEstimate): boolean {
  return loggedTimes.length > 0 || pastPoints.some(({ value }) => value >= MIN_DISPLAYED_ESTIMATE);
}

export function getLevelWindow(clock: Clock): LevelWindow {
  const { startDate: today, endDate } = getProjectionRange(clock);
  const startDate = addDays(today, -PAST_DAYS);
  return {
    startAt: convertToInstant(joinDateTime(startDate, '00:00'), clock.timeZone),
    now: clock.now,
    endAt: convertToInstant(joinDateTime(endDate, '23:59'), clock.timeZone),
  };
}

/** Returns the groups of `logs`, then an empty group for each unit that is only scheduled. */
function listUnitGroups(
  logs: readonly LevelLog[],
  projectedLogs: readonly LevelLog[],
): UnitGroup[] {
  const groups = groupDosesByUnit(logs);
  const ungroupedLogs = projectedLogs.filter((log) =>
    groups.every(({ unit }) => convertAmount(getEffectiveQuantity(log), unit) === null),
  );
  return [...groups, ...groupDosesByUnit(ungroupedLogs).map(({ unit }) => ({ unit, doses: [] }))];
}

function buildEstimate(
  { unit, doses }: UnitGroup,
  projectedLogs: readonly LevelLog[],
  halfLifeHours: number,
  window: LevelWindow,
): LevelEstimate {
  const { startAt, now, endAt } = window;
  const past = { startAt, endAt: now, stepMs: SAMPLE_STEP_MS };
  const future = { startAt: now, endAt, stepMs: SAMPLE_STEP_MS };
  const projectedDoses = convertToLevelDoses(projectedLogs, unit);
  const allDoses = sortBy([...doses, ...projectedDoses], ({ time }) => time);

  return {
    unit,
    window,
    currentPoint: { time: now, value: estimateLevel(doses, halfLifeHours, now) },
    pastPoints: buildLevelSeries(doses, halfLifeHours, past),
    decayPoints: buildLevelSeries(doses, halfLifeHours, future),
    projectedPoints:
      projectedDoses.length > 0 ? buildLevelSeries(allDoses, halfLifeHours, future) : [],
    loggedTimes: doses.map(({ time }) => time).filter((time) => time >= startAt && time <= endAt),
    scheduledTimes: projectedDoses.map(({ time }) => time),
  };
}
