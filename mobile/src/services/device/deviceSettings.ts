import { isKnownTimeZone } from '@halflight/core/time';
import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceSettings } from '../deviceSettings';
import { deviceAppLifecycle } from './appLifecycle';

/** expo-localization numbers weekdays from 1 for Sunday. */
const EXPO_MONDAY = 2;

export const deviceSettings: DeviceSettings = {
  getRegionalSettings() {
    const locales = getLocales();
    const [{ languageCode, regionCode, languageTag }] = locales;
    const [calendar] = getCalendars();
    return {
      timeZone: selectTimeZone(calendar.timeZone),
      // regionCode is the Region setting, which can differ from the region of the language.
      locale: languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag,
      languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
      firstWeekday: (calendar.firstWeekday ?? EXPO_MONDAY) - 1,
      uses24HourClock: calendar.uses24hourClock ?? true,
    };
  },
  // Android emits no time zone event, so the settings are read again on every lifecycle change.
  subscribe: deviceAppLifecycle.subscribe,
  openAppSettings: openSettings,
};

/** The system can report no zone, or a name that Intl knows only by an alias. */
function selectTimeZone(systemTimeZone: string | null): string {
  return systemTimeZone !== null && isKnownTimeZone(systemTimeZone)
    ? systemTimeZone
    : new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
