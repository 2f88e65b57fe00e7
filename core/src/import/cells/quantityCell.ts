import { findThousandsSeparator } from '../../units';
import { foldText } from './text';

export const DECIMAL_SEPARATORS = ['.', ','] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

/** The number stays text until the decimal separator of the whole file is known. */
export interface QuantityCell {
  numberText: string;
  /** Empty when the cell has no unit. */
  unitText: string;
}

const POUNDS_PER_STONE = 14;

const QUANTITY_PATTERN = /^((?:\d+(?:[.,]\d+)?|[.,]\d+)(?:e[+-]?\d+)?) ?([a-zμ][a-z.]*)?$/;
const STONES_PATTERN = /^(\d+) ?(?:st|stones?)(?: ?(\d{1,2}(?:\.\d{1,2})?) ?(?:lbs?)?)?$/;

/** Parses one non-negative number followed by at most one word, such as "0,25 mg". */
export function parseQuantityCell(text: string): QuantityCell | null {
  const [, numberText, unitText = ''] = QUANTITY_PATTERN.exec(foldText(text)) ?? [];
  return numberText === undefined ? null : { numberText, unitText };
}

/** Like parseQuantityCell, and converts "14 st 3 lb" to pounds. */
export function parseWeightCell(text: string): QuantityCell | null {
  const [, stones, pounds = '0'] = STONES_PATTERN.exec(foldText(text)) ?? [];
  if (stones === undefined) return parseQuantityCell(text);
  return { numberText: String(Number(stones) * POUNDS_PER_STONE + Number(pounds)), unitText: 'lb' };
}

/** `decimalSeparator` only decides text that could be grouped thousands, such as "1,000". */
export function convertToNumber(numberText: string, decimalSeparator: DecimalSeparator): number {
  const separator = findThousandsSeparator(numberText);
  const isGrouped = separator !== null && separator !== decimalSeparator;
  return Number(isGrouped ? numberText.replace(separator, '') : numberText.replace(',', '.'));
}
