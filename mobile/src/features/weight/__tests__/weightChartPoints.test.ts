import { describe, expect, it } from 'vitest';
import { listDateTicks } from '../../../design/charts/dateTicks';
import { convertToDomain } from '../weightChartPoints';

describe('convertToDomain', () => {
  it('gives the axis no label after the last date of the range', () => {
    const domain = convertToDomain({ startDate: '2027-01-19', endDate: '2027-01-21' });

    const ticks = listDateTicks({ domain, timeZone: 'UTC', maxCount: 4 });

    expect(ticks.map(({ date }) => date)).toEqual(['2027-01-19', '2027-01-20', '2027-01-21']);
  });
});
