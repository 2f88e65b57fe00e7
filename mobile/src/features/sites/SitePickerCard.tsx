import {
  getDoseLogDate,
  INJECTION_SITES,
  SITE_ZONES,
  type InjectionSite,
} from '@halflight/core/records';
import {
  isAbdomenSite,
  isRecentUse,
  type SiteSelection,
  type SiteUse,
} from '@halflight/core/sites';
import type { LocalDate } from '@halflight/core/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Chip,
  Column,
  FieldError,
  RadioList,
  Row,
  SegmentedControl,
  Text,
  useHasLargeText,
} from '../../design';
import { useFormatters, useToday } from '../../runtime';
import { BodyDiagram } from './BodyDiagram';
import type { SiteAppearance } from './BodyFigure';
import { BODY_VIEWS, findBodyView } from './bodyGeometry';
import { LastSites, RecentSiteNotice } from './SiteUseNotices';

const PICKER_VIEWS = [...BODY_VIEWS, 'list'] as const;
type PickerView = (typeof PICKER_VIEWS)[number];

interface SitePickerCardProps {
  title: string;
  value: SiteSelection | null;
  onChange: (value: SiteSelection) => void;
  error: string | undefined;
  /** The date of the dose. */
  date: LocalDate;
  /** The latest use of each site before the dose. */
  latestUses: readonly SiteUse[];
}

export function SitePickerCard({
  title,
  value,
  onChange,
  error,
  date,
  latestUses,
}: SitePickerCardProps): ReactNode {
  const { t } = useTranslation('sites');
  const { formatDate, formatRelativeDay } = useFormatters();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const [view, setView] = useState(getInitialView(value, hasLargeText));
  const selectedUse = latestUses.find(({ site }) => site === value?.site);

  function describeUse(siteUse: SiteUse): string {
    const usedDate = getDoseLogDate(siteUse);
    // Beside a dose of another day, "3 days ago" could be read as relative to that dose.
    return date === today ? formatRelativeDay(usedDate) : formatDate(usedDate);
  }

  function getAppearance(site: InjectionSite): SiteAppearance {
    const latestUse = latestUses.find((siteUse) => siteUse.site === site);
    const isSelected = site === value?.site;
    return {
      caption: latestUse ? describeUse(latestUse) : t('notUsed'),
      isRecent: latestUse !== undefined && isRecentUse(latestUse, date),
      intensity: isSelected ? 1 : 0,
      isSelected,
    };
  }

  function selectSite(site: InjectionSite): void {
    if (site !== value?.site) onChange({ site, siteZone: null });
  }

  return (
    <Card>
      <Row wrap justify="space-between" gap="sm">
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        <SegmentedControl
          isCompact
          label={t('views.label')}
          options={PICKER_VIEWS.map((option) => ({ value: option, label: t(`views.${option}`) }))}
          value={view}
          onChange={setView}
        />
      </Row>
      <FieldError message={error} />
      {view === 'list' ? (
        <RadioList
          label={title}
          options={INJECTION_SITES.map((site) => ({
            value: site,
            label: t(`names.${site}`),
            description: getAppearance(site).caption,
          }))}
          value={value?.site ?? null}
          onChange={selectSite}
        />
      ) : (
        <Column role="radiogroup" aria-label={title}>
          <BodyDiagram view={view} getAppearance={getAppearance} onSelect={selectSite} />
        </Column>
      )}
      {selectedUse && isRecentUse(selectedUse, date) && <RecentSiteNotice siteUse={selectedUse} />}
      {value && isAbdomenSite(value.site) && <ZonePicker value={value} onChange={onChange} />}
      <LastSites latestUses={latestUses} date={date} />
    </Card>
  );
}

function ZonePicker({
  value,
  onChange,
}: Pick<SitePickerCardProps, 'onChange'> & { value: SiteSelection }): ReactNode {
  const { t } = useTranslation('sites');
  return (
    <Row wrap justify="space-between" gap="sm">
      <Text variant="caption" color="secondary">
        {t('zones.label')}
      </Text>
      <Row wrap gap="sm">
        {SITE_ZONES.map((zone) => (
          <Chip
            key={zone}
            role="checkbox"
            label={t(`zones.${zone}`)}
            isSelected={zone === value.siteZone}
            onPress={() => onChange({ ...value, siteZone: zone === value.siteZone ? null : zone })}
          />
        ))}
      </Row>
    </Row>
  );
}

function getInitialView(value: SiteSelection | null, hasLargeText: boolean): PickerView {
  if (hasLargeText) return 'list';
  return value ? (findBodyView(value.site) ?? 'list') : 'front';
}
