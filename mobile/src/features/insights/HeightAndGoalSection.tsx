import { calculateBmi, calculateGoalProgress, roundRatio } from '@halflight/core/insights';
import type { WeightEntry } from '@halflight/core/records';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findFirstWeightEntry } from '../../db/weightEntryRepository';
import {
  Badge,
  Card,
  Column,
  Figure,
  ListCard,
  ListRow,
  Row,
  SectionHeader,
  Text,
  useTheme,
} from '../../design';
import { ProgressRing } from '../../design/charts';
import {
  useDatabaseQuery,
  useFormatters,
  useLocalePreferences,
  useSettingQuery,
} from '../../runtime';
import { calculateDisplayedKg } from '../weight/displayedChange';
import { useLatestWeightQuery } from '../weight/useLatestWeightQuery';
import { useWeightEntryLabel } from '../weight/useWeightEntryLabel';

function openForm(): void {
  router.push('/height-and-goal');
}

export function HeightAndGoalSection(): ReactNode {
  const { t } = useTranslation(['insights', 'common']);
  const heightCm = useSettingQuery('heightCm');
  const goalKg = useSettingQuery('goalWeightKg');
  const latestEntry = useLatestWeightQuery();
  const isUnset = heightCm === null && goalKg === null;
  const editAction = {
    label: t('common:edit'),
    accessibilityLabel: t('body.edit'),
    onPress: openForm,
  };

  return (
    <>
      <SectionHeader title={t('body.title')} action={isUnset ? undefined : editAction} />
      {isUnset && (
        <ListCard>
          <ListRow
            icon={Target}
            title={t('body.add')}
            description={t('body.description')}
            onPress={openForm}
          />
        </ListCard>
      )}
      {latestEntry && goalKg !== null && (
        <GoalCard goalKg={goalKg} currentKg={latestEntry.valueKg} />
      )}
      {latestEntry && heightCm !== null && <BmiCard heightCm={heightCm} entry={latestEntry} />}
    </>
  );
}

function GoalCard({ goalKg, currentKg }: { goalKg: number; currentKg: number }): ReactNode {
  const { t } = useTranslation('insights');
  const { tones } = useTheme();
  const { weightUnit } = useLocalePreferences();
  const { formatPercent, formatWeight } = useFormatters();
  const getEntryLabel = useWeightEntryLabel();
  const firstEntry = useDatabaseQuery({
    queryKey: ['firstWeightEntry'],
    tableNames: ['weightEntry'],
    read: findFirstWeightEntry,
  });
  if (!firstEntry) return null;

  const { ratio, remainingKg } = calculateGoalProgress({
    startKg: calculateDisplayedKg(firstEntry.valueKg, weightUnit),
    currentKg: calculateDisplayedKg(currentKg, weightUnit),
    goalKg: calculateDisplayedKg(goalKg, weightUnit),
  });
  return (
    <Card>
      <Row gap="md">
        <Column fill>
          <Text variant="caption" color="secondary">
            {t('body.goal', { weight: formatWeight(goalKg) })}
          </Text>
          <Text variant="heading">
            {remainingKg === 0
              ? t('body.reached')
              : t('body.remaining', { weight: formatWeight(remainingKg) })}
          </Text>
        </Column>
        <ProgressRing ratio={ratio} tone={tones.accent} size={52} />
      </Row>
      <Text variant="caption" color="secondary">
        {t('body.goalProgress', {
          percent: formatPercent(roundRatio(ratio)),
          entry: getEntryLabel(firstEntry),
        })}
      </Text>
    </Card>
  );
}

function BmiCard({ heightCm, entry }: { heightCm: number; entry: WeightEntry }): ReactNode {
  const { t } = useTranslation('insights');
  const { formatNumber } = useFormatters();
  const getEntryLabel = useWeightEntryLabel();
  return (
    <Card>
      <Row wrap gap="sm" justify="space-between">
        <Column>
          <Text variant="caption" color="secondary">
            {t('body.bmi')}
          </Text>
          <Figure
            value={formatNumber(calculateBmi(entry.valueKg, heightCm), 1)}
            variant="heading"
          />
        </Column>
        <Badge icon={Info} label={t('body.modelLabel')} />
      </Row>
      <Text variant="caption" color="secondary">
        {t('body.bmiSource', { entry: getEntryLabel(entry) })}
      </Text>
    </Card>
  );
}
