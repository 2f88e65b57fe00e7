import { createUpsert, type RecordWrite, type WeightEntry } from '@halflight/core/records';
import { WEIGHT_UNITS, type WeightUnit } from '@halflight/core/units';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Card, SegmentedControl } from '../../design';
import { useClock, useFormatters, useLocalePreferences, useServices } from '../../runtime';
import { EntryFormScreen } from '../entries/EntryFormScreen';
import { createEntryTime, EntryTimeField, FormTextField, useFieldSchemas } from '../forms';
import { PreviousWeightCard } from './PreviousWeightCard';
import { useWeightInput } from './useWeightInput';

/** Edits `entry`, or adds one when it is absent. */
export function WeightFormScreen({ entry }: { entry?: WeightEntry }): ReactNode {
  const { t } = useTranslation(['weight', 'common']);
  const { formatUnit, formatWeight } = useFormatters();
  const { weightUnit: displayUnit } = useLocalePreferences();
  const { createId } = useServices();
  const clock = useClock();
  const { entryTimeSchema } = useFieldSchemas();
  const { formatStoredWeight, createWeightSchema } = useWeightInput(entry?.valueKg ?? null);
  const [id] = useState(() => entry?.id ?? createId());
  const [unit, setUnit] = useState(displayUnit);

  const schema = z.object({ weight: createWeightSchema(unit), time: entryTimeSchema });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      weight: formatStoredWeight(displayUnit),
      time: entry
        ? { instant: entry.measuredAt, utcOffsetMinutes: entry.utcOffsetMinutes }
        : createEntryTime(clock),
    },
  });
  const { field: timeField, fieldState: timeState } = useController({
    control: form.control,
    name: 'time',
  });
  const weightText = useWatch({ control: form.control, name: 'weight' });
  const enteredKg = schema.shape.weight.safeParse(weightText).data ?? null;
  const isConverted = enteredKg !== null && unit !== displayUnit;

  /** Converts the stored weight. A number that the user typed keeps its digits. */
  function changeUnit(nextUnit: WeightUnit): void {
    if (weightText === formatStoredWeight(unit))
      form.setValue('weight', formatStoredWeight(nextUnit));
    form.clearErrors('weight');
    setUnit(nextUnit);
  }

  function createWrite({ weight, time }: z.output<typeof schema>): RecordWrite {
    const { instant: measuredAt, utcOffsetMinutes } = time;
    return createUpsert('weightEntry', { id, valueKg: weight, measuredAt, utcOffsetMinutes });
  }

  return (
    <EntryFormScreen
      entity="weightEntry"
      editedId={entry?.id}
      form={form}
      createWrite={createWrite}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="weight"
          label={t('title')}
          size="large"
          inputMode="decimal"
          autoFocus={!entry}
          hint={isConverted ? t('shownAs', { weight: formatWeight(enteredKg) }) : undefined}
          accessory={
            <SegmentedControl
              isCompact
              label={t('common:unit')}
              options={WEIGHT_UNITS.map((value) => ({ value, label: formatUnit(value) }))}
              value={unit}
              onChange={changeUnit}
              background="page"
            />
          }
        />
        <EntryTimeField
          label={t('common:when')}
          value={timeField.value}
          onChange={timeField.onChange}
          error={timeState.error?.message}
        />
      </Card>
      <PreviousWeightCard entryId={id} measuredAt={timeField.value.instant} enteredKg={enteredKg} />
    </EntryFormScreen>
  );
}
