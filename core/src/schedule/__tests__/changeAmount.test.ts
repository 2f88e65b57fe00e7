import { describe, expect, it } from 'vitest';
import { canChangeAmount } from '../changes/changeAmount';
import { buildCycleDiary, buildScheduleDiary, buildTitrationDiary, formatDoses } from './fixtures';
import { TestDiary } from './TestDiary';

describe('changeAmount', () => {
  it('starts a new stage at the chosen dose', () => {
    const diary = new TestDiary(buildScheduleDiary({})).setTime('01-13 12:00');

    diary.changeAmount('01-25', 1);

    expect(diary.stages).toMatchObject([
      { amount: 0.5, durationWeeks: 3 },
      { amount: 1, durationWeeks: null },
    ]);
  });

  it('keeps the dates of an interval that does not divide into weeks', () => {
    const diary = new TestDiary(buildScheduleDiary({ intervalDays: 5 })).setTime('01-11 12:00');

    diary.changeAmount('01-19', 1);

    expect(formatDoses(diary.listDoses('01-09', '01-24'), 'amount')).toEqual([
      '01-09 0.5',
      '01-14 0.5',
      '01-19 1',
      '01-24 1',
    ]);
  });

  it('leaves later stages unchanged', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('01-13 12:00');

    diary.changeAmount('01-25', 0.3);

    expect(formatDoses(diary.listDoses('01-18', '02-01'), 'amount')).toEqual([
      '01-18 0.25',
      '01-25 0.3',
      '02-01 0.5',
    ]);
  });

  it('is not brought forward by a later edit', () => {
    const diary = new TestDiary(buildScheduleDiary({})).setTime('01-13 12:00');
    diary.changeAmount('01-25', 1);

    diary.editStage({ timesOfDay: ['20:00'] });

    expect(formatDoses(diary.listDoses('01-13', '01-25'), 'amount')).toEqual([
      '01-18 0.5',
      '01-25 1',
    ]);
  });

  it('changes a moved dose that was overdue during an edit', () => {
    const diary = new TestDiary(buildScheduleDiary({ amount: 1 })).setTime('01-11 09:00');
    diary.editStage({ amount: 0.5, timesOfDay: ['20:00'] }).moveDose('01-11', '01-14');

    diary.changeAmount('01-14', 0.25);

    expect(formatDoses(diary.listDoses('01-11', '01-21'), 'time', 'amount')).toEqual([
      '01-14 08:00 0.25',
      '01-21 20:00 0.25',
    ]);
  });

  it('applies the unchanged amount of an overdue dose to the doses after an edit', () => {
    const diary = new TestDiary(buildScheduleDiary({ amount: 0.5 })).setTime('01-11 09:00');
    diary.editStage({ amount: 1 });

    diary.changeAmount('01-11', 0.5);

    expect(formatDoses(diary.listDoses('01-18', '01-18'), 'amount')).toEqual(['01-18 0.5']);
  });

  it('does not apply an amount in mg to a later revision in mcg', () => {
    const diary = new TestDiary(buildScheduleDiary({ amount: 1 })).setTime('01-11 09:00');
    diary.editCompound({ unit: 'mcg' }).editStage({ amount: 500 });

    diary.changeAmount('01-11', 0.5);

    expect(formatDoses(diary.listDoses('01-11', '01-18'), 'amount', 'unit')).toEqual([
      '01-11 0.5 mg',
      '01-18 500 mcg',
    ]);
  });

  it('is offered only for the next dose of a repeating schedule', () => {
    const diary = new TestDiary(buildCycleDiary()).setTime('01-06 12:00');

    const changeableDoses = diary
      .listDoses('01-04', '02-01')
      .filter(({ id }) => canChangeAmount(diary.records, id, diary.clock));

    expect(formatDoses(changeableDoses)).toEqual(['01-11']);
  });
});
