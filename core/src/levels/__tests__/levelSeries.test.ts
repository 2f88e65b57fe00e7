import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sortBy } from '../../collections';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../time';
import { buildLevelSeries, estimateLevel, type LevelDose } from '../levelSeries';

const WEEK_MS = 7 * MS_PER_DAY;
const DAY_WINDOW = { startAt: 0, endAt: MS_PER_DAY, stepMs: 12 * MS_PER_HOUR };

function buildWeeklyDoses(doseCount: number): LevelDose[] {
  return Array.from({ length: doseCount }, (_, index) => ({ time: index * WEEK_MS, amount: 1 }));
}

describe('estimateLevel', () => {
  const lateDose = { time: Date.parse('2027-01-04T23:39Z'), amount: 1 };

  it('is 0 one minute before the first dose', () => {
    expect(estimateLevel([lateDose], 168, Date.parse('2027-01-04T23:38Z'))).toBe(0);
  });

  it('is the full amount at the minute of the dose', () => {
    expect(estimateLevel([lateDose], 168, Date.parse('2027-01-04T23:39Z'))).toBe(1);
  });

  it('is 1.9375 at the fifth weekly dose of 1 with a half-life of 168 h', () => {
    expect(estimateLevel(buildWeeklyDoses(5), 168, 4 * WEEK_MS)).toBe(1.9375);
  });

  it('is 1.610 at steady state for weekly doses of 1 with a half-life of 120 h', () => {
    expect(estimateLevel(buildWeeklyDoses(53), 120, 52 * WEEK_MS)).toBeCloseTo(1.61, 3);
  });
});

describe('buildLevelSeries', () => {
  it('has a point just before and at a dose, besides the regular samples', () => {
    const points = buildLevelSeries([{ time: 1000, amount: 1 }], 168, DAY_WINDOW);

    expect(points.map(({ time }) => time)).toEqual([0, 999, 1000, 12 * MS_PER_HOUR, MS_PER_DAY]);
  });

  it('includes the doses before the window', () => {
    const points = buildLevelSeries([{ time: -WEEK_MS, amount: 1 }], 168, DAY_WINDOW);

    expect(points[0]).toEqual({ time: 0, value: 0.5 });
  });

  it('shows every dose as a spike of its full amount with a half-life of 0.133 h', () => {
    const doses = buildWeeklyDoses(4).map(({ time }) => ({ time: time + MS_PER_HOUR, amount: 2 }));

    const points = buildLevelSeries(doses, 0.133, { ...DAY_WINDOW, endAt: 4 * WEEK_MS });

    expect(points.filter(({ value }) => value > 0.001)).toEqual(
      doses.map(({ time }) => ({ time, value: 2 })),
    );
  });

  it('rejects a stepMs of 0', () => {
    expect(() => buildLevelSeries([], 168, { ...DAY_WINDOW, stepMs: 0 })).toThrow(
      'stepMs must be greater than 0, received 0',
    );
  });
});

describe('buildLevelSeries properties', () => {
  const PARAMETERS = { seed: 20270104, numRuns: 300 };
  // Whole days make doses coincide with each other, with samples and with the window's ends.
  const instant = fc.oneof(
    fc.integer({ min: -20, max: 40 }).map((dayCount) => dayCount * MS_PER_DAY),
    fc.integer({ min: -30_000, max: 60_000 }).map((minuteCount) => minuteCount * MS_PER_MINUTE),
  );
  const scenario = fc.record({
    doses: fc
      .array(
        fc.record({ time: instant, amount: fc.double({ min: 0.001, max: 100_000, noNaN: true }) }),
        { maxLength: 60, size: 'max' },
      )
      .map((doses) => sortBy(doses, ({ time }) => time)),
    halfLifeHours: fc.double({ min: 0.1, max: 2000, noNaN: true }),
    window: fc.record({
      startAt: fc.constant(0),
      endAt: fc.integer({ min: 0, max: 30 }).map((dayCount) => dayCount * MS_PER_DAY),
      stepMs: fc.integer({ min: 3, max: 48 }).map((hourCount) => hourCount * MS_PER_HOUR),
    }),
  });

  it('equals the formula at every point', () => {
    fc.assert(
      fc.property(scenario, ({ doses, halfLifeHours, window }) => {
        const relativeErrors = buildLevelSeries(doses, halfLifeHours, window).map(
          ({ time, value }) => {
            const expected = estimateLevel(doses, halfLifeHours, time);
            return Math.abs(value - expected) / Math.max(expected, 1e-12);
          },
        );

        expect(Math.max(...relativeErrors)).toBeLessThan(1e-10);
      }),
      PARAMETERS,
    );
  });

  it('returns strictly increasing times', () => {
    fc.assert(
      fc.property(scenario, ({ doses, halfLifeHours, window }) => {
        const times = buildLevelSeries(doses, halfLifeHours, window).map(({ time }) => time);

        expect(times).toEqual(sortBy([...new Set(times)], (time) => time));
      }),
      PARAMETERS,
    );
  });
});
