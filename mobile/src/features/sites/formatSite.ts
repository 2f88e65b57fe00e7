import { isAbdomenSite, type SiteSelection } from '@halflight/core/sites';
import type { TFunction } from 'i18next';

/** Names the site of a log, such as "Upper left abdomen". */
export function formatSite(t: TFunction<'sites'>, { site, siteZone }: SiteSelection): string {
  return siteZone && isAbdomenSite(site) ? t(`zonedNames.${siteZone}.${site}`) : t(`names.${site}`);
}
