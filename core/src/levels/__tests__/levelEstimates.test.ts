import { buildDiary, buildPlan, type DiaryRecords } from '@halflight/dev/testing/diaryBuilders';
import { addConflict, buildLogs } from '@halflight/dev/testing/doseScenarios';
import { buildStage } from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import type { DoseLog } from '../../records';
import { generateScheduledDoses } from '../../schedule';
import { buildLevelEstimates, type LevelEstimate } from '../levelEstimates';
import { getLevelWindow } from '../levelWindow';

function parseInstant(dateTime: string): number {
  return Date.parse(`${dateTime}Z`);
}

function buildLog(dateTime: string, overrides: Partial<DoseLog> = {}): DiaryRecords {
  return buildLogs([dateTime], { amount: 1, ...overrides });
}

function buildEstimates(now: string, ...parts: DiaryRecords[]): LevelEstimate[] {
  const clock = { now: parseInstant(now), timeZone: 'UTC' };
  const diary = buildDiary(...parts);
  const window = getLevelWindow('full', clock);
  const scheduledDoses = generateScheduledDoses(diary, { ...window, endDate: '2027-03-01' }, clock);
  return buildLevelEstimates({ halfLifeHours: 168, logs: diary.doseLog, scheduledDoses }, window);
}

function listCurrentAmounts(now: string, ...parts: DiaryRecords[]): string[] {
  return buildEstimates(now, ...parts).map(
    ({ currentPoint, unit }) => `${currentPoint.value} ${unit}`,
  );
}

const FIRST_MONDAY = '2027-01-04T08:00';
const SECOND_MONDAY = '2027-01-11T08:00';
const THIRD_MONDAY = '2027-01-18T08:00';

describe('units', () => {
  it('gives 0.75 mg one half-life after 500 mcg and 1 mg at the same minute', () => {
    const logs = [buildLog(FIRST_MONDAY, { amount: 500, unit: 'mcg' }), buildLog(FIRST_MONDAY)];

    expect(listCurrentAmounts(SECOND_MONDAY, ...logs)).toEqual(['0.75 mg']);
  });

  it('converts mg to mcg when the latest log is in mcg', () => {
    const logs = [buildLog(SECOND_MONDAY, { amount: 250, unit: 'mcg' }), buildLog(FIRST_MONDAY)];

    expect(listCurrentAmounts(SECOND_MONDAY, ...logs)).toEqual(['750 mcg']);
  });

  it.each(['IU', 'mL', 'units'] as const)('keeps %s in its own series', (unit) => {
    const logs = [buildLog(FIRST_MONDAY), buildLog(SECOND_MONDAY, { amount: 10, unit })];

    expect(listCurrentAmounts(SECOND_MONDAY, ...logs)).toEqual([`10 ${unit}`, '0.5 mg']);
  });

  it('adds a log with equivalentMg to the mg series', () => {
    const volumeLog = buildLog(SECOND_MONDAY, { amount: 20, unit: 'units', equivalentMg: 2 });

    expect(listCurrentAmounts(SECOND_MONDAY, buildLog(FIRST_MONDAY), volumeLog)).toEqual([
      '2.5 mg',
    ]);
  });

  it('omits a unit whose amount is negligible throughout the window', () => {
    const logs = [buildLog('2026-06-01T08:00', { unit: 'mL' }), buildLog(FIRST_MONDAY)];

    expect(listCurrentAmounts(FIRST_MONDAY, ...logs)).toEqual(['1 mg']);
  });
});

describe('window', () => {
  it('covers the past 30 days and the next 14', () => {
    const [estimate] = buildEstimates('2027-01-31T12:00', buildLog(FIRST_MONDAY));

    expect(estimate?.window).toMatchObject({
      startAt: parseInstant('2027-01-01T00:00'),
      endAt: parseInstant('2027-02-14T23:59'),
    });
  });
});

describe('projection', () => {
  const plan = buildPlan({ stages: [buildStage({ amount: 1 })] });
  const [protocolCompound] = plan.protocolCompound;

  function findValue(points: LevelEstimate['pastPoints'] = [], dateTime: string): number {
    return points.find(({ time }) => time === parseInstant(dateTime))?.value ?? NaN;
  }

  it('adds future upcoming doses', () => {
    const [estimate] = buildEstimates(FIRST_MONDAY, plan, buildLog(FIRST_MONDAY));

    expect(findValue(estimate?.projectedPoints, SECOND_MONDAY)).toBeCloseTo(1.5, 10);
  });

  it('leaves scheduled doses out of the decay', () => {
    const [estimate] = buildEstimates('2027-01-05T12:00', plan, buildLog('2027-01-04T09:00'));

    expect(findValue(estimate?.decayPoints, '2027-01-11T09:00')).toBeCloseTo(0.5, 10);
  });

  it('gives 0.988 at 09:00 for a dose due at 08:00 and logged at 06:00', () => {
    const [estimate] = buildEstimates('2027-01-04T06:30', plan, buildLog('2027-01-04T06:00'));

    expect(findValue(estimate?.projectedPoints, '2027-01-04T09:00')).toBeCloseTo(0.988, 3);
  });

  it('excludes an overdue dose', () => {
    const [estimate] = buildEstimates('2027-01-04T09:00', plan);

    expect(estimate?.scheduledTimes).toEqual([SECOND_MONDAY, THIRD_MONDAY].map(parseInstant));
  });

  it('excludes a skipped dose', () => {
    const doseSkip = [
      { id: `${protocolCompound.id}:2027-01-11:0`, skippedAt: parseInstant(FIRST_MONDAY) },
    ];

    const [estimate] = buildEstimates('2027-01-05T09:00', plan, { doseSkip });

    expect(estimate?.scheduledTimes).toEqual([parseInstant(THIRD_MONDAY)]);
  });

  it('is empty while the schedule has a conflict', () => {
    const [estimate] = buildEstimates(FIRST_MONDAY, addConflict(plan), buildLog(FIRST_MONDAY));

    expect(estimate?.projectedPoints).toEqual([]);
  });

  it("uses a stage's equivalentMg", () => {
    const volumePlan = buildPlan({
      unit: 'units',
      stages: [buildStage({ amount: 20, equivalentMg: 2 })],
    });

    const [estimate] = buildEstimates(FIRST_MONDAY, volumePlan, buildLog(FIRST_MONDAY));

    expect(findValue(estimate?.projectedPoints, SECOND_MONDAY)).toBeCloseTo(2.5, 10);
  });
});
