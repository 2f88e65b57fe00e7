/** `npm run dev` sets this to the dev server's port. */
const PORT = String(process.env.EXPO_PUBLIC_DEV_API_PORT ?? 3000);

/** The browser storage key with which a browser test points the preview at its own server. */
export const API_URL_STORAGE_KEY = 'halflight.apiUrl';

/** The dev server runs on the same machine as Metro. */
export function getDevApiUrl(metroHostname: string): string {
  return `http://${metroHostname}:${PORT}`;
}
