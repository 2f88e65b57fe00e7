import { calculateInsights } from '@halflight/core/insights';
import { MS_PER_DAY } from '@halflight/core/time';
import { buildDiary, buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { createSeededStore } from '@halflight/dev/testing/localStore';
import {
  buildCheckIn,
  buildDoseLog,
  buildWeightEntry,
  buildWorkout,
} from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import { readInsights } from '../insightsRepository';

const clock = { now: Date.parse('2027-03-03T12:00Z'), timeZone: 'UTC' };
const selection = { period: 'fourWeeks', subjectId: null, firstWeekday: 1 } as const;
const mondays = Array.from(
  { length: 9 },
  (_, index) => Date.parse('2027-01-04T08:00Z') + index * 7 * MS_PER_DAY,
);
const weeklyEntries = {
  doseLog: mondays.map((takenAt) => buildDoseLog({ takenAt })),
  weightEntry: mondays.map((measuredAt, index) =>
    buildWeightEntry({ measuredAt, valueKg: 90 - index }),
  ),
  workout: mondays.map((loggedAt) => buildWorkout({ loggedAt })),
  checkIn: ['2027-02-03', '2027-02-04'].map((date) => buildCheckIn({ date })),
};

describe('readInsights', () => {
  it('gives the same figures as a calculation on the whole diary', async () => {
    const plan = buildPlan();
    const { database } = await createSeededStore(plan, weeklyEntries);
    const options = {
      subject: { compoundId: 'semaglutide', protocolCompoundId: plan.protocolCompound[0].id },
      range: { startDate: '2027-02-04', endDate: '2027-03-03' },
      firstWeekday: 1,
    };
    const { weightEntries, ...expected } = calculateInsights(
      buildDiary(plan, weeklyEntries),
      options,
      clock,
    );

    expect(readInsights(database, selection, clock).report).toMatchObject(expected);
  });

  it('has no report while a requirement is unmet', async () => {
    const { database } = await createSeededStore({ ...weeklyEntries, weightEntry: [] });

    expect(readInsights(database, selection, clock).report).toBeNull();
  });

  it('selects the logged compound when the selected protocol was deleted', async () => {
    const { database } = await createSeededStore(weeklyEntries);

    const { report } = readInsights(database, { ...selection, subjectId: 'deleted' }, clock);

    expect(report?.subject).toMatchObject({ compoundId: 'semaglutide', protocolCompoundId: null });
  });
});
