import type { DiarySnapshot } from '@halflight/core/records';
import { buildDiary, buildPlan } from './diaryBuilders';
import { buildDoseLog, buildStage } from './recordBuilders';

// Each fixture is dated relative to TEST_CLOCK, Thursday, January 21, 2027.

export interface PlanFixture {
  records: DiarySnapshot;
  detailPath: string;
  getDoseId: (date: string) => string;
}

function createFixture(
  plan: ReturnType<typeof buildPlan>,
  ...parts: Parameters<typeof buildDiary>
): PlanFixture {
  return {
    records: buildDiary(plan, ...parts),
    detailPath: `/protocols/${plan.protocol[0].id}`,
    getDoseId: (date) => `${plan.protocolCompound[0].id}:${date}:0`,
  };
}

export function buildPlanFixture(options: Parameters<typeof buildPlan>[0]): PlanFixture {
  return createFixture(buildPlan(options));
}

/** Mondays at 08:00: 0.25 mg from December 7, 0.5 mg from January 4 and 1 mg from February 1. */
export function buildTitrationFixture(): PlanFixture {
  const plan = buildPlan({
    startDate: '2026-12-07',
    stages: [
      buildStage({ amount: 0.25, durationWeeks: 4 }),
      buildStage({ amount: 0.5, durationWeeks: 4 }),
      buildStage({ amount: 1 }),
    ],
  });
  return createFixture(plan, {
    doseLog: [buildDoseLog({ takenAt: Date.parse('2027-01-18T08:00Z') })],
  });
}

/** One device lowered 1 mg to 0.5 mg, and another changed the time to 20:00. */
export function buildConflictFixture(): PlanFixture {
  const stage = buildStage({ amount: 1 });
  const plan = buildPlan({ stages: [stage] });
  const [parent] = plan.scheduleRevision;
  const scheduleRevision = [{ amount: 0.5 }, { timesOfDay: ['20:00'] }].map((changes, index) => ({
    ...parent,
    id: `${parent.id}-${index}`,
    parentRevisionIds: [parent.id],
    createdAt: Date.parse(`2027-01-20T1${index}:00Z`),
    effectiveFrom: { date: '2027-01-20', timeOfDayIndex: 0 },
    stages: [{ ...stage, ...changes }],
  }));
  return createFixture(plan, { scheduleRevision });
}
