import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { AuthenticationResult, LocalAuthentication } from '../localAuthentication';

const RESULTS_BY_ERROR: Record<string, AuthenticationResult> = {
  user_cancel: 'cancelled',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  lockout: 'lockedOut',
};

export const deviceLocalAuthentication: LocalAuthentication = {
  async authenticate(promptMessage) {
    try {
      // "noPasscode" opens the lock, so it comes from the enrolled level and never from an error code.
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noPasscode';
      const result = await authenticateAsync({ promptMessage });
      return result.success ? 'success' : (RESULTS_BY_ERROR[result.error] ?? 'failed');
    } catch (error) {
      console.warn('Local authentication rejected', error);
      return 'failed';
    }
  },
};
