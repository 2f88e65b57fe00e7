/** The browser storage key with which a browser test asks for the dev panel. */
export const DEV_PANEL_STORAGE_KEY = 'halflight.devPanel';

/** The handle is hidden in automated browsers, so that it appears in no screenshot. */
export function isDevPanelEnabled(): boolean {
  return !navigator.webdriver || localStorage.getItem(DEV_PANEL_STORAGE_KEY) !== null;
}
