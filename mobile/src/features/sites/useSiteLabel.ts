import { isAbdomenSite, type SiteSelection } from '@halflight/core/sites';
import { useTranslation } from 'react-i18next';

/** Returns a function that names the site of a log, such as "Upper left abdomen". */
export function useSiteLabel(): (selection: SiteSelection) => string {
  const { t } = useTranslation('sites');
  return ({ site, siteZone }) =>
    siteZone && isAbdomenSite(site) ? t(`zonedNames.${siteZone}.${site}`) : t(`names.${site}`);
}
