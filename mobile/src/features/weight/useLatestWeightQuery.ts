import type { WeightEntry } from '@halflight/core/records';
import { findLatestWeightEntry } from '../../db/weightEntryRepository';
import { useDatabaseQuery } from '../../runtime';

export function useLatestWeightQuery(): WeightEntry | null {
  return useDatabaseQuery({
    queryKey: ['latestWeightEntry'],
    tableNames: ['weightEntry'],
    read: findLatestWeightEntry,
  });
}
