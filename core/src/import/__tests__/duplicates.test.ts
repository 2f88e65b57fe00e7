import { buildPlan } from '@halflight/dev/testing/diaryBuilders';
import {
  buildCheckIn,
  buildDoseLog,
  buildStage,
  buildWeightEntry,
} from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import { DOSE_HEADER, planLines } from './planHelpers';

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

  it('match an existing log to the row with its amount', () => {
    const rows = ['2027-01-04,08:00,Ozempic 0.25 mg', '2027-01-04,08:00,Ozempic 0.5 mg'];

    expect(planLines([DOSE_HEADER, ...rows], { doseLog }).writes).toMatchObject([
      { data: { amount: 0.25 } },
    ]);
  });

  it("exclude a row without a time after the previous evening's log", () => {
    const protocol = buildPlan({
      stages: [buildStage({ intervalDays: 1, timesOfDay: ['22:00'] })],
    });
    const log = buildDoseLog({ takenAt: Date.parse('2027-01-04T22:00Z') });

    const plan = planLines([DOSE_HEADER, '2027-01-05,,Ozempic 0.5 mg'], protocol, {
      doseLog: [log],
    });

    expect(plan.writes).toHaveLength(1);
  });

  it('include a row that was imported before in another time zone', () => {
    const log = buildDoseLog({
      amount: 0.5,
      takenAt: Date.parse('2027-01-04T08:00-05:00'),
      utcOffsetMinutes: -300,
    });

    const plan = planLines([DOSE_HEADER, '2027-01-04,08:00,Ozempic 0.5 mg'], { doseLog: [log] });

    expect(plan.duplicateWrites).toHaveLength(1);
  });

  it('include a row in mg for a log in syringe units with that equivalent', () => {
    const log = buildDoseLog({ amount: 20, unit: 'units', equivalentMg: 0.5 });

    const plan = planLines([DOSE_HEADER, '2027-01-04,,Ozempic 0.5 mg'], { doseLog: [log] });

    expect(plan.duplicateWrites).toHaveLength(1);
  });

  it.each(['08:00', '12:00'])('include a row that the file repeats with the time %s', (time) => {
    const row = `2027-01-04,${time},Ozempic 0.5 mg`;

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

  it('match an existing weight to the row with its value', () => {
    const weightEntry = [
      buildWeightEntry({ valueKg: 90, measuredAt: Date.parse('2027-01-04T12:00Z') }),
    ];

    const plan = planLines(['Date,kg', '2027-01-04,91', '2027-01-04,90'], { weightEntry });

    expect(plan.writes).toMatchObject([{ data: { valueKg: 91 } }]);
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
