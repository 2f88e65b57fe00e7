import path from 'node:path';
import type { Page } from '@playwright/test';
import { OUTPUT_DIRECTORY } from '../../directories';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const MAX_HEIGHT = 2400;
const RENDER_DELAY_MS = 150;
const COLOR_SCHEMES = ['dark', 'light'] as const;
const DEFAULT_LOCALE = 'en-US';

/** SCREENSHOT_VARIANTS is a comma-separated list of `<width>:<locale>`, such as "320:de-DE,820:en-US". */
const VARIANTS = (process.env.SCREENSHOT_VARIANTS ?? `${PHONE_VIEWPORT.width}:${DEFAULT_LOCALE}`)
  .split(',')
  .map((variant) => {
    const [width, locale = DEFAULT_LOCALE] = variant.split(':');
    return { width: Number(width), locale };
  });

/** Writes the whole scrollable screen in both themes and in every variant, then restores the page. */
export async function captureScreenshots(page: Page, name: string): Promise<void> {
  for (const { width, locale } of VARIANTS) {
    await configureDevice(page, width, locale);
    const overflowHeight = await page.evaluate(measureOverflowHeight);
    await page.setViewportSize({
      width,
      height: Math.min(PHONE_VIEWPORT.height + overflowHeight, MAX_HEIGHT),
    });

    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(RENDER_DELAY_MS);
      await page.screenshot({
        path: path.join(
          OUTPUT_DIRECTORY,
          'screenshots',
          `${width}-${locale}`,
          `${name}.${colorScheme}.png`,
        ),
      });
    }
  }
  await configureDevice(page, PHONE_VIEWPORT.width, DEFAULT_LOCALE);
}

async function configureDevice(page: Page, width: number, locale: string): Promise<void> {
  const isDefaultLocale = locale === DEFAULT_LOCALE;
  const settings = {
    locale,
    languageCodes: [locale.slice(0, 2)],
    uses24HourClock: !isDefaultLocale,
    firstWeekday: isDefaultLocale ? 0 : 1,
  };
  await page.evaluate(
    (regionalSettings) => window.halflight.deviceSettings.setRegionalSettings(regionalSettings),
    settings,
  );
  await page.setViewportSize({ width, height: PHONE_VIEWPORT.height });
  await page.waitForTimeout(RENDER_DELAY_MS);
}

/** Runs in the page. Returns the hidden height of the tallest scroll view that the user can reach. */
function measureOverflowHeight(): number {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}
