import { buildDiary, buildPlan, convertToWrites } from '@halflight/dev/testing/diaryBuilders';
import { buildCompound, buildStage } from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import { listOverlappingCompoundIds } from '../plan/overlap';
import {
  getWrittenDateRange,
  listWrittenRecords,
  selectSampleEntries,
} from '../plan/summarizeWrites';
import { CLOCK, DOSE_HEADER, planLines } from './planHelpers';

describe('imported doses', () => {
  it('link to their scheduled doses', () => {
    const protocol = buildPlan();

    const { writes } = planLines([DOSE_HEADER, '2027-01-11,21:00,Ozempic 0.5 mg'], protocol);

    expect(listWrittenRecords(writes, 'doseLog')).toMatchObject([
      { scheduledDoseId: `${protocol.protocolCompound[0].id}:2027-01-11:0` },
    ]);
  });

  it.each([[['22:00']], [['08:00', '20:00']]])(
    'without a time link to the doses of their own date at %j',
    (timesOfDay) => {
      const protocol = buildPlan({ stages: [buildStage({ intervalDays: 1, timesOfDay })] });
      const rows = timesOfDay.map(() => '2027-01-11,,Ozempic 0.5 mg');

      const { writes } = planLines([DOSE_HEADER, ...rows], protocol);

      expect(listWrittenRecords(writes, 'doseLog').map((log) => log.scheduledDoseId)).toEqual(
        timesOfDay.map((_, index) => `${protocol.protocolCompound[0].id}:2027-01-11:${index}`),
      );
    },
  );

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

  it.each(['Glow blend', 'Compounded semaglutide'])("reuse the user's own compound %s", (name) => {
    const compound = buildCompound({ name });

    const { writes } = planLines([DOSE_HEADER, `2027-01-04,,${name.toLowerCase()} 1 mg`], {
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
