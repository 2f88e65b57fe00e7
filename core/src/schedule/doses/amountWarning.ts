import { convertAmount, removeFloatingPointError, type Quantity } from '../../units';

const WARNING_RATIO = 5;

type AmountWarning = 'muchHigher' | 'muchLower';

/**
 * Flags an `entered` amount that is at least 5 times, or at most a fifth of, the `planned` one.
 * Returns null when their units do not convert.
 */
export function getAmountWarning(entered: Quantity, planned: Quantity): AmountWarning | null {
  const amount = convertAmount(entered, planned.unit);
  if (amount === null) return null;
  if (removeFloatingPointError(amount / planned.amount) >= WARNING_RATIO) return 'muchHigher';
  if (removeFloatingPointError(planned.amount / amount) >= WARNING_RATIO) return 'muchLower';
  return null;
}
