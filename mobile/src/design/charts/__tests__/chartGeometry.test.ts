import { describe, expect, it } from 'vitest';
import { createChartGeometry, findNearestPoint, listValueTicks } from '../chartGeometry';
import { listDateTicks } from '../dateTicks';

const plot = { left: 0, top: 0, right: 100, bottom: 50 };
const domain = { startAt: 0, endAt: 1000 };
const points = [
  { time: 0, value: 0 },
  { time: 100, value: 1 },
  { time: 1000, value: 0.5 },
];

function parseDomain(start: string, end: string) {
  return { startAt: Date.parse(start), endAt: Date.parse(end) };
}

describe('createChartGeometry', () => {
  const geometry = createChartGeometry({ plot, domain, points, isZeroBased: true });

  it('positions points in proportion to their time', () => {
    expect(geometry.createLinePath(points)).toBe('M0,50L10,0L100,25');
  });

  it('closes an area along the baseline', () => {
    expect(geometry.createAreaPath(points.slice(1))).toBe('M10,0L100,25L100,50L10,50Z');
  });

  it('clamps a position beyond the plot to the domain', () => {
    expect(geometry.getTime(140)).toBe(1000);
  });

  it('centers a constant series on an axis without zero', () => {
    const constantPoints = [{ time: 0, value: 90 }];

    const { getY } = createChartGeometry({
      plot,
      domain,
      points: constantPoints,
      isZeroBased: false,
    });

    expect(getY(90)).toBe(25);
  });
});

describe('listValueTicks', () => {
  it('returns round values from zero', () => {
    expect(listValueTicks([{ time: 0, value: 1.93 }], true)).toEqual([0, 0.5, 1, 1.5, 2]);
  });

  it('ends above the largest value', () => {
    expect(listValueTicks([{ time: 0, value: 0.173 }], true).at(-1)).toBe(0.2);
  });
});

describe('findNearestPoint', () => {
  it('returns the value after a vertical step', () => {
    const step = [
      { time: 5, value: 0 },
      { time: 5, value: 1 },
    ];

    expect(findNearestPoint(step, 4)).toEqual({ time: 5, value: 1 });
  });
});

describe('listDateTicks', () => {
  it('puts ticks at midnight in timeZone across a UTC offset change', () => {
    const ticks = listDateTicks({
      domain: parseDomain('2027-03-27T12:00Z', '2027-03-29T12:00Z'),
      timeZone: 'Europe/Berlin',
      maxCount: 4,
    });

    expect(ticks.map(({ time }) => time)).toEqual([
      Date.parse('2027-03-27T23:00Z'),
      Date.parse('2027-03-28T22:00Z'),
    ]);
  });

  it('aligns a tick with the date of anchorAt', () => {
    const ticks = listDateTicks({
      domain: parseDomain('2026-12-22', '2027-02-05'),
      timeZone: 'UTC',
      maxCount: 4,
      anchorAt: Date.parse('2027-01-21T09:41Z'),
    });

    expect(ticks.map(({ date }) => date)).toEqual([
      '2026-12-24',
      '2027-01-07',
      '2027-01-21',
      '2027-02-04',
    ]);
  });

  it('uses the first days of months for a long domain', () => {
    const ticks = listDateTicks({
      domain: parseDomain('2026-01-21', '2027-01-21'),
      timeZone: 'UTC',
      maxCount: 4,
    });

    expect(ticks.map(({ date }) => date)).toEqual([
      '2026-02-01',
      '2026-05-01',
      '2026-08-01',
      '2026-11-01',
    ]);
  });
});
