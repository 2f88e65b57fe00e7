import type { SettingKey, SettingValue } from '@halflight/core/records';
import { readDeviceValue, type DeviceValue } from '../db/deviceValueRepository';
import { findSetting } from '../db/settingRepository';
import { useRegionalSettings } from './environmentHooks';
import { readLocalePreferences, type LocalePreferences } from './preferences';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns null when the user has not set the preference. */
export function useSettingQuery<Key extends SettingKey>(key: Key): SettingValue<Key> | null {
  return useDatabaseQuery({
    queryKey: ['setting', key],
    tableNames: ['setting'],
    read: (database) => findSetting(database, key),
  });
}

export function useDeviceValueQuery<Value>(deviceValue: DeviceValue<Value>): Value {
  return useDatabaseQuery({
    queryKey: ['deviceValue', deviceValue.key],
    tableNames: ['deviceValue'],
    read: (database) => readDeviceValue(database, deviceValue),
  });
}

export function useLocalePreferences(): LocalePreferences {
  const regionalSettings = useRegionalSettings();
  return useDatabaseQuery({
    queryKey: ['localePreferences', regionalSettings],
    tableNames: ['setting'],
    read: (database) => readLocalePreferences(database, regionalSettings),
  });
}
