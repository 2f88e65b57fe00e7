import type {
  DeviceSettings,
  RegionalSettings,
} from '@halflight/mobile/src/services/deviceSettings';
import { createStore } from 'zustand/vanilla';

export interface DeviceSettingsStandIn extends DeviceSettings {
  setRegionalSettings: (settings: Partial<RegionalSettings>) => void;
  getAppSettingsOpenCount: () => number;
}

export function createDeviceSettingsStandIn(): DeviceSettingsStandIn {
  const { getState, setState, subscribe } = createStore<RegionalSettings>(() => ({
    timeZone: 'UTC',
    locale: 'en-US',
    languageCodes: ['en'],
    firstWeekday: 0,
    uses24HourClock: false,
  }));
  let appSettingsOpenCount = 0;

  return {
    getRegionalSettings: getState,
    setRegionalSettings: setState,
    subscribe,
    openAppSettings() {
      appSettingsOpenCount += 1;
      return Promise.resolve();
    },
    getAppSettingsOpenCount: () => appSettingsOpenCount,
  };
}
