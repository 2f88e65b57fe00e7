import type { DoseLog } from '@halflight/core/records';
import type { Clock } from '@halflight/core/time';
import type { Database } from '../../db/database';
import {
  listDoseLogs,
  listDuplicatedDoseIds,
  matchCompound,
  type DoseLogCursor,
} from '../../db/doseLogRepository';
import { listProtocolDoseLogs } from '../../db/protocolDoseLogRepository';

export const HISTORY_PAGE_SIZE = 30;

/** A null id does not restrict the logs. */
export interface HistoryFilter {
  compoundId: string | null;
  protocolId: string | null;
}

export interface HistoryEntry {
  log: DoseLog;
  /** True when another log names the same scheduled dose, as after logging it on two devices. */
  isPossibleDuplicate: boolean;
}

export interface HistoryPage {
  /** Newest first. */
  entries: HistoryEntry[];
  nextCursor: DoseLogCursor | null;
}

export function readHistoryPage(
  database: Database,
  { compoundId, protocolId }: HistoryFilter,
  cursor: DoseLogCursor | null,
  clock: Clock,
): HistoryPage {
  const condition = compoundId === null ? undefined : matchCompound(compoundId);
  const query = { condition, cursor, limit: HISTORY_PAGE_SIZE };
  const logs =
    protocolId === null
      ? listDoseLogs(database, query)
      : listProtocolDoseLogs(database, protocolId, query, clock);

  const doseIds = logs.flatMap(({ scheduledDoseId }) => scheduledDoseId ?? []);
  const duplicatedDoseIds = new Set<string | null>(listDuplicatedDoseIds(database, doseIds));
  const lastLog = logs[HISTORY_PAGE_SIZE - 1];
  return {
    entries: logs.map((log) => ({
      log,
      isPossibleDuplicate: duplicatedDoseIds.has(log.scheduledDoseId),
    })),
    nextCursor: lastLog ? { takenAt: lastLog.takenAt, id: lastLog.id } : null,
  };
}
