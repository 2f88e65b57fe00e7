import { buildCoachDose } from '@halflight/dev/testing/coachBuilders';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { CoachRecord, CoachRecordKind } from '../../api';
import { addDays } from '../../time';
import { getCoachDateRange, selectCoachRecords } from '../selectCoachRecords';

const TODAY = '2027-06-30';
const RANGE = getCoachDateRange(TODAY, 180);

function listRecentDates(count: number): string[] {
  return Array.from({ length: count }, (_, index) => addDays(TODAY, -index));
}

/** Builds one record of each kind per day, going back from TODAY. */
function buildRecords(doseCount: number, weightCount: number, workoutCount: number): CoachRecord[] {
  return [
    ...listRecentDates(doseCount).map((date) => buildCoachDose({ date })),
    ...listRecentDates(weightCount).map((date): CoachRecord => ({
      id: `weight-${date}`,
      kind: 'weight',
      date,
      value: 90,
      unit: 'kg',
    })),
    ...listRecentDates(workoutCount).map((date): CoachRecord => ({
      id: `workout-${date}`,
      kind: 'workout',
      date,
      type: 'walk',
      minutes: 30,
      sets: null,
    })),
  ];
}

function listDatesOfKind(records: CoachRecord[], kind: CoachRecordKind): string[] {
  return records.filter((record) => record.kind === kind).map((record) => record.date);
}

describe('selectCoachRecords', () => {
  it('selects 30 dates, today included, for a 30-day window', () => {
    const { records } = selectCoachRecords(buildRecords(40, 0, 0), getCoachDateRange(TODAY, 30));

    expect(listDatesOfKind(records, 'dose')).toEqual(listRecentDates(30));
  });

  it('omits nothing at exactly 200 records', () => {
    const selection = selectCoachRecords(buildRecords(20, 180, 0), RANGE);

    expect(selection).toMatchObject({ omittedCount: 0, window: { truncatedKinds: [] } });
  });

  it('keeps the newest of each kind and redistributes an unused share', () => {
    const { records } = selectCoachRecords(buildRecords(26, 180, 120), RANGE);

    expect(listDatesOfKind(records, 'dose')).toEqual(listRecentDates(26));
    expect(listDatesOfKind(records, 'weight')).toEqual(listRecentDates(87));
    expect(listDatesOfKind(records, 'workout')).toEqual(listRecentDates(87));
  });

  it('reports the truncated kinds', () => {
    const { window } = selectCoachRecords(buildRecords(26, 180, 120), RANGE);

    expect(window.truncatedKinds).toEqual(['weight', 'workout']);
  });

  it('fills the limit and counts every other record as omitted', () => {
    const count = fc.integer({ min: 0, max: 180 });

    fc.assert(
      fc.property(count, count, count, (...counts) => {
        const candidates = buildRecords(...counts);
        const { records, omittedCount } = selectCoachRecords(candidates, RANGE);

        expect(records).toHaveLength(Math.min(200, candidates.length));
        expect(omittedCount).toBe(candidates.length - records.length);
      }),
      { seed: 1 },
    );
  });
});
