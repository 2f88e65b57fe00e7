import { groupBy, sortBy } from '../collections';
import type { CheckIn } from '../records';
import { calculateAverage, type Average } from './statistics';

interface SideEffectCount {
  sideEffect: string;
  /** The number of check-ins that list it. */
  count: number;
}

export interface CheckInFigures {
  entryCount: number;
  mood: Average | null;
  energy: Average | null;
  appetite: Average | null;
  /** The number of check-ins that list at least one side effect. */
  sideEffectEntryCount: number;
  /** Most frequent first. */
  sideEffects: SideEffectCount[];
}

export function calculateCheckInFigures(checkIns: readonly CheckIn[]): CheckInFigures {
  return {
    entryCount: checkIns.length,
    mood: calculateAverage(checkIns.map(({ mood }) => mood)),
    energy: calculateAverage(checkIns.map(({ energy }) => energy)),
    appetite: calculateAverage(checkIns.map(({ appetite }) => appetite)),
    sideEffectEntryCount: checkIns.filter(({ sideEffects }) => sideEffects.length > 0).length,
    sideEffects: countSideEffects(checkIns),
  };
}

/** Returns the share of check-ins that list `sideEffect`, or any side effect when it is null. */
export function calculateSideEffectShare(
  { entryCount, sideEffectEntryCount, sideEffects }: CheckInFigures,
  sideEffect: string | null,
): Average | null {
  if (entryCount === 0) return null;
  const namedCount = sideEffects.find((entry) => entry.sideEffect === sideEffect)?.count ?? 0;
  return {
    value: (sideEffect === null ? sideEffectEntryCount : namedCount) / entryCount,
    entryCount,
  };
}

function countSideEffects(checkIns: readonly CheckIn[]): SideEffectCount[] {
  const occurrences = checkIns.flatMap(({ sideEffects }) => [...new Set(sideEffects)]);
  const counts = [...groupBy(occurrences, (sideEffect) => sideEffect)].map(
    ([sideEffect, group]) => ({ sideEffect, count: group.length }),
  );
  return sortBy(counts, ({ count }) => -count);
}
