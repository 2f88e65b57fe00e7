import { createUpsert, type DoseLog, type RecordWrite } from '@halflight/core/records';
import type { SiteSelection } from '@halflight/core/sites';
import type { DoseQuantity } from '@halflight/core/supplies';
import type { Database } from '../../db/database';
import type { EntryTime } from '../forms/entryTime';
import { readSupplyOptions, resolveSupplyId } from '../supplies/supplyChoice';
import { getEntryDate, type EntryValues, type LinkValues } from './doseFormValues';
import type { Linked } from './entryLinks';

export interface ValidEntry
  extends DoseQuantity, LinkValues, Pick<EntryValues, 'newCompound' | 'supplyChoice'> {
  compoundId: string;
  siteSelection: SiteSelection;
}

export interface ValidDoseForm<Entry extends ValidEntry = ValidEntry> {
  /** The included entries only. */
  entries: Entry[];
  time: EntryTime;
  note: string;
}

export function createDoseLogWrites(
  database: Database,
  { entries, time, note }: ValidDoseForm<Linked<ValidEntry>>,
  timeZone: string,
): RecordWrite[] {
  function readSupplyId(entry: ValidEntry): string | null {
    const { states } = readSupplyOptions(database, entry);
    const dose = { ...entry, date: getEntryDate(time) };
    return resolveSupplyId(entry.supplyChoice, states, dose, timeZone);
  }

  const logs = entries.map((entry): DoseLog => ({
    ...entry.link.fields,
    ...entry.siteSelection,
    id: entry.logId,
    compoundId: entry.compoundId,
    amount: entry.amount,
    unit: entry.unit,
    equivalentMg: entry.equivalentMg,
    takenAt: time.instant,
    utcOffsetMinutes: time.utcOffsetMinutes,
    supplyId: readSupplyId(entry),
    note,
  }));
  const compounds = entries.flatMap(({ newCompound }) => newCompound ?? []);
  return [
    ...compounds.map((compound) => createUpsert('compound', compound)),
    ...logs.map((log) => createUpsert('doseLog', log)),
  ];
}
