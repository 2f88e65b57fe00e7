import { createUpsert, type RecordWrite } from '@halflight/core/records';
import { createPlannedLog, type ScheduledDose, type WriteContext } from '@halflight/core/schedule';
import { getToday, type Clock, type LocalDate } from '@halflight/core/time';
import type { Database } from '../../db/database';
import { listRecords } from '../../db/recordRepository';
import { listScheduledDoses } from '../../db/scheduleRepository';

interface MissedDoses {
  /** Newest first. */
  doses: ScheduledDose[];
  /** True when a protocol starts before the searched dates. */
  hasEarlierDates: boolean;
}

export function readMissedDoses(
  database: Database,
  startDate: LocalDate,
  clock: Clock,
): MissedDoses {
  const doses = listScheduledDoses(database, { startDate, endDate: getToday(clock) }, clock);
  return {
    doses: doses.filter(({ status }) => status === 'missed').reverse(),
    hasEarlierDates: listRecords(database, 'protocol').some(
      (protocol) => protocol.startDate < startDate,
    ),
  };
}

export function createTakenWrites(
  doses: readonly ScheduledDose[],
  { clock, createId }: WriteContext,
): RecordWrite[] {
  return doses.map((dose) =>
    createUpsert('doseLog', createPlannedLog(dose, createId(), clock.timeZone)),
  );
}
