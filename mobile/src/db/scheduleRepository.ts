import { LIMITS } from '@halflight/core/records';
import {
  findMovableDoseIds,
  formatScheduledDoseId,
  generateScheduledDose,
  generateScheduledDoses,
  getLinkRange,
  listLatestDoseDates,
  listRecentScheduleIds,
  parseScheduledDoseId,
  proposeLink,
  RANGE_MARGIN_DAYS,
  type LinkProposal,
  type LinkRequest,
  type PlanRecords,
  type ScheduledDose,
  type ScheduleRecords,
} from '@halflight/core/schedule';
import {
  addDays,
  convertToEpochDay,
  getToday,
  MS_PER_DAY,
  type Clock,
  type DateRange,
  type LocalDate,
} from '@halflight/core/time';
import { and, between, eq, or, sql, type Column, type SQL } from 'drizzle-orm';
import type { Database } from './database';
import { listRecords } from './recordRepository';
import { doseLogs, doseSkips } from './schema/entityTables';
import { matchIds } from './sql/matchIds';

/** The tables that the functions of this module read. */
export const SCHEDULE_TABLE_NAMES = [
  'protocol',
  'protocolStatusChange',
  'protocolCompound',
  'scheduleRevision',
  'doseLog',
  'doseSkip',
] as const satisfies readonly (keyof ScheduleRecords)[];

const OPEN_START_DATE = '1900-01-01';
const OPEN_END_DATE = '9999-01-01';

interface DoseIdRange extends DateRange {
  protocolCompoundId: string;
}

export function readPlanRecords(database: Database): PlanRecords {
  return {
    protocol: listRecords(database, 'protocol'),
    protocolStatusChange: listRecords(database, 'protocolStatusChange'),
    protocolCompound: listRecords(database, 'protocolCompound'),
    scheduleRevision: listRecords(database, 'scheduleRevision'),
  };
}

/**
 * Returns every plan record, every log in `range`, and the other logs and skips that can affect a
 * dose in it. With `partialPlan`, only the logs of that plan's compounds are read.
 */
export function readScheduleRecords(
  database: Database,
  range: DateRange,
  partialPlan?: PlanRecords,
): ScheduleRecords {
  const plan = partialPlan ?? readPlanRecords(database);
  const compoundIds = partialPlan?.protocolCompound.map(({ compoundId }) => compoundId);
  const timeCondition = and(
    compoundIds && matchIds(doseLogs.compoundId, compoundIds),
    matchLogTimes(range),
  );
  return { ...plan, ...readLogsAndSkips(database, listDoseIdRanges(plan, range), [timeCondition]) };
}

/**
 * Returns every plan record, and the logs and skips that can affect any dose from `startDate` on,
 * the latest dose of a schedule, or whether an edit is a correction.
 */
export function readCurrentScheduleRecords(
  database: Database,
  clock: Clock,
  startDate: LocalDate = getToday(clock),
): ScheduleRecords {
  const plan = readPlanRecords(database);
  const range = { startDate, endDate: OPEN_END_DATE };
  const idRanges = listDoseIdRanges(plan, range);
  const timeConditions: (SQL | undefined)[] = [matchLogTimes(range)];

  for (const { protocolCompound, date } of listLatestDoseDates(plan, clock)) {
    if (date >= startDate) continue;
    idRanges.push({ protocolCompoundId: protocolCompound.id, startDate: date, endDate: startDate });
    timeConditions.push(
      and(
        eq(doseLogs.compoundId, protocolCompound.compoundId),
        matchLogTimes({ startDate: date, endDate: date }),
      ),
    );
  }
  for (const protocolCompoundId of listRecentScheduleIds(plan, clock)) {
    idRanges.push({ protocolCompoundId, startDate: OPEN_START_DATE, endDate: startDate });
  }
  return { ...plan, ...readLogsAndSkips(database, idRanges, timeConditions) };
}

export function listScheduledDoses(
  database: Database,
  range: DateRange,
  clock: Clock,
): ScheduledDose[] {
  return generateScheduledDoses(readScheduleRecords(database, range), range, clock);
}

export function findScheduledDose(
  database: Database,
  doseId: string,
  clock: Clock,
): ScheduledDose | null {
  const key = parseScheduledDoseId(doseId);
  if (!key) return null;
  const records = readScheduleRecords(database, { startDate: key.date, endDate: key.date });
  return generateScheduledDose(records, doseId, clock);
}

export function listMovableDoseIds(database: Database, clock: Clock): string[] {
  return findMovableDoseIds(readCurrentScheduleRecords(database, clock), clock);
}

export function getLinkProposal(
  database: Database,
  request: LinkRequest,
  clock: Clock,
): LinkProposal {
  const plan = readPlanRecords(database);
  const range = getLinkRange(plan, request, clock.timeZone);
  return proposeLink(readScheduleRecords(database, range, plan), request, clock);
}

function readLogsAndSkips(
  database: Database,
  idRanges: readonly DoseIdRange[],
  timeConditions: readonly (SQL | undefined)[],
): Pick<ScheduleRecords, 'doseLog' | 'doseSkip'> {
  const logCondition = or(...timeConditions, matchDoseIds(doseLogs.scheduledDoseId, idRanges));
  return {
    doseLog: listRecords(database, 'doseLog', logCondition),
    doseSkip: listRecords(database, 'doseSkip', matchDoseIds(doseSkips.id, idRanges)),
  };
}

function listDoseIdRanges(plan: PlanRecords, range: DateRange): DoseIdRange[] {
  return plan.protocolCompound.map(({ id }) => ({ ...range, protocolCompoundId: id }));
}

/** The margin covers the link window plus any UTC offset, so UTC days are sufficient here. */
function matchLogTimes({ startDate, endDate }: DateRange): SQL {
  return between(
    doseLogs.takenAt,
    (convertToEpochDay(startDate) - RANGE_MARGIN_DAYS) * MS_PER_DAY,
    (convertToEpochDay(endDate) + RANGE_MARGIN_DAYS) * MS_PER_DAY,
  );
}

/** The dose ids of one schedule sort by date, so each range is one index scan. */
function matchDoseIds(column: Column, idRanges: readonly DoseIdRange[]): SQL {
  const conditions = idRanges.map(({ protocolCompoundId, startDate, endDate }) =>
    between(
      column,
      formatScheduledDoseId({
        protocolCompoundId,
        date: addDays(startDate, -RANGE_MARGIN_DAYS),
        timeOfDayIndex: 0,
      }),
      formatScheduledDoseId({
        protocolCompoundId,
        date: addDays(endDate, RANGE_MARGIN_DAYS),
        timeOfDayIndex: LIMITS.timesPerDay.max,
      }),
    ),
  );
  return or(...conditions) ?? sql`false`;
}
