import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listCompoundsByRelevance } from '../../db/levelRepository';
import { Chip, ChipScroller, StatusCard, TabScreen } from '../../design';
import { useCompounds } from '../compounds/useCompounds';
import { useScheduleQuery } from '../schedule/scheduleQueries';
import { FirstPullCard } from '../sync/FirstPullCard';
import { useIsFirstPullPending } from '../sync/useIsFirstPullPending';
import { LevelIllustration } from './LevelIllustration';
import { LevelCharts, LevelSourcesCard } from './LevelSections';

export function LevelsScreen(): ReactNode {
  const { t } = useTranslation('levels');
  // An estimate from part of the logs would be too low.
  const isFirstPullPending = useIsFirstPullPending();
  return (
    <TabScreen title={t('title')}>
      {isFirstPullPending ? <FirstPullCard /> : <LevelsContent />}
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
        <ChipScroller>
          {compounds.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              isSelected={id === compound.id}
              onPress={() => router.setParams({ compoundId: id })}
            />
          ))}
        </ChipScroller>
      )}
      <LevelCharts key={compound.id} compound={compound} />
      <LevelSourcesCard compound={compound} />
    </>
  );
}
