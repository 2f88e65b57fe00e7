import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { INSIGHTS_TABLE_NAMES } from '../../db/insightsRepository';
import { readReportOutline } from '../../db/reportRepository';
import { Banner, StackScreen, StatusCard } from '../../design';
import { useDatabaseQuery, useRegionalSettings } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { ShareControls } from '../export/ShareControls';
import { useIsFirstPullPending } from '../sync/useIsFirstPullPending';
import { CompoundsSection } from './CompoundsSection';
import type { DocumentOptions } from './document/context';
import { OptionsSection } from './OptionsSection';
import { OutlineCard } from './OutlineCard';
import { getDefaultPaperSize } from './paper';
import { PeriodCard } from './PeriodCard';
import { useReportPeriod } from './useReportPeriod';
import { useShareReport } from './useShareReport';

export function ReportScreen(): ReactNode {
  const { t } = useTranslation('report');
  const { locale } = useRegionalSettings();
  const { getCompound } = useCompounds();
  const isFirstPullPending = useIsFirstPullPending();
  const shareReport = useShareReport();
  const period = useReportPeriod();
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const [options, setOptions] = useState<DocumentOptions>({
    personName: '',
    hasNotes: false,
    paperSize: getDefaultPaperSize(locale),
  });

  const { range } = period;
  const outline = useDatabaseQuery({
    queryKey: ['reportOutline', range],
    tableNames: INSIGHTS_TABLE_NAMES,
    read: (database) => readReportOutline(database, range),
  });
  const includedCompounds = outline.compounds.filter(
    ({ compoundId }) => !excludedIds.includes(compoundId),
  );
  const hasContent = includedCompounds.length + outline.weightCount + outline.checkInCount > 0;
  const wholeDiaryAction = { label: t('empty.action'), onPress: () => period.selectPeriod('all') };

  function shareSelection(): Promise<void> {
    const compounds = includedCompounds.map(({ compoundId }) => getCompound(compoundId));
    return shareReport({ ...options, range, compounds });
  }

  const footer = <ShareControls namespace="report" label={t('share')} shareFile={shareSelection} />;

  return (
    <StackScreen title={t('title')} footer={hasContent ? footer : undefined}>
      {isFirstPullPending && <Banner message={t('firstPullPending')} />}
      <PeriodCard {...period} />
      {hasContent && <OutlineCard {...outline} compounds={includedCompounds} />}
      {!hasContent && period.isValid && (
        <StatusCard
          icon={CalendarSearch}
          title={t('empty.title')}
          message={t('empty.message')}
          secondaryAction={period.preset === 'all' ? undefined : wholeDiaryAction}
        />
      )}
      <CompoundsSection
        compounds={outline.compounds}
        excludedIds={excludedIds}
        onChange={setExcludedIds}
      />
      {hasContent && (
        <>
          <OptionsSection options={options} onChange={setOptions} />
          <Banner tone="accent" icon={LockOpen} message={t('privacy')} />
        </>
      )}
    </StackScreen>
  );
}
