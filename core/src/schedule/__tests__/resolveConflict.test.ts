import { describe, expect, it } from 'vitest';
import { createUpsert } from '../../records';
import { resolveConflict } from '../changes/resolveConflict';
import { listScheduleConflicts } from '../summaries/protocolSummaries';
import { buildScheduleDiary, formatDoses, getFirst } from './fixtures';
import { TestDiary } from './TestDiary';

/** One device applies `change` to a 1 mg plan. Another, offline, then changes the time to 20:00. */
function createConflict(change: (diary: TestDiary) => void): TestDiary {
  const records = buildScheduleDiary({ amount: 1 });
  const firstDevice = new TestDiary(records).setTime('01-13 10:00');
  change(firstDevice);
  const secondDevice = new TestDiary(records).setTime('01-13 11:00');
  secondDevice.editStage({ timesOfDay: ['20:00'] });
  const { scheduleRevision, doseLog } = firstDevice.records;
  return secondDevice.applyWrites([
    ...scheduleRevision.map((revision) => createUpsert('scheduleRevision', revision)),
    ...doseLog.map((log) => createUpsert('doseLog', log)),
  ]);
}

function createAmountConflict(): TestDiary {
  return createConflict((diary) => diary.editStage({ amount: 0.5 }));
}

function chooseFirstRevision(diary: TestDiary): void {
  const { revisions } = getFirst(listScheduleConflicts(diary.records));
  diary.applyWrites(resolveConflict(diary.records, getFirst(revisions), diary.context));
}

describe('concurrent edits on two devices', () => {
  it('lists both revisions', () => {
    expect(listScheduleConflicts(createAmountConflict().records)).toMatchObject([
      { revisions: [{ stages: [{ amount: 0.5 }] }, { stages: [{ amount: 1 }] }] },
    ]);
  });

  it('marks the amount of the next dose as uncertain', () => {
    expect(createAmountConflict().listDoses('01-18', '01-18')).toMatchObject([
      { hasConflict: true },
    ]);
  });

  it('rejects an edit until the user answers', () => {
    expect(() => createAmountConflict().editStage({ amount: 2 })).toThrow('unresolved conflict');
  });

  it('follows the chosen revision after the answer', () => {
    const diary = createAmountConflict();

    chooseFirstRevision(diary);

    expect(diary.listDoses('01-13', '01-18')).toMatchObject([
      { amount: 0.5, time: '08:00', hasConflict: false },
    ]);
  });

  it('applies the answer to an overdue dose', () => {
    const diary = createAmountConflict().setTime('01-18 21:00');

    chooseFirstRevision(diary);

    expect(formatDoses(diary.listDoses('01-18', '01-18'), 'amount')).toEqual(['01-18 0.5']);
  });

  it('keeps the dose after one that was taken under the chosen revision', () => {
    const diary = createConflict((device) =>
      device.moveDose('01-18', '01-17').setTime('01-17 21:00').logDose(),
    );

    chooseFirstRevision(diary.setTime('01-17 22:00'));

    expect(formatDoses(diary.listDoses('01-19', '01-31'))).toEqual(['01-24', '01-31']);
  });

  it('does not repeat a dose that was taken under the rejected revision', () => {
    const diary = createConflict((device) => device.moveDose('01-18', '01-20'));
    diary.setTime('01-18 20:00').logDose();

    chooseFirstRevision(diary);

    expect(formatDoses(diary.listDoses('01-18', '01-27'), 'status')).toEqual([
      '01-18 taken',
      '01-27 upcoming',
    ]);
  });
});
