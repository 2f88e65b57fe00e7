import type { DoseLog, ScheduleRevision } from '@halflight/core/records';
import { formatScheduledDoseId } from '@halflight/core/schedule';
import type { LocalDate } from '@halflight/core/time';
import type { buildPlan } from './diaryBuilders';
import { buildDoseLog, buildStage, createTestId } from './recordBuilders';

type Plan = ReturnType<typeof buildPlan>;

export function getDoseId({ protocolCompound: [{ id }] }: Plan, date: LocalDate): string {
  return formatScheduledDoseId({ protocolCompoundId: id, date, timeOfDayIndex: 0 });
}

/** Builds the log of the first dose on `date`, taken at 08:00 UTC. */
export function buildLinkedLog(
  plan: Plan,
  date: LocalDate,
  overrides: Partial<DoseLog> = {},
): DoseLog {
  const [{ id: protocolCompoundId, compoundId }] = plan.protocolCompound;
  return buildDoseLog({
    compoundId,
    protocolCompoundId,
    scheduledDoseId: getDoseId(plan, date),
    takenAt: Date.parse(`${date}T08:00Z`),
    ...overrides,
  });
}

/** Builds a second revision without a successor, as an edit on another device leaves. */
export function buildConflictingRevision({ scheduleRevision: [revision] }: Plan): ScheduleRevision {
  return {
    ...revision,
    id: createTestId('revision'),
    createdAt: revision.createdAt + 1,
    stages: [buildStage({ amount: 1 })],
  };
}
