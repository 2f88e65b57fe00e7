import type { SiteSelection } from '@halflight/core/sites';
import { useTranslation } from 'react-i18next';
import { formatSite } from './formatSite';

export function useSiteLabel(): (selection: SiteSelection) => string {
  const { t } = useTranslation('sites');
  return (selection) => formatSite(t, selection);
}
