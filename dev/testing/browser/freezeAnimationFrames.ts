import type { Page } from '@playwright/test';

/** Keeps the next busy state on screen, because its task starts only after a frame is drawn. */
export async function freezeAnimationFrames(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.requestAnimationFrame = () => 0;
  });
}
