import type { Compound } from '@halflight/core/records';
import {
  canChangeStartDate,
  previewStageOutlines,
  type ScheduleRecords,
  type StageOutline,
} from '@halflight/core/schedule';
import type { ReactNode } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../design';
import { useClock } from '../../runtime';
import { CompoundSettings } from './CompoundSettings';
import type { ProtocolFormApi } from './protocolValues';
import { StageList } from './StageList';
import { StartDateField } from './StartDateField';
import { collectStages, useStageParser } from './useStageParser';

/** Dates do not depend on amounts, so the preview substitutes valid ones. They are never shown. */
const PREVIEW_AMOUNTS = { amount: '1', equivalentMg: '' };

interface CompoundEntryCardProps {
  form: ProtocolFormApi;
  index: number;
  protocolCompoundId: string;
  compound: Compound;
  records: ScheduleRecords;
  onRemove: () => void;
}

export function CompoundEntryCard({
  form,
  index,
  protocolCompoundId,
  compound,
  records,
  onRemove,
}: CompoundEntryCardProps): ReactNode {
  const { t } = useTranslation('protocolEditor');
  const clock = useClock();
  const parseStages = useStageParser();
  const { control } = form;
  const { isSubmitted } = useFormState({ control });
  const [protocolId, protocolStartDate] = useWatch({ control, name: ['id', 'startDate'] });
  const { field: startDateField } = useController({ control, name: `entries.${index}.startDate` });
  const { field: scheduleField } = useController({ control, name: `entries.${index}.schedule` });
  const schedule = scheduleField.value;
  const ownStartDate = startDateField.value;

  function listOutlines(): StageOutline[] {
    const stageValues = schedule.stages.map((stage) => ({ ...stage, ...PREVIEW_AMOUNTS }));
    const stages = collectStages(parseStages({ ...schedule, stages: stageValues }));
    if (!stages) return [];
    const draft = {
      ...schedule,
      stages,
      protocolCompoundId,
      compoundId: compound.id,
      startDate: ownStartDate ?? protocolStartDate,
      firstDueDate: null,
    };
    return previewStageOutlines(records, protocolId, draft, clock);
  }

  return (
    <Card role="group" aria-label={compound.name}>
      <CompoundSettings
        form={form}
        index={index}
        compound={compound}
        unit={schedule.unit}
        onRemove={onRemove}
      />
      {ownStartDate !== null && canChangeStartDate(records, protocolCompoundId, clock) && (
        <StartDateField
          label={t('compound.startDate')}
          value={ownStartDate}
          onChange={startDateField.onChange}
        />
      )}
      <StageList
        schedule={schedule}
        parsedStages={parseStages(schedule)}
        outlines={listOutlines()}
        isSubmitted={isSubmitted}
        onChange={scheduleField.onChange}
      />
    </Card>
  );
}
