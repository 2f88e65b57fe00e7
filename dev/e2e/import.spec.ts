import { readFile } from 'node:fs/promises';
import { expect, test } from '../testing/browser/fixtures';
import { pickFile } from '../testing/browser/pickFile';
import { buildCompleteDiary } from '../testing/exportBuilders';

test('the doses of a Shotsy file appear in History', async ({ app, page }) => {
  await app.open({ path: '/settings' });
  await app.pressButton(/^Import/);

  await pickFile(page, 'shotsy-2026-us.csv');
  await app.pressButton('Add to my diary');
  await app.pressButton('View dose history');

  await expect(page.getByRole('button', { name: /^Tirzepatide 2\.5\smg/ })).toHaveCount(2);
  await expect(page.getByRole('button', { name: /^Tirzepatide 1\.25\smg/ })).toBeVisible();
});

test('an exported backup adds nothing to the diary that it came from', async ({ app, page }) => {
  await app.open({ records: buildCompleteDiary(), path: '/export' });
  const downloadEvent = page.waitForEvent('download');
  await app.pressButton('Export JSON');
  const download = await downloadEvent;

  await app.navigateTo('/import');
  await pickFile(page, download.suggestedFilename(), await readFile(await download.path()));

  await expect(page.getByText('Nothing new to add')).toBeVisible();
  await expect(page.getByText('13 records that you already have')).toBeVisible();
});
