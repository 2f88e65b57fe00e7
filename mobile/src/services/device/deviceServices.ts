import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import appConfig from '../../../app.json';
import type { Services } from '../services';
import { deviceAppLifecycle } from './appLifecycle';
import { deviceBackgroundTask } from './backgroundTask';
import { createDeviceBilling } from './billing';
import { readBuildConfig, type BuildConfig } from './buildConfig';
import { createDeviceConnectivity } from './connectivity';
import { deviceDateTimePicker } from './dateTimePicker';
import { deviceSettings } from './deviceSettings';
import { deviceFileSystem } from './fileSystem';
import { createDeviceGoogleSignIn } from './googleSignIn';
import { deviceLocalAuthentication } from './localAuthentication';
import { deviceNotifications } from './notifications';
import { deviceScreenPrivacy } from './screenPrivacy';
import { deviceSecureStore } from './secureStore';
import { openEncryptedDatabase } from './sqliteClient';

export function createDeviceServices(
  { apiUrl, googleClientId }: BuildConfig = readBuildConfig(),
): Services {
  return {
    appLifecycle: deviceAppLifecycle,
    appVersion: appConfig.expo.version,
    backgroundTask: deviceBackgroundTask,
    connectivity: createDeviceConnectivity(),
    createBilling: createDeviceBilling,
    createId: randomUUID,
    dateTimePicker: deviceDateTimePicker,
    deviceSettings,
    fileSystem: deviceFileSystem,
    googleSignIn: createDeviceGoogleSignIn(googleClientId),
    httpTransport: { baseUrl: apiUrl, adapter: axios.getAdapter('xhr') },
    localAuthentication: deviceLocalAuthentication,
    notifications: deviceNotifications,
    openSqliteClient: () => openEncryptedDatabase(deviceSecureStore),
    screenPrivacy: deviceScreenPrivacy,
    secureStore: deviceSecureStore,
  };
}
