export { createRuntimeLoader, type Runtime } from './createRuntime';
export { useClock, useIsOnline, useRegionalSettings, useToday } from './environmentHooks';
export { useFormatters } from './LocalizationProvider';
export { useDeviceValueQuery, useLocalePreferences, useSettingQuery } from './preferenceQueries';
export { readLocalePreferences, THEME_PREFERENCE } from './preferences';
export { useRuntime, useServices } from './runtimeContext';
export { RuntimeProvider } from './RuntimeProvider';
export { useDatabaseQuery } from './useDatabaseQuery';
export { useRecordQuery } from './useRecordQuery';
export {
  useAttemptWrite,
  useSaveDeviceValue,
  useSaveRecords,
  type SaveRecords,
} from './writeHooks';
