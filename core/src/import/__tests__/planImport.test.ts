import {
  buildDiary,
  buildPlan,
  convertToWrites,
  type DiaryRecords,
} from '@halflight/dev/testing/diaryBuilders';
import {
  buildCheckIn,
  buildCompound,
  buildDoseLog,
  buildStage,
  buildWeightEntry,
  createTestId,
} from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import { listOverlappingCompoundIds } from '../plan/overlap';
import { planImport } from '../plan/planImport';
import {
  getWrittenDateRange,
  listWrittenRecords,
  selectSampleEntries,
} from '../plan/summarizeWrites';
import type { ImportPlan } from '../plan/types';
import { parseLines } from './helpers';

const CLOCK = { now: Date.parse('2027-02-01T12:00Z'), timeZone: 'UTC' };
const DOSE_HEADER = 'Date,Time,Shot';

function planLines(lines: string[], ...records: DiaryRecords[]): ImportPlan {
  return planImport(parseLines(lines, { timeZone: CLOCK.timeZone }), {
    diary: buildDiary(...records),
    findEditedAt: () => null,
    createId: createTestId,
    clock: CLOCK,
  });
}

describe('imported doses', () => {
  it('link to their scheduled doses', () => {
    const protocol = buildPlan();

    const { writes } = planLines([DOSE_HEADER, '2027-01-11,21:00,Ozempic 0.5 mg'], protocol);

    expect(listWrittenRecords(writes, 'doseLog')).toMatchObject([
      { scheduledDoseId: `${protocol.protocolCompound[0].id}:2027-01-11:0` },
    ]);
  });

  it('create one compound for the spellings of an unknown name', () => {
    const { writes } = planLines([
      DOSE_HEADER,
      '2027-01-04,,Glow blend 1 mg',
      '2027-01-05,,GLOW-Blend 1 mg',
    ]);

    const compounds = listWrittenRecords(writes, 'compound');
    const compoundId = compounds[0]?.id;
    expect(compounds).toMatchObject([{ name: 'Glow blend', halfLifeHours: null }]);
    expect(listWrittenRecords(writes, 'doseLog')).toMatchObject([{ compoundId }, { compoundId }]);
  });

  it("reuse the user's own compound", () => {
    const compound = buildCompound({ name: 'Glow blend' });

    const { writes } = planLines([DOSE_HEADER, '2027-01-04,,glow blend 1 mg'], {
      compound: [compound],
    });

    expect(writes).toMatchObject([{ entity: 'doseLog', data: { compoundId: compound.id } }]);
  });

  it('are row errors when they are in the future', () => {
    expect(planLines([DOSE_HEADER, '2027-02-08,08:00,Ozempic 0.5 mg'])).toMatchObject({
      writes: [],
      rowErrors: [{ line: 2, code: 'futureDate' }],
    });
  });

  it('are counted when they have no time', () => {
    const plan = planLines([
      DOSE_HEADER,
      '2027-01-04,,Ozempic 0.5 mg',
      '2027-01-11,12:00,Ozempic 0.5 mg',
    ]);

    expect(plan.defaultTimeCount).toBe(1);
  });

  it('are counted when their note is truncated', () => {
    const plan = planLines(['Date,Shot,Notes', `2027-01-04,Ozempic 0.5 mg,${'a'.repeat(501)}`]);

    expect(plan).toMatchObject({
      truncatedNoteCount: 1,
      writes: [{ data: { note: `${'a'.repeat(499)}…` } }],
    });
  });
});

describe('duplicate doses', () => {
  const doseLog = [buildDoseLog({ amount: 0.5, takenAt: Date.parse('2027-01-04T08:00:30Z') })];

  it.each([
    ['the same minute and a corrected amount', '2027-01-04,08:00,Ozempic 5 mg'],
    ['a nearby time and the same amount in mcg', '2027-01-04,09:30,Ozempic 500 mcg'],
    ['the same date and no time', '2027-01-04,,Ozempic 0.5 mg'],
  ])('include a row with %s', (_, row) => {
    expect(planLines([DOSE_HEADER, row], { doseLog })).toMatchObject({
      writes: [],
      duplicateWrites: [{ entity: 'doseLog' }],
    });
  });

  it.each([
    ['another compound', '2027-01-04,08:00,Mounjaro 0.5 mg'],
    ['another date', '2027-01-05,08:00,Ozempic 0.5 mg'],
    ['an evening time', '2027-01-04,20:00,Ozempic 0.5 mg'],
  ])('exclude a row with %s', (_, row) => {
    expect(planLines([DOSE_HEADER, row], { doseLog }).writes).toHaveLength(1);
  });

  it('include a row whose scheduled dose is already taken, as an extra dose', () => {
    const plan = planLines([DOSE_HEADER, '2027-01-04,20:00,Ozempic 1 mg'], buildPlan(), {
      doseLog,
    });

    expect(plan).toMatchObject({ writes: [], duplicateWrites: [{ data: { isExtra: true } }] });
  });

  it('exclude the second dose of a twice-daily stage', () => {
    const protocol = buildPlan({
      stages: [buildStage({ intervalDays: 1, timesOfDay: ['08:00', '20:00'] })],
    });

    const plan = planLines([DOSE_HEADER, '2027-01-04,20:00,Ozempic 0.5 mg'], protocol, { doseLog });

    expect(plan.writes).toHaveLength(1);
  });

  it('match one existing log to one row only', () => {
    const row = '2027-01-04,,Ozempic 0.5 mg';

    const plan = planLines([DOSE_HEADER, row, row], { doseLog });

    expect([plan.writes.length, plan.duplicateWrites.length]).toEqual([1, 1]);
  });

  it('include a row that the file repeats with the same time', () => {
    const row = '2027-01-04,08:00,Ozempic 0.5 mg';

    const plan = planLines([DOSE_HEADER, row, row]);

    expect([plan.writes.length, plan.duplicateWrites.length]).toEqual([1, 1]);
  });
});

describe('duplicate weights and check-ins', () => {
  it('include the same weight in pounds on the same date', () => {
    const plan = planLines(['Date,lbs', '2027-01-04,198.4'], {
      weightEntry: [buildWeightEntry({ valueKg: 90 })],
    });

    expect(plan).toMatchObject({ writes: [], duplicateWrites: [{ entity: 'weightEntry' }] });
  });

  it('add to an existing check-in without replacing its values', () => {
    const checkIn = [buildCheckIn({ mood: 5, sideEffects: ['fatigue'], note: 'mine' })];

    const plan = planLines(['Date,Mood,Nausea,Notes', '2027-01-04,1,3,imported'], { checkIn });

    expect(plan).toMatchObject({
      writes: [],
      duplicateWrites: [
        { data: { mood: 5, sideEffects: ['fatigue', 'nausea'], note: 'mine\nimported' } },
      ],
    });
  });
});

describe('getWrittenDateRange', () => {
  it('spans doses, weights and check-ins', () => {
    const { writes } = planLines([
      'Date,Shot,kg,Mood',
      '2027-01-09,,,3',
      '2027-01-05,Ozempic 1 mg,,',
      '2027-01-02,,90,',
    ]);

    expect(getWrittenDateRange(writes)).toEqual({ startDate: '2027-01-02', endDate: '2027-01-09' });
  });
});

describe('selectSampleEntries', () => {
  it('includes a unit that only the last row uses', () => {
    const rows = Array.from({ length: 9 }, (_, index) => `2027-01-0${index + 1},,BPC-157 250 mcg`);
    const { writes } = planLines([DOSE_HEADER, ...rows, '2027-01-10,,BPC-157 250 mg']);

    expect(selectSampleEntries(writes).at(-1)?.data).toMatchObject({ unit: 'mg' });
  });
});

describe('listOverlappingCompoundIds', () => {
  it.each([
    ['semaglutide', ['semaglutide']],
    ['tirzepatide', []],
  ])('for a restored %s protocol beside a semaglutide one is %j', (compoundId, expectedIds) => {
    const writes = convertToWrites(buildPlan({ compoundId }));

    expect(listOverlappingCompoundIds(writes, buildDiary(buildPlan()), CLOCK)).toEqual(expectedIds);
  });
});
