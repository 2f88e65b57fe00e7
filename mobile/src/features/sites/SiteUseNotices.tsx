import { isRecentUse, listLastUses, RECENT_SITE_DAYS, type SiteUse } from '@halflight/core/sites';
import { convertToLocalDateTimeAtOffset, type LocalDate } from '@halflight/core/time';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Banner, Column, Divider, Row, Text } from '../../design';
import { useFormatters } from '../../runtime';
import { useSiteLabel } from './useSiteLabel';

export function RecentSiteNotice({ siteUse }: { siteUse: SiteUse }): ReactNode {
  const { t } = useTranslation('sites');
  const { formatDayAndTime } = useFormatters();
  const getSiteLabel = useSiteLabel();
  const usedAt = convertToLocalDateTimeAtOffset(siteUse.takenAt, siteUse.utcOffsetMinutes);
  return (
    <Banner
      icon={Clock}
      title={t('recentNotice.title', { dayCount: RECENT_SITE_DAYS })}
      message={t('recentNotice.message', {
        site: getSiteLabel(siteUse),
        time: formatDayAndTime(usedAt),
      })}
    />
  );
}

export function LastSites({
  latestUses,
  date,
}: {
  latestUses: readonly SiteUse[];
  date: LocalDate;
}): ReactNode {
  const { t } = useTranslation('sites');
  const getSiteLabel = useSiteLabel();
  const lastUses = listLastUses(latestUses);
  if (lastUses.length === 0) return null;

  return (
    <>
      <Divider />
      <Column gap="sm">
        <Text variant="caption" color="secondary">
          {t('lastSites', { count: lastUses.length })}
        </Text>
        <Row wrap gap="xs">
          {lastUses.map((siteUse) => (
            <Badge
              key={siteUse.site}
              label={getSiteLabel(siteUse)}
              tone={isRecentUse(siteUse, date) ? 'notice' : 'neutral'}
            />
          ))}
        </Row>
      </Column>
    </>
  );
}
