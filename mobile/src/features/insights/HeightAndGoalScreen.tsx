import { createSettingWrite } from '@halflight/core/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Card, EqualColumns, Text } from '../../design';
import {
  useFormatters,
  useLocalePreferences,
  useSaveRecords,
  useSettingQuery,
} from '../../runtime';
import { allowBlank, FormScreen, FormTextField } from '../forms';
import { useWeightInput } from '../weight/useWeightInput';
import { useHeightInput } from './useHeightInput';

export function HeightAndGoalScreen(): ReactNode {
  const { t } = useTranslation(['insights', 'common']);
  const { formatUnit } = useFormatters();
  // Fixed while the form is open, so that a synced change of unit cannot reinterpret typed numbers.
  const [weightUnit] = useState(useLocalePreferences().weightUnit);
  const saveRecords = useSaveRecords();
  const heightInput = useHeightInput(useSettingQuery('heightCm'), weightUnit);
  const goalInput = useWeightInput(useSettingQuery('goalWeightKg'));

  const schema = z.object({
    height: heightInput.schema,
    goal: allowBlank(goalInput.createWeightSchema(weightUnit)),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      height: heightInput.defaultTexts,
      goal: goalInput.formatStoredWeight(weightUnit),
    },
  });
  const { dirtyFields } = useFormState({ control: form.control });

  /** Skips an unedited setting, because its field holds a rounded value. */
  function saveSettings({ height, goal }: z.output<typeof schema>): boolean {
    const writes = [
      ...(dirtyFields.height ? [createSettingWrite('heightCm', height)] : []),
      ...(dirtyFields.goal ? [createSettingWrite('goalWeightKg', goal)] : []),
    ];
    return saveRecords(writes, { message: t('body.saved') });
  }

  return (
    <FormScreen
      title={t('body.title')}
      form={form}
      submitLabel={t('common:save')}
      onSubmit={saveSettings}
    >
      <Card>
        <Text color="secondary">{t('body.description')}</Text>
        <EqualColumns>
          {heightInput.fieldNames.map((name) => (
            <FormTextField
              key={name}
              control={form.control}
              name={`height.${name}`}
              label={t(`body.${name}`)}
              suffix={t(`body.units.${name}`)}
              inputMode="decimal"
            />
          ))}
        </EqualColumns>
        <FormTextField
          control={form.control}
          name="goal"
          label={t('body.goalWeight')}
          suffix={formatUnit(weightUnit)}
          inputMode="decimal"
        />
      </Card>
    </FormScreen>
  );
}
