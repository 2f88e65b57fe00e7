import {
  MISSED_AFTER_MS,
  parseScheduledDoseId,
  type ScheduledDose,
} from '@halflight/core/schedule';
import type { Clock, Instant } from '@halflight/core/time';
import type { Database } from '../../db/database';
import { findRecord } from '../../db/recordRepository';
import { listMovableDoseIds, listScheduledDoses } from '../../db/scheduleRepository';
import type { LinkValues } from './doseFormValues';
import type { Linked } from './entryLinks';

/** Returns the doses that saving `entries` newly links as taken late. */
export function listLateDoses(
  database: Database,
  entries: readonly Linked<LinkValues>[],
  takenAt: Instant,
): ScheduledDose[] {
  return entries.flatMap(({ logId, link: { dose } }) => {
    if (!dose || takenAt - dose.dueAt < MISSED_AFTER_MS) return [];
    return findRecord(database, 'doseLog', logId)?.scheduledDoseId === dose.id ? [] : dose;
  });
}

/** Returns the dose that directly follows `lateDose` in its schedule, if that dose can be moved. */
export function findMovableSuccessor(
  database: Database,
  lateDose: ScheduledDose,
  clock: Clock,
): ScheduledDose | null {
  const { protocolCompoundId } = lateDose;
  const movableDoseIds = listMovableDoseIds(database, clock);
  const movableKey = movableDoseIds
    .map(parseScheduledDoseId)
    .find((key) => key?.protocolCompoundId === protocolCompoundId);
  if (!movableKey) return null;

  const range = { startDate: lateDose.date, endDate: movableKey.date };
  const successor = listScheduledDoses(database, range, clock).find(
    (dose) =>
      dose.protocolCompoundId === protocolCompoundId &&
      dose.dueAt > lateDose.dueAt &&
      dose.status !== 'skipped',
  );
  return successor && movableDoseIds.includes(successor.id) ? successor : null;
}
