import { groupBy } from '../collections';
import { findDateAfterLastStage, type CompoundSchedule } from '../schedule';
import { convertToInstant, joinDateTime, type Instant, type LocalDate } from '../time';
import { formatNotificationId } from './notificationId';
import type { PlanEndedNotification } from './types';

/** A notice concerns a date, not a dose, so it has no time of its own. */
const NOTICE_TIME = '09:00';

/** Compounds of one protocol whose last stages end on the same day share a notice. */
export function listPlanEndedNotices(
  schedules: readonly CompoundSchedule[],
  timeZone: string,
): PlanEndedNotification[] {
  const schedulesByProtocolId = groupBy(schedules, (entry) => entry.protocolCompound.protocolId);
  return [...schedulesByProtocolId].flatMap(([protocolId, protocolSchedules]) =>
    [...groupBy(protocolSchedules, findDateAfterLastStage)].flatMap(([date, endingSchedules]) => {
      if (date === null) return [];
      return {
        id: formatNotificationId({ reason: 'planEnded', subjects: [`${protocolId}@${date}`] }),
        kind: 'planEnded',
        fireAt: getNoticeInstant(date, timeZone),
        protocolId,
        details: endingSchedules.map(({ protocolCompound: { compoundId } }) => ({
          compoundId,
          quantity: null,
        })),
      };
    }),
  );
}

export function getNoticeInstant(date: LocalDate, timeZone: string): Instant {
  return convertToInstant(joinDateTime(date, NOTICE_TIME), timeZone);
}
