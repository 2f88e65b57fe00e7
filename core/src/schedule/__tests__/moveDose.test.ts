import { describe, expect, it } from 'vitest';
import { findMovableDoseIds, getMoveRange } from '../changes/moveDose';
import { buildScheduleDiary, buildTitrationDiary, formatDoses, getDose } from './fixtures';
import { TestDiary } from './TestDiary';

describe('moveDose', () => {
  it('shifts the dose and all later ones', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('01-15 12:00');

    diary.moveDose('01-18', '01-20');

    expect(formatDoses(diary.listDoses('01-11', '02-03'), 'amount')).toEqual([
      '01-11 0.25',
      '01-20 0.25',
      '01-27 0.25',
      '02-03 0.5',
    ]);
  });

  it('moves a dose to an earlier date', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('01-15 12:00');

    diary.moveDose('01-18', '01-16');

    expect(formatDoses(diary.listDoses('01-11', '01-30'), 'amount')).toEqual([
      '01-11 0.25',
      '01-16 0.25',
      '01-23 0.25',
      '01-30 0.5',
    ]);
  });

  it('moves a later skip with its dose', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('01-15 12:00').skipDose('01-25');

    diary.moveDose('01-18', '01-25');

    expect(formatDoses(diary.listDoses('01-15', '02-01'), 'status')).toEqual([
      '01-25 upcoming',
      '02-01 skipped',
    ]);
  });

  it('keeps the amount of an overdue dose that precedes an edit', () => {
    const diary = new TestDiary(buildScheduleDiary({})).setTime('01-11 09:00');
    diary.editStage({ amount: 1 });

    diary.moveDose('01-11', '01-12');

    expect(formatDoses(diary.listDoses('01-11', '01-19'), 'amount')).toEqual([
      '01-12 0.5',
      '01-19 1',
    ]);
  });

  it('rejects a time in the past', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('01-15 12:00');

    expect(() => diary.moveDose('01-18', '01-15')).toThrow('date must be from 2027-01-16');
  });

  it('cannot land on or before the previous dose', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('01-15 12:00').skipDose('01-18');

    const range = getMoveRange(diary.records, getDose(diary.records, '01-25').id, diary.clock);

    expect(range?.startDate).toBe('2027-01-19');
  });
});

describe('findMovableDoseIds', () => {
  it('returns only the next open dose', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('01-15 12:00');

    expect(findMovableDoseIds(diary.records, diary.clock)).toEqual([
      getDose(diary.records, '01-18').id,
    ]);
  });

  it('excludes a weekday stage', () => {
    const diary = new TestDiary(buildScheduleDiary({ weekdays: [1] })).setTime('01-15 12:00');

    expect(findMovableDoseIds(diary.records, diary.clock)).toEqual([]);
  });

  it('excludes the second dose of a day', () => {
    const diary = new TestDiary(buildScheduleDiary({ timesOfDay: ['08:00', '20:00'] }));

    diary.setTime('01-11 08:00').logDose();

    expect(findMovableDoseIds(diary.records, diary.clock)).toEqual([]);
  });
});
