import { sortBy } from '../collections';
import type { ScheduledDose } from '../schedule';
import type { Instant } from '../time';
import { convertAmount, getEffectiveQuantity, type DoseUnit } from '../units';
import { buildLevelSeries, estimateLevel, type LevelPoint } from './levelSeries';
import type { LevelWindow } from './levelWindow';
import { convertToLevelDoses, groupDosesByUnit, type LevelLog, type UnitGroup } from './unitGroups';

/** The smallest estimate that is displayed as a number. */
export const MIN_DISPLAYED_ESTIMATE = 0.001;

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
  /** The compound's doses of any status, at least from now until the end of the window. */
  scheduledDoses: readonly ScheduledDose[];
}

/** Returns one estimate per unit that has a dose or a displayable amount inside the window. */
export function buildLevelEstimates(
  { halfLifeHours, logs, scheduledDoses }: LevelInput,
  window: LevelWindow,
): LevelEstimate[] {
  const projectedLogs = scheduledDoses
    .filter(({ status, hasConflict }) => status === 'upcoming' && !hasConflict)
    .filter(({ dueAt }) => dueAt > window.now && dueAt <= window.endAt)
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
  const { startAt, now, endAt, stepMs } = window;
  const past = { startAt, endAt: now, stepMs };
  const future = { startAt: now, endAt, stepMs };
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
