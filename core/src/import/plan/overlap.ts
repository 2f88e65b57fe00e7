import type { RecordWrite } from '../../records';
import { applyWrites, summarizeProtocols, type PlanRecords } from '../../schedule';
import type { Clock } from '../../time';

/** Returns the compounds that an existing protocol and one added by `writes` would both schedule. */
export function listOverlappingCompoundIds(
  writes: readonly RecordWrite[],
  existing: PlanRecords,
  clock: Clock,
): string[] {
  const planWrites = writes.filter(({ entity }) => entity !== 'doseLog');
  const records = applyWrites({ ...existing, doseLog: [], doseSkip: [] }, planWrites);
  const nextDoses = summarizeProtocols(records, clock)
    .flatMap((summary) => summary.compounds)
    .flatMap(({ nextDose }) => nextDose ?? []);

  const existingIds = new Set<string>();
  const addedIds = new Set<string>();
  for (const { protocolId, compoundId } of nextDoses) {
    const isExisting = existing.protocol.some(({ id }) => id === protocolId);
    (isExisting ? existingIds : addedIds).add(compoundId);
  }
  return [...addedIds].filter((id) => existingIds.has(id));
}
