import type { Language } from '@halflight/core/records';
import type { LocalDate } from '@halflight/core/time';
import type { WeightUnit } from '@halflight/core/units';
import type { i18n } from 'i18next';
import { createDateFormatters, type DateFormatters } from './dateFormatters';
import { selectDateLocale } from './languages';
import { createNumberFormatters, type NumberFormatters } from './numberFormatters';

interface FormatOptions {
  language: Language;
  /** The device's locale. */
  locale: string;
  uses24HourClock: boolean;
  weightUnit: WeightUnit;
  today: LocalDate;
}

export interface Formatters extends DateFormatters, NumberFormatters {
  /** "a, b and c" */
  formatList: (items: readonly string[]) => string;
}

export function createFormatters(
  i18nInstance: i18n,
  { language, locale, uses24HourClock, weightUnit, today }: FormatOptions,
): Formatters {
  const t = i18nInstance.getFixedT(language);
  return {
    ...createDateFormatters(t, {
      dateLocale: selectDateLocale(language, locale),
      uses24HourClock,
      today,
    }),
    ...createNumberFormatters(t, { numberLocale: locale, weightUnit }),
    formatList: (items) =>
      items.length < 2
        ? items.join('')
        : t('listEnd', { items: items.slice(0, -1).join(', '), lastItem: items.at(-1) ?? '' }),
  };
}
