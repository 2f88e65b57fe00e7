import { sortBy } from '../collections';
import { getDoseLogDate, type DoseLog, type InjectionSite } from '../records';
import { countDaysBetween, type LocalDate } from '../time';

export const RECENT_SITE_DAYS = 7;
const LAST_SITE_COUNT = 3;
const ABDOMEN_SITES: readonly InjectionSite[] = ['abdomenL', 'abdomenMid', 'abdomenR'];

export type SiteSelection = Pick<DoseLog, 'site' | 'siteZone'>;
export type SiteUse = SiteSelection & Pick<DoseLog, 'takenAt' | 'utcOffsetMinutes'>;

/** Only these sites take a `siteZone`. */
export function isAbdomenSite(site: InjectionSite): site is 'abdomenL' | 'abdomenMid' | 'abdomenR' {
  return ABDOMEN_SITES.includes(site);
}

/**
 * Returns whether `use` is at most RECENT_SITE_DAYS before `date`. It counts calendar days, so the
 * previous dose of a weekly plan is recent at any time of day. "other" is not one location.
 */
export function isRecentUse(use: SiteUse, date: LocalDate): boolean {
  const usedDate = getDoseLogDate(use);
  return use.site !== 'other' && countDaysBetween(usedDate, date) <= RECENT_SITE_DAYS;
}

/** Given the latest use of each site, returns the last three, newest first. */
export function listLastUses(latestUses: readonly SiteUse[]): SiteUse[] {
  return sortBy(latestUses, ({ takenAt }) => -takenAt).slice(0, LAST_SITE_COUNT);
}
