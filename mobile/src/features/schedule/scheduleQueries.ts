import {
  buildDoseAgenda,
  findMovableDoseIds,
  listScheduleConflicts,
  summarizeProtocols,
  type DoseAgenda,
  type ProtocolSummary,
  type ScheduleConflict,
  type ScheduleRecords,
} from '@halflight/core/schedule';
import type { Clock } from '@halflight/core/time';
import type { Database } from '../../db/database';
import { readCurrentScheduleRecords, SCHEDULE_TABLE_NAMES } from '../../db/scheduleRepository';
import { useClock, useDatabaseQuery } from '../../runtime';

/** Runs `read` again when the clock advances or a schedule record, log or skip changes. */
export function useScheduleQuery<Result>(
  queryKey: readonly unknown[],
  read: (database: Database, clock: Clock) => Result,
): Result {
  const clock = useClock();
  return useDatabaseQuery({
    queryKey: [...queryKey, clock],
    tableNames: SCHEDULE_TABLE_NAMES,
    read: (database) => read(database, clock),
  });
}

/** The hooks below derive from this query, so the components of a screen share one read. */
export function useCurrentScheduleRecordsQuery(): ScheduleRecords {
  return useScheduleQuery(['currentScheduleRecords'], readCurrentScheduleRecords);
}

export function useDoseAgendaQuery(): DoseAgenda {
  return buildDoseAgenda(useCurrentScheduleRecordsQuery(), useClock());
}

export function useProtocolSummariesQuery(): ProtocolSummary[] {
  return summarizeProtocols(useCurrentScheduleRecordsQuery(), useClock());
}

export function useMovableDoseIdsQuery(): string[] {
  return findMovableDoseIds(useCurrentScheduleRecordsQuery(), useClock());
}

export function useScheduleConflictsQuery(): ScheduleConflict[] {
  return listScheduleConflicts(useCurrentScheduleRecordsQuery());
}
