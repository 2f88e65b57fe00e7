import { groupBy, sortBy } from '../collections';
import type { DoseLog } from '../records';
import { convertAmount, getEffectiveQuantity, isMassUnit, type DoseUnit } from '../units';
import type { LevelDose } from './levelSeries';

export type LevelLog = Pick<DoseLog, 'takenAt' | 'amount' | 'unit' | 'equivalentMg'>;

export interface UnitGroup {
  unit: DoseUnit;
  /** In time order. */
  doses: LevelDose[];
}

/**
 * Splits one compound's logs into groups whose amounts can be added, most recently used first.
 * mg and mcg share a group, in the unit of its latest log, or mg on a tie.
 */
export function groupDosesByUnit(logs: readonly LevelLog[]): UnitGroup[] {
  const newestLogs = sortBy(logs, ({ takenAt }) => -takenAt);
  const logsByDimension = groupBy(newestLogs, (log) => {
    const { unit } = getEffectiveQuantity(log);
    return isMassUnit(unit) ? 'mg' : unit;
  });

  return [...logsByDimension].map(([baseUnit, groupLogs]) => {
    const latestLogs = groupLogs.filter(({ takenAt }) => takenAt === groupLogs[0]?.takenAt);
    const isMcg = latestLogs.every((log) => getEffectiveQuantity(log).unit === 'mcg');
    const unit = isMcg ? 'mcg' : baseUnit;
    return { unit, doses: convertToLevelDoses(groupLogs, unit).reverse() };
  });
}

/** Omits the logs whose amount cannot be expressed in `unit`. */
export function convertToLevelDoses(logs: readonly LevelLog[], unit: DoseUnit): LevelDose[] {
  return logs.flatMap((log) => {
    const amount = convertAmount(getEffectiveQuantity(log), unit);
    return amount === null ? [] : { time: log.takenAt, amount };
  });
}
