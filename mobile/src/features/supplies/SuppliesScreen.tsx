import { sumBy } from '@halflight/core/collections';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countSupplies } from '../../db/supplyRepository';
import {
  IconButton,
  ListCard,
  ListRow,
  Row,
  StackScreen,
  StatusCard,
  Text,
  useTheme,
} from '../../design';
import { FirstPullGate } from '../sync/FirstPullGate';
import { InventoryCard } from './InventoryCard';
import { GaugeDrawing } from './SupplyGauge';
import { openNewSupplyForm } from './supplyNavigation';
import { useInventoriesQuery, useSupplyQuery } from './supplyQueries';

export function SuppliesScreen(): ReactNode {
  const { t } = useTranslation('supplies');
  const inventories = useInventoriesQuery();
  const supplyCount = useSupplyQuery(['supplyCount'], countSupplies);
  const finishedCount = supplyCount - sumBy(inventories, ({ states }) => states.length);
  const hasInventories = inventories.length > 0;
  const addAction = { label: t('add'), icon: Plus, onPress: () => openNewSupplyForm() };

  return (
    <StackScreen
      title={t('title')}
      headerAction={hasInventories ? <IconButton {...addAction} variant="primary" /> : undefined}
    >
      <FirstPullGate>
        {!hasInventories && (
          <StatusCard
            illustration={<EmptyIllustration />}
            title={t('empty.title')}
            message={t('empty.message')}
            action={addAction}
          />
        )}
        {inventories.map((inventory) => (
          <InventoryCard key={inventory.compoundId} inventory={inventory} />
        ))}
        {finishedCount > 0 && (
          <ListCard>
            <ListRow
              icon={Archive}
              tone="neutral"
              title={t('finished.title')}
              description={t('finished.count', { count: finishedCount })}
              onPress={() => router.push('/supplies/finished')}
            />
          </ListCard>
        )}
        {hasInventories && (
          <Text variant="caption" color="secondary" align="center">
            {t('forecast.explanation')}
          </Text>
        )}
      </FirstPullGate>
    </StackScreen>
  );
}

function EmptyIllustration(): ReactNode {
  const { tones } = useTheme();
  return (
    <Row gap="md" justify="center">
      <GaugeDrawing kind="pen" filledRatio={0.75} tone={tones.accent} size={60} />
      <GaugeDrawing kind="vial" filledRatio={0.6} tone={tones.accent} size={88} />
      <GaugeDrawing kind="singleUsePen" filledRatio={1} tone={tones.accent} size={60} />
    </Row>
  );
}
