import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../forms';

interface HalfLifeFieldsProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  hoursName: FieldPathByValue<Input, string>;
  sourceName: FieldPathByValue<Input, string>;
}

/** The fields that useHalfLifeSchema validates. */
export function HalfLifeFields<Input extends FieldValues, Output>({
  control,
  hoursName,
  sourceName,
}: HalfLifeFieldsProps<Input, Output>): ReactNode {
  const { t } = useTranslation(['compounds', 'common']);
  return (
    <>
      <FormTextField
        control={control}
        name={hoursName}
        label={t('halfLife.hours')}
        placeholder={t('common:optional')}
        suffix={t('halfLife.hoursSuffix')}
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name={sourceName}
        label={t('halfLife.source')}
        placeholder={t('halfLife.sourcePlaceholder')}
        multiline
      />
    </>
  );
}
