import type { Page } from '@playwright/test';
import { PHONE_VIEWPORT } from '../testing/browser/captureScreenshots';
import { expect, test } from '../testing/browser/fixtures';

const WINDOW_WIDTHS = [320, 360, 390];
const LONG_AMOUNT = '100.25';

/** Enters an amount beside the longest unit label, and returns its clipped width in each window. */
async function measureClippedWidths(page: Page): Promise<number[]> {
  await page.getByRole('button', { name: /^Unit,/ }).click();
  await page.getByRole('radio', { name: 'units' }).click();
  await page.evaluate(() =>
    window.halflight.deviceSettings.setRegionalSettings({ languageCodes: ['de'] }),
  );
  const input = page.getByRole('textbox', { name: 'Menge', exact: true });
  await input.fill(LONG_AMOUNT);

  const clippedWidths: number[] = [];
  for (const width of WINDOW_WIDTHS) {
    await page.setViewportSize({ ...PHONE_VIEWPORT, width });
    clippedWidths.push(
      await input.evaluate((element) => element.scrollWidth - element.clientWidth),
    );
  }
  return clippedWidths;
}

test('Log Dose shows every digit of an amount', async ({ app, page }) => {
  await app.open({ path: '/log-dose?compoundId=semaglutide' });

  expect(await measureClippedWidths(page)).toEqual([0, 0, 0]);
});

test('the protocol editor shows every digit of an amount', async ({ app, page }) => {
  await app.open({ path: '/protocols/new' });
  await app.pressButton('Choose a compound');
  await app.pressButton(/^Semaglutide/);

  expect(await measureClippedWidths(page)).toEqual([0, 0, 0]);
});
