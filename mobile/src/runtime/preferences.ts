import { selectLanguage } from '@halflight/core/locale';
import type { Language } from '@halflight/core/records';
import { getDefaultWeightUnit, type WeightUnit } from '@halflight/core/units';
import * as z from 'zod';
import type { Database } from '../db/database';
import type { DeviceValue } from '../db/deviceValueRepository';
import { findSetting } from '../db/settingRepository';
import type { RegionalSettings } from '../services/deviceSettings';

/** Null follows the system. */
export const THEME_PREFERENCE: DeviceValue<'light' | 'dark' | null> = {
  key: 'theme',
  schema: z.enum(['light', 'dark']).nullable(),
  defaultValue: null,
};

export interface LocalePreferences {
  language: Language;
  weightUnit: WeightUnit;
}

/** Returns the user's choices, with the device's defaults for those that are unset. */
export function readLocalePreferences(
  database: Database,
  { languageCodes, locale }: RegionalSettings,
): LocalePreferences {
  return {
    language: findSetting(database, 'locale') ?? selectLanguage(languageCodes),
    weightUnit: findSetting(database, 'weightUnit') ?? getDefaultWeightUnit(locale),
  };
}
