import { createAppLifecycleStandIn, type AppLifecycleStandIn } from './appLifecycle';
import { createBillingStandIn, type BillingStandIn } from './billing';
import { createConnectivityStandIn, type ConnectivityStandIn } from './connectivity';
import { createDeviceSettingsStandIn, type DeviceSettingsStandIn } from './deviceSettings';
import {
  createLocalAuthenticationStandIn,
  type LocalAuthenticationStandIn,
} from './localAuthentication';
import { createScreenPrivacyStandIn, type ScreenPrivacyStandIn } from './screenPrivacy';

/** The controllable stand-ins that screen tests and the browser preview have in common. */
export interface DeviceStandIns {
  appLifecycle: AppLifecycleStandIn;
  billing: BillingStandIn;
  connectivity: ConnectivityStandIn;
  deviceSettings: DeviceSettingsStandIn;
  localAuthentication: LocalAuthenticationStandIn;
  screenPrivacy: ScreenPrivacyStandIn;
}

export function createDeviceStandIns(): DeviceStandIns {
  return {
    appLifecycle: createAppLifecycleStandIn(),
    billing: createBillingStandIn(),
    connectivity: createConnectivityStandIn(),
    deviceSettings: createDeviceSettingsStandIn(),
    localAuthentication: createLocalAuthenticationStandIn(),
    screenPrivacy: createScreenPrivacyStandIn(),
  };
}
