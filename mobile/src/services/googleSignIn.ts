export type GoogleSignInResult =
  | { status: 'success'; idToken: string }
  | { status: 'cancelled' }
  /** Google denied the request. */
  | { status: 'refused' }
  /** Google could not be reached. */
  | { status: 'offline' };

export interface GoogleSignIn {
  requestIdToken: () => Promise<GoogleSignInResult>;
}
