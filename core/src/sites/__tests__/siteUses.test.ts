import { buildDoseLog } from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import { isRecentUse } from '../siteUses';

describe('isRecentUse', () => {
  const log = buildDoseLog({ takenAt: Date.parse('2027-01-04T02:00Z') });

  it('includes the seventh day after the use', () => {
    expect(isRecentUse(log, '2027-01-11')).toBe(true);
  });

  it('excludes the eighth day', () => {
    expect(isRecentUse(log, '2027-01-12')).toBe(false);
  });

  it('dates the use at its own UTC offset', () => {
    expect(isRecentUse({ ...log, utcOffsetMinutes: -480 }, '2027-01-11')).toBe(false);
  });

  it('is false for the site "other"', () => {
    expect(isRecentUse({ ...log, site: 'other' }, '2027-01-04')).toBe(false);
  });
});
