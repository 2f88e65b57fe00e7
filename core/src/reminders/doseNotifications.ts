import { groupBy, indexById } from '../collections';
import type { ProtocolCompound } from '../records';
import { MISSED_AFTER_MS, type ScheduledDose } from '../schedule';
import { MS_PER_HOUR, MS_PER_MINUTE, type Instant } from '../time';
import { formatNotificationId, parseNotificationId } from './notificationId';
import type { DoseNotification, InstantsByNotificationId, ReminderContext } from './types';

export const SNOOZE_MINUTES = 30;
export const FOLLOW_UP_HOURS = 2;

/** One notification of one dose, before it is merged with those of simultaneous doses. */
interface DoseAlert {
  dose: ScheduledDose;
  kind: DoseNotification['kind'];
  reason: string;
  fireAt: Instant;
}

interface NotificationEvent {
  reason: string;
  occurredAt: Instant;
}

export function listDoseNotifications(
  openDoses: readonly ScheduledDose[],
  protocolCompounds: readonly ProtocolCompound[],
  { isFollowUpOn, deliveryTimes, snoozeTimes }: ReminderContext,
  now: Instant,
): DoseNotification[] {
  const protocolCompoundsById = indexById(protocolCompounds);
  const deliveriesBySubject = groupEventsBySubject(deliveryTimes);
  const snoozesBySubject = groupEventsBySubject(snoozeTimes);

  function getLeadMinutes({ protocolCompoundId }: ScheduledDose): number {
    return protocolCompoundsById.get(protocolCompoundId)?.reminderLeadMin ?? 0;
  }

  function listAlerts(dose: ScheduledDose, remindAt: Instant): DoseAlert[] {
    const subject = getSubject(dose);
    const snoozes = snoozesBySubject.get(subject);
    const reminder: DoseAlert = snoozes
      ? createSnoozeAlert(dose, snoozes)
      : { dose, kind: 'due', reason: 'due', fireAt: remindAt };
    if (reminder.fireAt >= dose.dueAt + MISSED_AFTER_MS) return [];

    const alerts = [reminder];
    const followUpAt = dose.dueAt + FOLLOW_UP_HOURS * MS_PER_HOUR;
    if (isFollowUpOn && followUpAt > reminder.fireAt) {
      alerts.push({ dose, kind: 'followUp', reason: 'followUp', fireAt: followUpAt });
    }
    const deliveries = deliveriesBySubject.get(subject);
    return deliveries ? alerts.map((alert) => applyDeliveryTime(alert, deliveries)) : alerts;
  }

  return [...groupBy(openDoses, ({ dueAt }) => dueAt)].flatMap(([dueAt, doses]) => {
    const leadAt = dueAt - Math.max(...doses.map(getLeadMinutes)) * MS_PER_MINUTE;
    const remindAt = leadAt > now ? leadAt : dueAt;
    const alerts = doses.flatMap((dose) => listAlerts(dose, remindAt));
    return [...groupBy(alerts, ({ reason }) => reason).values()]
      .flatMap((sameReasonAlerts) => [
        ...groupBy(sameReasonAlerts, ({ fireAt }) => fireAt).values(),
      ])
      .flatMap((simultaneousAlerts) => mergeAlerts(simultaneousAlerts) ?? []);
  });
}

/** Includes the wall-clock time, so that an edited time is announced again and a new zone is not. */
function getSubject({ id, time }: ScheduledDose): string {
  return `${id}@${time}`;
}

function groupEventsBySubject(times: InstantsByNotificationId): Map<string, NotificationEvent[]> {
  const events = Object.entries(times).flatMap(([id, occurredAt]) => {
    const { reason, subjects } = parseNotificationId(id);
    return subjects.map((subject) => ({ subject, reason, occurredAt }));
  });
  return groupBy(events, ({ subject }) => subject);
}

function createSnoozeAlert(dose: ScheduledDose, snoozes: readonly NotificationEvent[]): DoseAlert {
  const snoozedAt = Math.max(...snoozes.map(({ occurredAt }) => occurredAt));
  const fireAt = snoozedAt + SNOOZE_MINUTES * MS_PER_MINUTE;
  return { dose, kind: 'snooze', reason: `snooze-${snoozedAt}`, fireAt };
}

/** A delivered alert keeps its time in the past, so it is never scheduled again. */
function applyDeliveryTime(alert: DoseAlert, deliveries: readonly NotificationEvent[]): DoseAlert {
  const delivery = deliveries.find(({ reason }) => reason === alert.reason);
  return delivery ? { ...alert, fireAt: delivery.occurredAt } : alert;
}

function mergeAlerts(alerts: readonly DoseAlert[]): DoseNotification | null {
  const [firstAlert] = alerts;
  if (!firstAlert) return null;
  const doses = alerts.map(({ dose }) => dose);
  return {
    id: formatNotificationId({ reason: firstAlert.reason, subjects: doses.map(getSubject) }),
    kind: firstAlert.kind,
    fireAt: firstAlert.fireAt,
    dueTime: firstAlert.dose.time,
    doseIds: doses.map(({ id }) => id),
    details: doses.map(({ compoundId, amount, unit, hasConflict }) => ({
      compoundId,
      quantity: hasConflict ? null : { amount, unit },
    })),
  };
}
