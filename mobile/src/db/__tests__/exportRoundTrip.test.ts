import { INJECTION_SITES, LIMITS, PROTOCOL_STATUSES } from '@halflight/core/records';
import { DOSE_UNITS } from '@halflight/core/units';
import { buildDiary, buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { buildCompleteDiary } from '@halflight/dev/testing/exportBuilders';
import { createTestStore } from '@halflight/dev/testing/localStore';
import {
  buildCheckIn,
  buildCoachMessage,
  buildCompound,
  buildDoseLog,
  buildProtocolStatusChange,
  buildStage,
  buildSupply,
  buildWeightEntry,
  buildWorkout,
} from '@halflight/dev/testing/recordBuilders';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createStoreWith, exportJson, importText, NOW } from './importHelpers';

const note = fc.string({ unit: 'binary', maxLength: 20 });
const name = note.map((text) => `N${text}`);
const amount = fc.double({ min: 0.001, max: LIMITS.amount.max, noNaN: true });
const unit = fc.constantFrom(...DOSE_UNITS);
const instant = fc.integer({ min: Date.parse('2027-01-01'), max: NOW });
const utcOffsetMinutes = fc.integer({ min: -720, max: 840 });
const date = instant.map((value) => new Date(value).toISOString().slice(0, 10));
const rating = fc.option(fc.integer(LIMITS.rating));

const stage = fc
  .record({
    amount,
    intervalDays: fc.integer({ min: 1, max: 7 }),
    durationWeeks: fc.integer({ min: 1, max: 8 }),
  })
  .map(buildStage);

const plan = fc
  .record({
    name,
    unit,
    startDate: date,
    isRepeating: fc.boolean(),
    stages: fc.array(stage, { maxLength: 3 }),
    status: fc.constantFrom(...PROTOCOL_STATUSES),
  })
  .map(({ status, ...options }) => {
    const records = buildPlan(options);
    const change = buildProtocolStatusChange({ protocolId: records.protocol[0].id, status });
    return { ...records, protocolStatusChange: [change] };
  });

const entries = fc.record({
  compound: fc.array(fc.record({ name }).map(buildCompound)),
  doseLog: fc.array(
    fc
      .record({
        amount,
        unit,
        note,
        utcOffsetMinutes,
        takenAt: instant,
        isExtra: fc.boolean(),
        site: fc.constantFrom(...INJECTION_SITES),
      })
      .map(buildDoseLog),
  ),
  supply: fc.array(
    fc.record({ totalAmount: amount, unit, note, openedDate: fc.option(date) }).map(buildSupply),
  ),
  weightEntry: fc.array(
    fc
      .record({
        valueKg: fc.double({ ...LIMITS.weightKg, noNaN: true }),
        measuredAt: instant,
        utcOffsetMinutes,
      })
      .map(buildWeightEntry),
  ),
  checkIn: fc.array(
    fc
      .record({ date, mood: rating, energy: rating, sideEffects: fc.array(name), note })
      .map(buildCheckIn),
  ),
  workout: fc.array(
    fc.record({ type: name, loggedAt: instant, utcOffsetMinutes }).map(buildWorkout),
  ),
  coachMessage: fc.array(fc.record({ text: note, createdAt: instant }).map(buildCoachMessage)),
});

it('gives the same file after export, import into an empty diary, and export', async () => {
  const property = fc.asyncProperty(
    fc.array(plan, { maxLength: 3 }),
    entries,
    async (plans, records) => {
      const firstExport = exportJson(
        await createStoreWith(buildDiary(buildCompleteDiary(), ...plans, records)),
      );
      const store = await createTestStore();

      importText(store, firstExport);

      expect(exportJson(store)).toBe(firstExport);
    },
  );

  await fc.assert(property, { seed: 11, numRuns: 60 });
});
