import type { Requirement } from '@halflight/core/insights';
import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconTile, ListCard, ListRow, StatusCard, useTheme } from '../../design';
import { ProgressRing } from '../../design/charts';

export function RequirementList({
  requirements,
}: {
  requirements: readonly Requirement[];
}): ReactNode {
  const { t } = useTranslation(['insights', 'weight']);
  const { tones } = useTheme();
  const unmetKinds = requirements.filter(({ isMet }) => !isMet).map(({ kind }) => kind);

  return (
    <>
      <StatusCard
        icon={ChartLine}
        title={t('requirements.title')}
        message={t('requirements.message')}
      />
      <ListCard>
        {requirements.map(({ kind, count, requiredCount, isMet }) => (
          <ListRow
            key={kind}
            leading={
              isMet ? (
                <IconTile icon={Check} tone="success" />
              ) : (
                <ProgressRing ratio={count / requiredCount} tone={tones.accent} size={40} />
              )
            }
            title={t(`requirements.${kind}`)}
            description={t('progress', { done: count, total: requiredCount })}
          />
        ))}
      </ListCard>
      {/* There is no shortcut to log a dose, because unlocking a feature must not prompt one. */}
      {unmetKinds.includes('weights') && (
        <Button
          label={t('weight:add')}
          variant="tinted"
          onPress={() => router.push('/weights/new')}
        />
      )}
    </>
  );
}
