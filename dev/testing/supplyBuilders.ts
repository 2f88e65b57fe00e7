import type { DoseLog, Supply } from '@halflight/core/records';
import type { LocalDate } from '@halflight/core/time';
import { buildDoseLog } from './recordBuilders';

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
