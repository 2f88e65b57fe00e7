import { MS_PER_DAY } from '@halflight/core/time';
import { expect, test } from '../testing/browser/fixtures';
import { buildDoseLog } from '../testing/recordBuilders';
import { TEST_CLOCK } from '../testing/testClock';

const SMALL_PHONE_VIEWPORT = { width: 320, height: 800 };

test('every site of the diagram has a 44 pt target on a small phone', async ({ app, page }) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await app.open({ path: '/log-dose' });
  const targets = page.getByRole('radiogroup', { name: 'Site' }).getByRole('radio');
  await expect(targets).toHaveCount(7);

  const sideLengths = await targets.evaluateAll((elements) =>
    elements.flatMap(({ clientWidth, clientHeight }) => [clientWidth, clientHeight]),
  );

  expect(Math.min(...sideLengths)).toBeGreaterThanOrEqual(44);
});

test('a tap on the drawn abdomen selects the mirrored site', async ({ app, page }) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await app.open({ path: '/log-dose' });
  // Positions within the diagram, which is 256 pt wide.
  const abdomenY = 119;
  const xBySiteName = { 'Left abdomen': 112, 'Middle abdomen': 128, 'Right abdomen': 144 };

  for (const [name, x] of Object.entries(xBySiteName)) {
    await page.getByRole('radiogroup', { name: 'Site' }).click({ position: { x, y: abdomenY } });

    await expect(page.getByRole('radio', { name })).toBeChecked();
  }
});

test('History loads older pages as it scrolls', async ({ app, page }) => {
  const doseLog = Array.from({ length: 100 }, (_, index) =>
    buildDoseLog({ takenAt: TEST_CLOCK.now - index * MS_PER_DAY, note: `Entry ${index + 1}` }),
  );
  await app.open({ records: { doseLog }, path: '/history' });
  await page.getByText('Entry 1', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Entry 100')).toBeVisible({ timeout: 200 });
  }).toPass();
});
