import { registerApp } from '@halflight/mobile/src/registerApp';
import { createDeviceServices } from '@halflight/mobile/src/services/device/deviceServices';
import Constants from 'expo-constants';
import { getDevApiUrl } from './devApiUrl';
import { createBillingStandIn } from './standIns/billing';
import { createTestAccountSignIn, TestAccountPicker } from './standIns/testAccountSignIn';

/** Runs the app with the real adapters, except for sign-in and billing. */
export function registerPhoneApp(): void {
  const apiUrl = getDevApiUrl(Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost');
  const deviceServices = createDeviceServices({ apiUrl, googleClientId: '' });
  registerApp(
    {
      ...deviceServices,
      createBilling: createBillingStandIn().createBilling,
      googleSignIn: createTestAccountSignIn(apiUrl, deviceServices.deviceSettings),
    },
    <TestAccountPicker />,
  );
}
