import type { RecordWrite } from '@halflight/core/records';
import type { LocalDateTime } from '@halflight/core/time';
import { buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { PULL_ROUTE } from '@halflight/dev/testing/interceptedTransport';
import { buildStage } from '@halflight/dev/testing/recordBuilders';
import { runAction } from '@halflight/dev/testing/screenActions';
import type { TestServices } from '@halflight/dev/testing/testServices';
import type { LocalNotification, NotificationSettings } from '../../../services/notifications';

/** Thursdays at 10:00, starting 19 minutes after the default test time. */
export function buildThursdayPlan(compoundId = 'semaglutide'): ReturnType<typeof buildPlan> {
  const stages = [buildStage({ timesOfDay: ['10:00'] })];
  return buildPlan({ compoundId, startDate: '2027-01-21', stages });
}

/** Returns the UTC times of the notifications that have an alarm, soonest first. */
export function listAlarmTimes({ notifications }: TestServices): LocalDateTime[] {
  return notifications.state
    .getState()
    .pending.filter(({ isArmed }) => isArmed)
    .map(({ triggerAt }) => new Date(triggerAt).toISOString().slice(0, 16));
}

/** Moves the clock to the next pending notification and delivers it. */
export async function deliverNextNotification({
  notifications,
}: TestServices): Promise<LocalNotification> {
  const [notification] = notifications.state.getState().pending;
  jest.setSystemTime(notification.triggerAt);
  await runAction(notifications.deliverDueNotifications);
  return notification;
}

export function sendResponse(
  { notifications }: TestServices,
  type: 'open' | 'snooze',
  notification: LocalNotification,
): Promise<void> {
  return runAction(() => notifications.sendResponse({ type, notification }));
}

export async function resumeApp({ appLifecycle }: TestServices): Promise<void> {
  await runAction(() => appLifecycle.setState('background'));
  await runAction(() => appLifecycle.setState('active'));
}

export async function changeSystemSettings(
  services: TestServices,
  settings: Partial<NotificationSettings>,
): Promise<void> {
  services.notifications.setSettings(settings);
  await resumeApp(services);
}

/** Makes the next pull return `writes`, as if another device had made them. */
export function queuePulledWrites(
  { httpTransport }: TestServices,
  writes: readonly RecordWrite[],
  { hasMore = false } = {},
): void {
  const changes = writes.map((write) => ({ ...write, updatedAt: 2, deleted: write.data === null }));
  httpTransport.interceptOnce(PULL_ROUTE, () => ({
    status: 200,
    data: { changes, cursor: 'next-cursor', hasMore },
  }));
}
