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

/** The scheme is the application id in app.json. Google requires exactly one slash. */
export const GOOGLE_REDIRECT_URI = 'app.halflight.diary:/oauthredirect';
