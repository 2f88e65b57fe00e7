import { sortBy } from '@halflight/core/collections';
import { getFinishedDate, type SupplyState } from '@halflight/core/supplies';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listFinishedSupplies } from '../../db/supplyRepository';
import { ListRow, StatusCard, useHasLargeText } from '../../design';
import { useFormatters } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { EntryListScreen } from '../entries/EntryListScreen';
import { SupplyGauge } from './SupplyGauge';
import { openSupplyDetail } from './supplyNavigation';
import { useSupplyQuery } from './supplyQueries';
import { useSupplyFormatters } from './useSupplyFormatters';

export function FinishedSuppliesScreen(): ReactNode {
  const { t } = useTranslation('supplies');
  const states = useSupplyQuery(['finishedSupplies'], listFinishedSupplies);
  const sortedStates = sortBy(states, (state) => getFinishedDate(state) ?? '').reverse();

  return (
    <EntryListScreen
      title={t('finished.title')}
      entries={sortedStates.map((state) => ({ id: state.supply.id, state }))}
      renderRow={({ state }) => <FinishedSupplyRow state={state} />}
      emptyState={
        <StatusCard
          icon={Archive}
          title={t('finished.emptyTitle')}
          message={t('finished.emptyMessage')}
        />
      }
    />
  );
}

function FinishedSupplyRow({ state }: { state: SupplyState }): ReactNode {
  const { t } = useTranslation('supplies');
  const { formatDate } = useFormatters();
  const { formatName, joinDetails } = useSupplyFormatters();
  const { getCompound } = useCompounds();
  const hasLargeText = useHasLargeText();
  const { id, compoundId, lotNumber } = state.supply;
  const finishedDate = getFinishedDate(state);

  return (
    <ListRow
      leading={!hasLargeText && <SupplyGauge state={state} />}
      title={getCompound(compoundId).name}
      description={joinDetails([
        formatName(state.supply),
        finishedDate && t('finishedOn', { date: formatDate(finishedDate) }),
        lotNumber && t('lot', { lotNumber }),
      ])}
      onPress={() => openSupplyDetail(id)}
    />
  );
}
