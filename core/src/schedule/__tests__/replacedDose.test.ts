import { describe, expect, it } from 'vitest';
import type { Stage } from '../../records';
import { listNextDoses } from '../doses/currentDoses';
import { buildScheduleDiary, formatDoses, getFirst } from './fixtures';
import { TestDiary } from './TestDiary';

/** One device applies `change` on January 15. Another, offline, logs the dose of January 18. */
function syncOfflineLog(stage: Partial<Stage>, change: (diary: TestDiary) => void): TestDiary {
  const records = buildScheduleDiary(stage);
  const offlineDevice = new TestDiary(records).setTime('01-18 08:00').logDose();
  const diary = new TestDiary(records).setTime('01-15 12:00');
  change(diary);
  return diary.setTime('01-18 09:00').addLog(getFirst(offlineDevice.records.doseLog));
}

describe('a log of a dose that another device rescheduled', () => {
  it.each([
    { date: '01-16', expectedStatus: 'taken' },
    { date: '01-21', expectedStatus: 'taken' },
    { date: '01-22', expectedStatus: 'upcoming' },
  ])('leaves a weekly dose moved to $date $expectedStatus', ({ date, expectedStatus }) => {
    const diary = syncOfflineLog({}, (device) => device.moveDose('01-18', date));

    expect(diary.listDoses(date, date)).toMatchObject([{ status: expectedStatus }]);
  });

  it('takes a first dose whose start date changed', () => {
    const records = buildScheduleDiary({});
    const { doseLog } = new TestDiary(records).setTime('01-04 08:00').logDose().records;
    const diary = new TestDiary(records).editCompound({ startDate: '2027-01-06' });

    diary.addLog(getFirst(doseLog));

    expect(diary.listDoses('01-06', '01-06')).toMatchObject([{ status: 'taken' }]);
  });

  it('takes the dose on the new weekday', () => {
    const diary = syncOfflineLog({ weekdays: [1] }, (device) =>
      device.editStage({ weekdays: [3] }),
    );

    expect(formatDoses(diary.listDoses('01-18', '01-27'), 'status')).toEqual([
      '01-20 taken',
      '01-27 upcoming',
    ]);
  });

  it('makes the dose after the moved one the next dose', () => {
    const { records, clock } = syncOfflineLog({}, (device) => device.moveDose('01-18', '01-21'));

    expect(formatDoses(listNextDoses(records, { count: 1 }, clock))).toEqual(['01-28']);
  });

  it('keeps the moved dose unchanged by a later edit', () => {
    const diary = syncOfflineLog({}, (device) => device.moveDose('01-18', '01-21'));

    diary.editStage({ amount: 1 });

    expect(formatDoses(diary.listDoses('01-21', '01-28'), 'amount')).toEqual([
      '01-21 0.5',
      '01-28 1',
    ]);
  });

  it('takes only the nearer of two doses around the removed one', () => {
    const diary = syncOfflineLog({}, (device) =>
      device.moveDose('01-18', '01-16').setTime('01-17 12:00').moveDose('01-23', '01-21'),
    );

    expect(formatDoses(diary.listDoses('01-16', '01-21'), 'status')).toEqual([
      '01-16 taken',
      '01-21 upcoming',
    ]);
  });

  it('does not take a dose that is a whole interval later', () => {
    const diary = syncOfflineLog({ intervalDays: 2 }, (device) =>
      device.moveDose('01-16', '01-20'),
    );

    expect(diary.listDoses('01-20', '01-20')).toMatchObject([{ status: 'upcoming' }]);
  });
});
