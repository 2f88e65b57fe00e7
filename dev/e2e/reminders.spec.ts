import { enableDevPanel } from '../testing/browser/enableDevPanel';
import { expect, test } from '../testing/browser/fixtures';
import { buildPlan } from '../testing/diaryBuilders';
import { buildStage } from '../testing/recordBuilders';

test.beforeEach(async ({ app, page }) => {
  const stages = [buildStage({ timesOfDay: ['10:00'] })];
  await enableDevPanel(page);
  await app.open({ records: buildPlan({ startDate: '2027-01-21', stages }), path: '/reminders' });
  await app.pressButton('Open dev panel');
});

test('delivers, snoozes and taps a reminder, then logs its dose', async ({ app, page }) => {
  const deliverButton = page.getByRole('button', { name: 'Deliver' }).first();
  await deliverButton.click();
  await app.pressButton('Snooze 30 min');
  await expect(page.getByRole('dialog').getByText(/^Today, 10:1\d\sAM$/)).toBeVisible();

  await deliverButton.click();
  await app.pressButton(/^Tap Dose due at 10:00/);
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('0.5');
  await page.getByRole('radio', { name: 'Left abdomen', exact: true }).click();
  await app.pressButton('Save dose');

  await expect(page.getByText(/^Next: Jan 28, 10:00\sAM$/)).toBeVisible();
});

test('follows a zone change and a denied permission while offline', async ({ app, page }) => {
  await page.getByRole('radio', { name: 'Device' }).click();
  await page.getByRole('switch', { name: 'Offline' }).click();
  await page.getByRole('radio', { name: 'Asia/Tokyo' }).click();
  await app.pressButton('Close');
  await expect(page.getByText(/^Next: Jan 28, 10:00\sAM$/)).toBeVisible();

  await app.pressButton('Open dev panel');
  await page.getByRole('radio', { name: 'Permissions' }).click();
  await page.getByRole('radio', { name: 'denied' }).click();
  await app.pressButton('Close');

  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
});
