import NetInfo from '@react-native-community/netinfo';
import { registerTaskAsync } from 'expo-background-task';
import { setItemAsync } from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';
import { deviceBackgroundTask } from '../backgroundTask';
import { readBuildConfig } from '../buildConfig';
import { createDeviceConnectivity } from '../connectivity';
import { deviceSettings } from '../deviceSettings';
import { deviceSecureStore } from '../secureStore';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1 },
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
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
  it('takes the region from the Region setting', () => {
    expect(deviceSettings.getRegionalSettings().locale).toBe('en-DE');
  });

  it('numbers weekdays from 0', () => {
    expect(deviceSettings.getRegionalSettings().firstWeekday).toBe(1);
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

describe('the background task adapter', () => {
  it('registers the task that it has defined', async () => {
    const task = jest.fn();

    await deviceBackgroundTask.register(task);
    const [taskName, executeTask] = defineTask.mock.lastCall;
    await executeTask();

    expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 30 });
    expect(task).toHaveBeenCalledTimes(1);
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
