export {
  isAbdomenSite,
  isRecentUse,
  listLastUses,
  RECENT_SITE_DAYS,
  type SiteSelection,
  type SiteUse,
} from './siteUses';
