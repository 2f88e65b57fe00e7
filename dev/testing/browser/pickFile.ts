import path from 'node:path';
import type { Page } from '@playwright/test';

const FIXTURE_DIRECTORY = path.join(
  import.meta.dirname,
  '../../../core/src/import/__tests__/fixtures',
);

/** Picks a file on the Import screen. Without `content`, `fileName` names an importer fixture. */
export async function pickFile(
  page: Page,
  fileName: string,
  content?: string | Buffer,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose a(nother)? file$/ }).click();
  const file =
    content === undefined
      ? path.join(FIXTURE_DIRECTORY, fileName)
      : { name: fileName, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}
