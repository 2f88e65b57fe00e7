import { createUpsert, type DoseLog, type RecordWrite } from '@halflight/core/records';
import type { SiteSelection } from '@halflight/core/sites';
import type { DoseQuantity } from '@halflight/core/supplies';
import type { Database } from '../../db/database';
import type { EntryTime } from '../forms/entryTime';
import { assignAutomaticSupplies } from '../supplies/supplyChoice';
import type { EntryValues, LinkValues } from './doseFormValues';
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
  const createLog = (entry: Linked<ValidEntry>): DoseLog => ({
    ...entry.link.fields,
    ...entry.siteSelection,
    id: entry.logId,
    compoundId: entry.compoundId,
    amount: entry.amount,
    unit: entry.unit,
    equivalentMg: entry.equivalentMg,
    takenAt: time.instant,
    utcOffsetMinutes: time.utcOffsetMinutes,
    supplyId: entry.supplyChoice === 'automatic' ? null : entry.supplyChoice.supplyId,
    note,
  });
  const automaticLogs = entries
    .filter((entry) => entry.supplyChoice === 'automatic')
    .map(createLog);
  const otherLogs = entries.filter((entry) => entry.supplyChoice !== 'automatic').map(createLog);
  const logs = [...assignAutomaticSupplies(database, automaticLogs, timeZone), ...otherLogs];
  const compounds = entries.flatMap(({ newCompound }) => newCompound ?? []);
  return [
    ...compounds.map((compound) => createUpsert('compound', compound)),
    ...logs.map((log) => createUpsert('doseLog', log)),
  ];
}
