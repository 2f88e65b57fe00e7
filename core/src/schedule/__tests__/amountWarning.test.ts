import { describe, expect, it } from 'vitest';
import { getAmountWarning } from '../doses/amountWarning';

describe('getAmountWarning for a planned 0.35 mg', () => {
  it.each([
    { amount: 1.75, unit: 'mg', expected: 'muchHigher' },
    { amount: 1.74, unit: 'mg', expected: null },
    { amount: 0.07, unit: 'mg', expected: 'muchLower' },
    { amount: 350, unit: 'mcg', expected: null },
    { amount: 0.35, unit: 'mcg', expected: 'muchLower' },
    { amount: 35, unit: 'units', expected: null },
  ] as const)('returns $expected for $amount $unit', ({ expected, ...entered }) => {
    expect(getAmountWarning(entered, { amount: 0.35, unit: 'mg' })).toBe(expected);
  });
});
