import type { LinkProposal, ScheduledDose } from '@halflight/core/schedule';
import { useEffect } from 'react';
import { createBlankAmount, type EntryValues } from './doseFormValues';
import { findPrefillDose, NO_LINK } from './entryLinks';

/**
 * Clears a pre-filled amount when its plan changes or comes into conflict. A reminder opens the form
 * before the first sync after launch has finished. The new amount is not filled in, because the user
 * may already have taken the old one.
 */
export function useClearUncertainAmounts(
  entries: readonly EntryValues[],
  linksByLogId: ReadonlyMap<string, LinkProposal>,
  setEntries: (entries: EntryValues[]) => void,
): void {
  useEffect(() => {
    function isUncertain(entry: EntryValues): boolean {
      const dose = findPrefillDose(entry, linksByLogId.get(entry.logId) ?? NO_LINK);
      if (!entry.prefillDose || !dose) return false;
      return dose.hasConflict || hasAmountChanged(entry.prefillDose, dose);
    }

    if (!entries.some(isUncertain)) return;
    setEntries(
      entries.map((entry) =>
        isUncertain(entry) ? { ...entry, ...createBlankAmount(entry.unit) } : entry,
      ),
    );
  }, [entries, linksByLogId, setEntries]);
}

function hasAmountChanged(previous: ScheduledDose, current: ScheduledDose): boolean {
  const isSameQuantity =
    previous.amount === current.amount &&
    previous.unit === current.unit &&
    previous.equivalentMg === current.equivalentMg;
  return previous.id === current.id && !isSameQuantity;
}
