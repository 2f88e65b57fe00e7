import type { DoseStatus, ScheduledDose } from '../schedule';

export interface Adherence {
  takenCount: number;
  missedCount: number;
  skippedCount: number;
  /** Taken plus missed. */
  dueCount: number;
  /** `takenCount / dueCount`, or null when no dose was due. */
  ratio: number | null;
}

/** Skipped and upcoming doses are excluded from the ratio. */
export function calculateAdherence(doses: readonly Pick<ScheduledDose, 'status'>[]): Adherence {
  const countDoses = (status: DoseStatus): number =>
    doses.filter((dose) => dose.status === status).length;
  const takenCount = countDoses('taken');
  const missedCount = countDoses('missed');
  const dueCount = takenCount + missedCount;
  return {
    takenCount,
    missedCount,
    skippedCount: countDoses('skipped'),
    dueCount,
    ratio: dueCount === 0 ? null : takenCount / dueCount,
  };
}

/** Rounds to a whole percent, but never to 0 or 1: 364 of 365 must not be displayed as 100%. */
export function roundRatio(ratio: number): number {
  if (ratio === 0 || ratio === 1) return ratio;
  return Math.max(1, Math.min(Math.round(ratio * 100), 99)) / 100;
}
