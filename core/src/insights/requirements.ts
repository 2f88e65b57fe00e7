import { countDaysBetween, type LocalDate } from '../time';

const REQUIRED_COUNTS = { days: 14, doseLogs: 4, weights: 3 };

type RequirementKind = keyof typeof REQUIRED_COUNTS;

export interface Requirement {
  kind: RequirementKind;
  /** From 0 to `requiredCount`. */
  count: number;
  requiredCount: number;
  isMet: boolean;
}

interface DiaryTotals {
  firstDoseLogDate: LocalDate | null;
  doseLogCount: number;
  weightCount: number;
}

/** Returns the progress toward each minimum that the diary must reach before Insights is shown. */
export function listRequirements(totals: DiaryTotals, today: LocalDate): Requirement[] {
  return [
    createRequirement('days', countDaysBetween(totals.firstDoseLogDate ?? today, today)),
    createRequirement('doseLogs', totals.doseLogCount),
    createRequirement('weights', totals.weightCount),
  ];
}

function createRequirement(kind: RequirementKind, actualCount: number): Requirement {
  const requiredCount = REQUIRED_COUNTS[kind];
  const count = Math.max(0, Math.min(actualCount, requiredCount));
  return { kind, count, requiredCount, isMet: count === requiredCount };
}
