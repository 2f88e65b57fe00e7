import type { DoseLog, Protocol } from '@halflight/core/records';
import {
  generateScheduledDoses,
  getProtocolStatus,
  RANGE_MARGIN_DAYS,
  type PlanRecords,
} from '@halflight/core/schedule';
import {
  convertToLocalDate,
  expandDateRange,
  getDatePart,
  getLaterDate,
  getToday,
  type Clock,
  type DateRange,
} from '@halflight/core/time';
import { and, eq, inArray, or } from 'drizzle-orm';
import type { Database } from './database';
import { listDoseLogs, matchDoseLogDates, type DoseLogQuery } from './doseLogRepository';
import { readPlanRecords, readScheduleRecords } from './scheduleRepository';
import { doseLogs } from './schema/entityTables';

/**
 * Like listDoseLogs, for the logs of one protocol. A log that is linked when read does not store
 * its protocol, so SQL selects the possible logs and the schedule decides on each batch of them.
 */
export function listProtocolDoseLogs(
  database: Database,
  protocolId: string,
  query: DoseLogQuery,
  clock: Clock,
): DoseLog[] {
  const plan = readPlanRecords(database);
  const protocol = plan.protocol.find(({ id }) => id === protocolId);
  if (!protocol) return [];

  const protocolCompounds = plan.protocolCompound.filter(
    (entry) => entry.protocolId === protocolId,
  );
  const protocolCompoundIds = protocolCompounds.map(({ id }) => id);
  const compoundIds = protocolCompounds.map(({ compoundId }) => compoundId);
  // Other protocols of the same compounds compete for the same logs.
  const compoundPlan = {
    ...plan,
    protocolCompound: plan.protocolCompound.filter((entry) =>
      compoundIds.includes(entry.compoundId),
    ),
  };
  const isLinkable = and(
    eq(doseLogs.isExtra, false),
    matchDoseLogDates(expandDateRange(getActiveRange(plan, protocol, clock), RANGE_MARGIN_DAYS)),
  );
  const condition = and(
    query.condition,
    inArray(doseLogs.compoundId, compoundIds),
    or(inArray(doseLogs.protocolCompoundId, protocolCompoundIds), isLinkable),
  );

  const { limit } = query;
  const logs: DoseLog[] = [];
  let { cursor } = query;
  do {
    const batch = listDoseLogs(database, { condition, cursor, limit });
    const linkedIds = readProtocolCompoundIds(database, compoundPlan, batch, clock);
    for (const log of batch) {
      const linkedId = linkedIds.get(log.id) ?? log.protocolCompoundId;
      if (linkedId !== null && protocolCompoundIds.includes(linkedId)) logs.push(log);
    }
    cursor = batch[limit - 1] ?? null;
  } while (cursor && logs.length < limit);
  return logs.slice(0, limit);
}

/** Maps the id of each log that takes a dose to the `protocolCompoundId` of that dose. */
function readProtocolCompoundIds(
  database: Database,
  plan: PlanRecords,
  newestFirstLogs: readonly DoseLog[],
  clock: Clock,
): Map<string, string> {
  const newestLog = newestFirstLogs[0];
  const oldestLog = newestFirstLogs.at(-1);
  if (!newestLog || !oldestLog) return new Map();

  const logRange = {
    startDate: convertToLocalDate(oldestLog.takenAt, clock.timeZone),
    endDate: convertToLocalDate(newestLog.takenAt, clock.timeZone),
  };
  const range = expandDateRange(logRange, RANGE_MARGIN_DAYS);
  const doses = generateScheduledDoses(readScheduleRecords(database, range, plan), range, clock);
  return new Map(
    doses.flatMap(({ log, protocolCompoundId }) => (log ? [[log.id, protocolCompoundId]] : [])),
  );
}

/** Returns the dates from the start of `protocol` until today, or until it was paused or ended. */
function getActiveRange(plan: PlanRecords, { id, startDate }: Protocol, clock: Clock): DateRange {
  if (getProtocolStatus(plan, id) === 'active') return { startDate, endDate: getToday(clock) };
  const endDate = plan.protocolStatusChange
    .filter(({ protocolId }) => protocolId === id)
    .map(({ effectiveAt }) => getDatePart(effectiveAt))
    .reduce(getLaterDate, startDate);
  return { startDate, endDate };
}
