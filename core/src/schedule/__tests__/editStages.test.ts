import { buildDiary, buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { buildStage } from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import { canChangeAmount, changeAmount } from '../changeAmount';
import { summarizeProtocols } from '../protocolSummaries';
import {
  buildScheduleDiary,
  buildTitrationDiary,
  formatDoses,
  getDose,
  getFirst,
} from './fixtures';
import { TestDiary } from './TestDiary';

function createCycleDiary(): TestDiary {
  const stages = [buildStage({ durationWeeks: 2, restWeeks: 1 })];
  return new TestDiary(buildDiary(buildPlan({ stages, isRepeating: true })));
}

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
    const diary = createCycleDiary().setTime('02-16 12:00');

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

describe('changeAmount', () => {
  function changeAmountFrom(diary: TestDiary, date: string, amount: number): void {
    const change = {
      doseId: getDose(diary.records, date).id,
      amount,
      unit: 'mg',
      equivalentMg: null,
    } as const;
    diary.applyWrites(changeAmount(diary.records, change, diary.context));
  }

  it('starts a new stage at the chosen dose', () => {
    const diary = new TestDiary(buildScheduleDiary({})).setTime('01-13 12:00');

    changeAmountFrom(diary, '01-25', 1);

    expect(diary.stages).toMatchObject([
      { amount: 0.5, durationWeeks: 3 },
      { amount: 1, durationWeeks: null },
    ]);
  });

  it('keeps the dates of an interval that does not divide into weeks', () => {
    const diary = new TestDiary(buildScheduleDiary({ intervalDays: 5 })).setTime('01-11 12:00');

    changeAmountFrom(diary, '01-19', 1);

    expect(formatDoses(diary.listDoses('01-09', '01-24'), 'amount')).toEqual([
      '01-09 0.5',
      '01-14 0.5',
      '01-19 1',
      '01-24 1',
    ]);
  });

  it('leaves later stages unchanged', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('01-13 12:00');

    changeAmountFrom(diary, '01-25', 0.3);

    expect(formatDoses(diary.listDoses('01-18', '02-01'), 'amount')).toEqual([
      '01-18 0.25',
      '01-25 0.3',
      '02-01 0.5',
    ]);
  });

  it('is not brought forward by a later edit', () => {
    const diary = new TestDiary(buildScheduleDiary({})).setTime('01-13 12:00');
    changeAmountFrom(diary, '01-25', 1);

    diary.editStage({ timesOfDay: ['20:00'] });

    expect(formatDoses(diary.listDoses('01-13', '01-25'), 'amount')).toEqual([
      '01-18 0.5',
      '01-25 1',
    ]);
  });

  it('is offered only for the next dose of a repeating schedule', () => {
    const diary = createCycleDiary().setTime('01-06 12:00');

    const changeableDoses = diary
      .listDoses('01-04', '02-01')
      .filter(({ id }) => canChangeAmount(diary.records, id, diary.clock));

    expect(formatDoses(changeableDoses)).toEqual(['01-11']);
  });
});
