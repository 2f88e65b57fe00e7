import type { AnalyticsEvent } from '@halflight/core/api';
import { groupBy } from '@halflight/core/collections';
import type { LocalDate } from '@halflight/core/time';
import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database';
import { analyticsCounts } from '../db/tables';

export async function incrementEventCounts(
  database: QueryExecutor,
  utcDate: LocalDate,
  events: readonly AnalyticsEvent[],
): Promise<void> {
  // Sorting makes concurrent requests lock the rows in the same order, which prevents deadlocks.
  const rows = Array.from(
    groupBy(events.toSorted(), (event) => event),
    ([event, occurrences]) => ({ utcDate, event, eventCount: occurrences.length }),
  );
  await database
    .insert(analyticsCounts)
    .values(rows)
    .onConflictDoUpdate({
      target: [analyticsCounts.utcDate, analyticsCounts.event],
      set: { eventCount: sql`${analyticsCounts.eventCount} + excluded.event_count` },
    });
}
