import { createDeletion } from '@halflight/core/records';
import type { SupplyState } from '@halflight/core/supplies';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findSupplyState } from '../../db/supplyRepository';
import { Button, IconButton, navigateBack, StackScreen } from '../../design';
import { useSaveRecords } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { SupplyFactsCard } from './SupplyFactsCard';
import { SupplyLogList } from './SupplyLogList';
import { useSupplyQuery } from './supplyQueries';
import { SupplyStatusCard } from './SupplyStatusCard';

export function SupplyDetailScreen(): ReactNode {
  const { t } = useTranslation('supplies');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { getCompound } = useCompounds();
  const saveRecords = useSaveRecords();
  const storedState = useSupplyQuery(['supplyState', id], (database) =>
    findSupplyState(database, id),
  );
  // Keeps the content on screen during the transition that follows a deletion.
  const [deletedState, setDeletedState] = useState<SupplyState | null>(null);
  const state = storedState ?? deletedState;
  if (!state) return <NotFoundScreen />;

  function deleteSupply(): void {
    if (deletedState) return;
    const feedback = { message: t('detail.deleted'), isUndoable: true };
    if (!saveRecords([createDeletion('supply', id)], feedback)) return;
    setDeletedState(state);
    navigateBack();
  }

  return (
    <StackScreen
      title={getCompound(state.supply.compoundId).name}
      headerAction={
        <IconButton
          icon={Pencil}
          label={t('detail.edit')}
          onPress={() => router.push(`/supplies/${id}/edit`)}
        />
      }
    >
      <SupplyStatusCard state={state} />
      <SupplyFactsCard state={state} />
      <SupplyLogList supplyId={id} />
      <Button label={t('detail.delete')} variant="destructive" onPress={deleteSupply} />
    </StackScreen>
  );
}
