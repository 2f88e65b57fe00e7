import { buildStage } from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import { summarizeProtocols } from '../summaries/protocolSummaries';
import {
  buildCycleDiary,
  buildScheduleDiary,
  buildTitrationDiary,
  formatDoses,
  getFirst,
} from './fixtures';
import { TestDiary } from './TestDiary';

describe('editing the list of stages', () => {
  it('keeps the start of the running stage when a finished one is removed', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('02-03 12:00');

    diary.editCompound({ stages: diary.stages.slice(1) });

    expect(formatDoses(diary.listDoses('02-03', '03-01'), 'amount')).toEqual([
      '02-08 0.5',
      '02-15 0.5',
      '02-22 0.5',
      '03-01 1',
    ]);
  });

  it('keeps the start of the running stage when a finished one is extended', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('02-03 12:00');

    diary.editStage({ durationWeeks: 6 });

    expect(formatDoses(diary.listDoses('02-03', '02-08'), 'amount')).toEqual(['02-08 0.5']);
  });

  it('starts the next stage today when the running one is removed', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('01-13 12:00');

    diary.editCompound({ stages: diary.stages.slice(1) });

    expect(formatDoses(diary.listDoses('01-13', '02-15'), 'amount')).toEqual([
      '01-18 0.5',
      '01-25 0.5',
      '02-01 0.5',
      '02-08 0.5',
      '02-15 1',
    ]);
  });

  it('gives the next stage its full length when the running one would be over', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('01-27 12:00');

    diary.editStage({ durationWeeks: 1 });

    expect(diary.listDoses('01-27', '12-31').filter(({ amount }) => amount === 0.5)).toHaveLength(
      4,
    );
  });

  it('starts a stage that is added to a complete plan today', () => {
    const diary = new TestDiary(buildScheduleDiary({ durationWeeks: 1 })).setTime('03-03 07:00');

    diary.editCompound({ stages: [...diary.stages, buildStage({ durationWeeks: 2 })] });

    expect(formatDoses(diary.listDoses('01-01', '12-31'))).toEqual(['01-04', '03-03', '03-10']);
  });

  it('keeps the cycle number', () => {
    const diary = new TestDiary(buildCycleDiary()).setTime('02-16 12:00');

    diary.editStage({ restWeeks: 4 });

    const { compounds } = getFirst(summarizeProtocols(diary.records, diary.clock));
    expect(getFirst(compounds).progress).toMatchObject({ cycleNumber: 3, weekNumber: 1 });
  });

  it('fills the weeks by which a stage is extended after an earlier edit', () => {
    const diary = new TestDiary(buildScheduleDiary({ durationWeeks: 2, restWeeks: 4 }, {}));
    diary.setTime('01-12 12:00').editStage({ timesOfDay: ['09:00'] });

    diary.editStage({ durationWeeks: 4 });

    expect(formatDoses(diary.listDoses('01-12', '02-28'))).toEqual(['01-18', '01-25']);
  });
});

describe('an edit after the start date of a stage and before its first dose', () => {
  it('postpones that stage when the previous one is extended', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('02-01 07:00');

    diary.editStage({ durationWeeks: 6 });

    expect(formatDoses(diary.listDoses('02-01', '02-15'), 'amount')).toEqual([
      '02-01 0.25',
      '02-08 0.25',
      '02-15 0.5',
    ]);
  });

  it('postpones a weekday stage whose first dose is days after its start', () => {
    const diary = new TestDiary(
      buildScheduleDiary(
        { amount: 0.25, weekdays: [6], durationWeeks: 4 },
        { amount: 0.5, weekdays: [6] },
      ),
    );

    diary.setTime('02-05 12:00').editStage({ durationWeeks: 5 });

    expect(formatDoses(diary.listDoses('02-05', '02-13'), 'amount')).toEqual([
      '02-06 0.25',
      '02-13 0.5',
    ]);
  });

  it('starts a stage that is inserted before it', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('02-01 07:00');
    const insertedStage = buildStage({ amount: 0.3, durationWeeks: 1 });

    diary.editCompound({ stages: diary.stages.toSpliced(1, 0, insertedStage) });

    expect(formatDoses(diary.listDoses('02-01', '02-08'), 'amount')).toEqual([
      '02-01 0.3',
      '02-08 0.5',
    ]);
  });

  it('postpones a new cycle when the rest is extended', () => {
    const diary = new TestDiary(buildCycleDiary()).setTime('01-25 07:00');

    diary.editStage({ restWeeks: 2 });

    expect(formatDoses(diary.listDoses('01-25', '02-15'))).toEqual(['02-01', '02-08']);
  });

  it('keeps its dates when the previous stage is shortened', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('02-01 07:00');

    diary.editStage({ durationWeeks: 2 });

    expect(formatDoses(diary.listDoses('02-22', '03-01'), 'amount')).toEqual([
      '02-22 0.5',
      '03-01 1',
    ]);
  });
});
