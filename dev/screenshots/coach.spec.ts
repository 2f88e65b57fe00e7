import { COACH_ERROR_CODES } from '@halflight/core/api';
import { createSampleDiary } from '../sampleData/sampleDiary';
import { test } from '../testing/browser/fixtures';
import type { PreviewApp } from '../testing/browser/PreviewApp';
import { TEST_CLOCK } from '../testing/testClock';

const SERVER_FAILURES = [
  { name: 'declined', status: 422, code: COACH_ERROR_CODES.declined },
  { name: 'quota', status: 429, code: COACH_ERROR_CODES.quotaExceeded },
  { name: 'failed', status: 502, code: COACH_ERROR_CODES.failed },
  { name: 'not-configured', status: 503, code: COACH_ERROR_CODES.notConfigured },
];

async function sendQuestion(app: PreviewApp, question: string): Promise<void> {
  await app.enterText('Ask about your records', question);
  await app.pressButton('Send');
}

test('coach conversation', async ({ app, page, captureScreen }) => {
  await app.open({ records: createSampleDiary(TEST_CLOCK), isPro: true, path: '/coach' });
  await page.getByText('Before you ask').waitFor();
  await captureScreen('coach-consent');
  await app.pressButton('Agree and continue');
  await captureScreen('coach-empty');

  await sendQuestion(app, 'When do I usually feel nauseous?');
  await page.getByText('Based on these records').waitFor();
  await captureScreen('coach-answer');

  await app.pressButton(/^Last 90 days/);
  await captureScreen('coach-context');
  await page.getByRole('radio', { name: '180 days' }).click();
  await page.getByRole('switch', { name: 'Include my notes' }).click();
  await captureScreen('coach-context-truncated');
  await app.pressButton('Back');

  await sendQuestion(app, 'Should I increase my dose?');
  await page.getByText('A question for your clinician').waitFor();
  await captureScreen('coach-refusal');

  await app.pressButton('Clear Coach conversation');
  await captureScreen('coach-clear');
  await app.pressButton('Cancel');
  await app.navigateTo('/settings');
  await app.pressButton(/^Withdraw AI Coach consent/);
  await captureScreen('coach-withdraw-consent');
});

test('coach failures', async ({ app, page, server, captureScreen }) => {
  const coachUrl = `${server.url}/coach`;
  await app.open({ isPro: true, path: '/coach' });
  await app.pressButton('Agree and continue');
  await captureScreen('coach-no-records');

  await sendQuestion(app, 'How has my weight changed?');
  await page.getByText('Uncertainty: high').waitFor();
  await captureScreen('coach-uncited-answer');

  // A handler that never fulfills the route leaves the request pending.
  await page.route(coachUrl, () => undefined);
  await sendQuestion(app, 'Was my energy any different in the weeks when I trained more?');
  await captureScreen('coach-pending');
  await page.clock.fastForward('00:30');
  await captureScreen('coach-timeout');

  for (const { name, status, code } of SERVER_FAILURES) {
    await page.route(coachUrl, (route) => route.fulfill({ status, json: { code, message: name } }));
    await app.pressButton('Send');
    await captureScreen(`coach-${name}`);
  }

  await page.evaluate(() => window.halflight.connectivity.setOnline(false));
  await captureScreen('coach-offline');
  await app.enterText('Ask about your records', 'A very long question. '.repeat(100));
  await captureScreen('coach-question-too-long');
});
