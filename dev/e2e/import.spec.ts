import { readFile } from 'node:fs/promises';
import JSZip from 'jszip';
import { expect, test } from '../testing/browser/fixtures';
import { pickFile } from '../testing/browser/pickFile';
import type { PreviewApp } from '../testing/browser/PreviewApp';
import { buildCompleteDiary } from '../testing/exportBuilders';

async function downloadExport(app: PreviewApp, buttonName: string): Promise<Buffer> {
  const download = app.page.waitForEvent('download');
  await app.pressButton(buttonName);
  return readFile(await (await download).path());
}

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
  const backup = await downloadExport(app, 'Export JSON');

  await app.navigateTo('/import');
  await pickFile(page, 'backup.json', backup);

  await expect(page.getByText('Nothing new to add')).toBeVisible();
  await expect(page.getByText('13 records that you already have')).toBeVisible();
});

test('a file from the CSV zip reads back as duplicates', async ({ app, page }) => {
  await app.open({ records: buildCompleteDiary(), path: '/export' });
  await page.getByRole('radio', { name: 'CSV for spreadsheets' }).click();
  const zip = await JSZip.loadAsync(await downloadExport(app, 'Export CSV'));

  await app.navigateTo('/import');
  await pickFile(page, 'dose_logs.csv', await zip.file('dose_logs.csv')?.async('nodebuffer'));

  await expect(page.getByRole('switch', { name: 'Import 1 duplicate' })).toBeVisible();
});
