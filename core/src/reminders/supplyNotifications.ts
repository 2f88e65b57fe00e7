import { groupBy } from '../collections';
import type { DiscardNotice, LowSupplyNotice } from '../supplies';
import { addDays, getLaterDate, getToday, type Clock, type Instant, type LocalDate } from '../time';
import { getNoticeInstant } from './notices';
import { formatNotificationId } from './notificationId';
import type { ReminderContext, SupplyNotification } from './types';

/** A skipped or moved dose postpones a low supply by less than this. An edit of the total can exceed it. */
const RESEND_AFTER_DAYS = 14;

/** A delivered notification keeps its time in the past, so it is sent once. */
export function listSupplyNotifications(
  context: ReminderContext,
  clock: Clock,
): SupplyNotification[] {
  const lowNotices = context.supplyNotices.filter((notice) => notice.kind === 'low');
  const discardNotices = context.supplyNotices.filter((notice) => notice.kind === 'discard');
  const today = getToday(clock);

  /** The id omits the run-out date, so that it changes only when a supply is added. */
  function createLowNotification({
    compoundId,
    lastAddedAt,
    startDate,
  }: LowSupplyNotice): SupplyNotification {
    const id = formatNotificationId({
      reason: 'supplyLow',
      subjects: [`${compoundId}@${lastAddedAt}`],
    });
    const isDeliveryObsolete = startDate > addDays(today, RESEND_AFTER_DAYS);
    const deliveredAt = isDeliveryObsolete ? undefined : context.deliveryTimes[id];
    const fireAt = deliveredAt ?? getNextNoticeInstant(getLaterDate(startDate, today), clock);
    return { id, kind: 'supplyLow', fireAt, details: [{ compoundId, quantity: null }] };
  }

  function createDiscardNotification([date, notices]: [
    LocalDate,
    DiscardNotice[],
  ]): SupplyNotification {
    const id = formatNotificationId({ reason: 'supplyDiscard', subjects: [date] });
    const fireAt = context.deliveryTimes[id] ?? getNoticeInstant(date, clock.timeZone);
    const details = notices.map(({ compoundId }) => ({ compoundId, quantity: null }));
    return { id, kind: 'supplyDiscard', fireAt, details };
  }

  return [
    ...lowNotices.map(createLowNotification),
    ...[...groupBy(discardNotices, ({ startDate }) => startDate)].map(createDiscardNotification),
  ];
}

/** A log can make a supply low after the notice time of that day. */
function getNextNoticeInstant(date: LocalDate, { now, timeZone }: Clock): Instant {
  const instant = getNoticeInstant(date, timeZone);
  return instant > now ? instant : getNoticeInstant(addDays(date, 1), timeZone);
}
