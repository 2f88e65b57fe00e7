import type { ScheduleRevision } from '@halflight/core/records';
import {
  listNextDoses,
  previewChange,
  resolveConflict,
  type CreateWrites,
  type ScheduleConflict,
  type ScheduledDose,
} from '@halflight/core/schedule';
import { convertToLocalDateTime, joinDateTime } from '@halflight/core/time';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  FieldError,
  IconTile,
  RadioList,
  Row,
  Text,
  type Option,
} from '../../design';
import { joinLabels } from '../../i18n/labels';
import { useClock, useFormatters } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { GapBanner } from '../schedule/GapBanner';
import { useCurrentScheduleRecordsQuery } from '../schedule/scheduleQueries';
import { useSaveScheduleChange } from '../schedule/useSaveScheduleChange';
import { useScheduleFormatters } from '../schedule/useScheduleFormatters';

interface RevisionPreview {
  revision: ScheduleRevision;
  /** The next dose if the user chooses `revision`. */
  nextDose: ScheduledDose | undefined;
}

function createResolution(revision: ScheduleRevision): CreateWrites {
  return (records, context) => resolveConflict(records, revision, context);
}

export function ScheduleConflictCard({ conflict }: { conflict: ScheduleConflict }): ReactNode {
  const { t } = useTranslation('protocols');
  const { formatDayAndTime, formatDuration, formatList, formatTime } = useFormatters();
  const { formatDoseAmount, formatRest, formatStage } = useScheduleFormatters();
  const { getCompound } = useCompounds();
  const { id: protocolCompoundId, protocolId, compoundId } = conflict.protocolCompound;
  const records = useCurrentScheduleRecordsQuery();
  const clock = useClock();
  const saveChange = useSaveScheduleChange();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const protocol = records.protocol.find(({ id }) => id === protocolId);
  if (!protocol) return null;

  const previews = conflict.revisions.map((revision): RevisionPreview => {
    const newRecords = previewChange(records, createResolution(revision), clock);
    const [nextDose] = listNextDoses(newRecords, { count: 1, protocolCompoundId }, clock);
    return { revision, nextDose };
  });
  const selectedPreview = previews.find(({ revision }) => revision.id === selectedId);

  function describeRevision({ stages, unit, isRepeating }: ScheduleRevision): string[] {
    if (stages.length === 0) return [t('conflict.removed')];
    const lines = stages.map((stage) =>
      joinLabels([
        formatStage(stage, unit),
        formatList(stage.timesOfDay.map(formatTime)),
        stage.durationWeeks !== null && formatDuration(stage.durationWeeks, 'weeks'),
        formatRest(stage),
      ]),
    );
    return isRepeating ? [...lines, t('detail.repeats')] : lines;
  }

  function createOption({ revision, nextDose }: RevisionPreview): Option<string> {
    const lines = describeRevision(revision);
    const savedLabel = t('conflict.version', {
      dateTime: formatDayAndTime(convertToLocalDateTime(revision.createdAt, clock.timeZone)),
    });
    if (!nextDose) return { value: revision.id, label: savedLabel, description: lines.join('\n') };
    return {
      value: revision.id,
      label: t('conflict.nextDose', {
        amount: formatDoseAmount(nextDose),
        dateTime: formatDayAndTime(joinDateTime(nextDose.date, nextDose.time)),
      }),
      description: [...lines, savedLabel].join('\n'),
    };
  }

  function confirmSelection(): void {
    setIsSubmitted(true);
    if (selectedPreview)
      saveChange(createResolution(selectedPreview.revision), { message: t('conflict.done') });
  }

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={TriangleAlert} tone="notice" />
        <Column fill gap="xs">
          <Text role="heading" variant="cardTitle">
            {t('conflict.title', { compound: getCompound(compoundId).name })}
          </Text>
          <Text variant="caption" color="secondary">
            {t('conflict.message', { protocol: protocol.name })}
          </Text>
        </Column>
      </Row>
      <RadioList
        label={protocol.name}
        options={previews.map(createOption)}
        value={selectedId}
        onChange={setSelectedId}
      />
      {selectedPreview?.nextDose && <GapBanner nextDose={selectedPreview.nextDose} />}
      <FieldError
        message={isSubmitted && !selectedPreview ? t('conflict.choiceRequired') : undefined}
      />
      <Button label={t('conflict.confirm')} onPress={confirmSelection} />
    </Card>
  );
}
