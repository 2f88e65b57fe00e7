import '@expo/metro-runtime';
import { registerApp } from './src/registerApp';
import { createDeviceServices } from './src/services/device/deviceServices';

registerApp(createDeviceServices());
