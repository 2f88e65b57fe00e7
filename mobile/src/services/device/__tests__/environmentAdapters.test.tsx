import NetInfo from '@react-native-community/netinfo';
import { setItemAsync } from 'expo-secure-store';
import { readBuildConfig } from '../buildConfig';
import { createDeviceConnectivity } from '../connectivity';
import { deviceSettings } from '../deviceSettings';
import { deviceSecureStore } from '../secureStore';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', languageTag: 'en-US', regionCode: 'DE' }],
  getCalendars: () => [{ timeZone: 'Europe/Berlin', firstWeekday: 2, uses24hourClock: true }],
}));

describe('the connectivity adapter', () => {
  it('disables the third-party reachability probe', () => {
    createDeviceConnectivity();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %s to %s, ignoring reachability', (isConnected, expected) => {
    const connectivity = createDeviceConnectivity();

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

    expect(connectivity.isOnline()).toBe(expected);
  });
});

describe('the device settings adapter', () => {
  it('uses the Region setting and numbers weekdays from 0', () => {
    expect(deviceSettings.getRegionalSettings()).toMatchObject({
      locale: 'en-DE',
      firstWeekday: 1,
    });
  });
});

describe('the secure store adapter', () => {
  it('stores values for this device only, readable in the background', async () => {
    await deviceSecureStore.setItem('key', 'value');

    expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    });
  });
});

describe('readBuildConfig', () => {
  it.each([
    ['', 'EXPO_PUBLIC_API_URL must be set'],
    ['http://api.example.com', 'EXPO_PUBLIC_API_URL must start with https://'],
    ['https://api.example.com', /EXPO_PUBLIC_GOOGLE_\w+_CLIENT_ID must be set/],
  ])('names the invalid variable when only the API URL "%s" is set', (apiUrl, expectedError) => {
    process.env.EXPO_PUBLIC_API_URL = apiUrl;

    expect(readBuildConfig).toThrow(expectedError);
  });
});
