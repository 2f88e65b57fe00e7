import {
  listScheduleConflicts,
  type DoseAgenda,
  type ProtocolSummary,
  type ScheduleConflict,
  type ScheduleRecords,
} from '@halflight/core/schedule';
import type { Clock, LocalDate } from '@halflight/core/time';
import type { Database } from '../../db/database';
import {
  getDoseAgenda,
  listMovableDoseIds,
  listProtocolSummaries,
  readCurrentScheduleRecords,
  readPlanRecords,
  SCHEDULE_TABLE_NAMES,
} from '../../db/scheduleRepository';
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

export function useDoseAgendaQuery(): DoseAgenda {
  return useScheduleQuery(['doseAgenda'], getDoseAgenda);
}

export function useProtocolSummariesQuery(): ProtocolSummary[] {
  return useScheduleQuery(['protocolSummaries'], listProtocolSummaries);
}

export function useMovableDoseIdsQuery(): string[] {
  return useScheduleQuery(['movableDoseIds'], listMovableDoseIds);
}

export function useCurrentScheduleRecordsQuery(startDate?: LocalDate): ScheduleRecords {
  return useScheduleQuery(['currentScheduleRecords', startDate], (database, clock) =>
    readCurrentScheduleRecords(database, clock, startDate),
  );
}

export function useScheduleConflictsQuery(): ScheduleConflict[] {
  return useDatabaseQuery({
    queryKey: ['scheduleConflicts'],
    tableNames: SCHEDULE_TABLE_NAMES,
    read: (database) => listScheduleConflicts(readPlanRecords(database)),
  });
}
