import type { NotificationSettings } from '@halflight/mobile/src/services/notifications';
import type { Page } from '@playwright/test';
import { createSampleDiary } from '../sampleData/sampleDiary';
import { enableDevPanel } from '../testing/browser/enableDevPanel';
import { test } from '../testing/browser/fixtures';
import { buildDiary, buildPlan } from '../testing/diaryBuilders';
import { buildCompound, buildProtocolStatusChange, buildStage } from '../testing/recordBuilders';
import { TEST_CLOCK } from '../testing/testClock';

async function changeSystemSettings(
  page: Page,
  settings: Partial<NotificationSettings>,
): Promise<void> {
  await page.evaluate((changes) => {
    window.halflight.appLifecycle.setState('background');
    window.halflight.notifications.setSettings(changes);
    window.halflight.appLifecycle.setState('active');
  }, settings);
}

test('reminders', async ({ app, page, captureScreen }) => {
  await app.open({ records: createSampleDiary(TEST_CLOCK), path: '/reminders' });
  await captureScreen('reminders');

  await page.getByRole('switch', { name: 'Show dose details' }).click();
  await changeSystemSettings(page, { areExactAlarmsAllowed: false });
  await captureScreen('reminders-inexact-alarms');

  await changeSystemSettings(page, { isChannelBlocked: true });
  await captureScreen('reminders-channel-blocked');

  await changeSystemSettings(page, { permission: 'denied' });
  await captureScreen('reminders-permission-denied');

  await app.pressButton('Back');
  await changeSystemSettings(page, { permission: 'requestable' });
  await captureScreen('reminders-home-banner');

  await app.pressButton('Reminders');
  await page.evaluate(() => {
    window.halflight.notifications.schedule = () => Promise.reject(new Error('Rejected'));
  });
  await app.pressButton('Allow notifications');
  await captureScreen('reminders-failure');

  await page.getByRole('switch', { name: 'Remind on this device' }).click();
  await captureScreen('reminders-device-off');
});

test('reminders before the first protocol', async ({ app, page, captureScreen }) => {
  await app.open({ path: '/reminders' });
  await captureScreen('reminders-empty');

  await changeSystemSettings(page, { permission: 'requestable' });
  await app.pressButton('Create protocol');
  await app.pressButton('Choose a compound');
  await app.pressButton(/^Semaglutide/);
  await app.enterText('Name', 'Weekly plan');
  await app.enterText('Amount', '0.5');
  await app.enterText('Interval in days', '7');
  await app.pressButton('Save protocol');
  await page.getByRole('dialog', { name: 'Get your reminders' }).waitFor();
  await captureScreen('reminders-permission-prompt');
});

test('reminders of inactive protocols with long names', async ({ app, captureScreen }) => {
  const compound = buildCompound({
    name: 'Compounded semaglutide with cyanocobalamin and glycine',
  });
  const plan = buildPlan({
    name: 'Maintenance plan agreed at the January clinic appointment',
    compoundId: compound.id,
  });
  const records = buildDiary(plan, buildPlan({ stages: [buildStage({ durationWeeks: 1 })] }), {
    compound: [compound],
    protocolStatusChange: [buildProtocolStatusChange({ protocolId: plan.protocol[0].id })],
  });
  await app.open({ records, path: '/reminders' });
  await captureScreen('reminders-inactive');
});

test('dev panel', async ({ app, page, captureScreen }) => {
  await enableDevPanel(page);
  await app.open({ records: buildPlan({ stages: [buildStage({ durationWeeks: 8 })] }) });
  await captureScreen('dev-panel-handle');

  await app.pressButton('Open dev panel');
  await page.getByRole('button', { name: 'Deliver' }).first().click();
  for (const section of ['Notifications', 'Permissions', 'Device']) {
    await page.getByRole('radio', { name: section }).click();
    await captureScreen(`dev-panel-${section.toLowerCase()}`);
  }
});
