import { GOOGLE_REDIRECT_URI } from '../services/googleSignIn';

/** Android delivers the sign-in redirect as a deep link too. Returning null keeps the current screen. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith(GOOGLE_REDIRECT_URI) ? null : path;
}
