import type { Inventory } from '@halflight/core/supplies';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListCard, ListRow, SectionHeader, useHasLargeText } from '../../design';
import { useFormatters } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { SupplyGauge } from './SupplyGauge';
import { openNewSupplyForm, openSupplies } from './supplyNavigation';
import { useInventoriesQuery } from './supplyQueries';
import { useSupplyFormatters } from './useSupplyFormatters';

/** Renders nothing for a user who tracks no supplies. */
export function SupplySummaryCard(): ReactNode {
  const { t } = useTranslation('supplies');
  const inventories = useInventoriesQuery();
  if (inventories.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('title')}
        action={{
          label: t('addShort'),
          accessibilityLabel: t('add'),
          icon: Plus,
          onPress: () => openNewSupplyForm(),
        }}
      />
      <ListCard>
        {inventories.map((inventory) => (
          <InventoryRow key={inventory.compoundId} inventory={inventory} />
        ))}
      </ListCard>
    </>
  );
}

function InventoryRow({ inventory }: { inventory: Inventory }): ReactNode {
  const { t } = useTranslation('supplies');
  const { formatDate } = useFormatters();
  const { formatCombinedRemaining, joinDetails } = useSupplyFormatters();
  const { getCompound } = useCompounds();
  const hasLargeText = useHasLargeText();
  const { compoundId, states, forecast } = inventory;
  const isUncounted = forecast.kind === 'unitMismatch' || forecast.kind === 'conflict';
  const details =
    forecast.kind === 'runsOut'
      ? [
          t('forecast.doseCount', { count: forecast.doseCount }),
          t('forecast.runsOutOn', { date: formatDate(forecast.runOutDate) }),
        ]
      : [formatCombinedRemaining(states), isUncounted ? t('forecast.uncounted') : null];
  const tile = states[0] ? (
    <SupplyGauge state={states[0]} />
  ) : (
    <IconTile icon={PackageOpen} tone="neutral" />
  );

  return (
    <ListRow
      leading={!hasLargeText && tile}
      title={getCompound(compoundId).name}
      description={joinDetails(details)}
      onPress={openSupplies}
    />
  );
}
