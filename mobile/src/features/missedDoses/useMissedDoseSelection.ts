import type { RecordWrite } from '@halflight/core/records';
import { createSkipWrite, type ScheduledDose } from '@halflight/core/schedule';
import type { LocalDate } from '@halflight/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listActiveSupplies } from '../../db/supplyRepository';
import { useRuntime, useSaveRecords, useServices } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { useLabelCheckPrompt } from '../supplies/labelCheck';
import { prepareTakenLogs, readMissedDoses } from './missedDoses';

interface MissedDoseSelection {
  selectedIds: readonly string[];
  selectDoses: (doseIds: string[]) => void;
  markTaken: () => void;
  markSkipped: () => void;
  /** Why the last action saved nothing. */
  error: string | undefined;
}

/** Holds the selected missed doses from `startDate` on, and marks them. */
export function useMissedDoseSelection(
  startDate: LocalDate,
  areSuppliesUsed: boolean,
): MissedDoseSelection {
  const { t } = useTranslation('doseLog');
  const { store, environment } = useRuntime();
  const { createId } = useServices();
  const { getCompound } = useCompounds();
  const saveRecords = useSaveRecords();
  const promptLabelCheck = useLabelCheckPrompt();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [error, setError] = useState<string>();

  function selectDoses(doseIds: string[]): void {
    setSelectedIds(doseIds);
    setError(undefined);
  }

  /** Reads the current status, so that neither a second tap nor a sync causes a second log. */
  function readSelectedDoses(): ScheduledDose[] {
    const { doses } = readMissedDoses(store.database, startDate, environment.readClock());
    return doses.filter(({ id }) => selectedIds.includes(id));
  }

  function saveWrites(writes: RecordWrite[], message: string): boolean {
    if (writes.length === 0) {
      setError(t('missed.selectionRequired'));
      return false;
    }
    const isSaved = saveRecords(writes, { message, isUndoable: true });
    if (isSaved) selectDoses([]);
    return isSaved;
  }

  function markTaken(): void {
    const doses = readSelectedDoses();
    const uncertainDose = doses.find(({ hasConflict }) => hasConflict);
    if (uncertainDose) {
      setError(t('missed.conflict', { compound: getCompound(uncertainDose.compoundId).name }));
      return;
    }
    const context = { clock: environment.readClock(), createId };
    const states = areSuppliesUsed ? listActiveSupplies(store.database) : [];
    const { writes, openedSupplies } = prepareTakenLogs(doses, states, context);
    const isSaved = saveWrites(writes, t('missed.markedTaken', { count: doses.length }));
    if (isSaved) void promptLabelCheck(openedSupplies);
  }

  function markSkipped(): void {
    const { now } = environment.readClock();
    const writes = readSelectedDoses().map(({ id }) => createSkipWrite(id, now));
    saveWrites(writes, t('missed.markedSkipped', { count: writes.length }));
  }

  return { selectedIds, selectDoses, markTaken, markSkipped, error };
}
