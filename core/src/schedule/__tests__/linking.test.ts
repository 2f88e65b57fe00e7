import { buildDiary, buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { describe, expect, it } from 'vitest';
import { createDeletion } from '../../records';
import { createLinkFields, createManualLinkFields } from '../doses/linkProposal';
import { buildScheduleDiary, formatDoses, getDose, getFirst, parseInstant } from './fixtures';
import { TestDiary } from './TestDiary';

function createDailyDiary(time = '08:00'): TestDiary {
  return new TestDiary(buildScheduleDiary({ intervalDays: 1, timesOfDay: [time] }));
}

function createWeeklyDiary(): TestDiary {
  return new TestDiary(buildScheduleDiary({}));
}

function listStatuses(diary: TestDiary, startDate: string, endDate = startDate): string[] {
  return diary.listDoses(startDate, endDate).map(({ status }) => status);
}

describe('dose status', () => {
  it.each([
    { now: '01-05 07:59', expected: 'upcoming' },
    { now: '01-05 08:00', expected: 'missed' },
  ])('is $expected at $now for a dose due at 01-04 08:00', ({ now, expected }) => {
    expect(listStatuses(createWeeklyDiary().setTime(now), '01-04')).toEqual([expected]);
  });

  it('is taken when a skipped dose is logged', () => {
    const diary = createWeeklyDiary().setTime('01-04 08:00').skipDose('01-04').logDose();

    expect(listStatuses(diary, '01-04')).toEqual(['taken']);
  });

  it('is open again when its log is deleted', () => {
    const diary = createWeeklyDiary().setTime('01-04 08:00').logDose({ id: 'log' });

    diary.applyWrites([createDeletion('doseLog', 'log')]);

    expect(listStatuses(diary, '01-04')).toEqual(['upcoming']);
  });
});

describe('linking a new log', () => {
  it('links a log after midnight to the dose of the evening before', () => {
    const diary = createDailyDiary('23:00').setTime('01-05 00:20').logDose();

    expect(listStatuses(diary, '01-04', '01-05')).toEqual(['taken', 'upcoming']);
  });

  it('counts time before a dose double', () => {
    const diary = createDailyDiary().setTime('01-04 21:00').logDose();

    expect(listStatuses(diary, '01-04', '01-05')).toEqual(['taken', 'upcoming']);
  });

  it('prefers the imminent dose to the unlogged one of the day before', () => {
    const diary = createDailyDiary().setTime('01-05 07:55').logDose();

    expect(listStatuses(diary, '01-04', '01-05')).toEqual(['upcoming', 'taken']);
  });

  it('proposes an extra dose when the nearest one is taken', () => {
    const diary = createDailyDiary().setTime('01-04 08:00').logDose();

    expect(diary.setTime('01-04 09:00').proposeLink()).toMatchObject({
      alreadyTakenDose: { date: '2027-01-04' },
      fields: { isExtra: true, scheduledDoseId: null },
    });
  });

  it('does not take the next dose with a second log', () => {
    const diary = createDailyDiary().setTime('01-04 08:00').logDose();

    diary.setTime('01-04 09:00').logDose();

    expect(listStatuses(diary, '01-05')).toEqual(['upcoming']);
  });

  it('prefers the opened dose to a nearer one', () => {
    const diary = createDailyDiary().setTime('01-05 07:55');
    const openedDoseId = getDose(diary.records, '01-04').id;

    expect(diary.proposeLink({ openedDoseId }).dose?.id).toBe(openedDoseId);
  });

  it('ignores the opened dose when the compound differs', () => {
    const diary = createDailyDiary().setTime('01-04 08:00');
    const openedDoseId = getDose(diary.records, '01-04').id;

    expect(diary.proposeLink({ openedDoseId, compoundId: 'tirzepatide' }).dose).toBeNull();
  });

  it('takes simultaneous doses of two protocols one at a time', () => {
    const diary = new TestDiary(buildDiary(buildPlan(), buildPlan())).setTime('01-04 08:00');

    diary.logDose().logDose();

    expect(listStatuses(diary, '01-04')).toEqual(['taken', 'taken']);
  });

  it('asks about the opened dose when it is over 24 hours ahead', () => {
    const diary = createWeeklyDiary().setTime('01-09 08:00');
    const openedDoseId = getDose(diary.records, '01-11').id;

    expect(diary.proposeLink({ openedDoseId })).toMatchObject({
      dose: null,
      earlyDose: { id: openedDoseId },
    });
  });
});

describe('a log 36 hours after a weekly dose', () => {
  const createLateDiary = () =>
    new TestDiary(buildScheduleDiary({ weekdays: [0] })).setTime('01-11 20:00');

  it('takes the dose when the user confirms that it was taken late', () => {
    const diary = createLateDiary();

    diary.logDose(createManualLinkFields(diary.proposeLink().lateDose));

    expect(listStatuses(diary, '01-10')).toEqual(['taken']);
  });

  it('leaves the dose missed otherwise', () => {
    expect(listStatuses(createLateDiary().logDose(), '01-10')).toEqual(['missed']);
  });
});

describe('linking an edited log', () => {
  it('keeps a dose that exists only through the log', () => {
    const diary = createDailyDiary().setTime('01-05 07:00').logDose().endProtocol();
    const editedLog = getFirst(diary.records.doseLog);

    const { dose } = diary.proposeLink({ editedLog, takenAt: parseInstant('01-05 06:50') });

    expect(dose?.id).toBe(editedLog.scheduledDoseId);
  });

  it('keeps the link to a protocol that has not synced', () => {
    const { records } = createWeeklyDiary().setTime('01-04 08:00').logDose();
    const diary = new TestDiary({ ...records, protocol: [] }).setTime('01-04 08:00');
    const editedLog = getFirst(records.doseLog);

    expect(diary.proposeLink({ editedLog }).fields.scheduledDoseId).toBe(editedLog.scheduledDoseId);
  });

  it('links again when the time changes', () => {
    const diary = createWeeklyDiary().setTime('01-11 08:00').logDose();
    const editedLog = getFirst(diary.records.doseLog);
    const takenAt = parseInstant('01-04 08:00');

    diary.addLog({ ...editedLog, takenAt, ...diary.proposeLink({ editedLog, takenAt }).fields });

    expect(listStatuses(diary, '01-04', '01-11')).toEqual(['taken', 'upcoming']);
  });

  it.each([
    { newTime: '01-06 22:00', expectedDate: '2027-01-04' },
    { newTime: '01-07 08:00', expectedDate: undefined },
  ])('keeps a manual link only within its day: $newTime', ({ newTime, expectedDate }) => {
    const diary = createWeeklyDiary().setTime('01-06 08:00');
    diary.logDose(createManualLinkFields(getDose(diary.records, '01-04')));
    const editedLog = getFirst(diary.records.doseLog);

    const { dose } = diary.proposeLink({ editedLog, takenAt: parseInstant(newTime) });

    expect(dose?.date).toBe(expectedDate);
  });
});

describe('linking on read', () => {
  it.each([null, 'deleted:2027-01-04:0'])(
    'links a log whose scheduledDoseId is %s',
    (scheduledDoseId) => {
      const diary = createWeeklyDiary().addLog({
        scheduledDoseId,
        takenAt: parseInstant('01-04 10:00'),
      });

      expect(listStatuses(diary, '01-04')).toEqual(['taken']);
    },
  );

  it('never links an extra dose', () => {
    const diary = createWeeklyDiary().addLog({
      isExtra: true,
      takenAt: parseInstant('01-04 08:00'),
    });

    expect(listStatuses(diary, '01-04')).toEqual(['upcoming']);
  });

  it('does not link a log whose nearest dose is outside the range', () => {
    const diary = createDailyDiary().addLog({ takenAt: parseInstant('01-04 21:00') });

    expect(listStatuses(diary, '01-05')).toEqual(['upcoming']);
  });

  it('takes one dose when two devices log it', () => {
    const diary = createDailyDiary();
    const fields = createLinkFields(getDose(diary.records, '01-04'));

    diary.addLog({ ...fields, takenAt: parseInstant('01-04 08:00') });
    diary.addLog({ ...fields, takenAt: parseInstant('01-05 07:00') });

    expect(formatDoses(diary.listDoses('01-04', '01-05'), 'status')).toEqual([
      '01-04 taken',
      '01-05 upcoming',
    ]);
  });
});
