import type { SupplyNotice } from '../supplies';
import type { Instant, TimeOfDay } from '../time';
import type { Quantity } from '../units';

export interface NotificationDetail {
  compoundId: string;
  /** Null when the text must not state an amount. */
  quantity: Quantity | null;
}

interface BaseNotification {
  /** Independent of the time zone and the lead time. */
  id: string;
  fireAt: Instant;
  /** All that the text may disclose about compounds and amounts. */
  details: NotificationDetail[];
}

export interface DoseNotification extends BaseNotification {
  kind: 'due' | 'snooze' | 'followUp';
  doseIds: string[];
  dueTime: TimeOfDay;
}

export interface PlanEndedNotification extends BaseNotification {
  kind: 'planEnded';
  protocolId: string;
}

export interface SupplyNotification extends BaseNotification {
  kind: 'supplyLow' | 'supplyDiscard';
}

/** Asks the user to open the app, so that the notifications beyond the limit can be scheduled. */
interface LimitNotification extends BaseNotification {
  kind: 'limit';
}

export type PlannedNotification =
  DoseNotification | PlanEndedNotification | SupplyNotification | LimitNotification;

export type InstantsByNotificationId = Record<string, Instant>;

/** The user's preferences and supplies, and what has happened to the notifications of one device. */
export interface ReminderContext {
  areDetailsOn: boolean;
  isFollowUpOn: boolean;
  supplyNotices: readonly SupplyNotice[];
  deliveryTimes: InstantsByNotificationId;
  /** When the user pressed Snooze. */
  snoozeTimes: InstantsByNotificationId;
  /** Includes alarms that are late, which still count toward the limit. */
  pendingIds: ReadonlySet<string>;
}
