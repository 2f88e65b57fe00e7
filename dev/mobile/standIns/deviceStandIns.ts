import { createAppLifecycleStandIn, type AppLifecycleStandIn } from './appLifecycle';
import { createBackgroundTaskStandIn, type BackgroundTaskStandIn } from './backgroundTask';
import { createBillingStandIn, type BillingStandIn } from './billing';
import { createConnectivityStandIn, type ConnectivityStandIn } from './connectivity';
import { createDeviceSettingsStandIn, type DeviceSettingsStandIn } from './deviceSettings';
import {
  createLocalAuthenticationStandIn,
  type LocalAuthenticationStandIn,
} from './localAuthentication';
import { createNotificationsStandIn, type NotificationsStandIn } from './notifications';
import { createScreenPrivacyStandIn, type ScreenPrivacyStandIn } from './screenPrivacy';

/** The controllable stand-ins that screen tests and the browser preview have in common. */
export interface DeviceStandIns {
  appLifecycle: AppLifecycleStandIn;
  backgroundTask: BackgroundTaskStandIn;
  billing: BillingStandIn;
  connectivity: ConnectivityStandIn;
  deviceSettings: DeviceSettingsStandIn;
  localAuthentication: LocalAuthenticationStandIn;
  notifications: NotificationsStandIn;
  screenPrivacy: ScreenPrivacyStandIn;
}

export function createDeviceStandIns(): DeviceStandIns {
  return {
    appLifecycle: createAppLifecycleStandIn(),
    backgroundTask: createBackgroundTaskStandIn(),
    billing: createBillingStandIn(),
    connectivity: createConnectivityStandIn(),
    deviceSettings: createDeviceSettingsStandIn(),
    localAuthentication: createLocalAuthenticationStandIn(),
    notifications: createNotificationsStandIn(),
    screenPrivacy: createScreenPrivacyStandIn(),
  };
}
