import type { LinkProposal, ScheduledDose } from '@halflight/core/schedule';
import type { SiteUse } from '@halflight/core/sites';
import { listLatestSiteUses, type SiteUseFilter } from '../../db/doseLogRepository';
import { SCHEDULE_TABLE_NAMES } from '../../db/scheduleRepository';
import { useClock, useDatabaseQuery } from '../../runtime';
import type { EntryTime } from '../forms';
import type { LinkValues } from './doseFormValues';
import { linkEntries } from './entryLinks';
import { findReferenceDose } from './referenceDose';

/** Returns the link of each entry by its `logId`. */
export function useEntryLinksQuery(
  entries: readonly LinkValues[],
  time: EntryTime,
): Map<string, LinkProposal> {
  const clock = useClock();
  // Omits the other values, so that typing an amount does not run the query.
  const linkValues = entries.map(({ logId, compoundId, openedDoseId, pickedLink }) => ({
    logId,
    compoundId,
    openedDoseId,
    pickedLink,
  }));
  const linkedEntries = useDatabaseQuery({
    queryKey: ['entryLinks', linkValues, time, clock],
    tableNames: SCHEDULE_TABLE_NAMES,
    read: (database) => linkEntries(database, linkValues, time, clock),
  });
  return new Map(linkedEntries.map(({ logId, link }) => [logId, link]));
}

export function useReferenceDoseQuery(compoundId: string, time: EntryTime): ScheduledDose | null {
  const clock = useClock();
  return useDatabaseQuery({
    queryKey: ['referenceDose', compoundId, time, clock],
    tableNames: SCHEDULE_TABLE_NAMES,
    read: (database) => findReferenceDose(database, compoundId, time, clock),
  });
}

export function useLatestSiteUsesQuery(filter: SiteUseFilter): SiteUse[] {
  return useDatabaseQuery({
    queryKey: ['latestSiteUses', filter],
    tableNames: ['doseLog'],
    read: (database) => listLatestSiteUses(database, filter),
  });
}
