import { buildPlan, type DiaryRecords } from '@halflight/dev/testing/diaryBuilders';
import {
  buildProtocolStatusChange,
  buildScheduleRevision,
  buildStage,
} from '@halflight/dev/testing/recordBuilders';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getDoseLogDate, type ProtocolStatus, type ProtocolStatusChange } from '../../records';
import { listDates } from '../../time';
import { buildLogs, calculateForRange, getMorningInstant } from './fixtures';

const stage = buildStage({ amount: 0.5 });
const plan = buildPlan({ stages: [stage] });

function formatBands(parts: DiaryRecords[], start = '01-01', end = '03-31'): string[] {
  return calculateForRange(parts, start, end).stages.map((band) => {
    const name = band.stageIndex === null ? 'unscheduled' : `stage ${band.stageIndex + 1}`;
    const { amount, unit } = band.quantity;
    return `${name}, ${amount} ${unit}, ${band.startDate.slice(5)} to ${band.endDate.slice(5)}`;
  });
}

function buildStatusChange(status: ProtocolStatus, monthDay: string): ProtocolStatusChange {
  return buildProtocolStatusChange({
    protocolId: plan.protocol[0].id,
    status,
    effectiveAt: `2027-${monthDay}T12:00`,
    createdAt: getMorningInstant(monthDay),
  });
}

describe('stage band amounts', () => {
  it('has no band for a stage without a logged dose', () => {
    expect(formatBands([plan])).toEqual([]);
  });

  it('starts a new band at an edit that changed the amount', () => {
    const revision = buildScheduleRevision({
      protocolCompoundId: plan.protocolCompound[0].id,
      parentRevisionIds: [plan.scheduleRevision[0].id],
      createdAt: getMorningInstant('01-13'),
      effectiveFrom: { date: '2027-01-13', timeOfDayIndex: 0 },
      stages: [{ ...stage, amount: 0.75 }],
    });
    const doseLog = [...buildLogs(['01-04', '01-11']), ...buildLogs(['01-18'], { amount: 0.75 })];

    expect(formatBands([plan, { scheduleRevision: [revision], doseLog }])).toEqual([
      'stage 1, 0.5 mg, 01-04 to 01-17',
      'stage 1, 0.75 mg, 01-18 to 01-24',
    ]);
  });

  it('uses the logged amount where it differs from the plan', () => {
    const doseLog = buildLogs(['01-04'], { amount: 0.25 });

    expect(formatBands([plan, { doseLog }])).toEqual(['stage 1, 0.25 mg, 01-04 to 01-10']);
  });

  it('bands logs from before the protocol by their amounts', () => {
    const doseLog = [
      ...buildLogs(['01-01', '01-08'], { amount: 0.25 }),
      ...buildLogs(['01-15', '01-22', '02-01']),
    ];

    expect(formatBands([buildPlan({ startDate: '2027-02-01' }), { doseLog }])).toEqual([
      'unscheduled, 0.25 mg, 01-01 to 01-14',
      'unscheduled, 0.5 mg, 01-15 to 01-31',
      'stage 1, 0.5 mg, 02-01 to 02-07',
    ]);
  });

  it('treats equal amounts in mg and mcg as one band', () => {
    const doseLog = [
      ...buildLogs(['01-04']),
      ...buildLogs(['01-11'], { amount: 500, unit: 'mcg' }),
    ];

    expect(formatBands([{ doseLog }])).toEqual(['unscheduled, 0.5 mg, 01-04 to 01-17']);
  });

  it('bands doses in syringe units by equivalentMg', () => {
    const doseLog = [
      ...buildLogs(['01-04'], { amount: 20, unit: 'units', equivalentMg: 1 }),
      ...buildLogs(['01-11'], { amount: 10, unit: 'units', equivalentMg: 1 }),
      ...buildLogs(['01-18'], { amount: 10, unit: 'units', equivalentMg: 2 }),
    ];

    expect(formatBands([{ doseLog }])).toEqual([
      'unscheduled, 1 mg, 01-04 to 01-17',
      'unscheduled, 2 mg, 01-18 to 01-24',
    ]);
  });

  it('does not split a band at an extra dose', () => {
    const doseLog = [...buildLogs(['01-04', '01-11']), ...buildLogs(['01-07'], { amount: 0.1 })];

    expect(formatBands([plan, { doseLog }])).toEqual(['stage 1, 0.5 mg, 01-04 to 01-17']);
  });

  it('omits the logs of a later protocol with the same compound', () => {
    const laterPlan = buildPlan({ startDate: '2027-01-14' });
    const doseLog = [...buildLogs(['01-04']), ...buildLogs(['01-14'], { amount: 2 })];

    expect(formatBands([plan, laterPlan, { doseLog }])).toEqual([
      'stage 1, 0.5 mg, 01-04 to 01-10',
    ]);
  });
});

describe('stage band gaps', () => {
  it('leaves a gap from a pause to the next logged dose', () => {
    const protocolStatusChange = [
      buildStatusChange('paused', '01-13'),
      buildStatusChange('active', '01-20'),
    ];
    const doseLog = buildLogs(['01-04', '01-11', '01-25']);

    expect(formatBands([plan, { protocolStatusChange, doseLog }])).toEqual([
      'stage 1, 0.5 mg, 01-04 to 01-13',
      'stage 1, 0.5 mg, 01-25 to 01-31',
    ]);
  });

  it('ignores a pause that removed no dose', () => {
    const protocolStatusChange = [
      buildStatusChange('paused', '01-06'),
      buildStatusChange('active', '01-07'),
    ];
    const doseLog = buildLogs(['01-04', '01-11']);

    expect(formatBands([plan, { protocolStatusChange, doseLog }])).toEqual([
      'stage 1, 0.5 mg, 01-04 to 01-17',
    ]);
  });

  it('ends the band on the day on which the protocol ended', () => {
    const protocolStatusChange = [buildStatusChange('ended', '01-06')];

    expect(formatBands([plan, { protocolStatusChange, doseLog: buildLogs(['01-04']) }])).toEqual([
      'stage 1, 0.5 mg, 01-04 to 01-06',
    ]);
  });

  it('leaves a gap for rest weeks', () => {
    const stages = [buildStage({ durationWeeks: 2, restWeeks: 1 })];
    const doseLog = buildLogs(['01-04', '01-11', '01-25']);

    expect(formatBands([buildPlan({ stages, isRepeating: true }), { doseLog }])).toEqual([
      'stage 1, 0.5 mg, 01-04 to 01-17',
      'stage 1, 0.5 mg, 01-25 to 01-31',
    ]);
  });

  it('continues over two missed weekly doses', () => {
    expect(formatBands([plan, { doseLog: buildLogs(['01-04', '01-25']) }])).toEqual([
      'stage 1, 0.5 mg, 01-04 to 01-31',
    ]);
  });

  it('leaves a gap for three missed weekly doses', () => {
    expect(formatBands([plan, { doseLog: buildLogs(['01-04', '02-01']) }])).toEqual([
      'stage 1, 0.5 mg, 01-04 to 01-10',
      'stage 1, 0.5 mg, 02-01 to 02-07',
    ]);
  });

  it('includes today while the dose due today is not logged yet', () => {
    expect(formatBands([plan, { doseLog: buildLogs(['01-04']) }], '01-04', '01-11')).toEqual([
      'stage 1, 0.5 mg, 01-04 to 01-11',
    ]);
  });

  it('never overlaps bands, and puts the day of every log in one', () => {
    const dates = listDates({ startDate: '2027-01-01', endDate: '2027-03-31' });
    const monthDayArbitrary = fc.constantFrom(...dates.map((date) => date.slice(5)));
    const logsArbitrary = fc.array(fc.tuple(monthDayArbitrary, fc.constantFrom(0.25, 0.5)), {
      maxLength: 30,
    });

    fc.assert(
      fc.property(logsArbitrary, monthDayArbitrary, (logs, pauseDay) => {
        const doseLog = logs.flatMap(([monthDay, amount]) => buildLogs([monthDay], { amount }));
        const protocolStatusChange = [buildStatusChange('paused', pauseDay)];
        const { stages } = calculateForRange(
          [plan, { doseLog, protocolStatusChange }],
          '01-01',
          '03-31',
        );
        const bandDates = stages.flatMap(listDates);

        expect(new Set(bandDates).size).toBe(bandDates.length);
        expect(bandDates).toEqual(expect.arrayContaining(doseLog.map(getDoseLogDate)));
      }),
      { seed: 1 },
    );
  });

  it('clips a band to the range', () => {
    const doseLog = buildLogs(['01-04', '01-11']);

    expect(formatBands([plan, { doseLog }], '01-06', '01-12')).toEqual([
      'stage 1, 0.5 mg, 01-06 to 01-12',
    ]);
  });
});
