import '@expo/metro-runtime';
import { Platform } from 'react-native';
import { registerPreviewApp } from './preview/registerPreviewApp';
import { registerPhoneApp } from './registerPhoneApp';

if (Platform.OS === 'web') registerPreviewApp();
else registerPhoneApp();
