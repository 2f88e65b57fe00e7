export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'lockedOut' | 'noPasscode';

export interface LocalAuthentication {
  /** Prompts for biometrics or the device passcode. Never rejects. */
  authenticate: (promptMessage: string) => Promise<AuthenticationResult>;
}
