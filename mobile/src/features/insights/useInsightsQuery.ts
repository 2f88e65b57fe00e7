import type { Period } from '@halflight/core/insights';
import {
  INSIGHTS_TABLE_NAMES,
  readInsights,
  type InsightsResult,
} from '../../db/insightsRepository';
import { useClock, useDatabaseQuery, useRegionalSettings } from '../../runtime';

export function useInsightsQuery(period: Period, subjectId: string | null): InsightsResult {
  const clock = useClock();
  const { firstWeekday } = useRegionalSettings();
  const selection = { period, subjectId, firstWeekday };
  return useDatabaseQuery({
    queryKey: ['insights', selection, clock],
    tableNames: INSIGHTS_TABLE_NAMES,
    read: (database) => readInsights(database, selection, clock),
  });
}
