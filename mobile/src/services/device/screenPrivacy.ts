import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenPrivacy } from '../screenPrivacy';

const MAX_BLUR_INTENSITY = 1;

export const deviceScreenPrivacy: ScreenPrivacy = {
  setEnabled(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
