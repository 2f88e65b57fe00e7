import { describe, expect, it } from 'vitest';
import { groupIdenticalSupplies, sumRemainingAmounts } from '../supplyState';
import { buildState } from './fixtures';

describe('deriveSupplyState', () => {
  it('empties a 1 mg vial with exactly ten 0.1 mg doses', () => {
    const uses = Array.from({ length: 10 }, () => ({ amount: 0.1 }));

    expect(buildState({ kind: 'vial', totalAmount: 1 }, ...uses)).toMatchObject({
      remainingAmount: 0,
      status: 'finished',
      isOverdrawn: false,
    });
  });

  it('leaves no floating-point error in a small remainder', () => {
    expect(buildState({ totalAmount: 100 }, { amount: 0.1, doseCount: 999 }).remainingAmount).toBe(
      0.1,
    );
  });

  it.each([
    ['mcg from mg', { unit: 'mg' }, { amount: 250, unit: 'mcg' }, 1.75],
    ['mg from mcg', { totalAmount: 600, unit: 'mcg' }, { amount: 0.25, unit: 'mg' }, 350],
    ['equivalentMg from mg', { unit: 'mg' }, { amount: 20, unit: 'units', equivalentMg: 0.4 }, 1.6],
    [
      'mL, not equivalentMg, from mL',
      { unit: 'mL' },
      { amount: 0.2, unit: 'mL', equivalentMg: 1 },
      1.8,
    ],
  ] as const)('subtracts %s', (_, supply, use, expectedAmount) => {
    expect(buildState(supply, use).remainingAmount).toBe(expectedAmount);
  });

  it('never converts units to mL', () => {
    expect(buildState({ unit: 'mL' }, { amount: 20, unit: 'units' })).toMatchObject({
      remainingAmount: 2,
      uncountedDoseCount: 1,
    });
  });

  it('stops at 0 when the logs exceed the total', () => {
    expect(buildState({}, { doseCount: 5 })).toMatchObject({
      remainingAmount: 0,
      isOverdrawn: true,
    });
  });

  it('opens a supply on the date of its first log', () => {
    expect(buildState({}, { lastUsedAt: '2027-01-11T08:00' })).toMatchObject({
      status: 'open',
      openedDate: '2027-01-11',
    });
  });

  it('finishes a single-use pen with a log of any amount', () => {
    expect(buildState({ kind: 'singleUsePen' }, { amount: 0.5 }).status).toBe('finished');
  });

  it('keeps the remainder of a supply that is marked finished', () => {
    expect(buildState({ finishedDate: '2027-01-10' }, { amount: 0.5 })).toMatchObject({
      status: 'finished',
      remainingAmount: 1.5,
    });
  });
});

describe('sumRemainingAmounts', () => {
  it('excludes a supply after its discard date', () => {
    const states = [
      buildState({ discardDate: '2027-01-20' }),
      buildState({ discardDate: '2027-01-21' }),
    ];

    expect(sumRemainingAmounts(states, '2027-01-21')).toEqual([{ amount: 2, unit: 'mg' }]);
  });
});

describe('groupIdenticalSupplies', () => {
  it('keeps open supplies and other lots apart', () => {
    const states = [
      buildState({ id: 'open' }, { amount: 0.5 }),
      buildState({ id: 'first' }),
      buildState({ id: 'other-lot', lotNumber: 'B' }),
      buildState({ id: 'second' }),
    ];

    expect(groupIdenticalSupplies(states).map(({ supplyIds }) => supplyIds)).toEqual([
      ['open'],
      ['first', 'second'],
      ['other-lot'],
    ]);
  });
});
