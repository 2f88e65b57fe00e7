import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listCompoundsByRelevance } from '../../db/levelRepository';
import { ChipSelector, StatusCard, TabScreen } from '../../design';
import { useCompounds } from '../compounds/useCompounds';
import { useScheduleQuery } from '../schedule/scheduleQueries';
import { FirstPullGate } from '../sync/FirstPullGate';
import { LevelCharts } from './LevelCharts';
import { LevelIllustration } from './LevelIllustration';
import { LevelSourcesCard } from './LevelSourcesCard';

export function LevelsScreen(): ReactNode {
  const { t } = useTranslation('levels');
  return (
    <TabScreen title={t('title')}>
      <FirstPullGate>
        <LevelsContent />
      </FirstPullGate>
    </TabScreen>
  );
}

function LevelsContent(): ReactNode {
  const { t } = useTranslation('levels');
  const { compoundId } = useLocalSearchParams();
  const { usedCompoundIds, getCompound } = useCompounds();
  const usedCompounds = usedCompoundIds.map(getCompound);
  const compounds = useScheduleQuery(['compoundsByRelevance', usedCompounds], (database, clock) =>
    listCompoundsByRelevance(database, usedCompounds, clock),
  );
  const compound = compounds.find(({ id }) => id === compoundId) ?? compounds[0];

  if (!compound) {
    return (
      <StatusCard
        illustration={<LevelIllustration />}
        title={t('noCompounds.title')}
        message={t('noCompounds.message')}
        action={{
          label: t('noCompounds.createProtocol'),
          onPress: () => router.push('/protocols/new'),
        }}
        secondaryAction={{ label: t('logDose'), onPress: () => router.push('/log-dose') }}
      />
    );
  }

  return (
    <>
      {compounds.length > 1 && (
        <ChipSelector
          options={compounds.map(({ id, name }) => ({ value: id, label: name }))}
          value={compound.id}
          onChange={(id) => router.setParams({ compoundId: id })}
        />
      )}
      <LevelCharts key={compound.id} compound={compound} />
      <LevelSourcesCard compound={compound} />
    </>
  );
}
