import type { Entity, EntityRecord, RecordWrite } from '../../records';
import {
  convertToLocalDateAtOffset,
  getEarlierDate,
  getLaterDate,
  type DateRange,
  type LocalDate,
} from '../../time';

export function listWrittenRecords<E extends Entity>(
  writes: readonly RecordWrite[],
  entity: E,
): EntityRecord<E>[] {
  return writes
    .filter((write): write is RecordWrite<E> => write.entity === entity)
    .flatMap(({ id, data }) => (data === null ? [] : [{ id, ...data }]));
}

/** Returns the dates spanned by the doses, weights, check-ins and workouts among `writes`. */
export function getWrittenDateRange(writes: readonly RecordWrite[]): DateRange | null {
  const dates = writes.map(findEntryDate).filter((date) => date !== null);
  if (dates.length === 0) return null;
  return { startDate: dates.reduce(getEarlierDate), endDate: dates.reduce(getLaterDate) };
}

function findEntryDate({ data }: RecordWrite): LocalDate | null {
  if (data === null) return null;
  if ('takenAt' in data) return convertToLocalDateAtOffset(data.takenAt, data.utcOffsetMinutes);
  if ('measuredAt' in data)
    return convertToLocalDateAtOffset(data.measuredAt, data.utcOffsetMinutes);
  if ('loggedAt' in data) return convertToLocalDateAtOffset(data.loggedAt, data.utcOffsetMinutes);
  return 'date' in data ? data.date : null;
}
