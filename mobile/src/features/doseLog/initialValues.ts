import type { Compound, DoseLog } from '@halflight/core/records';
import type { ScheduledDose, WriteContext } from '@halflight/core/schedule';
import {
  convertToInstant,
  convertToLocalDateTime,
  getTimePart,
  getToday,
  joinDateTime,
  type Instant,
  type LocalDate,
} from '@halflight/core/time';
import { getCompoundsById } from '../../db/compoundRepository';
import type { Database } from '../../db/database';
import { findLatestDoseLog } from '../../db/doseLogRepository';
import { findScheduledDose, getLinkProposal } from '../../db/scheduleRepository';
import { createEntryTime, type EntryTime } from '../forms/entryTime';
import {
  createBlankAmount,
  createBlankEntry,
  createPlannedAmount,
  type DoseFormValues,
  type EntryValues,
  type FormatNumber,
} from './doseFormValues';
import { findPrefillDose, readEntryLink } from './entryLinks';

export interface LogDoseParams {
  doseIds: string[];
  compoundId: string | null;
  date: LocalDate | null;
}

export interface FormContext extends WriteContext {
  database: Database;
  formatNumber: FormatNumber;
}

interface LogDoseState {
  /** Has no entry when every requested dose is logged or missing. */
  values: DoseFormValues;
  /** The logs of the requested doses that are already taken. */
  existingLogs: DoseLog[];
  /** The number of requested doses that are no longer scheduled. */
  missingDoseCount: number;
}

export function readLogDoseState(context: FormContext, params: LogDoseParams): LogDoseState {
  const { database, clock, createId } = context;
  const doses = params.doseIds.flatMap((id) => findScheduledDose(database, id, clock) ?? []);
  const openDoses = doses.filter(({ log }) => log === null);
  const time = createEntryTime({
    ...clock,
    now: getInitialInstant(context, openDoses[0], params.date),
  });

  function createEntry(compoundId: string | null, openedDoseId: string | null): EntryValues {
    return prefillAmount(
      context,
      { ...createBlankEntry(createId()), compoundId, openedDoseId },
      time,
    );
  }

  const isKnownCompound =
    params.compoundId !== null && getCompoundsById(database).has(params.compoundId);
  const entries =
    params.doseIds.length > 0
      ? openDoses.map(({ compoundId, id }) => createEntry(compoundId, id))
      : [createEntry(isKnownCompound ? params.compoundId : null, null)];

  return {
    values: { entries, time, note: '' },
    existingLogs: doses.flatMap(({ log }) => log ?? []),
    missingDoseCount: params.doseIds.length - doses.length,
  };
}

/** Resets every value that belonged to the previous compound. */
export function changeEntryCompound(
  context: FormContext,
  entry: EntryValues,
  compound: Compound,
  time: EntryTime,
): EntryValues {
  if (compound.id === entry.compoundId) return entry;
  const changedEntry: EntryValues = {
    ...entry,
    compoundId: compound.id,
    newCompound: getCompoundsById(context.database).has(compound.id) ? null : compound,
    pickedLink: null,
    supplyChoice: 'automatic',
  };
  const isAmountEnteredFirst = entry.compoundId === null && entry.amount !== '';
  return isAmountEnteredFirst ? changedEntry : prefillAmount(context, changedEntry, time);
}

/** Replaces the amount with that of the dose that `entry` is for, or else with a blank one. */
function prefillAmount(
  { database, clock, formatNumber }: FormContext,
  entry: EntryValues,
  time: EntryTime,
): EntryValues {
  if (entry.compoundId === null) return entry;
  const link = readEntryLink(database, entry, time, clock);
  const plannedDose = findPrefillDose(entry, link);
  if (plannedDose) return { ...entry, ...createPlannedAmount(plannedDose, formatNumber) };

  const unit = (link.candidates[0] ?? findLatestDoseLog(database, entry.compoundId))?.unit;
  return { ...entry, ...createBlankAmount(unit) };
}

/** Returns now, unless the form was opened for a past day or for a dose that a later one follows. */
function getInitialInstant(
  { database, clock }: FormContext,
  dose: ScheduledDose | undefined,
  date: LocalDate | null,
): Instant {
  const { now, timeZone } = clock;
  if (date !== null && date < getToday(clock)) {
    const timeOfDay = getTimePart(convertToLocalDateTime(now, timeZone));
    return convertToInstant(joinDateTime(date, dose?.time ?? timeOfDay), timeZone);
  }
  if (!dose || dose.dueAt > now) return now;

  // Dated now, a log for an earlier dose would take the current one and cancel its reminder.
  const request = { compoundId: dose.compoundId, takenAt: now, editedLog: null };
  const openedLink = getLinkProposal(database, { ...request, openedDoseId: dose.id }, clock);
  if (openedLink.dose?.id === dose.id) return now;
  const { lateDose } = getLinkProposal(database, { ...request, openedDoseId: null }, clock);
  return lateDose?.dueAt === dose.dueAt ? now : dose.dueAt;
}
