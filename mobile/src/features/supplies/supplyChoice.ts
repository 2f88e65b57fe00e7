import { groupBy } from '@halflight/core/collections';
import type { DoseLog } from '@halflight/core/records';
import {
  assignSupplies,
  selectSupply,
  sortByDrawOrder,
  type DatedDose,
  type SupplyState,
} from '@halflight/core/supplies';
import type { Database } from '../../db/database';
import { findRecord } from '../../db/recordRepository';
import { findSupplyState, listActiveSupplies } from '../../db/supplyRepository';

/** "automatic" follows the amount and date of the form. A null `supplyId` is "none". */
export type SupplyChoice = 'automatic' | { supplyId: string | null };

export interface LogKey {
  logId: string;
  compoundId: string;
}

interface SupplyOptions {
  /** The supplies that the log can draw from, each as it would be without the log. */
  states: SupplyState[];
  /** Null for a log that is not stored yet. */
  storedSupplyId: string | null;
}

export function readSupplyOptions(
  database: Database,
  { logId, compoundId }: LogKey,
): SupplyOptions {
  const states = sortByDrawOrder(
    listActiveSupplies(database, { compoundId, excludedLogId: logId }),
  );
  const storedSupplyId = findRecord(database, 'doseLog', logId)?.supplyId ?? null;
  const storedState =
    storedSupplyId === null ? null : findSupplyState(database, storedSupplyId, logId);
  if (storedState?.status === 'finished' && storedState.supply.compoundId === compoundId) {
    states.unshift(storedState);
  }
  return { states, storedSupplyId };
}

/** `dose` is null while the form has no valid amount. */
export function resolveSupplyId(
  choice: SupplyChoice,
  states: readonly SupplyState[],
  dose: DatedDose | null,
  timeZone: string,
): string | null {
  if (choice !== 'automatic') return choice.supplyId;
  return dose && (selectSupply(states, dose, timeZone)?.id ?? null);
}

/** Assigns the logs of one form together, so that two of them never take the same single-use pen. */
export function assignAutomaticSupplies(
  database: Database,
  logs: readonly DoseLog[],
  timeZone: string,
): DoseLog[] {
  // A form that edits a stored log has no other log.
  const excludedLogId = logs[0]?.id;
  return [...groupBy(logs, ({ compoundId }) => compoundId)].flatMap(
    ([compoundId, compoundLogs]) => {
      const states = listActiveSupplies(database, { compoundId, excludedLogId });
      return assignSupplies(states, compoundLogs, timeZone);
    },
  );
}
