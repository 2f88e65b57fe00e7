import { groupBy } from '../collections';
import type { CompoundSchedule } from '../schedule/compoundSchedule';
import { findStagePeriod } from '../schedule/stagePeriods';
import {
  convertFromEpochDay,
  convertToInstant,
  joinDateTime,
  type Instant,
  type LocalDate,
} from '../time';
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

/** Returns null for a schedule that repeats, is ongoing or has no stages. */
function findDateAfterLastStage({ latestRevision }: CompoundSchedule): LocalDate | null {
  if (latestRevision.isRepeating) return null;
  const endDay = findStagePeriod(latestRevision, Infinity)?.endDay ?? Infinity;
  return Number.isFinite(endDay) ? convertFromEpochDay(endDay) : null;
}
