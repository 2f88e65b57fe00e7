import { findThousandsSeparator, getDecimalSeparator } from '../../units';
import { DATE_ORDERS, type DateCell, type DateOrder } from '../cells/dateCell';
import { convertToNumber, DECIMAL_SEPARATORS, type DecimalSeparator } from '../cells/quantityCell';
import type { ImportQuestion } from '../questions';
import type { Cell } from './drafts';

/** When `question` is set, its answer replaces `value`. */
interface Inference<Value> {
  value: Value;
  question: ImportQuestion | null;
}

/** The order is known when all orders that can read the whole file give the same dates. */
export function inferDateOrder(cells: readonly Cell<DateCell>[]): Inference<DateOrder> {
  const completeOrders = DATE_ORDERS.filter((order) =>
    cells.every(({ value }) => value?.dateByOrder[order] !== null),
  );
  // In a file that mixes orders, the rows that contradict the answer become row errors.
  const orders: readonly DateOrder[] =
    completeOrders.length > 0 ? completeOrders : ['dayFirst', 'monthFirst'];
  const [firstOrder = 'dayFirst'] = orders;
  const example = cells.find(({ value }) =>
    orders.some((order) => value?.dateByOrder[order] !== value?.dateByOrder[firstOrder]),
  );
  if (!example) return { value: firstOrder, question: null };

  const options = orders.map((order) => ({
    order,
    date: example.value?.dateByOrder[order] ?? null,
  }));
  return { value: firstOrder, question: { kind: 'dateOrder', example: example.text, options } };
}

/**
 * "1.125" is a decimal when the other numbers of the file use that separator and no other. In a
 * file without other decimals, `locale` decides. A number that ends in 0, as "1.500" does, is asked.
 * Grouped thousands are never assumed: a wrong reading is off by a factor of 1,000.
 */
export function inferDecimalSeparator(
  numberTexts: readonly string[],
  locale: string,
): Inference<DecimalSeparator> {
  const distinctTexts = [...new Set(numberTexts)];
  const plainTexts = distinctTexts.filter((text) => findThousandsSeparator(text) === null);
  const fileSeparators = DECIMAL_SEPARATORS.filter((separator) =>
    plainTexts.some((text) => text.includes(separator)),
  );
  const [value = getDecimalSeparator(locale)] = fileSeparators;
  const example = distinctTexts.find((text) => {
    const separator = findThousandsSeparator(text);
    if (separator === null) return false;
    return separator !== value || fileSeparators.length > 1 || text.endsWith('0');
  });
  if (example === undefined) return { value, question: null };

  const options = DECIMAL_SEPARATORS.map((separator) => ({
    separator,
    value: convertToNumber(example, separator),
  }));
  return { value, question: { kind: 'decimalSeparator', example, options } };
}

export function hasClockTime({ value }: Cell<DateCell>): boolean {
  return value?.time ? value.time.time !== '00:00' || value.time.offset !== null : false;
}
