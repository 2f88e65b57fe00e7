import { createSampleDiary } from '../sampleData/sampleDiary';
import { expect, test } from '../testing/browser/fixtures';
import { TEST_CLOCK } from '../testing/testClock';

test('a free user subscribes, sees Insights and gets a cited answer', async ({
  app,
  page,
  server,
}) => {
  await app.open({ records: createSampleDiary(TEST_CLOCK) });

  await page.getByRole('tab', { name: 'Insights' }).click();
  await app.pressButton('Subscribe for $39.99 a year');
  await expect(page.getByText('Adherence', { exact: true })).toBeVisible();

  await app.pressButton('Ask Coach');
  await app.pressButton('Agree and continue');
  await app.enterText('Ask about your records', 'How has my weight changed?');
  await app.pressButton('Send');
  await expect(page.getByText(/^Your weight went from [\d.]+ lb/)).toBeVisible();
  await expect(page.getByText(/^Uncertainty: /)).toBeVisible();

  await page.getByRole('button', { name: /^Weight, Jan/ }).click();
  await expect(page.getByRole('heading', { name: 'Edit weight' })).toBeVisible();

  const { sessionToken } = await server.signIn('empty');
  await expect
    .poll(async () => {
      const changes = await server.pullAllChanges(sessionToken);
      return changes.filter((change) => change.entity === 'coachMessage');
    })
    .toHaveLength(2);
});

test('the Coach scrolls to the latest question', async ({ app, page }) => {
  const questions = ['When do I get side effects?', 'Any headaches?', 'And my mood?'];
  await app.open({ records: createSampleDiary(TEST_CLOCK), isPro: true, path: '/coach' });
  await app.pressButton('Agree and continue');
  for (const [index, question] of questions.entries()) {
    await app.enterText('Ask about your records', question);
    await app.pressButton('Send');
    await expect(page.getByText(/^Uncertainty: /).nth(index)).toBeInViewport();
  }

  await app.pressButton('Back');
  await app.navigateTo('/coach');

  await expect(page.getByText('And my mood?')).toBeInViewport();
});
