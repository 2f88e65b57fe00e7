import type { RegionalSettings } from '@halflight/mobile/src/services/deviceSettings';

const SUNDAY_FIRST_LOCALE_PATTERN = /-(US|CA|MX|BR|JP)$/;

export function readBrowserRegionalSettings(): RegionalSettings {
  const locale = navigator.language;
  const { timeZone, hour12 } = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    timeZone,
    locale,
    languageCodes: navigator.languages.map((language) => language.slice(0, 2)),
    firstWeekday: SUNDAY_FIRST_LOCALE_PATTERN.test(locale) ? 0 : 1,
    uses24HourClock: !hour12,
  };
}
