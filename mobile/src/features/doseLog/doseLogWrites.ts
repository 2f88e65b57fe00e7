import { createUpsert, type DoseLog, type RecordWrite } from '@halflight/core/records';
import type { SiteSelection } from '@halflight/core/sites';
import type { EntryTime } from '../forms/entryTime';
import type { DoseQuantity, EntryValues, LinkValues } from './doseFormValues';
import type { Linked } from './entryLinks';

export interface ValidEntry
  extends DoseQuantity, LinkValues, Pick<EntryValues, 'newCompound' | 'supplyId'> {
  compoundId: string;
  siteSelection: SiteSelection;
}

export interface ValidDoseForm<Entry extends ValidEntry = ValidEntry> {
  /** The included entries only. */
  entries: Entry[];
  time: EntryTime;
  note: string;
}

export function createDoseLogWrites({
  entries,
  time,
  note,
}: ValidDoseForm<Linked<ValidEntry>>): RecordWrite[] {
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
    supplyId: entry.supplyId,
    note,
  }));
  const compounds = entries.flatMap(({ newCompound }) => newCompound ?? []);
  return [
    ...compounds.map((compound) => createUpsert('compound', compound)),
    ...logs.map((log) => createUpsert('doseLog', log)),
  ];
}
