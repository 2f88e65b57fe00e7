import { indexById, sortBy } from '../collections';
import { buildSchedules, isRunning, type PlanRecords } from '../schedule';

/** The doses that Insights describes: a protocol compound, or a compound that only has logs. */
export interface InsightSubject {
  compoundId: string;
  protocolCompoundId: string | null;
}

export interface SubjectOption extends InsightSubject {
  id: string;
  protocolName: string | null;
}

/** Returns the subjects that have logs first, and among those the running protocols first. */
export function listSubjectOptions(
  records: PlanRecords,
  loggedCompoundIds: readonly string[],
): SubjectOption[] {
  const protocolsById = indexById(records.protocol);
  const schedules = sortBy(buildSchedules(records), (schedule) => (isRunning(schedule) ? 0 : 1));
  const scheduledOptions = schedules.map(
    ({ protocolCompound: { id, compoundId, protocolId } }) => ({
      id,
      compoundId,
      protocolCompoundId: id,
      protocolName: protocolsById.get(protocolId)?.name ?? null,
    }),
  );
  const unscheduledOptions = loggedCompoundIds
    .filter((id) => !scheduledOptions.some(({ compoundId }) => compoundId === id))
    .map((id) => ({ id, compoundId: id, protocolCompoundId: null, protocolName: null }));
  return sortBy<SubjectOption>([...scheduledOptions, ...unscheduledOptions], ({ compoundId }) =>
    loggedCompoundIds.includes(compoundId) ? 0 : 1,
  );
}
