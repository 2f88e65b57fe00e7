import { groupBy, sortBy } from '@halflight/core/collections';
import { getDoseLogDate } from '@halflight/core/records';
import type { LocalDate } from '@halflight/core/time';
import type { HistoryEntry } from './historyPage';

export type HistoryItem =
  | { type: 'month'; key: string; startDate: LocalDate }
  | ({ type: 'log'; key: string; isFirst: boolean; isLast: boolean } & HistoryEntry);

/** Inserts a header before each month. A log belongs to the month at its own UTC offset. */
export function buildHistoryItems(entries: readonly HistoryEntry[]): HistoryItem[] {
  const months = sortBy([...groupBy(entries, getMonthStartDate)], ([startDate]) => startDate);
  return months.reverse().flatMap(([startDate, monthEntries]): HistoryItem[] => [
    { type: 'month', key: startDate, startDate },
    ...monthEntries.map((entry, index): HistoryItem => ({
      ...entry,
      type: 'log',
      key: entry.log.id,
      isFirst: index === 0,
      isLast: index === monthEntries.length - 1,
    })),
  ]);
}

function getMonthStartDate({ log }: HistoryEntry): LocalDate {
  const date = getDoseLogDate(log);
  return `${date.slice(0, 'YYYY-MM'.length)}-01`;
}
