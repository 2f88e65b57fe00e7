import { sumBy } from '@halflight/core/collections';
import {
  getDoseLogDate,
  INJECTION_SITES,
  type InjectionSite,
  type SiteZone,
} from '@halflight/core/records';
import { isRecentUse } from '@halflight/core/sites';
import { addDays, type LocalDate } from '@halflight/core/time';
import type { Database } from '../../db/database';
import { countSiteUses, listLatestSiteUses } from '../../db/doseLogRepository';

export interface SiteSummary {
  site: InjectionSite;
  /** The number of doses in the period. */
  doseCount: number;
  zoneCounts: Record<SiteZone, number>;
  /** Not limited to the period. */
  lastUsedDate: LocalDate | null;
  isRecent: boolean;
}

/** Summarizes every site over the last `dayCount` days, or over all time when it is null. */
export function readSiteSummaries(
  database: Database,
  dayCount: number | null,
  today: LocalDate,
): SiteSummary[] {
  // A log from a time zone further east can be dated tomorrow.
  const range =
    dayCount === null
      ? null
      : { startDate: addDays(today, 1 - dayCount), endDate: addDays(today, 1) };
  const counts = countSiteUses(database, range);
  const latestUses = listLatestSiteUses(database);

  return INJECTION_SITES.map((site) => {
    const siteCounts = counts.filter((count) => count.site === site);
    const getZoneCount = (zone: SiteZone): number =>
      siteCounts.find(({ siteZone }) => siteZone === zone)?.doseCount ?? 0;
    const latestUse = latestUses.find((siteUse) => siteUse.site === site) ?? null;
    return {
      site,
      doseCount: sumBy(siteCounts, ({ doseCount }) => doseCount),
      zoneCounts: { upper: getZoneCount('upper'), lower: getZoneCount('lower') },
      lastUsedDate: latestUse && getDoseLogDate(latestUse),
      isRecent: latestUse !== null && isRecentUse(latestUse, today),
    };
  });
}

/** Returns the dose count of `summary` as a fraction of the largest one in `summaries`. */
export function getRelativeFrequency(
  summary: SiteSummary,
  summaries: readonly SiteSummary[],
): number {
  return summary.doseCount / Math.max(1, ...summaries.map(({ doseCount }) => doseCount));
}
