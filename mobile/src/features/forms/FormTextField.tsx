import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../design';

interface FormTextFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...textFieldProps}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function NoteField<Input extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Input, Output>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  return <FormTextField label={t('note')} placeholder={t('optional')} multiline {...props} />;
}
