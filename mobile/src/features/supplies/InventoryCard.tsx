import { groupIdenticalSupplies, type Inventory } from '@halflight/core/supplies';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, DividedList, IconButton, spacing } from '../../design';
import { useCompounds } from '../compounds/useCompounds';
import { CompoundHeader } from '../schedule/CompoundHeader';
import { ForecastSummary } from './ForecastSummary';
import { openNewSupplyForm } from './supplyNavigation';
import { SupplyRow } from './SupplyRow';
import { useSupplyFormatters } from './useSupplyFormatters';

export function InventoryCard({ inventory }: { inventory: Inventory }): ReactNode {
  const { t } = useTranslation('supplies');
  const { formatCombinedRemaining } = useSupplyFormatters();
  const compound = useCompounds().getCompound(inventory.compoundId);

  return (
    <Card>
      <CompoundHeader
        compound={compound}
        description={formatCombinedRemaining(inventory.states)}
        trailing={
          <IconButton
            icon={Plus}
            variant="inset"
            label={t('addFor', { compound: compound.name })}
            onPress={() => openNewSupplyForm(compound.id)}
          />
        }
      />
      <ForecastSummary inventory={inventory} />
      {inventory.states.length > 0 && (
        <Column style={styles.rows}>
          <DividedList>
            {groupIdenticalSupplies(inventory.states).map(({ state, supplyIds }) => (
              <SupplyRow key={state.supply.id} state={state} supplyCount={supplyIds.length} />
            ))}
          </DividedList>
        </Column>
      )}
    </Card>
  );
}

// The rows have their own vertical padding.
const styles = StyleSheet.create({ rows: { marginVertical: -spacing.sm } });
