import { buildDiary, buildPlan, type DiaryRecords } from '@halflight/dev/testing/diaryBuilders';
import { buildStage } from '@halflight/dev/testing/recordBuilders';
import type { ProtocolCompound, Stage } from '../../records';
import { TestDiary } from '../../schedule/__tests__/TestDiary';
import { convertToLocalDateTime } from '../../time';
import { planNotifications } from '../planNotifications';
import type { InstantsByNotificationId, PlannedNotification, ReminderContext } from '../types';

const DEFAULT_CONTEXT: ReminderContext = {
  areDetailsOn: false,
  isFollowUpOn: false,
  supplyNotices: [],
  deliveryTimes: {},
  snoozeTimes: {},
  pendingIds: new Set(),
};

/** Defaults to Mondays at 08:00 from January 4, with a reminder at the due time. */
export function buildReminderPlan(
  stage: Partial<Stage> = {},
  compoundFields: Partial<ProtocolCompound> = {},
): DiaryRecords {
  const plan = buildPlan({ stages: [buildStage(stage)] });
  return { ...plan, protocolCompound: [{ ...plan.protocolCompound[0], ...compoundFields }] };
}

/** The clock starts on January 4 at 06:00. */
export function createDiary(...plans: DiaryRecords[]): TestDiary {
  return new TestDiary(buildDiary(...plans)).setTime('01-04 06:00');
}

export function listPlannedNotifications(
  { records, clock }: TestDiary,
  context: Partial<ReminderContext> = {},
): PlannedNotification[] {
  return planNotifications(records, { ...DEFAULT_CONTEXT, ...context }, clock);
}

export function listPendingNotifications(
  diary: TestDiary,
  context?: Partial<ReminderContext>,
): PlannedNotification[] {
  return listPlannedNotifications(diary, context).filter(({ fireAt }) => fireAt > diary.clock.now);
}

/** Formats each pending notification as "MM-DD HH:mm kind" in the diary's time zone. */
export function formatPendingTimes(diary: TestDiary, context?: Partial<ReminderContext>): string[] {
  return listPendingNotifications(diary, context).map(({ fireAt, kind }) => {
    const dateTime = convertToLocalDateTime(fireAt, diary.clock.timeZone);
    return `${dateTime.slice(5).replace('T', ' ')} ${kind}`;
  });
}

/** Returns the time of the next pending notification by its id. */
export function getNextFireTime(diary: TestDiary): InstantsByNotificationId {
  const [next] = listPendingNotifications(diary);
  return next ? { [next.id]: next.fireAt } : {};
}

export function listDoseIds(notifications: readonly PlannedNotification[]): string[] {
  return notifications.flatMap((entry) => ('doseIds' in entry ? entry.doseIds : []));
}
