import { createUpsert, type RecordWrite } from '../../records';
import { addDays, getToday } from '../../time';
import { generateDosesOfSchedule } from '../doses/currentDoses';
import { createPlannedLog } from '../doses/doseRecords';
import { LINK_WINDOW_DAYS, LINK_WINDOW_MS } from '../doses/nearestDose';
import { buildSchedules, getSchedule } from '../plan/compoundSchedule';
import type { ScheduledDose, ScheduleRecords, WriteContext } from '../types';
import { applyWrites } from './applyWrites';
import { canChangeStartDate, createPlanWrites, type ProtocolDraft } from './protocolDraft';

export type PastDoseChoice = 'taken' | 'missed' | 'untracked';

/** The doses that a start date in the past leaves without a log. */
export interface PastDoses {
  doses: ScheduledDose[];
  /** False when a log in that period links to none of the doses, so new logs could duplicate it. */
  canMarkTaken: boolean;
}

/** Returns the writes that create or edit a protocol. `pastDoseChoice` applies to findPastDoses. */
export function saveProtocol(
  records: ScheduleRecords,
  draft: ProtocolDraft,
  pastDoseChoice: PastDoseChoice,
  context: WriteContext,
): RecordWrite[] {
  const isPastTracked = pastDoseChoice !== 'untracked';
  const planWrites = createPlanWrites(records, draft, { ...context, isPastTracked });
  if (pastDoseChoice !== 'taken') return planWrites;

  const { doses, canMarkTaken } = findPastDoses(records, draft, context);
  if (!canMarkTaken) {
    throw new Error(`pastDoseChoice "taken" would duplicate existing logs of protocol ${draft.id}`);
  }
  const logWrites = doses.map((dose) =>
    createUpsert('doseLog', createPlannedLog(dose, context.createId(), context.clock.timeZone)),
  );
  return [...planWrites, ...logWrites];
}

/** `records` must include the logs from the earliest start date of `draft`. */
export function findPastDoses(
  records: ScheduleRecords,
  draft: ProtocolDraft,
  context: WriteContext,
): PastDoses {
  const { clock } = context;
  const planWrites = createPlanWrites(records, draft, { ...context, isPastTracked: true });
  const newRecords = applyWrites(records, planWrites);
  const newSchedules = buildSchedules(newRecords);
  const endDate = addDays(getToday(clock), LINK_WINDOW_DAYS);

  const results = draft.compounds.flatMap(({ protocolCompoundId, compoundId, startDate }) => {
    const schedule = getSchedule(newSchedules, protocolCompoundId);
    const isChanged = planWrites.some(({ id }) => id === schedule.latestRevision.id);
    if (!isChanged || !canChangeStartDate(records, protocolCompoundId, clock)) return [];

    const doses = generateDosesOfSchedule(newRecords, schedule, { startDate, endDate }, clock);
    const missedDoses = doses.filter(({ status }) => status === 'missed');
    const linkedLogs = new Set(doses.map(({ log }) => log));
    const periodStart = (doses[0]?.dueAt ?? Infinity) - LINK_WINDOW_MS;
    const hasOtherLogs = records.doseLog.some(
      (log) => log.compoundId === compoundId && log.takenAt >= periodStart && !linkedLogs.has(log),
    );
    return missedDoses.length > 0 ? { missedDoses, hasOtherLogs } : [];
  });
  return {
    doses: results.flatMap(({ missedDoses }) => missedDoses),
    canMarkTaken: !results.some(({ hasOtherLogs }) => hasOtherLogs),
  };
}
