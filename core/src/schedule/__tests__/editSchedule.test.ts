import { describe, expect, it } from 'vitest';
import { getFirstDueDateRange } from '../changes/protocolDraft';
import { saveProtocol } from '../changes/saveProtocol';
import { createManualLinkFields } from '../doses/linkProposal';
import {
  buildScheduleDiary,
  buildTitrationDiary,
  formatDoses,
  getDose,
  getFirst,
} from './fixtures';
import { TestDiary } from './TestDiary';

describe('editing amounts', () => {
  it('leaves taken doses unchanged', () => {
    const diary = new TestDiary(buildScheduleDiary({ amount: 2.5 }));
    for (const date of ['01-04', '01-11', '01-18', '01-25']) {
      diary.setTime(`${date} 08:00`).logDose();
    }

    diary.editStage({ amount: 5 });

    expect(formatDoses(diary.listDoses('01-04', '02-01'), 'amount', 'status')).toEqual([
      '01-04 2.5 taken',
      '01-11 2.5 taken',
      '01-18 2.5 taken',
      '01-25 2.5 taken',
      '02-01 5 upcoming',
    ]);
  });

  it('applies from the second dose of the day', () => {
    const diary = new TestDiary(
      buildScheduleDiary({ intervalDays: 1, timesOfDay: ['08:00', '20:00'] }),
    );

    diary.setTime('01-11 09:00').editStage({ amount: 1 });

    expect(formatDoses(diary.listDoses('01-11', '01-11'), 'amount')).toEqual([
      '01-11 0.5',
      '01-11 1',
    ]);
  });

  it('leaves a dose that was taken days early unchanged', () => {
    const diary = new TestDiary(buildScheduleDiary({})).setTime('01-15 08:00');
    diary.logDose(createManualLinkFields(getDose(diary.records, '01-18')));

    diary.editStage({ amount: 1 });

    expect(formatDoses(diary.listDoses('01-15', '01-25'), 'amount')).toEqual([
      '01-18 0.5',
      '01-25 1',
    ]);
  });

  it('does not reinterpret past doses in a new unit', () => {
    const diary = new TestDiary(buildScheduleDiary({}));

    diary.setTime('01-06 08:00').editCompound({ unit: 'mL' });

    expect(formatDoses(diary.listDoses('01-04', '01-11'), 'unit')).toEqual([
      '01-04 mg',
      '01-11 mL',
    ]);
  });

  it('writes nothing for an unchanged draft', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('01-20 12:00');

    expect(saveProtocol(diary.records, diary.draft, 'missed', diary.context)).toEqual([]);
  });
});

describe('editing times of day', () => {
  it('adds no second dose on a day whose dose is taken', () => {
    const diary = new TestDiary(buildScheduleDiary({})).setTime('01-11 08:00').logDose();

    diary.setTime('01-11 09:00').editStage({ timesOfDay: ['20:00'] });

    expect(formatDoses(diary.listDoses('01-11', '01-18'), 'time')).toEqual([
      '01-11 08:00',
      '01-18 20:00',
    ]);
  });

  it('starts an added time on the day after a taken dose', () => {
    const diary = new TestDiary(buildScheduleDiary({ intervalDays: 1, timesOfDay: ['20:00'] }));
    diary.setTime('01-11 20:00').logDose();

    diary.editStage({ timesOfDay: ['08:00', '20:00'] });

    expect(formatDoses(diary.listDoses('01-11', '01-12'), 'time')).toEqual([
      '01-11 20:00',
      '01-12 08:00',
      '01-12 20:00',
    ]);
  });

  it('keeps the dose of today when its new time has passed', () => {
    const diary = new TestDiary(buildScheduleDiary({ timesOfDay: ['20:00'] }));

    diary.setTime('01-11 12:00').editStage({ timesOfDay: ['08:00'] });

    expect(formatDoses(diary.listDoses('01-11', '01-11'), 'time', 'status')).toEqual([
      '01-11 08:00 upcoming',
    ]);
  });

  it('does not reopen a dose that was skipped today', () => {
    const diary = new TestDiary(buildScheduleDiary({ timesOfDay: ['20:00'] }));
    diary.setTime('01-11 07:00').skipDose('01-11');

    diary.editStage({ timesOfDay: ['08:00', '20:00'] });

    expect(formatDoses(diary.listDoses('01-11', '01-11'), 'status')).toEqual(['01-11 skipped']);
  });

  it('keeps a future skip on its dose when an earlier time is added', () => {
    const diary = new TestDiary(buildScheduleDiary({ timesOfDay: ['20:00'] }));
    diary.setTime('01-12 07:00').skipDose('01-18');

    diary.editStage({ timesOfDay: ['08:00', '20:00'] });

    expect(formatDoses(diary.listDoses('01-18', '01-18'), 'time', 'status')).toEqual([
      '01-18 08:00 upcoming',
      '01-18 20:00 skipped',
    ]);
  });

  it('keeps the date of a moved dose that starts a stage', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('01-28 12:00');
    diary.moveDose('02-01', '02-04');

    diary.editStage({ timesOfDay: ['20:00'] }, 1);

    expect(formatDoses(diary.listDoses('01-28', '02-11'), 'amount')).toEqual([
      '02-04 0.5',
      '02-11 0.5',
    ]);
  });
});

describe('editing the cadence', () => {
  it.each([
    { intervalDays: 5, expected: ['01-23', '01-28', '02-02'] },
    { intervalDays: 14, expected: ['02-01'] },
  ])('counts $intervalDays days from the last scheduled dose', ({ intervalDays, expected }) => {
    const diary = new TestDiary(buildScheduleDiary({}));

    diary.setTime('01-20 12:00').editStage({ intervalDays });

    expect(formatDoses(diary.listDoses('01-19', '02-02'))).toEqual(expected);
  });

  it('keeps the minimum gap after a change of weekday', () => {
    const diary = new TestDiary(buildScheduleDiary({ weekdays: [1] }))
      .setTime('01-11 08:00')
      .logDose();

    diary.editStage({ weekdays: [2] });

    expect(formatDoses(diary.listDoses('01-12', '01-19'))).toEqual(['01-19']);
  });

  it('offers the first dates inside the minimum gap', () => {
    const diary = new TestDiary(buildScheduleDiary({ weekdays: [1] })).setTime('01-11 09:00');
    const stages = [{ ...getFirst(diary.stages), weekdays: [6] }];
    const draft = { ...getFirst(diary.draft.compounds), stages };

    expect(getFirstDueDateRange(diary.records, draft, diary.clock)).toEqual({
      startDate: '2027-01-16',
      endDate: '2027-01-23',
    });
  });

  it('uses an earlier first date that the user picks', () => {
    const diary = new TestDiary(buildScheduleDiary({ weekdays: [1] })).setTime('01-11 09:00');
    const stages = [{ ...getFirst(diary.stages), weekdays: [6] }];

    diary.editCompound({ stages, firstDueDate: '2027-01-16' });

    expect(formatDoses(diary.listDoses('01-12', '01-23'))).toEqual(['01-16', '01-23']);
  });
});
