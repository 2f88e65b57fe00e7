import { describe, expect, it } from 'vitest';
import { convertAmount, convertToKg, getDefaultWeightUnit, getEffectiveQuantity } from '..';
import { convertFromCm, convertToCm } from '../heightUnits';

describe('convertAmount', () => {
  it('converts mg to mcg without floating-point error', () => {
    expect(convertAmount({ amount: 1.005, unit: 'mg' }, 'mcg')).toBe(1005);
  });

  it.each(['IU', 'mL', 'units'])('never converts %s to mg', (unit) => {
    expect(convertAmount({ amount: 1, unit }, 'mg')).toBeNull();
  });
});

describe('getEffectiveQuantity', () => {
  it('prefers equivalentMg to the entered volume', () => {
    expect(getEffectiveQuantity({ amount: 20, unit: 'units', equivalentMg: 0.5 })).toEqual({
      amount: 0.5,
      unit: 'mg',
    });
  });
});

describe('weight units', () => {
  it('converts pounds by the exact definition', () => {
    expect(convertToKg(100, 'lb')).toBeCloseTo(45.359237, 10);
  });

  it.each([
    ['en-US', 'lb'],
    ['es-US', 'lb'],
    ['en-DE', 'kg'],
    ['en', 'kg'],
  ])('defaults in %s to %s', (locale, expected) => {
    expect(getDefaultWeightUnit(locale)).toBe(expected);
  });
});

describe('height units', () => {
  it('converts feet and inches to centimeters', () => {
    // 70 in * 2.54
    expect(convertToCm({ feet: 5, inches: 10 })).toBeCloseTo(177.8, 9);
  });

  it('carries rounded inches into feet', () => {
    expect(convertFromCm(182.8)).toEqual({ feet: 6, inches: 0 });
  });
});
