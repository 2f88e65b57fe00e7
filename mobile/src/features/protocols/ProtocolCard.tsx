import type { CompoundSummary, ProtocolSummary } from '@halflight/core/schedule';
import { getDatePart, joinDateTime } from '@halflight/core/time';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import Layers from 'lucide-react-native/icons/layers';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Divider, Row, RowContent, Text, TouchableCard, useTheme } from '../../design';
import { joinAccessibilityLabels } from '../../i18n/labels';
import { useFormatters } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { StageProgressBar } from '../schedule/StageProgressBar';
import { useScheduleFormatters } from '../schedule/useScheduleFormatters';

const STATUS_ICONS = { active: Layers, paused: Pause, ended: Flag };

interface CompoundLabels {
  name: string;
  progress: string | null;
  amount: string | null;
  dueTime: string | null;
}

export function ProtocolCard({ summary }: { summary: ProtocolSummary }): ReactNode {
  const { t } = useTranslation('protocols');
  const { colors } = useTheme();
  const { formatDate, formatDayAndTime } = useFormatters();
  const { formatDoseAmount, formatProgress } = useScheduleFormatters();
  const { getCompound, getCompoundColor } = useCompounds();
  const { protocol, status, statusChangedAt } = summary;
  const compounds = status === 'active' ? summary.compounds : [];
  const [firstCompound] = compounds;
  const hasSeveralCompounds = compounds.length > 1;

  function formatSubtitle(): string {
    if (status !== 'active' && statusChangedAt) {
      const date = formatDate(getDatePart(statusChangedAt));
      return t(status === 'paused' ? 'list.pausedSince' : 'list.endedOn', { date });
    }
    return firstCompound && !hasSeveralCompounds
      ? formatProgress(firstCompound.progress)
      : t('list.compoundCount', { count: compounds.length });
  }

  function getLabels({ protocolCompound, progress, nextDose }: CompoundSummary): CompoundLabels {
    return {
      name: getCompound(protocolCompound.compoundId).name,
      progress: hasSeveralCompounds ? formatProgress(progress) : null,
      amount: nextDose && formatDoseAmount(nextDose),
      dueTime: nextDose && formatDayAndTime(joinDateTime(nextDose.date, nextDose.time)),
    };
  }

  const subtitle = formatSubtitle();
  const compoundLabels = compounds
    .map(getLabels)
    .flatMap(({ name, progress, amount, dueTime }) => [name, progress, amount, dueTime]);

  return (
    <TouchableCard
      accessibilityLabel={joinAccessibilityLabels([protocol.name, subtitle, ...compoundLabels])}
      onPress={() => router.push(`/protocols/${protocol.id}`)}
    >
      <Row gap="md">
        <RowContent
          title={protocol.name}
          description={subtitle}
          icon={STATUS_ICONS[status]}
          tone={
            firstCompound ? getCompoundColor(firstCompound.protocolCompound.compoundId) : 'neutral'
          }
        />
        <ChevronRight size={20} color={colors.secondary} />
      </Row>
      {compounds.map((compound) => (
        <Column key={compound.protocolCompound.id} gap="md">
          {hasSeveralCompounds && <Divider />}
          {hasSeveralCompounds && <NextDoseLine {...getLabels(compound)} />}
          <StageProgressBar
            progress={compound.progress}
            color={getCompoundColor(compound.protocolCompound.compoundId).color}
          />
          {!hasSeveralCompounds && <NextDoseLine {...getLabels(compound)} />}
        </Column>
      ))}
    </TouchableCard>
  );
}

function NextDoseLine({ name, progress, amount, dueTime }: CompoundLabels): ReactNode {
  return (
    <Column>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="caption">
          <Text variant="captionStrong">{name}</Text> {amount}
        </Text>
        {dueTime !== null && (
          <Text variant="caption" color="secondary">
            {dueTime}
          </Text>
        )}
      </Row>
      {progress !== null && (
        <Text variant="caption" color="secondary">
          {progress}
        </Text>
      )}
    </Column>
  );
}
