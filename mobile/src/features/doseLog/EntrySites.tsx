import type { SiteSelection } from '@halflight/core/sites';
import { useState, type ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListCard, SwitchRow } from '../../design';
import { useCompounds } from '../compounds/useCompounds';
import type { EntryTime } from '../forms';
import { SitePickerCard } from '../sites/SitePickerCard';
import { useLatestSiteUsesQuery } from './doseFormQueries';
import { getEntryDate, type DoseFormValues, type EntryValues } from './doseFormValues';

interface EntrySitesProps {
  entries: EntryValues[];
  time: EntryTime;
  errors: FieldErrors<DoseFormValues>['entries'];
  onChange: (entries: EntryValues[]) => void;
}

/** One site picker that sets the site of every entry, or one picker for each included entry. */
export function EntrySites({ entries, time, errors, onChange }: EntrySitesProps): ReactNode {
  const { t } = useTranslation('doseLog');
  const { getCompound } = useCompounds();
  const [isSiteShared, setIsSiteShared] = useState(true);
  const latestUses = useLatestSiteUsesQuery({
    latestAt: time.instant,
    excludedLogIds: entries.map(({ logId }) => logId),
  });
  const includedEntries = entries.filter(({ isIncluded }) => isIncluded);
  const pickerEntries = isSiteShared ? includedEntries.slice(0, 1) : includedEntries;

  function selectSite({ logId }: EntryValues, siteSelection: SiteSelection): void {
    onChange(
      entries.map((entry) =>
        isSiteShared || entry.logId === logId ? { ...entry, siteSelection } : entry,
      ),
    );
  }

  function changeSharing(isShared: boolean): void {
    setIsSiteShared(isShared);
    const siteSelection = includedEntries[0]?.siteSelection ?? null;
    if (isShared) onChange(entries.map((entry) => ({ ...entry, siteSelection })));
  }

  function getTitle({ compoundId }: EntryValues): string {
    return isSiteShared || compoundId === null
      ? t('site')
      : t('siteOf', { compound: getCompound(compoundId).name });
  }

  return (
    <>
      {includedEntries.length > 1 && (
        <ListCard>
          <SwitchRow title={t('sameSite')} value={isSiteShared} onChange={changeSharing} />
        </ListCard>
      )}
      {pickerEntries.map((entry) => (
        <SitePickerCard
          key={entry.logId}
          title={getTitle(entry)}
          value={entry.siteSelection}
          onChange={(siteSelection) => selectSite(entry, siteSelection)}
          error={errors?.[entries.indexOf(entry)]?.siteSelection?.message}
          date={getEntryDate(time)}
          latestUses={latestUses}
        />
      ))}
    </>
  );
}
