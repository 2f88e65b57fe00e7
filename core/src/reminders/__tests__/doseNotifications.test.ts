import { buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { buildConflictingRevision } from '@halflight/dev/testing/doseBuilders';
import { describe, expect, it } from 'vitest';
import { deleteProtocol } from '../../schedule';
import { createClock, getDose, getFirst, parseInstant } from '../../schedule/__tests__/fixtures';
import type { TestDiary } from '../../schedule/__tests__/TestDiary';
import {
  buildReminderPlan,
  createDiary,
  formatPendingTimes,
  getNextFireTime,
  listDoseIds,
  listPendingNotifications,
  listPlannedNotifications,
} from './fixtures';

const weeklyPlan = buildReminderPlan();
const dailyPlan = buildReminderPlan({ intervalDays: 1 });
const planWithLeadTime = buildReminderPlan({}, { compoundId: 'tirzepatide', reminderLeadMin: 30 });

describe('the lead time', () => {
  it.each([
    [0, '01-04 08:00 due'],
    [15, '01-04 07:45 due'],
    [30, '01-04 07:30 due'],
    [60, '01-04 07:00 due'],
  ] as const)('of %i minutes gives %s', (reminderLeadMin, expected) => {
    const diary = createDiary(buildReminderPlan({}, { reminderLeadMin }));

    expect(formatPendingTimes(diary)[0]).toBe(expected);
  });

  it('is replaced by the due time once it has passed', () => {
    const diary = createDiary(planWithLeadTime).setTime('01-04 07:45');

    expect(formatPendingTimes(diary)[0]).toBe('01-04 08:00 due');
  });

  it('is not followed by a second reminder once it has been delivered', () => {
    const diary = createDiary(planWithLeadTime);
    const deliveryTimes = getNextFireTime(diary);

    diary.setTime('01-04 07:45');

    expect(formatPendingTimes(diary, { deliveryTimes })[0]).toBe('01-11 07:30 due');
  });

  it('applies again when the user moves a reminded dose to a later time', () => {
    const diary = createDiary(planWithLeadTime);
    const deliveryTimes = getNextFireTime(diary);

    diary.setTime('01-04 07:45').editStage({ timesOfDay: ['20:00'] });

    expect(formatPendingTimes(diary, { deliveryTimes })[0]).toBe('01-04 19:30 due');
  });
});

describe('doses due at the same time', () => {
  it('share one notification at the longest lead time', () => {
    const diary = createDiary(weeklyPlan, planWithLeadTime);

    expect(listPendingNotifications(diary)[0]).toMatchObject({
      fireAt: parseInstant('01-04 07:30'),
      doseIds: diary.listDoses('01-04', '01-04').map(({ id }) => id),
    });
  });

  it('exclude a compound whose reminder is off', () => {
    const diary = createDiary(weeklyPlan, buildReminderPlan({}, { reminderOn: false }));

    expect(listPendingNotifications(diary)[0]).toMatchObject({
      doseIds: [getDose(diary.records, '01-04').id],
    });
  });

  it('exclude a dose that was announced before the other was added', () => {
    const deliveryTimes = getNextFireTime(createDiary(planWithLeadTime));
    const diary = createDiary(weeklyPlan, planWithLeadTime).setTime('01-04 07:45');

    expect(listPendingNotifications(diary, { deliveryTimes, areDetailsOn: true })[0]).toMatchObject(
      {
        fireAt: parseInstant('01-04 08:00'),
        details: [{ compoundId: 'semaglutide' }],
      },
    );
  });
});

describe('a closed dose', () => {
  it.each<[string, (diary: TestDiary) => unknown]>([
    ['logged', (diary) => diary.logDose()],
    ['skipped', (diary) => diary.skipDose('01-04')],
    ['missed', (diary) => diary.setTime('01-05 08:00')],
    ['paused', (diary) => diary.pauseProtocol()],
    ['ended', (diary) => diary.endProtocol()],
    ['deleted', (diary) => diary.applyWrites(deleteProtocol(diary.records, diary.protocolId))],
  ])('has no notification after it was overdue and then %s', (_, closeDose) => {
    const diary = createDiary(weeklyPlan).setTime('01-04 08:10');
    const { id } = getDose(diary.records, '01-04');
    expect(listDoseIds(listPlannedNotifications(diary))).toContain(id);

    closeDose(diary);

    expect(listDoseIds(listPlannedNotifications(diary, { isFollowUpOn: true }))).not.toContain(id);
  });
});

describe('daily at 08:00', () => {
  it('reminds at 08:00 London time after the zone changes from New York to London', () => {
    const diary = createDiary(dailyPlan);
    diary.clock = createClock('07-01 20:00', 'America/New_York');
    expect(listPendingNotifications(diary)[0]?.fireAt).toBe(Date.parse('2027-07-02T12:00Z'));

    diary.clock = { ...diary.clock, timeZone: 'Europe/London' };

    expect(listPendingNotifications(diary)[0]?.fireAt).toBe(Date.parse('2027-07-02T07:00Z'));
  });

  it('does not repeat a delivered reminder after the zone changes to the west', () => {
    const diary = createDiary(dailyPlan);
    const deliveryTimes = getNextFireTime(diary);

    diary.clock = createClock('01-04 07:00', 'America/New_York');

    expect(formatPendingTimes(diary, { deliveryTimes })[0]).toBe('01-05 08:00 due');
  });

  it("keeps tomorrow's reminder after a log at 21:00", () => {
    const diary = createDiary(dailyPlan).setTime('01-04 21:00').logDose();

    expect(formatPendingTimes(diary)[0]).toBe('01-05 08:00 due');
  });

  it("cancels Tuesday's reminder after a log on Tuesday at 07:55, with Monday not logged", () => {
    const diary = createDiary(dailyPlan).setTime('01-05 07:55').logDose();

    expect(formatPendingTimes(diary)[0]).toBe('01-06 08:00 due');
  });
});

describe('a snooze', () => {
  it('fires 30 minutes after the press', () => {
    const diary = createDiary(weeklyPlan);
    const snoozeTimes = {
      [getFirst(listPendingNotifications(diary)).id]: parseInstant('01-04 08:05'),
    };

    diary.setTime('01-04 08:20');

    expect(formatPendingTimes(diary, { snoozeTimes })[0]).toBe('01-04 08:35 snooze');
  });

  it('can be snoozed again after its delivery', () => {
    const diary = createDiary(weeklyPlan);
    const firstSnooze = getNextFireTime(diary);
    const { id, fireAt } = getFirst(listPendingNotifications(diary, { snoozeTimes: firstSnooze }));
    const snoozeTimes = { ...firstSnooze, [id]: parseInstant('01-04 08:40') };

    diary.setTime('01-04 08:40');

    expect(formatPendingTimes(diary, { snoozeTimes, deliveryTimes: { [id]: fireAt } })[0]).toBe(
      '01-04 09:10 snooze',
    );
  });

  it('is dropped when the dose would be missed by then', () => {
    const diary = createDiary(weeklyPlan);
    const snoozeTimes = {
      [getFirst(listPendingNotifications(diary)).id]: parseInstant('01-05 07:45'),
    };

    diary.setTime('01-05 07:45');

    expect(formatPendingTimes(diary, { snoozeTimes })[0]).toBe('01-11 08:00 due');
  });
});

describe('a follow-up', () => {
  it('fires 2 hours after the due time, whatever the lead time', () => {
    const pending = formatPendingTimes(createDiary(planWithLeadTime), { isFollowUpOn: true });

    expect(pending.slice(0, 2)).toEqual(['01-04 07:30 due', '01-04 10:00 followUp']);
  });

  it('does not interrupt a snooze', () => {
    const diary = createDiary(weeklyPlan);
    const snoozeTimes = {
      [getFirst(listPendingNotifications(diary)).id]: parseInstant('01-04 09:45'),
    };

    const pending = formatPendingTimes(diary.setTime('01-04 09:45'), {
      snoozeTimes,
      isFollowUpOn: true,
    });

    expect(pending.slice(0, 2)).toEqual(['01-04 10:15 snooze', '01-11 08:00 due']);
  });
});

describe('details', () => {
  it('are absent by default', () => {
    const diary = createDiary(buildReminderPlan({ durationWeeks: 1 }));

    expect(listPendingNotifications(diary).map(({ details }) => details)).toEqual([[], []]);
  });

  it('have the compound and the amount when they are on', () => {
    expect(
      listPendingNotifications(createDiary(weeklyPlan), { areDetailsOn: true })[0]?.details,
    ).toEqual([{ compoundId: 'semaglutide', quantity: { amount: 0.5, unit: 'mg' } }]);
  });

  it('have no amount while the schedule has a conflict', () => {
    const plan = buildPlan();
    const diary = createDiary(plan, { scheduleRevision: [buildConflictingRevision(plan)] });

    expect(listPendingNotifications(diary, { areDetailsOn: true })[0]?.details).toEqual([
      { compoundId: 'semaglutide', quantity: null },
    ]);
  });
});
