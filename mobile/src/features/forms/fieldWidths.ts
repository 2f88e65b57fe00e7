// A text input clips its text instead of growing, so a field that shares a row reserves its width.
// All widths are in points at the default text size, and are rounded up from Manrope's metrics.
export const MIN_FIELD_WIDTHS = { regular: 120, large: 144 };
const DIGIT_WIDTHS = { regular: 11, large: 18 };
const DECIMAL_MARK_WIDTHS = { regular: 6, large: 10 };
const LABEL_CHARACTER_WIDTH = 8;
const VALUE_CHARACTER_WIDTH = 9;
const PADDING_WIDTH = 26;
const UNIT_CHEVRON_AND_GAP_WIDTH = 32;

interface AmountFieldContent {
  label: string;
  amount: string;
  unitLabel: string;
  size: keyof typeof MIN_FIELD_WIDTHS;
}

export function estimateFieldWidth(valueText: string): number {
  return Math.max(
    MIN_FIELD_WIDTHS.regular,
    PADDING_WIDTH + valueText.length * VALUE_CHARACTER_WIDTH,
  );
}

export function estimateAmountFieldWidth({
  label,
  amount,
  unitLabel,
  size,
}: AmountFieldContent): number {
  const digitCount = amount.replace(/[.,]/g, '').length;
  const amountWidth = digitCount * DIGIT_WIDTHS[size] + DECIMAL_MARK_WIDTHS[size];
  const inputWidth = Math.max(label.length * LABEL_CHARACTER_WIDTH, amountWidth);
  const unitWidth = unitLabel.length * VALUE_CHARACTER_WIDTH + UNIT_CHEVRON_AND_GAP_WIDTH;
  return Math.max(MIN_FIELD_WIDTHS[size], PADDING_WIDTH + inputWidth + unitWidth);
}
