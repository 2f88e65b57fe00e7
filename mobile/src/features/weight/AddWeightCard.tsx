import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddEntryCard } from '../entries/AddEntryCard';
import { useLatestWeightQuery } from './useLatestWeightQuery';
import { useWeightEntryLabel } from './useWeightEntryLabel';

export function AddWeightCard(): ReactNode {
  const { t } = useTranslation('weight');
  const getEntryLabel = useWeightEntryLabel();
  const latestEntry = useLatestWeightQuery();
  return (
    <AddEntryCard
      title={t('add')}
      description={latestEntry ? getEntryLabel(latestEntry) : t('emptyTitle')}
      icon={Scale}
      onPress={() => router.push('/weights/new')}
    />
  );
}
