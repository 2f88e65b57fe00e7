import type { Compound } from '@halflight/core/records';
import { canChangeStartDate } from '@halflight/core/schedule';
import { getToday } from '@halflight/core/time';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Syringe from 'lucide-react-native/icons/syringe';
import { useState, type ReactNode } from 'react';
import { useController, useFieldArray, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  FieldError,
  navigateBack,
  Row,
  StatusCard,
  WrappingColumn,
} from '../../design';
import { useClock, useFormatters, useServices } from '../../runtime';
import { CompoundPickerSheet } from '../compounds/CompoundPickerSheet';
import { createHalfLifeValues } from '../compounds/halfLifeForm';
import { estimateFieldWidth, FormScreen, FormTextField } from '../forms';
import { CompoundEntryCard } from './CompoundEntryCard';
import type { ProtocolSubmission, ProtocolValues } from './protocolValues';
import { ReviewSheet } from './ReviewSheet';
import { createEmptyStage } from './stageValues';
import { StartDateField } from './StartDateField';
import { useProtocolSchema } from './useProtocolSchema';
import { useProtocolSubmission } from './useProtocolSubmission';

const MIN_NAME_FIELD_WIDTH = 144;

interface ProtocolFormProps {
  initialValues: ProtocolValues;
  isNew: boolean;
}

export function ProtocolForm({ initialValues, isNew }: ProtocolFormProps): ReactNode {
  const { t } = useTranslation('protocolEditor');
  const { createId } = useServices();
  const formatters = useFormatters();
  const clock = useClock();
  const { records, review, submitProtocol } = useProtocolSubmission();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const form = useForm<ProtocolValues, unknown, ProtocolSubmission>({
    resolver: zodResolver(useProtocolSchema()),
    defaultValues: initialValues,
  });
  const { control } = form;
  const { isSubmitted } = useFormState({ control });
  const { fields: entries, append, remove } = useFieldArray({ control, name: 'entries' });
  const { field: startDateField } = useController({ control, name: 'startDate' });
  const isStartDateEditable = initialValues.entries.every(({ protocolCompoundId }) =>
    canChangeStartDate(records, protocolCompoundId, clock),
  );
  const fieldWidth = Math.max(
    MIN_NAME_FIELD_WIDTH,
    estimateFieldWidth(formatters.formatDay(startDateField.value)),
  );

  function addEntry(compound: Compound): void {
    const today = getToday(clock);
    const isAddedLater = !isNew && startDateField.value < today;
    const entry = {
      protocolCompoundId: createId(),
      startDate: isAddedLater || !isStartDateEditable ? today : null,
      halfLife: createHalfLifeValues(compound, formatters),
      schedule: { unit: 'mg' as const, isRepeating: false, stages: [createEmptyStage(createId())] },
    };
    append(entry, { shouldFocus: false });
    if (form.getValues('name').trim() === '') {
      form.setValue('name', compound.name, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <FormScreen
      title={t(isNew ? 'newTitle' : 'editTitle')}
      form={form}
      submitLabel={t('save')}
      onSubmit={submitProtocol}
      onSaved={isNew ? () => router.replace(`/protocols/${initialValues.id}`) : navigateBack}
    >
      <Card>
        <Row wrap gap="sm" align="flex-start">
          <WrappingColumn minWidth={fieldWidth}>
            <FormTextField control={control} name="name" label={t('name')} />
          </WrappingColumn>
          {isStartDateEditable && (
            <WrappingColumn minWidth={fieldWidth}>
              <StartDateField
                label={t('startDate')}
                value={startDateField.value}
                onChange={startDateField.onChange}
              />
            </WrappingColumn>
          )}
        </Row>
      </Card>
      {entries.map((entry, index) => (
        <CompoundEntryCard
          key={entry.id}
          form={form}
          index={index}
          protocolCompoundId={entry.protocolCompoundId}
          compound={entry.halfLife.compound}
          records={records}
          onRemove={() => remove(index)}
        />
      ))}
      {entries.length > 0 ? (
        <Button
          variant="surface"
          icon={Plus}
          label={t('compound.add')}
          onPress={() => setIsPickerOpen(true)}
        />
      ) : (
        <>
          <StatusCard
            icon={Syringe}
            title={t('compound.emptyTitle')}
            message={t('compound.emptyMessage')}
            secondaryAction={{
              label: t('compound.choose'),
              icon: Plus,
              onPress: () => setIsPickerOpen(true),
            }}
          />
          <FieldError message={isSubmitted ? t('errors.compoundRequired') : undefined} />
        </>
      )}
      {isPickerOpen && (
        <CompoundPickerSheet onSelect={addEntry} onClose={() => setIsPickerOpen(false)} />
      )}
      {review && <ReviewSheet {...review} />}
    </FormScreen>
  );
}
