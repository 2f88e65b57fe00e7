import type { ImportEntry } from '@halflight/core/import';
import type { Compound } from '@halflight/core/records';
import { convertToLocalDateTimeAtOffset, type Instant } from '@halflight/core/time';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../design';
import { joinLabels } from '../../i18n/labels';
import { useFormatters } from '../../runtime';
import { getMoodIcon } from '../checkIn/ratings';
import { useSideEffectLabel } from '../checkIn/useSideEffectLabel';
import { CompoundTile } from '../compounds/CompoundTile';
import { useCompounds } from '../compounds/useCompounds';
import { useSiteLabel } from '../sites/useSiteLabel';
import { formatCellText } from './formatCellText';

interface EntryRowProps {
  entry: ImportEntry;
  /** Compounds that the import would add, which the diary cannot name yet. */
  plannedCompounds: readonly Compound[];
}

export function EntryRow({ entry: { entity, data }, plannedCompounds }: EntryRowProps): ReactNode {
  const { t } = useTranslation(['dataImport', 'doseLog']);
  const { formatAmount, formatDate, formatDayAndTime, formatWeight } = useFormatters();
  const { getCompound } = useCompounds();
  const getSiteLabel = useSiteLabel();
  const getSideEffectLabel = useSideEffectLabel();
  const formatInstant = (instant: Instant, utcOffsetMinutes: number): string =>
    formatDayAndTime(convertToLocalDateTimeAtOffset(instant, utcOffsetMinutes));

  switch (entity) {
    case 'doseLog': {
      const compound =
        plannedCompounds.find(({ id }) => id === data.compoundId) ?? getCompound(data.compoundId);
      return (
        <ListRow
          leading={<CompoundTile compoundId={compound.id} />}
          title={t('doseLog:compoundAndAmount', {
            compound: compound.name,
            amount: formatAmount(data),
          })}
          description={joinLabels([
            formatInstant(data.takenAt, data.utcOffsetMinutes),
            getSiteLabel(data),
          ])}
        />
      );
    }
    case 'weightEntry':
      return (
        <ListRow
          icon={Scale}
          tone="neutral"
          title={formatWeight(data.valueKg)}
          description={formatInstant(data.measuredAt, data.utcOffsetMinutes)}
        />
      );
    case 'checkIn': {
      const details = [
        formatDate(data.date),
        ...data.sideEffects.map(getSideEffectLabel),
        formatCellText(data.note),
      ];
      return (
        <ListRow
          icon={getMoodIcon(data.mood)}
          tone="neutral"
          title={t('preview.checkIn')}
          description={joinLabels(details)}
        />
      );
    }
  }
}
