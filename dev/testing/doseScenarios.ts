import type { DoseLog, Stage } from '@halflight/core/records';
import type { LocalDateTime } from '@halflight/core/time';
import { buildPlan, type DiaryRecords } from './diaryBuilders';
import { buildDoseLog, buildStage, createTestId } from './recordBuilders';

/** One log at each of `dateTimes`, which are in UTC. */
export function buildLogs(
  dateTimes: readonly LocalDateTime[],
  overrides: Partial<DoseLog> = {},
): DiaryRecords {
  return {
    doseLog: dateTimes.map((dateTime) =>
      buildDoseLog({ takenAt: Date.parse(`${dateTime}Z`), ...overrides }),
    ),
  };
}

/** Builds weekly doses at 10:00 from January 21, 2027, so the first is 19 minutes after TEST_CLOCK. */
export function buildDuePlan(
  stage: Partial<Stage> = {},
  options: Parameters<typeof buildPlan>[0] = {},
): ReturnType<typeof buildPlan> {
  const stages = [buildStage({ timesOfDay: ['10:00'], ...stage })];
  return buildPlan({ startDate: '2027-01-21', stages, ...options });
}

/** `buildDuePlan` with 0.125 mg, an amount that reveals any rounding. */
export function buildThursdayPlan(
  overrides: Parameters<typeof buildPlan>[0] = {},
): ReturnType<typeof buildPlan> {
  return buildDuePlan({ amount: 0.125 }, overrides);
}

/** Adds a second revision without a successor, with every amount doubled. */
export function addConflict(plan: ReturnType<typeof buildPlan>): DiaryRecords {
  const [revision] = plan.scheduleRevision;
  const stages = revision.stages.map((stage) => ({ ...stage, amount: 2 * stage.amount }));
  return {
    ...plan,
    scheduleRevision: [revision, { ...revision, id: createTestId('revision'), stages }],
  };
}
