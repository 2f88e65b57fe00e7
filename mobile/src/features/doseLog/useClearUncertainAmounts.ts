import type { LinkProposal } from '@halflight/core/schedule';
import { useEffect } from 'react';
import { createBlankAmount, type EntryValues } from './doseFormValues';
import { findPrefillDose, NO_LINK } from './entryLinks';

/**
 * Clears a pre-filled amount when its plan comes into conflict. A reminder opens the form before
 * the first sync after launch has finished, so that sync can deliver the conflict.
 */
export function useClearUncertainAmounts(
  entries: readonly EntryValues[],
  linksByLogId: ReadonlyMap<string, LinkProposal>,
  setEntries: (entries: EntryValues[]) => void,
): void {
  useEffect(() => {
    function isUncertain(entry: EntryValues): boolean {
      const dose = findPrefillDose(entry, linksByLogId.get(entry.logId) ?? NO_LINK);
      return entry.isAmountPrefilled && dose !== null && dose.hasConflict;
    }

    if (!entries.some(isUncertain)) return;
    setEntries(
      entries.map((entry) =>
        isUncertain(entry) ? { ...entry, ...createBlankAmount(entry.unit) } : entry,
      ),
    );
  }, [entries, linksByLogId, setEntries]);
}
