import { describe, expect, it } from 'vitest';
import { buildReminderPlan, createDiary, formatPendingTimes, getNextFireTime } from './fixtures';

describe('the plan-ended notice', () => {
  const finitePlan = buildReminderPlan({ durationWeeks: 2 });

  it('follows the last day of the last stage', () => {
    expect(formatPendingTimes(createDiary(finitePlan))).toEqual([
      '01-04 08:00 due',
      '01-11 08:00 due',
      '01-18 09:00 planEnded',
    ]);
  });

  it('is not repeated after the zone changes to the west', () => {
    const diary = createDiary(finitePlan).setTime('01-18 08:00');
    const deliveryTimes = getNextFireTime(diary);

    diary.clock = { ...diary.setTime('01-18 10:00').clock, timeZone: 'America/New_York' };

    expect(formatPendingTimes(diary, { deliveryTimes })).toEqual([]);
  });

  it('is absent for a paused protocol', () => {
    expect(formatPendingTimes(createDiary(finitePlan).pauseProtocol())).toEqual([]);
  });

  it('is absent for a repeating schedule', () => {
    const diary = createDiary(finitePlan).editCompound({ isRepeating: true });

    expect(formatPendingTimes(diary).slice(2, 4)).toEqual(['01-18 08:00 due', '01-25 08:00 due']);
  });
});

describe('the pending limit', () => {
  const dailyPlan = buildReminderPlan({ intervalDays: 1 });

  it('keeps the soonest 49 and adds a notice in place of the 50th', () => {
    const pending = formatPendingTimes(createDiary(dailyPlan));

    expect(pending.slice(48)).toEqual(['02-21 08:00 due', '02-22 08:00 limit']);
  });

  it('adds no notice when exactly 50 are due', () => {
    const diary = createDiary(buildReminderPlan({ intervalDays: 1, durationWeeks: 7 }));

    expect(formatPendingTimes(diary).slice(48)).toEqual([
      '02-21 08:00 due',
      '02-22 09:00 planEnded',
    ]);
  });

  it('counts an alarm that is late', () => {
    const diary = createDiary(dailyPlan);
    const pendingIds = new Set(Object.keys(getNextFireTime(diary)));

    expect(formatPendingTimes(diary.setTime('01-04 08:10'), { pendingIds })).toHaveLength(49);
  });

  it('reaches beyond 90 days for a sparse schedule', () => {
    const diary = createDiary(buildReminderPlan({ intervalDays: 90 }));

    expect(formatPendingTimes(diary).slice(0, 4)).toEqual([
      '01-04 08:00 due',
      '04-04 08:00 due',
      '07-03 08:00 due',
      '10-01 08:00 due',
    ]);
  });
});
