import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../design';

/** For an amount in mL or units. Validate it with `optionalAmountSchema`. */
export function EquivalentMgField(
  props: Pick<TextFieldProps, 'value' | 'onChangeText' | 'error' | 'accessibilityLabel'>,
): ReactNode {
  const { t } = useTranslation(['forms', 'common']);
  return (
    <TextField
      label={t('equivalentMg.label')}
      hint={t('equivalentMg.hint')}
      suffix={t('common:units.mg')}
      inputMode="decimal"
      {...props}
    />
  );
}
