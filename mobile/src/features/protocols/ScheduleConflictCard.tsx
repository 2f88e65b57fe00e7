import type { ScheduleRevision } from '@halflight/core/records';
import {
  listNextDoses,
  previewChange,
  resolveConflict,
  type CreateWrites,
  type ScheduleConflict,
} from '@halflight/core/schedule';
import { convertToLocalDateTime, joinDateTime } from '@halflight/core/time';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  DividedList,
  FieldError,
  IconTile,
  RadioRow,
  Row,
  Text,
} from '../../design';
import { joinLabels } from '../../i18n/labels';
import { useClock, useFormatters } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { GapBanner } from '../schedule/ChangePreview';
import { useCurrentScheduleRecordsQuery } from '../schedule/scheduleQueries';
import { useSaveScheduleChange } from '../schedule/useSaveScheduleChange';
import { useScheduleFormatters } from '../schedule/useScheduleFormatters';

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

  const options = conflict.revisions.map((revision) => {
    const newRecords = previewChange(records, createResolution(revision), clock);
    const [nextDose] = listNextDoses(newRecords, { count: 1, protocolCompoundId }, clock);
    return { revision, nextDose };
  });
  const selectedOption = options.find(({ revision }) => revision.id === selectedId);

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

  function confirmSelection(): void {
    setIsSubmitted(true);
    if (selectedOption)
      saveChange(createResolution(selectedOption.revision), { message: t('conflict.done') });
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
      <Column role="radiogroup" aria-label={protocol.name}>
        <DividedList>
          {options.map(({ revision, nextDose }) => {
            const savedAt = formatDayAndTime(
              convertToLocalDateTime(revision.createdAt, clock.timeZone),
            );
            const nextDoseText =
              nextDose &&
              t('conflict.nextDose', {
                amount: formatDoseAmount(nextDose),
                dateTime: formatDayAndTime(joinDateTime(nextDose.date, nextDose.time)),
              });
            const savedText = t('conflict.version', { dateTime: savedAt });
            const lines = [...describeRevision(revision), ...(nextDoseText ? [savedText] : [])];
            return (
              <RadioRow
                key={revision.id}
                title={nextDoseText ?? savedText}
                description={lines.join('\n')}
                isSelected={revision.id === selectedId}
                onSelect={() => setSelectedId(revision.id)}
              />
            );
          })}
        </DividedList>
      </Column>
      {selectedOption?.nextDose && <GapBanner nextDose={selectedOption.nextDose} />}
      <FieldError
        message={isSubmitted && !selectedOption ? t('conflict.choiceRequired') : undefined}
      />
      <Button label={t('conflict.confirm')} onPress={confirmSelection} />
    </Card>
  );
}
