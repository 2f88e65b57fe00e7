import {
  createLinkFields,
  createManualLinkFields,
  type LinkProposal,
  type ScheduledDose,
} from '@halflight/core/schedule';
import type { Clock } from '@halflight/core/time';
import type { Database } from '../../db/database';
import { findRecord } from '../../db/recordRepository';
import { findScheduledDose, getLinkProposal } from '../../db/scheduleRepository';
import type { EntryTime } from '../forms/entryTime';
import { getEntryDate, type LinkValues } from './doseFormValues';

export const NO_LINK: LinkProposal = {
  dose: null,
  fields: createLinkFields(null),
  alreadyTakenDose: null,
  lateDose: null,
  earlyDose: null,
  candidates: [],
};

export type Linked<Entry> = Entry & { link: LinkProposal };

/** Adds the dose that each entry counts as. Of two entries that match one dose, the second is extra. */
export function linkEntries<Entry extends LinkValues>(
  database: Database,
  entries: readonly Entry[],
  time: EntryTime,
  clock: Clock,
): Linked<Entry>[] {
  const linkedDoseIds = new Set<string>();
  return entries.map((entry) => {
    const link = readEntryLink(database, entry, time, clock);
    if (!link.dose) return { ...entry, link };
    if (linkedDoseIds.has(link.dose.id)) return { ...entry, link: pickDose(link, null) };
    linkedDoseIds.add(link.dose.id);
    return { ...entry, link };
  });
}

export function readEntryLink(
  database: Database,
  { logId, compoundId, openedDoseId, pickedLink }: LinkValues,
  time: EntryTime,
  clock: Clock,
): LinkProposal {
  if (compoundId === null) return NO_LINK;
  const editedLog = findRecord(database, 'doseLog', logId);
  const request = { compoundId, takenAt: time.instant, openedDoseId, editedLog };
  const proposal = getLinkProposal(database, request, clock);
  if (pickedLink?.date !== getEntryDate(time)) {
    // An edit of the amount, site or note is no reason to ask about a missed dose.
    const isSameEvent = editedLog?.compoundId === compoundId && editedLog.takenAt === time.instant;
    return isSameEvent ? { ...proposal, lateDose: null } : proposal;
  }
  if (pickedLink.doseId === null) return pickDose(proposal, null);

  // A sync can remove the picked dose, or take it, while the form is open.
  const dose = findScheduledDose(database, pickedLink.doseId, clock);
  if (!dose) return proposal;
  if (dose.log && dose.log.id !== logId) {
    return { ...pickDose(proposal, null), alreadyTakenDose: dose };
  }
  return pickDose(proposal, dose);
}

/** Returns the dose that supplies the amount of `entry`: the linked one, or else the opened one. */
export function findPrefillDose(
  { openedDoseId }: LinkValues,
  link: LinkProposal,
): ScheduledDose | null {
  return link.dose ?? link.candidates.find(({ id }) => id === openedDoseId) ?? null;
}

/** Replaces the proposed link with the user's choice, which leaves nothing to ask or warn about. */
function pickDose({ candidates }: LinkProposal, dose: ScheduledDose | null): LinkProposal {
  return { ...NO_LINK, candidates, dose, fields: createManualLinkFields(dose) };
}
