import { buildDoseLog } from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import { assignSupplies, selectSupply } from '../selectSupply';
import type { DatedDose, SupplyState } from '../types';
import { buildDose, buildState } from './fixtures';

function selectSupplyId(states: SupplyState[], dose: Partial<DatedDose> = {}): string | null {
  return selectSupply(states, buildDose(dose), 'UTC')?.id ?? null;
}

describe('selectSupply', () => {
  it('prefers an open supply to an unopened one', () => {
    expect(
      selectSupplyId([buildState(), buildState({ id: 'open', openedDate: '2027-01-04' })]),
    ).toBe('open');
  });

  it('prefers the open supply that was used last', () => {
    const states = [
      buildState({ id: 'used-last' }, { lastUsedAt: '2027-01-18T20:00' }),
      buildState({}, { lastUsedAt: '2027-01-18T08:00' }),
    ];

    expect(selectSupplyId(states)).toBe('used-last');
  });

  it('prefers a supply that was opened on the day another was last used', () => {
    const states = [
      buildState({ id: 'opened', openedDate: '2027-01-18' }),
      buildState({}, { lastUsedAt: '2027-01-18T20:00' }),
    ];

    expect(selectSupplyId(states)).toBe('opened');
  });

  it('opens the supply with the earliest discard date', () => {
    const states = [
      buildState(),
      buildState({ discardDate: '2027-06-01' }),
      buildState({ id: 'earliest', discardDate: '2027-03-01' }),
    ];

    expect(selectSupplyId(states)).toBe('earliest');
  });

  it('opens the next supply when the open one holds less than the dose', () => {
    expect(selectSupplyId([buildState({}, { amount: 1.75 }), buildState({ id: 'next' })])).toBe(
      'next',
    );
  });

  it('empties the open supply when no supply holds the whole dose', () => {
    expect(selectSupplyId([buildState({ id: 'open' }, { amount: 1.75 })])).toBe('open');
  });

  it('matches a single-use pen by amount, across mg and mcg', () => {
    const states = [
      buildState({ kind: 'singleUsePen', totalAmount: 1 }),
      buildState({ id: 'match', kind: 'singleUsePen', totalAmount: 0.5 }),
    ];

    expect(selectSupplyId(states, { amount: 500, unit: 'mcg' })).toBe('match');
  });

  it.each([
    ['is marked finished', { finishedDate: '2027-01-10' }],
    ['is past its discard date', { discardDate: '2027-01-20' }],
    ['has another unit', { unit: 'mL' }],
    ['was opened after the dose', { openedDate: '2027-01-22' }],
    ['was added after the dose', { createdAt: Date.parse('2027-01-22T00:00Z') }],
  ] as const)('ignores a supply that %s', (_, supply) => {
    expect(selectSupplyId([buildState(supply)])).toBeNull();
  });
});

describe('assignSupplies', () => {
  it('uses each single-use pen once, for the oldest logs', () => {
    const states = ['first', 'second'].map((id) =>
      buildState({ id, kind: 'singleUsePen', totalAmount: 0.5 }),
    );
    const logs = ['2027-01-18', '2027-01-11', '2027-01-04'].map((date) =>
      buildDoseLog({ id: date, takenAt: Date.parse(date) }),
    );

    expect(assignSupplies(states, logs, 'UTC')).toMatchObject([
      { id: '2027-01-04', supplyId: 'first' },
      { id: '2027-01-11', supplyId: 'second' },
      { id: '2027-01-18', supplyId: null },
    ]);
  });

  it('ignores the supplies of another compound', () => {
    const logs = [buildDoseLog({ compoundId: 'tirzepatide' })];

    expect(assignSupplies([buildState()], logs, 'UTC')).toMatchObject([{ supplyId: null }]);
  });
});
