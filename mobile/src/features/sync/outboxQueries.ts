import { RECORD_LIMIT_MESSAGE } from '@halflight/core/api';
import type { Change } from '@halflight/core/records';
import {
  countOutboxEntries,
  hasFailureMessage,
  listFailedChanges,
  type OutboxCounts,
} from '../../db/outboxRepository';
import { useDatabaseQuery } from '../../runtime';

export function useOutboxCountsQuery(): OutboxCounts {
  return useDatabaseQuery({
    queryKey: ['outboxCounts'],
    tableNames: ['outbox'],
    read: countOutboxEntries,
  });
}

export function useFailedChangesQuery(limit: number): Change[] {
  return useDatabaseQuery({
    queryKey: ['failedChanges', limit],
    tableNames: ['outbox'],
    read: (database) => listFailedChanges(database, limit),
  });
}

export function useIsAccountFullQuery(): boolean {
  return useDatabaseQuery({
    queryKey: ['isAccountFull'],
    tableNames: ['outbox'],
    read: (database) => hasFailureMessage(database, RECORD_LIMIT_MESSAGE),
  });
}
