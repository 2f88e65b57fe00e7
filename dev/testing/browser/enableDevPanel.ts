import type { Page } from '@playwright/test';
import { DEV_PANEL_STORAGE_KEY } from '../../mobile/panel/panelVisibility';

/** Call it before the app launches. */
export async function enableDevPanel(page: Page): Promise<void> {
  await page.addInitScript((key) => localStorage.setItem(key, 'on'), DEV_PANEL_STORAGE_KEY);
}
