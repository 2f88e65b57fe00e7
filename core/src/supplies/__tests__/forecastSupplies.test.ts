import { buildDiary, buildPlan, type DiaryRecords } from '@halflight/dev/testing/diaryBuilders';
import { buildConflictingRevision, getDoseId } from '@halflight/dev/testing/doseBuilders';
import { buildProtocolStatusChange, buildStage } from '@halflight/dev/testing/recordBuilders';
import { TEST_CLOCK } from '@halflight/dev/testing/testClock';
import { describe, expect, it } from 'vitest';
import { forecastSupplies } from '../forecastSupplies';
import type { SupplyForecast, SupplyState } from '../types';
import { buildState } from './fixtures';

/** 0.5 mg on Mondays. At TEST_CLOCK three doses are missed, and the next is on January 25. */
const plan = buildPlan();

function getForecast(states: SupplyState[], ...parts: DiaryRecords[]): SupplyForecast {
  return forecastSupplies({ compoundId: 'semaglutide', states }, buildDiary(...parts), TEST_CLOCK);
}

describe('forecastSupplies', () => {
  it('counts the upcoming doses that all supplies cover', () => {
    expect(getForecast([buildState({}, { doseCount: 3 }), buildState()], plan)).toEqual({
      kind: 'runsOut',
      doseCount: 5,
      runOutDate: '2027-03-01',
    });
  });

  it('follows a future stage change', () => {
    const titration = buildPlan({
      stages: [buildStage({ durationWeeks: 5 }), buildStage({ amount: 1 })],
    });

    expect(getForecast([buildState()], titration)).toMatchObject({
      doseCount: 3,
      runOutDate: '2027-02-15',
    });
  });

  it('runs out at a stage for which there is no single-use pen', () => {
    const titration = buildPlan({
      stages: [buildStage({ durationWeeks: 4 }), buildStage({ amount: 1 })],
    });
    const pens = Array.from({ length: 4 }, () =>
      buildState({ kind: 'singleUsePen', totalAmount: 0.5 }),
    );

    expect(getForecast(pens, titration)).toMatchObject({ doseCount: 1, runOutDate: '2027-02-01' });
  });

  it('counts a supply through its discard date and no longer', () => {
    expect(getForecast([buildState({ discardDate: '2027-02-01' })], plan)).toMatchObject({
      doseCount: 2,
      runOutDate: '2027-02-08',
    });
  });

  it('does not combine the remainders of two supplies into a dose', () => {
    const states = [buildState({}, { amount: 1.75 }), buildState({}, { amount: 1.75 })];

    expect(getForecast(states, plan)).toMatchObject({ doseCount: 0, runOutDate: '2027-01-25' });
  });

  it('draws nothing for a skipped dose', () => {
    const doseSkip = [{ id: getDoseId(plan, '2027-02-01'), skippedAt: TEST_CLOCK.now }];

    expect(getForecast([buildState()], plan, { doseSkip })).toMatchObject({
      doseCount: 4,
      runOutDate: '2027-03-01',
    });
  });

  it('draws nothing during rest weeks', () => {
    const cycle = buildPlan({
      isRepeating: true,
      stages: [buildStage({ durationWeeks: 4, restWeeks: 8 })],
    });

    expect(getForecast([buildState()], cycle)).toMatchObject({
      doseCount: 4,
      runOutDate: '2027-04-19',
    });
  });

  it('shares the supplies between the protocols of a compound', () => {
    const fridayPlan = buildPlan({ startDate: '2027-01-22' });

    expect(getForecast([buildState()], plan, fridayPlan)).toMatchObject({
      doseCount: 4,
      runOutDate: '2027-02-05',
    });
  });

  it('counts a dose from yesterday that is still due', () => {
    const eveningPlan = buildPlan({
      startDate: '2027-01-20',
      stages: [buildStage({ timesOfDay: ['20:00'] })],
    });

    expect(getForecast([buildState()], eveningPlan)).toMatchObject({ runOutDate: '2027-02-17' });
  });

  it('has no run-out date when the plan ends first', () => {
    const shortPlan = buildPlan({ stages: [buildStage({ durationWeeks: 5 })] });

    expect(getForecast([buildState()], shortPlan)).toEqual({ kind: 'covered', doseCount: 2 });
  });

  it('stops after 12 months', () => {
    expect(getForecast([buildState({ totalAmount: 1000 })], plan)).toEqual({
      kind: 'covered',
      doseCount: 52,
    });
  });

  it('has no run-out date while the protocol is paused', () => {
    const protocolStatusChange = [buildProtocolStatusChange({ protocolId: plan.protocol[0].id })];

    expect(getForecast([buildState()], plan, { protocolStatusChange })).toEqual({
      kind: 'unscheduled',
    });
  });

  it('counts nothing while two plans conflict', () => {
    const scheduleRevision = [buildConflictingRevision(plan)];

    expect(getForecast([buildState()], plan, { scheduleRevision })).toEqual({ kind: 'conflict' });
  });

  it('does not report a supply in another unit as run out', () => {
    expect(getForecast([buildState({ unit: 'mL' })], plan)).toEqual({
      kind: 'unitMismatch',
      doseUnit: 'mg',
      supplyUnit: 'mL',
    });
  });
});
