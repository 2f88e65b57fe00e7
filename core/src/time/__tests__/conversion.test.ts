import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  convertToInstant,
  convertToLocalDateTime,
  convertToLocalDateTimeAtOffset,
  getToday,
  getUtcOffsetMinutes,
  isKnownTimeZone,
} from '..';

describe('convertToInstant', () => {
  it('uses the earlier offset for a skipped time', () => {
    expect(convertToInstant('2027-03-28T02:30', 'Europe/Berlin')).toBe(
      Date.parse('2027-03-28T01:30Z'),
    );
  });

  it('returns the first occurrence of a repeated time', () => {
    expect(convertToInstant('2027-10-31T02:30', 'Europe/Berlin')).toBe(
      Date.parse('2027-10-31T00:30Z'),
    );
  });

  it('uses the new offset after a transition on the same day', () => {
    expect(convertToInstant('2027-03-14T08:00', 'America/New_York')).toBe(
      Date.parse('2027-03-14T12:00Z'),
    );
  });
});

describe('convertToLocalDateTime', () => {
  it('agrees with Intl in every time zone', () => {
    const instants = fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2029-01-01') });
    const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));

    fc.assert(
      fc.property(instants, timeZones, (instant, timeZone) => {
        const expected = new Date(instant).toLocaleString('sv-SE', { timeZone });
        expect(convertToLocalDateTime(instant, timeZone)).toBe(
          expected.slice(0, 16).replace(' ', 'T'),
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('convertToLocalDateTimeAtOffset', () => {
  it('keeps the wall-clock time of a Los Angeles log', () => {
    const takenAt = convertToInstant('2027-09-27T20:30', 'America/Los_Angeles');
    const utcOffsetMinutes = getUtcOffsetMinutes(takenAt, 'America/Los_Angeles');

    expect(convertToLocalDateTimeAtOffset(takenAt, utcOffsetMinutes)).toBe('2027-09-27T20:30');
  });
});

describe('getUtcOffsetMinutes', () => {
  it.each([
    ['2027-03-28T00:59:59.999Z', 60],
    ['2027-03-28T01:00:00.000Z', 120],
  ])('changes exactly at the transition: %s is %i', (timestamp, expected) => {
    expect(getUtcOffsetMinutes(Date.parse(timestamp), 'Europe/Berlin')).toBe(expected);
  });
});

describe('isKnownTimeZone', () => {
  it.each([
    ['Asia/Kolkata', true],
    ['Mars/Olympus_Mons', false],
  ])('%s: %s', (timeZone, expected) => {
    expect(isKnownTimeZone(timeZone)).toBe(expected);
  });
});

describe('getToday', () => {
  it('returns the date in the time zone, not in UTC', () => {
    expect(getToday({ now: Date.parse('2027-01-04T20:00Z'), timeZone: 'Asia/Tokyo' })).toBe(
      '2027-01-05',
    );
  });
});
