import { groupBy } from '../../collections';
import {
  getDoseLogDate,
  getWeightDate,
  type Entity,
  type EntityRecord,
  type RecordData,
  type RecordWrite,
} from '../../records';
import { getEarlierDate, getLaterDate, type DateRange, type LocalDate } from '../../time';

const ENTRY_ENTITIES = ['doseLog', 'weightEntry', 'checkIn'] as const;
const PREFERRED_SAMPLE_COUNT = 6;
const MAX_SAMPLE_COUNT = 12;

type EntryEntity = (typeof ENTRY_ENTITIES)[number];

/** The write of a dose, a weight or a check-in. */
export type ImportEntry = {
  [E in EntryEntity]: { entity: E; id: string; data: RecordData<E> };
}[EntryEntity];

export function listWrittenRecords<E extends Entity>(
  writes: readonly RecordWrite[],
  entity: E,
): EntityRecord<E>[] {
  return writes
    .filter((write): write is RecordWrite<E> => write.entity === entity)
    .flatMap(({ id, data }) => (data === null ? [] : [{ id, ...data }]));
}

export function listEntries(writes: readonly RecordWrite[]): ImportEntry[] {
  const entities: readonly Entity[] = ENTRY_ENTITIES;
  return writes.filter(
    (write): write is ImportEntry => write.data !== null && entities.includes(write.entity),
  );
}

/** Returns the first entries of each compound and unit, of the weights and of the check-ins. */
export function selectSampleEntries(writes: readonly RecordWrite[]): ImportEntry[] {
  const groups = groupBy(listEntries(writes), ({ entity, data }) =>
    entity === 'doseLog' ? `${data.compoundId} ${data.unit}` : entity,
  );
  const countPerGroup = Math.max(1, Math.floor(PREFERRED_SAMPLE_COUNT / groups.size));
  return [...groups.values()]
    .flatMap((group) => group.slice(0, countPerGroup))
    .slice(0, MAX_SAMPLE_COUNT);
}

export function getWrittenDateRange(writes: readonly RecordWrite[]): DateRange | null {
  const dates = listEntries(writes).map(getEntryDate);
  if (dates.length === 0) return null;
  return { startDate: dates.reduce(getEarlierDate), endDate: dates.reduce(getLaterDate) };
}

function getEntryDate({ entity, data }: ImportEntry): LocalDate {
  if (entity === 'checkIn') return data.date;
  return entity === 'doseLog' ? getDoseLogDate(data) : getWeightDate(data);
}
