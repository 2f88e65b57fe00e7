import { buildPlan } from '@halflight/dev/testing/diaryBuilders';
import {
  buildCheckIn,
  buildStage,
  buildWeightEntry,
  buildWorkout,
} from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import { buildLogs, buildWeights, calculateForRange, getMorningInstant } from './fixtures';

// Mondays from January 4: 0.25 mg for 4 weeks, then 0.5 mg. January 18 is missed and February 8 is
// skipped. Each expected value is derived in the comment beside it.
const plan = buildPlan({
  stages: [buildStage({ amount: 0.25, durationWeeks: 4 }), buildStage({ amount: 0.5 })],
});
const entries = {
  doseLog: [
    ...buildLogs(['01-04', '01-11', '01-25'], { amount: 0.25 }),
    ...buildLogs(['02-01', '02-15'], { amount: 0.5 }),
    ...buildLogs(['01-06'], { compoundId: 'tirzepatide' }),
  ],
  doseSkip: [{ id: `${plan.protocolCompound[0].id}:2027-02-08:0`, skippedAt: 1 }],
  weightEntry: buildWeights({
    '01-04': 100,
    '01-11': 99,
    '01-18': 99.5,
    '01-25': 98,
    '02-01': 97.6,
    '02-03': 97,
  }),
  workout: [
    buildWorkout({ loggedAt: getMorningInstant('01-05'), minutes: 30 }),
    buildWorkout({ loggedAt: getMorningInstant('01-07'), minutes: 50, sets: 12 }),
    buildWorkout({ loggedAt: getMorningInstant('01-31'), minutes: 40, sets: 10 }),
    buildWorkout({ loggedAt: getMorningInstant('02-01'), minutes: 45 }),
  ],
  checkIn: [
    buildCheckIn({ date: '2027-01-05', mood: 2, energy: 1, appetite: 1, sideEffects: ['nausea'] }),
    buildCheckIn({ date: '2027-01-07', mood: 5, energy: 4, appetite: 3 }),
    buildCheckIn({ date: '2027-01-12', appetite: 2, sideEffects: ['fatigue', 'nausea'] }),
    buildCheckIn({ date: '2027-01-20', appetite: 5 }),
    buildCheckIn({ date: '2027-02-02', mood: null, energy: null, appetite: null }),
  ],
};

describe('calculateInsights on a fixed diary, January 4 to February 21', () => {
  const { adherence, stages, weeks, daysSinceDose, weightTrend } = calculateForRange(
    [plan, entries],
    '01-04',
    '02-21',
  );

  it('divides taken doses by taken plus missed', () => {
    // 7 Mondays: 5 taken, 1 missed, 1 skipped.
    expect(adherence).toEqual({
      takenCount: 5,
      missedCount: 1,
      skippedCount: 1,
      dueCount: 6,
      ratio: 5 / 6,
    });
  });

  it('gives each stage its dates and amount', () => {
    expect(stages).toMatchObject([
      { stageIndex: 0, startDate: '2027-01-04', endDate: '2027-01-31', quantity: { amount: 0.25 } },
      { stageIndex: 1, startDate: '2027-02-01', endDate: '2027-02-21', quantity: { amount: 0.5 } },
    ]);
  });

  it('calculates the weight change and least-squares rate of a stage', () => {
    // Weeks from their mean: -1.5, -0.5, 0.5, 1.5; the squares sum to 5.
    // (-1.5 * 100 - 0.5 * 99 + 0.5 * 99.5 + 1.5 * 98) / 5 = -2.75 / 5 = -0.55.
    expect(stages[0]?.weight).toEqual({
      entryCount: 4,
      changeKg: -2,
      rateKgPerWeek: expect.closeTo(-0.55, 9),
    });
  });

  it('gives a stage with two weights a change but no rate', () => {
    // 97 - 97.6
    expect(stages[1]?.weight).toEqual({
      entryCount: 2,
      changeKg: expect.closeTo(-0.6, 9),
      rateKgPerWeek: null,
    });
  });

  it('divides workout minutes and sets by the weeks of each stage', () => {
    // (30 + 50 + 40) / 4 = 30; (12 + 10) / 4 = 5.5; then 45 / 3 = 15.
    expect(stages.map(({ workouts }) => workouts)).toEqual([
      {
        minutes: { total: 120, entryCount: 3, perWeek: 30 },
        sets: { total: 22, entryCount: 2, perWeek: 5.5 },
      },
      {
        minutes: { total: 45, entryCount: 1, perWeek: 15 },
        sets: { total: 0, entryCount: 0, perWeek: null },
      },
    ]);
  });

  it('fits the trend to the nearby weights, weighted by distance', () => {
    // January 4 uses 100, 99, 99.5 at weeks 0, 1, 2, in the ratio 3 : 2 : 1. The normal equations
    // 6a + 4b = 597.5 and 4a + 6b = 397 give a = 99.85 and b = -0.4.
    expect(weightTrend[0]?.trendKg).toBeCloseTo(99.85, 9);
  });

  it('summarizes the first week', () => {
    // Mood (2 + 5) / 2; energy (1 + 4) / 2; appetite (1 + 3) / 2; minutes 30 + 50.
    expect(weeks[0]).toMatchObject({
      startDate: '2027-01-04',
      endDate: '2027-01-10',
      adherence: { takenCount: 1, dueCount: 1 },
      doseLogCount: 1,
      weightKg: { value: 100, entryCount: 1 },
      workouts: { minutes: { total: 80, entryCount: 2 } },
      checkIns: {
        mood: { value: 3.5, entryCount: 2 },
        energy: { value: 2.5, entryCount: 2 },
        appetite: { value: 2, entryCount: 2 },
        sideEffects: [{ sideEffect: 'nausea', count: 1 }],
      },
    });
  });

  it('compares the average weight of each week with the week before', () => {
    // Averages: 100, 99, 99.5, 98, (97.6 + 97) / 2 = 97.3, none, none.
    expect(weeks.map(({ weightChangeKg }) => weightChangeKg)).toEqual([
      null,
      -1,
      0.5,
      -1.5,
      expect.closeTo(-0.7, 9),
      null,
      null,
    ]);
  });

  it('groups check-ins by days since the last dose of the compound', () => {
    // Day 1: January 5 and 12, February 2. Day 3: January 7. Day 9: January 20.
    expect(daysSinceDose.map(({ entryCount }) => entryCount)).toEqual([0, 3, 0, 1, 0, 0, 0, 1]);
  });

  it('calculates appetite and side effects on the day after a dose', () => {
    // Appetite (1 + 2) / 2, because February 2 has no rating.
    expect(daysSinceDose[1]).toMatchObject({
      appetite: { value: 1.5, entryCount: 2 },
      sideEffectEntryCount: 2,
      sideEffects: [
        { sideEffect: 'nausea', count: 2 },
        { sideEffect: 'fatigue', count: 1 },
      ],
    });
  });
});

describe('calculateInsights at the edges of a range', () => {
  it('counts days since a dose that was logged before the range', () => {
    const { daysSinceDose } = calculateForRange([plan, entries], '01-06', '01-10');

    expect(daysSinceDose.map(({ entryCount }) => entryCount)).toEqual([0, 0, 0, 1]);
  });

  it('puts a check-in from before the first dose in no group', () => {
    const checkIn = [buildCheckIn({ date: '2027-01-02' })];

    expect(calculateForRange([entries, { checkIn }], '01-01', '01-04').daysSinceDose).toEqual([]);
  });

  it('clips the first and last week to the range', () => {
    expect(calculateForRange([plan, entries], '01-06', '01-12').weeks).toMatchObject([
      { startDate: '2027-01-06', endDate: '2027-01-10' },
      { startDate: '2027-01-11', endDate: '2027-01-12' },
    ]);
  });

  it('does not count a dose that is overdue by less than 24 hours', () => {
    expect(calculateForRange([plan], '01-04', '01-04').adherence.ratio).toBeNull();
  });

  it('gives a stage shorter than a week no workout rate', () => {
    const { stages } = calculateForRange([plan, entries], '01-04', '01-09');

    expect(stages[0]?.workouts.minutes).toEqual({ total: 80, entryCount: 2, perWeek: null });
  });

  it('assigns a record to the day of its own UTC offset', () => {
    // January 31 at 20:30 in Los Angeles.
    const measuredAt = Date.parse('2027-02-01T04:30Z');
    const weightEntry = [buildWeightEntry({ measuredAt, utcOffsetMinutes: -480 })];

    const { stages } = calculateForRange([plan, { ...entries, weightEntry }], '01-04', '02-21');

    expect(stages.map(({ weight }) => weight.entryCount)).toEqual([1, 0]);
  });
});
