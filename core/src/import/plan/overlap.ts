import type { Protocol, RecordWrite } from '../../records';
import { summarizeProtocols, type PlanRecords } from '../../schedule';
import type { Clock } from '../../time';
import { listWrittenRecords } from './summarizeWrites';

/** Returns the compounds that an existing protocol and one added by `writes` would both schedule. */
export function listOverlappingCompoundIds(
  writes: readonly RecordWrite[],
  existing: PlanRecords,
  clock: Clock,
): string[] {
  const records = {
    protocolStatusChange: [
      ...existing.protocolStatusChange,
      ...listWrittenRecords(writes, 'protocolStatusChange'),
    ],
    protocolCompound: [
      ...existing.protocolCompound,
      ...listWrittenRecords(writes, 'protocolCompound'),
    ],
    scheduleRevision: [
      ...existing.scheduleRevision,
      ...listWrittenRecords(writes, 'scheduleRevision'),
    ],
    doseLog: [],
    doseSkip: [],
  };
  function getScheduledCompoundIds(protocol: readonly Protocol[]): Set<string> {
    const summaries = summarizeProtocols({ ...records, protocol }, clock);
    const compounds = summaries.flatMap((summary) => summary.compounds);
    return new Set(compounds.flatMap(({ nextDose }) => nextDose?.compoundId ?? []));
  }

  const addedProtocols = listWrittenRecords(writes, 'protocol').filter(
    ({ id }) => !existing.protocol.some((protocol) => protocol.id === id),
  );
  const existingIds = getScheduledCompoundIds(existing.protocol);
  return [...getScheduledCompoundIds(addedProtocols)].filter((id) => existingIds.has(id));
}
