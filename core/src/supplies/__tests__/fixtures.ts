import { buildSupply } from '@halflight/dev/testing/recordBuilders';
import type { Supply } from '../../records';
import { deriveSupplyState } from '../supplyState';
import type { DatedDose, SupplyState, SupplyUse } from '../types';

/** Defaults to one log of 0.5 mg on January 4, 2027. */
export function buildUse(overrides: Partial<SupplyUse> = {}): SupplyUse {
  const lastUsedAt = overrides.lastUsedAt ?? '2027-01-04T08:00';
  return {
    amount: 0.5,
    unit: 'mg',
    equivalentMg: null,
    doseCount: 1,
    firstUsedAt: lastUsedAt,
    lastUsedAt,
    ...overrides,
  };
}

/** Defaults to an unopened 2 mg pen, added on January 1, 2027. */
export function buildState(
  supply: Partial<Supply> = {},
  ...uses: Partial<SupplyUse>[]
): SupplyState {
  return deriveSupplyState(buildSupply(supply), uses.map(buildUse));
}

export function buildDose(overrides: Partial<DatedDose> = {}): DatedDose {
  return { amount: 0.5, unit: 'mg', equivalentMg: null, date: '2027-01-21', ...overrides };
}
