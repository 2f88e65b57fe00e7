import { Platform } from 'react-native';

export interface BuildConfig {
  apiUrl: string;
  googleClientId: string;
}

/** Expo inlines each `process.env.EXPO_PUBLIC_*` expression at build time. */
export function readBuildConfig(): BuildConfig {
  const apiUrl = requireVariable('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL);
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, received "${apiUrl}"`);
  }
  const googleClientId =
    Platform.OS === 'ios'
      ? requireVariable(
          'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
          process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
        )
      : requireVariable(
          'EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID',
          process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
        );
  return { apiUrl, googleClientId };
}

function requireVariable(name: string, value: unknown): string {
  if (typeof value !== 'string' || value === '') {
    throw new Error(`${name} must be set when the app is built`);
  }
  return value;
}
