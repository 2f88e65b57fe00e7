import { useInfiniteQuery } from '@tanstack/react-query';
import type { DoseLogCursor } from '../../db/doseLogRepository';
import { SCHEDULE_TABLE_NAMES } from '../../db/scheduleRepository';
import { useRegionalSettings, useRuntime } from '../../runtime';
import { buildHistoryItems, type HistoryItem } from './historyItems';
import { readHistoryPage, type HistoryFilter, type HistoryPage } from './historyPage';

interface HistoryQuery {
  items: HistoryItem[];
  loadNextPage: () => void;
}

export function useHistoryQuery(filter: HistoryFilter): HistoryQuery {
  const { store, environment } = useRuntime();
  const { timeZone } = useRegionalSettings();

  function readPage({ pageParam }: { pageParam: DoseLogCursor | null }): HistoryPage {
    return readHistoryPage(store.database, filter, pageParam, environment.readClock());
  }

  const { data, fetchNextPage } = useInfiniteQuery({
    queryKey: ['history', filter, timeZone],
    queryFn: readPage,
    initialPageParam: null,
    getNextPageParam: (page: HistoryPage) => page.nextCursor,
    initialData: () => ({ pages: [readPage({ pageParam: null })], pageParams: [null] }),
    staleTime: Infinity,
    throwOnError: true,
    meta: { tableNames: SCHEDULE_TABLE_NAMES },
  });

  return {
    items: buildHistoryItems(data.pages.flatMap(({ entries }) => entries)),
    // By default, fetchNextPage would cancel the refresh that follows a write.
    loadNextPage: () => void fetchNextPage({ cancelRefetch: false }),
  };
}
