import type { LinkProposal, ScheduledDose } from '@halflight/core/schedule';
import type { SiteUse } from '@halflight/core/sites';
import { listLatestSiteUses, type SiteUseFilter } from '../../db/doseLogRepository';
import { useDatabaseQuery } from '../../runtime';
import type { EntryTime } from '../forms';
import { useScheduleQuery } from '../schedule/scheduleQueries';
import type { LinkValues } from './doseFormValues';
import { linkEntries } from './entryLinks';
import { findReferenceDose } from './referenceDose';

/** Returns the link of each entry by its `logId`. */
export function useEntryLinksQuery(
  entries: readonly LinkValues[],
  time: EntryTime,
): Map<string, LinkProposal> {
  // Omits the other values, so that typing an amount does not run the query.
  const linkValues = entries.map(({ logId, compoundId, openedDoseId, pickedLink }) => ({
    logId,
    compoundId,
    openedDoseId,
    pickedLink,
  }));
  const linkedEntries = useScheduleQuery(['entryLinks', linkValues, time], (database, clock) =>
    linkEntries(database, linkValues, time, clock),
  );
  return new Map(linkedEntries.map(({ logId, link }) => [logId, link]));
}

export function useReferenceDoseQuery(compoundId: string, time: EntryTime): ScheduledDose | null {
  return useScheduleQuery(['referenceDose', compoundId, time], (database, clock) =>
    findReferenceDose(database, compoundId, time, clock),
  );
}

export function useLatestSiteUsesQuery(filter: SiteUseFilter): SiteUse[] {
  return useDatabaseQuery({
    queryKey: ['latestSiteUses', filter],
    tableNames: ['doseLog'],
    read: (database) => listLatestSiteUses(database, filter),
  });
}
