import { parseDecimal } from '@halflight/core/units';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createI18n } from '../createI18n';
import { createFormatters } from '../formatters';

const i18n = createI18n('en');

function buildFormatters(overrides = {}) {
  return createFormatters(i18n, {
    language: 'en',
    locale: 'en-US',
    uses24HourClock: false,
    weightUnit: 'kg',
    today: '2027-01-21',
    ...overrides,
  });
}

describe('number formatters', () => {
  it.each([0.25, 0.125, 0.0625, 1000])(
    'shows the amount %d without rounding or grouping',
    (amount) => {
      expect(buildFormatters().formatAmount({ amount, unit: 'mg' })).toBe(`${amount}\u00A0mg`);
    },
  );

  it('takes the decimal mark from the device, not from the language', () => {
    expect(buildFormatters({ locale: 'de-DE' }).formatNumber(0.25)).toBe('0,25');
  });

  it.each(['en-US', 'de-DE', 'de-CH', 'fr-FR', 'ar-EG'])(
    'formats amounts that parse back in %s',
    (locale) => {
      const { formatNumber } = buildFormatters({ locale });
      const amounts = fc.integer({ min: 1, max: 100_000_000 }).map((value) => value / 1000);

      fc.assert(
        fc.property(amounts, (amount) => {
          expect(parseDecimal(formatNumber(amount), locale)).toBe(amount);
        }),
        { seed: 1 },
      );
    },
  );

  it.each([
    [-0.84, '\u22120.8'],
    [0.84, '+0.8'],
    [-0.01, '0'],
    [0.01, '0'],
  ])('formats the change %d as %s', (value, expected) => {
    expect(buildFormatters().formatSignedNumber(value, 1)).toBe(expected);
  });

  it.each([
    [0.4321, '0.43'],
    [1.9375, '1.94'],
    [0.00001, '<0.001'],
    [0, '0'],
  ])('formats the estimate %d as %s', (value, expected) => {
    expect(buildFormatters().formatEstimate(value)).toBe(expected);
  });
});

describe('date formatters', () => {
  it.each([
    ['2027-01-04', 'Jan 4'],
    ['2026-12-10', 'Dec 10, 2026'],
  ])('shows the year only outside the current one: %s', (date, expected) => {
    expect(buildFormatters().formatDate(date)).toBe(expected);
  });

  it.each(['en-GB', 'pt-BR'])('puts the day first in English on a %s device', (locale) => {
    expect(buildFormatters({ locale }).formatDate('2027-01-04')).toBe('4 Jan');
  });

  it.each([
    [true, '00:05'],
    [false, '12:05\u00A0AM'],
  ])('formats 00:05 with uses24HourClock %s', (uses24HourClock, expected) => {
    expect(buildFormatters({ uses24HourClock }).formatTime('00:05')).toBe(expected);
  });

  it.each([
    ['2027-01-20', 'Yesterday'],
    ['2027-01-25', 'In 4 days'],
    ['2027-01-18', '3 days ago'],
  ])('formats %s as "%s"', (date, expected) => {
    expect(buildFormatters().formatRelativeDay(date)).toBe(expected);
  });
});
