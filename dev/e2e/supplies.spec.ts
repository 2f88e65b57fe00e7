import { expect, test } from '../testing/browser/fixtures';
import { buildDuePlan } from '../testing/doseScenarios';

test('a logged dose runs a pen low, and a new pen clears the notice', async ({ app, page }) => {
  const lowNotice = page.getByText('Semaglutide is running low');
  await app.open({ records: buildDuePlan(), path: '/supplies' });

  await app.pressButton('Add a pen or vial');
  await app.enterText('Total per pen or vial', '1.5');
  await app.pressButton('Save supply');
  await expect(page.getByLabel('Runs out, Feb 11')).toBeVisible();
  await app.pressButton('Back');
  await expect(page.getByText('3 doses left · Runs out Feb 11')).toBeVisible();
  await expect(lowNotice).toBeHidden();

  await app.pressButton(/^Log dose/);
  await app.enterText('Amount', '0.75');
  await page.getByRole('radio', { name: 'Left thigh', exact: true }).click();
  await app.pressButton('Save dose');
  await expect(lowNotice).toBeVisible();
  await expect(
    page.getByText('1 dose left. There is not enough for the dose on Thu, Feb 4.'),
  ).toBeVisible();

  await app.pressButton('Add a pen or vial');
  await app.enterText('Total per pen or vial', '2');
  await app.pressButton('Save supply');
  await expect(page.getByText('5 doses left · Runs out Mar 4')).toBeVisible();
  await expect(lowNotice).toBeHidden();
});
