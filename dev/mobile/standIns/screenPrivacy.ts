import type { ScreenPrivacy } from '@halflight/mobile/src/services/screenPrivacy';

export interface ScreenPrivacyStandIn extends ScreenPrivacy {
  isEnabled: () => boolean;
}

export function createScreenPrivacyStandIn(): ScreenPrivacyStandIn {
  let isEnabled = false;
  return {
    setEnabled(nextIsEnabled) {
      isEnabled = nextIsEnabled;
      return Promise.resolve();
    },
    isEnabled: () => isEnabled,
  };
}
