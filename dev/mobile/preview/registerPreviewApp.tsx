import appConfig from '@halflight/mobile/app.json';
import { registerApp } from '@halflight/mobile/src/registerApp';
import type { Services } from '@halflight/mobile/src/services/services';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { API_URL_STORAGE_KEY, getDevApiUrl } from '../devApiUrl';
import { DevPanel } from '../panel/DevPanel';
import { isDevPanelEnabled } from '../panel/panelVisibility';
import { createDeviceStandIns, type DeviceStandIns } from '../standIns/deviceStandIns';
import { createTestAccountSignIn, TestAccountPicker } from '../standIns/testAccountSignIn';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { browserFileSystem } from './browserFileSystem';
import { readBrowserRegionalSettings } from './browserRegionalSettings';
import { browserSecureStore, openBrowserSqliteClient, setStorageFull } from './browserStorage';

const DELIVERY_INTERVAL_MS = 5000;

export function registerPreviewApp(): void {
  const standIns = createDeviceStandIns();
  standIns.deviceSettings.setRegionalSettings(readBrowserRegionalSettings());
  window.addEventListener('online', () => standIns.connectivity.setOnline(true));
  window.addEventListener('offline', () => standIns.connectivity.setOnline(false));
  document.addEventListener('visibilitychange', () =>
    standIns.appLifecycle.setState(document.hidden ? 'background' : 'active'),
  );
  setInterval(() => void standIns.notifications.deliverDueNotifications(), DELIVERY_INTERVAL_MS);
  window.halflight = { ...standIns, setStorageFull, navigate: (path) => router.navigate(path) };

  registerApp(
    createPreviewServices(standIns),
    <>
      <TestAccountPicker />
      {isDevPanelEnabled() && <DevPanel standIns={standIns} />}
    </>,
  );
}

function createPreviewServices(standIns: DeviceStandIns): Services {
  const apiUrl = localStorage.getItem(API_URL_STORAGE_KEY) ?? getDevApiUrl(location.hostname);
  const sendRequest = axios.getAdapter('xhr');
  return {
    ...standIns,
    appVersion: appConfig.expo.version,
    createBilling: standIns.billing.createBilling,
    createId: randomUUID,
    dateTimePicker: { presentation: 'inline', InlinePicker: BrowserDateTimeInput },
    fileSystem: browserFileSystem,
    googleSignIn: createTestAccountSignIn(apiUrl, standIns.deviceSettings),
    httpTransport: {
      baseUrl: apiUrl,
      adapter: (config) =>
        standIns.connectivity.isOnline()
          ? sendRequest(config)
          : Promise.reject(new Error('The connectivity stand-in is offline')),
    },
    openSqliteClient: openBrowserSqliteClient,
    secureStore: browserSecureStore,
  };
}
