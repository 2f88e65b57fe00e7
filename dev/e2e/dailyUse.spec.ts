import type { Locator, Page } from '@playwright/test';
import { expect, test } from '../testing/browser/fixtures';
import { buildCrowdedDiary } from '../testing/crowdedDiary';
import { buildLogs } from '../testing/doseScenarios';

/** Presses the center of `target` and moves the pointer without releasing it. */
async function dragFrom(
  page: Page,
  target: Locator,
  offset: { x: number; y: number },
): Promise<void> {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('Expected the drag target to be visible');
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + offset.x, box.y + box.height / 2 + offset.y, {
    steps: 10,
  });
}

test('a horizontal drag reads a value from the level chart until it ends', async ({
  app,
  page,
}) => {
  await app.open({ records: buildLogs(['2026-12-24T09:00']), path: '/levels' });
  const readout = page.getByText(/mg · Jan \d+/);

  await dragFrom(page, page.getByRole('slider'), { x: -50, y: 0 });
  await expect(readout).toBeVisible();

  await page.mouse.up();
  await expect(readout).toBeHidden();
});

test('a swipe to the left shows the next month', async ({ app, page }) => {
  await app.open({ path: '/calendar' });

  await dragFrom(page, page.getByRole('button', { name: 'Friday, January 15' }), { x: -150, y: 0 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'February 2027' })).toBeVisible();
});

test('the first due doses can be logged without scrolling on a small phone', async ({
  app,
  page,
}) => {
  await app.open({ records: buildCrowdedDiary() });

  await page.setViewportSize({ width: 320, height: 568 });

  await expect(page.getByRole('button', { name: 'Log 3 doses' })).toBeInViewport({ ratio: 1 });
});
