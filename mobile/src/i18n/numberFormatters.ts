import { MIN_DISPLAYED_ESTIMATE } from '@halflight/core/levels';
import {
  convertFromKg,
  getDecimalSeparator,
  type DoseUnit,
  type Quantity,
  type WeightUnit,
} from '@halflight/core/units';
import type { TFunction } from 'i18next';
import { NO_BREAK_SPACE } from './labels';

const MINUS_SIGN = '\u2212';
/** A count that selects the general plural form in every supported language. */
const PLURAL_COUNT = 2;

/** Has no grouping, so "1,000" can never be misread as one and `parseDecimal` accepts the output. */
const plainDecimalFormat = new Intl.NumberFormat('en-US', {
  useGrouping: false,
  maximumSignificantDigits: 15,
});

export interface NumberFormatters {
  /** Without trailing zeros. Rounds only when `maxFractionDigits` is given. */
  formatNumber: (value: number, maxFractionDigits?: number) => string;
  /** "+1.5", "−0.8" or "0" */
  formatSignedNumber: (value: number, maxFractionDigits: number) => string;
  /** An integer with grouping: "25,000" */
  formatCount: (count: number) => string;
  /** 0.92 is "92%". */
  formatPercent: (ratio: number) => string;
  /** A modelled value, at a precision that does not suggest a measurement. */
  formatEstimate: (value: number) => string;
  formatUnit: (unit: DoseUnit | WeightUnit, amount?: number) => string;
  /** "0.125 mg". An entered amount is never rounded. */
  formatAmount: (quantity: Quantity) => string;
  /** "91.2 kg", in the user's weight unit. */
  formatWeight: (valueKg: number) => string;
  /** "−0.8 kg", in the user's weight unit. */
  formatWeightChange: (changeKg: number, maxFractionDigits?: number) => string;
  /** "7 days" */
  formatDuration: (value: number, unit: 'minutes' | 'hours' | 'days' | 'weeks') => string;
}

interface NumberFormatOptions {
  /** The device's locale, which sets the decimal mark whatever the app's language. */
  numberLocale: string;
  weightUnit: WeightUnit;
}

export function createNumberFormatters(
  t: TFunction,
  { numberLocale, weightUnit }: NumberFormatOptions,
): NumberFormatters {
  const decimalSeparator = getDecimalSeparator(numberLocale);
  const countFormat = new Intl.NumberFormat(numberLocale);
  const percentFormat = new Intl.NumberFormat(numberLocale, { style: 'percent' });

  function formatNumber(value: number, maxFractionDigits?: number): string {
    const roundedValue =
      maxFractionDigits === undefined ? value : Number(value.toFixed(maxFractionDigits));
    const digits = plainDecimalFormat.format(Math.abs(roundedValue)).replace('.', decimalSeparator);
    return roundedValue < 0 ? MINUS_SIGN + digits : digits;
  }

  function formatSignedNumber(value: number, maxFractionDigits: number): string {
    const text = formatNumber(value, maxFractionDigits);
    return value > 0 && text !== '0' ? `+${text}` : text;
  }

  function formatUnit(unit: DoseUnit | WeightUnit, amount = PLURAL_COUNT): string {
    return t(`units.${unit}`, { count: amount });
  }

  return {
    formatNumber,
    formatSignedNumber,
    formatUnit,
    formatCount: (count) => countFormat.format(count),
    formatPercent: (ratio) => percentFormat.format(ratio),
    formatEstimate: (value) =>
      value > 0 && value < MIN_DISPLAYED_ESTIMATE
        ? `<${formatNumber(MIN_DISPLAYED_ESTIMATE)}`
        : formatNumber(Number(value.toPrecision(value < 1 ? 2 : 3))),
    formatAmount: ({ amount, unit }) =>
      formatNumber(amount) + NO_BREAK_SPACE + formatUnit(unit, amount),
    formatWeight: (valueKg) =>
      formatNumber(convertFromKg(valueKg, weightUnit), 1) + NO_BREAK_SPACE + formatUnit(weightUnit),
    formatWeightChange: (changeKg, maxFractionDigits = 1) =>
      formatSignedNumber(convertFromKg(changeKg, weightUnit), maxFractionDigits) +
      NO_BREAK_SPACE +
      formatUnit(weightUnit),
    formatDuration: (value, unit) =>
      t(`duration.${unit}`, { count: value, value: formatNumber(value) }),
  };
}
