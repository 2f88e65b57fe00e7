import { createUpsert } from '@halflight/core/records';
import { createPlannedLog, type ScheduledDose, type WriteContext } from '@halflight/core/schedule';
import { assignSupplies, type SupplyChange, type SupplyState } from '@halflight/core/supplies';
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

/** Creates the logs of `doses`, which draw from `states` in the order they were due. */
export function prepareTakenLogs(
  doses: readonly ScheduledDose[],
  states: readonly SupplyState[],
  { clock: { timeZone }, createId }: WriteContext,
): SupplyChange {
  const plannedLogs = doses.map((dose) => createPlannedLog(dose, createId(), timeZone));
  const logs = assignSupplies(states, plannedLogs, timeZone);
  const usedSupplyIds = new Set(logs.map(({ supplyId }) => supplyId));
  return {
    writes: logs.map((log) => createUpsert('doseLog', log)),
    openedSupplies: states
      .filter(({ supply, status }) => status === 'unopened' && usedSupplyIds.has(supply.id))
      .map(({ supply }) => supply),
  };
}
