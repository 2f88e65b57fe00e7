import type { DoseLog, Stage, Supply } from '@halflight/core/records';
import type { LocalDate } from '@halflight/core/time';
import { buildPlan } from './diaryBuilders';
import { buildDoseLog, buildStage } from './recordBuilders';

/** Builds weekly doses at 10:00 from January 21, 2027, so the first is 19 minutes after TEST_CLOCK. */
export function buildDuePlan(
  stage: Partial<Stage> = {},
  options: Parameters<typeof buildPlan>[0] = {},
): ReturnType<typeof buildPlan> {
  const stages = [buildStage({ timesOfDay: ['10:00'], ...stage })];
  return buildPlan({ startDate: '2027-01-21', stages, ...options });
}

/** Builds one log at 08:00 UTC on each of `dates`, drawn from `supply`. */
export function buildSupplyLogs(
  { id: supplyId, compoundId }: Supply,
  dates: readonly LocalDate[],
  overrides: Partial<DoseLog> = {},
): DoseLog[] {
  return dates.map((date) =>
    buildDoseLog({ supplyId, compoundId, takenAt: Date.parse(`${date}T08:00Z`), ...overrides }),
  );
}
