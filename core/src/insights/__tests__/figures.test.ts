import { buildDiary, buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { buildProtocolStatusChange } from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import { roundRatio } from '../adherence';
import { calculateBmi, calculateGoalProgress } from '../bodyFigures';
import { getPeriodRange } from '../periods';
import { listRequirements } from '../requirements';
import { listSubjectOptions } from '../subjects';
import { calculateWeightFigures, calculateWeightTrend } from '../weightFigures';
import { buildWeights } from './fixtures';

describe('listRequirements', () => {
  it('is met at exactly 14 days, 4 logs and 3 weights', () => {
    const totals = { firstDoseLogDate: '2027-01-04', doseLogCount: 4, weightCount: 3 };

    expect(listRequirements(totals, '2027-01-18').every(({ isMet }) => isMet)).toBe(true);
  });

  it('reports progress one short of each minimum', () => {
    const totals = { firstDoseLogDate: '2027-01-04', doseLogCount: 3, weightCount: 2 };

    expect(listRequirements(totals, '2027-01-17')).toEqual([
      { kind: 'days', count: 13, requiredCount: 14, isMet: false },
      { kind: 'doseLogs', count: 3, requiredCount: 4, isMet: false },
      { kind: 'weights', count: 2, requiredCount: 3, isMet: false },
    ]);
  });

  it('counts no days without a log', () => {
    const totals = { firstDoseLogDate: null, doseLogCount: 0, weightCount: 0 };

    expect(listRequirements(totals, '2027-01-17')[0]?.count).toBe(0);
  });
});

describe('getPeriodRange', () => {
  it.each([
    ['fourWeeks', '2020-01-01', '2027-03-04'],
    ['twelveWeeks', '2020-01-01', '2027-01-07'],
    ['year', '2020-01-01', '2026-04-01'],
    ['year', '2027-02-01', '2027-02-01'],
    ['all', '2020-01-01', '2020-01-01'],
    ['all', '2027-04-01', '2027-03-31'],
  ] as const)('starts %s with a first record on %s on %s', (period, firstDate, startDate) => {
    const endDate = '2027-03-31';

    expect(getPeriodRange(period, firstDate, endDate)).toEqual({ startDate, endDate });
  });
});

describe('listSubjectOptions', () => {
  it('orders running protocols, ended ones, logged compounds, then protocols without logs', () => {
    const endedPlan = buildPlan({ compoundId: 'ended' });
    const protocolStatusChange = [
      buildProtocolStatusChange({ protocolId: endedPlan.protocol[0].id, status: 'ended' }),
    ];
    const diary = buildDiary(
      endedPlan,
      buildPlan({ compoundId: 'unlogged' }),
      buildPlan({ compoundId: 'running' }),
      { protocolStatusChange },
    );

    const options = listSubjectOptions(diary, ['unscheduled', 'ended', 'running']);

    expect(options.map(({ compoundId }) => compoundId)).toEqual([
      'running',
      'ended',
      'unscheduled',
      'unlogged',
    ]);
  });
});

describe('roundRatio', () => {
  it.each([
    [11 / 12, 0.92],
    [364 / 365, 0.99],
    [1 / 365, 0.01],
    [1, 1],
    [0, 0],
  ])('rounds %f to %f', (ratio, expected) => {
    expect(roundRatio(ratio)).toBe(expected);
  });
});

describe('calculateWeightFigures', () => {
  it('has no change for one entry', () => {
    expect(calculateWeightFigures(buildWeights({ '01-04': 90 })).changeKg).toBeNull();
  });

  it('has no rate for three entries within less than a week', () => {
    const entries = buildWeights({ '01-04': 90, '01-07': 89, '01-10': 88 });

    expect(calculateWeightFigures(entries).rateKgPerWeek).toBeNull();
  });
});

describe('calculateWeightTrend', () => {
  it('follows a steady change exactly, whatever the spacing', () => {
    const entries = buildWeights({ '01-01': 90, '01-02': 89.9, '01-11': 89, '01-21': 88 });

    expect(calculateWeightTrend(entries).map(({ trendKg }) => trendKg)).toEqual(
      entries.map(({ valueKg }) => expect.closeTo(valueKg, 9)),
    );
  });

  it('averages the entries of one day', () => {
    const entries = [...buildWeights({ '01-04': 90 }), ...buildWeights({ '01-04': 91 })];

    expect(calculateWeightTrend(entries)).toEqual([
      { date: '2027-01-04', valueKg: 90.5, trendKg: 90.5 },
    ]);
  });
});

describe('body figures', () => {
  it('calculates BMI', () => {
    // 81 / 1.8² = 81 / 3.24
    expect(calculateBmi(81, 180)).toBeCloseTo(25, 9);
  });

  it.each([
    { startKg: 100, currentKg: 95, goalKg: 80, ratio: 0.25, remainingKg: 15 },
    { startKg: 60, currentKg: 63, goalKg: 64, ratio: 0.75, remainingKg: 1 },
    { startKg: 100, currentKg: 102, goalKg: 80, ratio: 0, remainingKg: 22 },
    { startKg: 100, currentKg: 79, goalKg: 80, ratio: 1, remainingKg: 0 },
    { startKg: 80, currentKg: 80, goalKg: 80, ratio: 1, remainingKg: 0 },
    { startKg: 80, currentKg: 82, goalKg: 80, ratio: 0, remainingKg: 2 },
  ])(
    'puts $currentKg kg at $ratio of the way from $startKg to $goalKg',
    ({ ratio, remainingKg, ...weights }) => {
      expect(calculateGoalProgress(weights)).toEqual({ ratio, remainingKg });
    },
  );
});
