import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CompoundOutline } from '../../db/reportRepository';
import { CheckboxRow, ListCard, SectionHeader } from '../../design';
import { useFormatters } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';

interface CompoundsSectionProps {
  compounds: readonly CompoundOutline[];
  excludedIds: readonly string[];
  onChange: (excludedIds: string[]) => void;
}

export function CompoundsSection({
  compounds,
  excludedIds,
  onChange,
}: CompoundsSectionProps): ReactNode {
  const { t } = useTranslation('report');
  const { formatCount } = useFormatters();
  const { getCompound } = useCompounds();
  if (compounds.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('compounds')} />
      <ListCard>
        {compounds.map(({ compoundId, logCount }) => (
          <CheckboxRow
            key={compoundId}
            title={getCompound(compoundId).name}
            description={t('doseCount', { count: logCount, value: formatCount(logCount) })}
            value={!excludedIds.includes(compoundId)}
            onChange={(isIncluded) =>
              onChange(
                isIncluded
                  ? excludedIds.filter((id) => id !== compoundId)
                  : [...excludedIds, compoundId],
              )
            }
          />
        ))}
      </ListCard>
    </>
  );
}
