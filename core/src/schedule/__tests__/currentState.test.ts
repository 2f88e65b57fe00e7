import { buildDiary, buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { buildStage } from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import { buildDoseAgenda, listNextDoses } from '../doses/currentDoses';
import { summarizeProtocols, type CompoundSummary } from '../summaries/protocolSummaries';
import { listStageDateRanges } from '../summaries/stageDateRanges';
import { listStageOutlines } from '../summaries/stageOutlines';
import {
  buildScheduleDiary,
  buildTitrationDiary,
  createClock,
  formatDoses,
  getFirst,
} from './fixtures';
import { TestDiary } from './TestDiary';

function getCompoundSummary({ records, clock }: TestDiary): CompoundSummary {
  return getFirst(getFirst(summarizeProtocols(records, clock)).compounds);
}

describe('listNextDoses', () => {
  it('lists 5 doses of a 90-day interval', () => {
    const records = buildScheduleDiary({ intervalDays: 90 });

    const doses = listNextDoses(records, { count: 5 }, createClock('01-04 07:00'));

    expect(formatDoses(doses)).toEqual(['01-04', '04-04', '07-03', '10-01', '12-30']);
  });

  it('excludes taken and skipped doses', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('01-04 07:00');
    diary.logDose().skipDose('01-18');

    expect(formatDoses(listNextDoses(diary.records, { count: 2 }, diary.clock))).toEqual([
      '01-11',
      '01-25',
    ]);
  });
});

describe('buildDoseAgenda', () => {
  it('separates the overdue dose and the dose of today from the next one', () => {
    const records = buildScheduleDiary({ intervalDays: 1, timesOfDay: ['20:00'] });

    const { dueDoses, nextDoses } = buildDoseAgenda(records, createClock('01-05 09:00'));

    expect(formatDoses(dueDoses)).toEqual(['01-04', '01-05']);
    expect(formatDoses(nextDoses)).toEqual(['01-06']);
  });

  it.each([
    { now: '01-10 23:00', expected: ['01-04'] },
    { now: '01-11 00:00', expected: [] },
  ])('keeps a missed dose until the day of the next: $now', ({ now, expected }) => {
    const { missedDoses } = buildDoseAgenda(buildTitrationDiary(), createClock(now));

    expect(formatDoses(missedDoses)).toEqual(expected);
  });

  it('drops the missed final dose of a plan after one interval', () => {
    const records = buildScheduleDiary({ durationWeeks: 1 });

    expect(buildDoseAgenda(records, createClock('01-11 08:00')).missedDoses).toEqual([]);
  });

  it('prompts nothing for a paused protocol', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('01-04 09:00').pauseProtocol();

    expect(buildDoseAgenda(diary.records, diary.clock)).toEqual({
      dueDoses: [],
      missedDoses: [],
      nextDoses: [],
    });
  });
});

describe('stage progress', () => {
  it.each([
    { now: '01-03', expected: { phase: 'notStarted', startDate: '2027-01-04' } },
    { now: '02-15', expected: { phase: 'dosing', stageIndex: 1, weekNumber: 3, weekCount: 4 } },
    { now: '03-08', expected: { phase: 'dosing', stageIndex: 2, weekNumber: 2, weekCount: null } },
  ])('is $expected.phase on $now', ({ now, expected }) => {
    const diary = new TestDiary(buildTitrationDiary()).setTime(`${now} 12:00`);

    expect(getCompoundSummary(diary).progress).toMatchObject(expected);
  });

  it('reports the rest week and the cycle', () => {
    const stages = [buildStage({ durationWeeks: 2, restWeeks: 1 })];
    const diary = new TestDiary(buildDiary(buildPlan({ stages, isRepeating: true })));

    const { progress } = getCompoundSummary(diary.setTime('02-09 12:00'));

    expect(progress).toMatchObject({ phase: 'resting', weekNumber: 1, cycleNumber: 2 });
  });

  it('reports a complete plan after the last stage', () => {
    const diary = new TestDiary(buildScheduleDiary({ durationWeeks: 2 })).setTime('01-18 00:00');

    expect(getCompoundSummary(diary)).toMatchObject({
      progress: { phase: 'complete', endDate: '2027-01-17' },
      nextDose: null,
    });
  });

  it('does not advance while paused', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('01-13 12:00').pauseProtocol();

    const { progress } = getCompoundSummary(diary.setTime('06-01 12:00'));

    expect(progress).toMatchObject({ stageIndex: 0, weekNumber: 2 });
  });

  it('does not return to a finished stage after a move', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('02-03 12:00');

    diary.moveDose('02-08', '02-20');

    expect(getCompoundSummary(diary).progress).toMatchObject({ stageIndex: 1, weekNumber: 1 });
  });
});

describe('stage dates after a pause in the second stage', () => {
  function createResumedDiary(): TestDiary {
    const diary = new TestDiary(buildTitrationDiary()).setTime('02-10 12:00').pauseProtocol();
    return diary.setTime('03-11 12:00').resumeProtocol();
  }

  it('excludes the pause from the stage history', () => {
    const range = { startDate: '2027-01-01', endDate: '2027-04-30' };

    expect(listStageDateRanges(createResumedDiary().records, range)).toMatchObject([
      { stageIndex: 0, startDate: '2027-01-04', endDate: '2027-01-31' },
      { stageIndex: 1, startDate: '2027-02-01', endDate: '2027-02-10' },
      { stageIndex: 1, startDate: '2027-03-11', endDate: '2027-03-28' },
      { stageIndex: 2, startDate: '2027-03-29', endDate: '2027-04-30' },
    ]);
  });

  it('outlines past stages with their actual dates', () => {
    const { records, clock } = createResumedDiary();

    expect(listStageOutlines(records, getFirst(records.protocolCompound).id, clock)).toMatchObject([
      { startDate: '2027-01-04', endDate: '2027-01-31', remainingDoseCount: 0 },
      { startDate: '2027-02-01', endDate: '2027-03-28', remainingDoseCount: 2 },
      { startDate: '2027-03-29', endDate: null, remainingDoseCount: null },
    ]);
  });
});

describe('stage dates after an edit', () => {
  it('starts a new range when the interval of a stage is edited', () => {
    const { records } = new TestDiary(buildDiary(buildPlan()))
      .setTime('01-20 12:00')
      .editStage({ intervalDays: 5 });
    const january = { startDate: '2027-01-01', endDate: '2027-01-31' };

    expect(listStageDateRanges(records, january)).toMatchObject([
      { stage: { intervalDays: 7 }, endDate: '2027-01-19' },
      { stage: { intervalDays: 5 }, startDate: '2027-01-20' },
    ]);
  });
});
