import { getLanguageCode } from '@halflight/core/locale';
import type { Language } from '@halflight/core/records';

/** Each language in its own spelling, so that it is recognizable whatever the current language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
  de: 'Deutsch',
  fr: 'Français',
  it: 'Italiano',
};

/**
 * Returns the locale for dates: the app's language with the device's region. English falls back to
 * the US month-first order in a region without English locale data, so that order is checked.
 */
export function selectDateLocale(language: Language, deviceLocale: string): string {
  const regionCode = /-([A-Z]{2}|\d{3})(?:-|$)/.exec(deviceLocale)?.[1];
  const locale = regionCode ? `${getLanguageCode(language)}-${regionCode}` : language;
  return language === 'en' && isDayFirst(deviceLocale) && !isDayFirst(locale) ? 'en-GB' : locale;
}

function isDayFirst(locale: string): boolean {
  return new Intl.DateTimeFormat(locale, { timeZone: 'UTC' })
    .format(Date.UTC(2000, 0, 31))
    .startsWith('31');
}
