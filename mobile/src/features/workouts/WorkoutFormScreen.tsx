import {
  COMMON_WORKOUT_TYPES,
  createUpsert,
  LIMITS,
  type RecordWrite,
  type Workout,
} from '@halflight/core/records';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { listCustomWorkoutTypes } from '../../db/workoutRepository';
import { Card, EqualColumns } from '../../design';
import { useClock, useDatabaseQuery, useServices } from '../../runtime';
import { EntryFormScreen } from '../entries/EntryFormScreen';
import { resolveTag } from '../entries/resolveTag';
import {
  allowBlank,
  createEntryTime,
  EntryTimeField,
  FormTextField,
  useFieldSchemas,
} from '../forms';
import { useWorkoutTypeLabel } from './useWorkoutTypeLabel';
import { WorkoutTypeField } from './WorkoutTypeField';

/** Edits `workout`, or adds one when it is absent. */
export function WorkoutFormScreen({ workout }: { workout?: Workout }): ReactNode {
  const { t } = useTranslation(['workouts', 'common']);
  const { createId } = useServices();
  const clock = useClock();
  const getWorkoutTypeLabel = useWorkoutTypeLabel();
  const { createTextSchema, createWholeNumberSchema, entryTimeSchema } = useFieldSchemas();
  const customTypes = useDatabaseQuery({
    queryKey: ['customWorkoutTypes'],
    tableNames: ['workout'],
    read: listCustomWorkoutTypes,
  });
  const knownTypes = [...COMMON_WORKOUT_TYPES, ...customTypes];

  const schema = z.object({
    type: createTextSchema(LIMITS.nameLength.max)
      .min(1, t('typeRequired'))
      .transform((text) => resolveTag(text, knownTypes, getWorkoutTypeLabel)),
    minutes: createWholeNumberSchema(LIMITS.workoutMinutes),
    sets: allowBlank(createWholeNumberSchema(LIMITS.workoutSets)),
    time: entryTimeSchema,
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      type: workout?.type ?? '',
      minutes: String(workout?.minutes ?? ''),
      sets: String(workout?.sets ?? ''),
      time: workout
        ? { instant: workout.loggedAt, utcOffsetMinutes: workout.utcOffsetMinutes }
        : createEntryTime(clock),
    },
  });

  function createWrite({ time, ...fields }: z.output<typeof schema>): RecordWrite {
    return createUpsert('workout', {
      ...fields,
      id: workout?.id ?? createId(),
      loggedAt: time.instant,
      utcOffsetMinutes: time.utcOffsetMinutes,
    });
  }

  return (
    <EntryFormScreen entity="workout" editedId={workout?.id} form={form} createWrite={createWrite}>
      <Card>
        <Controller
          control={form.control}
          name="type"
          render={({ field, fieldState }) => (
            <WorkoutTypeField
              knownTypes={knownTypes}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </Card>
      <Card>
        <EqualColumns>
          <FormTextField
            control={form.control}
            name="minutes"
            label={t('minutes')}
            size="large"
            inputMode="numeric"
          />
          <FormTextField
            control={form.control}
            name="sets"
            label={t('sets')}
            size="large"
            inputMode="numeric"
          />
        </EqualColumns>
        <Controller
          control={form.control}
          name="time"
          render={({ field, fieldState }) => (
            <EntryTimeField
              label={t('common:when')}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </Card>
    </EntryFormScreen>
  );
}
