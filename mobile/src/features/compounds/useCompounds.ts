import { createUserCompound } from '@halflight/core/compounds';
import type { Compound } from '@halflight/core/records';
import { useTranslation } from 'react-i18next';
import { getCompoundsById, listUsedCompoundIds } from '../../db/compoundRepository';
import { useTheme, type ColorPair } from '../../design';
import { useDatabaseQuery } from '../../runtime';

export interface CompoundLookup {
  /** The bundled catalog and the user's own compounds. */
  compoundsById: ReadonlyMap<string, Compound>;
  /** The compounds that have been in a protocol or have a dose log, in order of first use. */
  usedCompoundIds: readonly string[];
  /** Returns a placeholder for an unknown id, because sync can deliver a log before its compound. */
  getCompound: (compoundId: string) => Compound;
  getCompoundColor: (compoundId: string) => ColorPair;
}

export function useCompounds(): CompoundLookup {
  const { t } = useTranslation('compounds');
  const { series } = useTheme();
  const compoundsById = useDatabaseQuery({
    queryKey: ['compoundsById'],
    tableNames: ['compound'],
    read: getCompoundsById,
  });
  const usedCompoundIds = useDatabaseQuery({
    queryKey: ['usedCompoundIds'],
    tableNames: ['protocolCompound', 'doseLog'],
    read: listUsedCompoundIds,
  });

  return {
    compoundsById,
    usedCompoundIds,
    getCompound: (id) => compoundsById.get(id) ?? createUserCompound(id, t('unknown')),
    getCompoundColor(id) {
      const index = usedCompoundIds.includes(id)
        ? usedCompoundIds.indexOf(id)
        : usedCompoundIds.length;
      return series[index % series.length] ?? series[0];
    },
  };
}
