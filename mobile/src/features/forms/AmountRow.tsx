import type { DoseUnit } from '@halflight/core/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, TextField, WrappingColumn, type TextFieldProps } from '../../design';
import { useFormatters } from '../../runtime';
import { estimateAmountFieldWidth, MIN_FIELD_WIDTHS } from './fieldWidths';
import { UnitButton } from './UnitButton';

interface AmountRowProps extends Pick<TextFieldProps, 'accessibilityLabel' | 'error' | 'size'> {
  amount: string;
  unit: DoseUnit;
  onAmountChange: (amount: string) => void;
  onUnitChange: (unit: DoseUnit) => void;
  /** Shown beside the amount while the whole amount and its unit fit, and otherwise below it. */
  timeField: ReactNode;
}

export function AmountRow({
  amount,
  unit,
  onAmountChange,
  onUnitChange,
  timeField,
  size = 'regular',
  ...fieldProps
}: AmountRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatUnit } = useFormatters();
  const label = t('amount');
  const amountWidth = estimateAmountFieldWidth({
    label,
    amount,
    unitLabel: formatUnit(unit),
    size,
  });
  // Regular fields have equal widths, so that they align with the rows below them.
  const timeWidth = size === 'regular' ? amountWidth : MIN_FIELD_WIDTHS.large;

  return (
    <Row wrap gap="sm" align="flex-start">
      <WrappingColumn minWidth={amountWidth}>
        <TextField
          {...fieldProps}
          label={label}
          size={size}
          inputMode="decimal"
          value={amount}
          onChangeText={onAmountChange}
          accessory={<UnitButton value={unit} fieldSize={size} onChange={onUnitChange} />}
        />
      </WrappingColumn>
      {timeField ? <WrappingColumn minWidth={timeWidth}>{timeField}</WrappingColumn> : null}
    </Row>
  );
}
