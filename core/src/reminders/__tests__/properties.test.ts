import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { REMINDER_LEAD_MINUTES } from '../../records';
import { generateScheduledDoses } from '../../schedule';
import {
  advanceClock,
  applyAction,
  createScenarioDiary,
  isPaused,
  scenarioArbitrary,
} from '../../schedule/__tests__/scenarios';
import type { TestDiary } from '../../schedule/__tests__/TestDiary';
import { addDays, convertToLocalDate, MS_PER_MINUTE } from '../../time';
import type { InstantsByNotificationId } from '../types';
import {
  buildReminderPlan,
  createDiary,
  listDoseIds,
  listPendingNotifications,
  listPlannedNotifications,
} from './fixtures';

const PARAMETERS = { seed: 20270104, numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 60) };

function listOpenDoseIds(diary: TestDiary, endAt: number): string[] {
  if (isPaused(diary)) return [];
  const range = { startDate: '2027-01-01', endDate: addDays(convertToLocalDate(endAt, 'UTC'), 1) };
  return generateScheduledDoses(diary.records, range, diary.clock)
    .filter(({ status }) => status === 'upcoming')
    .map(({ id }) => id);
}

describe('planNotifications', () => {
  it('plans nothing for a closed dose, after any edits, logs, skips, pauses and snoozes', () => {
    const property = fc.property(scenarioArbitrary, (scenario) => {
      const diary = createScenarioDiary(scenario);
      const snoozeTimes: InstantsByNotificationId = {};

      for (const { delayHours, action } of scenario.steps) {
        advanceClock(diary, delayHours);
        const { now } = diary.clock;
        const [earliest] = listPlannedNotifications(diary);
        if (earliest && earliest.fireAt <= now) snoozeTimes[earliest.id] = now;
        applyAction(diary, action);

        const planned = listPlannedNotifications(diary, { snoozeTimes, isFollowUpOn: true });
        const openIds = new Set(listOpenDoseIds(diary, planned.at(-1)?.fireAt ?? now));
        expect(listDoseIds(planned).filter((id) => !openIds.has(id))).toEqual([]);
      }
    });

    fc.assert(property, PARAMETERS);
  });

  it('reminds of each dose exactly once, whenever it runs', () => {
    const leadArbitrary = fc.constantFrom(...REMINDER_LEAD_MINUTES);
    const delaysArbitrary = fc.array(fc.oneof(fc.nat(45), fc.nat(900)), { minLength: 20 });
    const property = fc.property(leadArbitrary, delaysArbitrary, (reminderLeadMin, delays) => {
      const stage = { intervalDays: 1, timesOfDay: ['06:30', '07:00', '08:00', '20:00'] };
      const diary = createDiary(buildReminderPlan(stage, { reminderLeadMin }));
      const deliveryTimes: InstantsByNotificationId = {};
      const remindedIds: string[] = [];

      for (const delayMinutes of delays) {
        const now = diary.clock.now + delayMinutes * MS_PER_MINUTE;
        const fired = listPendingNotifications(diary, { deliveryTimes }).filter(
          ({ fireAt }) => fireAt <= now,
        );
        for (const { id, fireAt } of fired) deliveryTimes[id] = fireAt;
        remindedIds.push(...listDoseIds(fired));
        diary.clock = { ...diary.clock, now };
      }

      const dueIds = diary
        .listDoses('01-04', '02-28')
        .filter(({ dueAt }) => dueAt <= diary.clock.now)
        .map(({ id }) => id);
      expect(remindedIds.filter((id) => dueIds.includes(id)).sort()).toEqual(dueIds);
    });

    fc.assert(property, PARAMETERS);
  });
});
