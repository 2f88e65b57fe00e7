import { getPeriodRange, type Period } from '@halflight/core/insights';
import type { DateRange } from '@halflight/core/time';
import { useState } from 'react';
import { getFirstRecordDate } from '../../db/diaryRepository';
import { INSIGHTS_TABLE_NAMES } from '../../db/insightsRepository';
import { useDatabaseQuery, useToday } from '../../runtime';

export interface ReportPeriod {
  /** Null for custom dates. */
  preset: Period | null;
  range: DateRange;
  /** False while the end date is before the start date. */
  isValid: boolean;
  selectPeriod: (period: Period | DateRange) => void;
}

export function useReportPeriod(): ReportPeriod {
  const today = useToday();
  const [period, selectPeriod] = useState<Period | DateRange>('twelveWeeks');
  const firstRecordDate = useDatabaseQuery({
    queryKey: ['firstRecordDate', today],
    tableNames: INSIGHTS_TABLE_NAMES,
    read: (database) => getFirstRecordDate(database, today),
  });

  const isPreset = typeof period === 'string';
  const range = isPreset ? getPeriodRange(period, firstRecordDate, today) : period;
  return {
    preset: isPreset ? period : null,
    range,
    isValid: range.startDate <= range.endDate,
    selectPeriod,
  };
}
