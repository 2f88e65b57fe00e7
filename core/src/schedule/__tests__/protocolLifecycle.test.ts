import { buildProtocolStatusChange } from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import { createUpsert } from '../../records';
import { deleteProtocol } from '../changes/protocolLifecycle';
import { getProtocolStatus } from '../plan/protocolStatus';
import { buildScheduleDiary, buildTitrationDiary, formatDoses, parseInstant } from './fixtures';
import { TestDiary } from './TestDiary';

describe('pause and resume', () => {
  it('has no dose while paused', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('01-13 12:00').pauseProtocol();

    expect(formatDoses(diary.listDoses('01-01', '12-31'))).toEqual(['01-04', '01-11']);
  });

  it('continues the interrupted stage after a long pause, with nothing missed', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('01-13 12:00').pauseProtocol();

    diary.setTime('03-11 12:00').resumeProtocol();

    expect(formatDoses(diary.listDoses('01-13', '03-29'), 'amount')).toEqual([
      '03-15 0.25',
      '03-22 0.25',
      '03-29 0.5',
    ]);
  });

  it('moves one removed dose to the next date on its cadence', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('01-17 12:00').pauseProtocol();

    diary.setTime('01-19 12:00').resumeProtocol();

    expect(formatDoses(diary.listDoses('01-17', '02-08'), 'amount')).toEqual([
      '01-25 0.25',
      '02-01 0.25',
      '02-08 0.5',
    ]);
  });

  it('appends no revision when the pause removed no dose', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('01-13 12:00').pauseProtocol();

    diary.setTime('01-14 12:00').resumeProtocol();

    expect(diary.records.scheduleRevision).toHaveLength(1);
  });

  it('keeps the dates when the pause removed no dose', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('01-13 12:00').pauseProtocol();

    diary.setTime('01-14 12:00').resumeProtocol();

    expect(formatDoses(diary.listDoses('01-13', '01-25'))).toEqual(['01-18', '01-25']);
  });

  it('resumes a weekday stage on the weekday of the first removed dose', () => {
    const diary = new TestDiary(buildScheduleDiary({ weekdays: [1, 4] }));
    diary.setTime('01-12 12:00').pauseProtocol();

    diary.setTime('01-15 12:00').resumeProtocol();

    expect(formatDoses(diary.listDoses('01-12', '01-25'))).toEqual(['01-21', '01-25']);
  });

  it('edits a paused protocol as of the pause date', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('01-13 12:00').pauseProtocol();

    diary.setTime('03-11 12:00').editStage({ durationWeeks: 3 }).resumeProtocol();

    expect(formatDoses(diary.listDoses('01-13', '03-22'), 'amount')).toEqual([
      '03-15 0.25',
      '03-22 0.5',
    ]);
  });

  it('creates no missed dose on the pause date when its time is edited to be earlier', () => {
    const diary = new TestDiary(buildScheduleDiary({ timesOfDay: ['20:00'] }));
    diary.setTime('01-11 12:00').pauseProtocol();

    diary.setTime('02-03 12:00').editStage({ timesOfDay: ['08:00'] });

    expect(diary.listDoses('01-05', '12-31')).toEqual([]);
  });

  it('orders a resume after the pause when the clock is behind', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('01-13 12:00').pauseProtocol();

    diary.setTime('01-13 11:00').resumeProtocol();

    expect(getProtocolStatus(diary.records, diary.protocolId)).toBe('active');
  });
});

describe('endProtocol', () => {
  it('keeps a later dose that is already logged', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('01-11 07:00').logDose();

    diary.setTime('01-11 07:30').endProtocol();

    expect(formatDoses(diary.listDoses('01-11', '12-31'), 'status')).toEqual(['01-11 taken']);
  });

  it('is final when a later resume syncs', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('01-13 12:00').endProtocol();
    const resume = buildProtocolStatusChange({
      protocolId: diary.protocolId,
      status: 'active',
      effectiveAt: '2027-01-14T12:00',
      createdAt: parseInstant('01-14 12:00'),
    });

    diary.applyWrites([createUpsert('protocolStatusChange', resume)]);

    expect(diary.listDoses('01-13', '12-31')).toEqual([]);
  });

  it('rejects a resume', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('01-13 12:00').endProtocol();

    expect(() => diary.resumeProtocol()).toThrow('cannot change from "ended" to "active"');
  });
});

describe('deleteProtocol', () => {
  it('deletes everything except the dose logs', () => {
    const diary = new TestDiary(buildTitrationDiary()).setTime('01-04 08:00');
    const { doseLog } = diary.logDose().skipDose('01-11').pauseProtocol().records;

    diary.applyWrites(deleteProtocol(diary.records, diary.protocolId));

    expect(Object.values(diary.records).flat()).toEqual(doseLog);
  });
});
