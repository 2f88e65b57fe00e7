import { QueryClient, type Query } from '@tanstack/react-query';
import type { LocalStore, TableName } from '../db/localStore';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tableNames: readonly TableName[] };
  }
}

const UNUSED_QUERY_LIFETIME_MS = 60_000;

/** Returns a client that refreshes a query when a commit changes one of its `meta.tableNames`. */
export function createQueryClient(store: LocalStore): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: UNUSED_QUERY_LIFETIME_MS },
      mutations: { networkMode: 'always' },
    },
  });

  store.subscribe(({ tableNames }) => {
    const predicate = (query: Query): boolean =>
      query.meta?.tableNames.some((name) => tableNames.includes(name)) ?? false;
    // Unused results are removed, not marked stale, so that no form initializes from an old value.
    queryClient.removeQueries({ predicate, type: 'inactive' });
    void queryClient.invalidateQueries({ predicate });
  });
  return queryClient;
}
