import type { Compound, DoseLog } from '@halflight/core/records';
import type { ScheduledDose } from '@halflight/core/schedule';
import type { SiteSelection } from '@halflight/core/sites';
import type { DoseQuantity } from '@halflight/core/supplies';
import { convertToLocalDateAtOffset, type LocalDate } from '@halflight/core/time';
import { isVolumeUnit, parseDecimal, type DoseUnit } from '@halflight/core/units';
import type { EntryTime } from '../forms/entryTime';
import type { SupplyChoice } from '../supplies/supplyChoice';

export type FormatNumber = (value: number) => string;

interface AmountValues {
  amount: string;
  unit: DoseUnit;
  /** The dose that supplied the amount, as it was then. Null once the user changes the amount. */
  prefillDose: ScheduledDose | null;
  equivalentMg: string;
  /** "cleared" means that a pre-filled value was removed because the amount or unit changed. */
  equivalentMgState: 'prefilled' | 'cleared' | 'entered';
}

/** The values that determine which scheduled dose an entry counts as. */
export interface LinkValues {
  /** Assigned when the form opens, so that saving again cannot create a second log. */
  logId: string;
  compoundId: string | null;
  openedDoseId: string | null;
  /** The user's choice, which applies while the log is dated `date`. A null `doseId` is "none". */
  pickedLink: { doseId: string | null; date: LocalDate } | null;
}

/** One compound of the form. Each included entry becomes one log. */
export interface EntryValues extends AmountValues, LinkValues {
  isIncluded: boolean;
  /** A compound with a free name, which is stored together with the log. */
  newCompound: Compound | null;
  siteSelection: SiteSelection | null;
  supplyChoice: SupplyChoice;
}

export interface DoseFormValues {
  entries: EntryValues[];
  time: EntryTime;
  note: string;
}

export function getEntryDate({ instant, utcOffsetMinutes }: EntryTime): LocalDate {
  return convertToLocalDateAtOffset(instant, utcOffsetMinutes);
}

export function createBlankAmount(unit: DoseUnit = 'mg'): AmountValues {
  return {
    amount: '',
    unit,
    prefillDose: null,
    equivalentMg: '',
    equivalentMgState: 'entered',
  };
}

/** Returns the user's own stage amount, or a blank one while two plans conflict. */
export function createPlannedAmount(dose: ScheduledDose, formatNumber: FormatNumber): AmountValues {
  if (dose.hasConflict) return createBlankAmount(dose.unit);
  return { ...formatQuantity(dose, formatNumber), prefillDose: dose };
}

/** Applies `change` and clears a pre-filled `equivalentMg`, which described the previous amount. */
export function changeEntryAmount(
  entry: EntryValues,
  change: { amount: string } | { unit: DoseUnit },
): EntryValues {
  const changedEntry = { ...entry, ...change, prefillDose: null };
  if (changedEntry.amount === entry.amount && changedEntry.unit === entry.unit) return entry;
  if (entry.equivalentMgState !== 'prefilled') return changedEntry;
  return { ...changedEntry, equivalentMg: '', equivalentMgState: 'cleared' };
}

/** Returns the quantity typed so far, or null while the amount is not a positive number. */
export function parseQuantity(values: AmountValues, locale: string): DoseQuantity | null {
  const { unit } = values;
  const amount = parseDecimal(values.amount, locale);
  if (amount === null || amount === 0) return null;
  const equivalentMg = isVolumeUnit(unit) ? parseDecimal(values.equivalentMg, locale) : null;
  return { amount, unit, equivalentMg: equivalentMg === 0 ? null : equivalentMg };
}

export function createBlankEntry(logId: string): EntryValues {
  return {
    ...createBlankAmount(),
    logId,
    compoundId: null,
    openedDoseId: null,
    pickedLink: null,
    isIncluded: true,
    newCompound: null,
    siteSelection: null,
    supplyChoice: 'automatic',
  };
}

export function convertToFormValues(log: DoseLog, formatNumber: FormatNumber): DoseFormValues {
  const entry: EntryValues = {
    ...createBlankEntry(log.id),
    ...formatQuantity(log, formatNumber),
    compoundId: log.compoundId,
    siteSelection: { site: log.site, siteZone: log.siteZone },
    supplyChoice: { supplyId: log.supplyId },
  };
  return {
    entries: [entry],
    time: { instant: log.takenAt, utcOffsetMinutes: log.utcOffsetMinutes },
    note: log.note,
  };
}

function formatQuantity(
  { amount, unit, equivalentMg }: DoseQuantity,
  formatNumber: FormatNumber,
): AmountValues {
  const values = { ...createBlankAmount(unit), amount: formatNumber(amount) };
  if (equivalentMg === null) return values;
  return { ...values, equivalentMg: formatNumber(equivalentMg), equivalentMgState: 'prefilled' };
}
