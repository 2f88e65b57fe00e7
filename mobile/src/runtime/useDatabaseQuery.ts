import { useQuery, type QueryKey } from '@tanstack/react-query';
import type { Database } from '../db/database';
import type { TableName } from '../db/localStore';
import { useRuntime } from './runtimeContext';

interface DatabaseQuery<Result> {
  /** A name followed by every value that `read` depends on. */
  queryKey: QueryKey;
  /** `read` runs again after a commit to any of these. */
  tableNames: readonly TableName[];
  read: (database: Database) => Result;
}

/**
 * SQLite reads are synchronous, so the first render has the result and there is no loading state.
 * A failed read is thrown to the error boundary.
 */
export function useDatabaseQuery<Result>({
  queryKey,
  tableNames,
  read,
}: DatabaseQuery<Result>): Result {
  const { database } = useRuntime().store;
  // TanStack Query reserves undefined for "no data", so the result is wrapped.
  const queryFn = (): { result: Result } => ({ result: read(database) });
  return useQuery({
    queryKey,
    queryFn,
    initialData: queryFn,
    staleTime: Infinity,
    throwOnError: true,
    meta: { tableNames },
  }).data.result;
}
