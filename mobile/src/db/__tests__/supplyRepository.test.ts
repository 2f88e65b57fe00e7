import { SUPPLY_KINDS } from '@halflight/core/records';
import { DOSE_UNITS } from '@halflight/core/units';
import { buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { createSeededStore } from '@halflight/dev/testing/localStore';
import { buildDoseLog, buildSupply } from '@halflight/dev/testing/recordBuilders';
import { buildSupplyLogs } from '@halflight/dev/testing/supplyBuilders';
import { TEST_CLOCK } from '@halflight/dev/testing/testClock';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { listInventories } from '../inventoryRepository';
import { findSupplyState, listActiveSupplies, listFinishedSupplies } from '../supplyRepository';

const singleUsePen = buildSupply({ kind: 'singleUsePen', totalAmount: 0.5 });
const usedPenRecords = {
  supply: [singleUsePen],
  doseLog: buildSupplyLogs(singleUsePen, ['2027-01-11'], { id: 'log' }),
};

describe('supplyRepository', () => {
  it('separates active from finished supplies in SQL exactly as deriveSupplyState does', async () => {
    const amount = fc.constantFrom(0.1, 0.2, 0.3, 0.7, 0.8, 100, 300);
    const unit = fc.constantFrom(...DOSE_UNITS);
    const recordsArbitrary = fc
      .tuple(
        fc
          .record({
            kind: fc.constantFrom(...SUPPLY_KINDS),
            totalAmount: amount,
            unit,
            finishedDate: fc.constantFrom(null, null, null, '2027-01-10'),
          })
          .map(buildSupply),
        fc.array(fc.record({ amount, unit, equivalentMg: fc.option(amount, { freq: 2 }) }), {
          maxLength: 3,
        }),
      )
      .map(([supply, quantities]) => ({
        supply: [supply],
        doseLog: quantities.map((quantity) => buildDoseLog({ ...quantity, supplyId: supply.id })),
      }));
    const { database } = await createSeededStore(
      ...fc.sample(recordsArbitrary, { seed: 20_270_121, numRuns: 3000 }),
    );

    const statusSets = [listActiveSupplies(database), listFinishedSupplies(database)].map(
      (states) => new Set(states.map(({ status }) => status)),
    );

    expect(statusSets).toEqual([new Set(['unopened', 'open']), new Set(['finished'])]);
  });

  it('dates the opening in the time zone of the first log', async () => {
    const supply = buildSupply();
    const doseLog = buildSupplyLogs(supply, ['2027-01-11'], { utcOffsetMinutes: -600 });
    const { database } = await createSeededStore({ supply: [supply], doseLog });

    expect(findSupplyState(database, supply.id)?.openedDate).toBe('2027-01-10');
  });

  it('does not count an excluded log', async () => {
    const { database } = await createSeededStore(usedPenRecords);

    expect(listActiveSupplies(database, { excludedLogId: 'log' })).toMatchObject([
      { status: 'unopened' },
    ]);
  });
});

describe('listInventories', () => {
  it('reports a compound whose last supply is empty as run out', async () => {
    const { database } = await createSeededStore(buildPlan(), usedPenRecords);

    expect(listInventories(database, TEST_CLOCK)).toMatchObject([
      { states: [], forecast: { doseCount: 0, runOutDate: '2027-01-25' } },
    ]);
  });

  it('omits that compound once a later dose is logged without a supply', async () => {
    const doseLog = [buildDoseLog({ takenAt: Date.parse('2027-01-18T08:00Z') })];
    const { database } = await createSeededStore(buildPlan(), usedPenRecords, { doseLog });

    expect(listInventories(database, TEST_CLOCK)).toEqual([]);
  });
});
