import { expect, test } from '../testing/browser/fixtures';
import { buildTitrationFixture } from '../testing/planFixtures';

test('a dose of a new protocol survives a reload with the server stopped', async ({
  app,
  page,
  server,
}) => {
  await app.launch();
  await app.signIn();
  await app.pressButton('Create protocol');
  await app.enterText('Name', 'Winter plan');

  await app.pressButton('Choose a compound');
  await app.enterText('Name or brand', 'Ozempic');
  await app.pressButton(/^Semaglutide/);
  await app.enterText('Interval in days', '7');
  for (const amount of ['0.25', '0.5']) {
    await app.enterText('Amount', amount);
    await app.enterText('Length in weeks', '4');
    await app.pressButton('Add stage');
  }
  await app.enterText('Amount', '1');

  await app.pressButton('Add another compound');
  await app.enterText('Name or brand', 'Clinic blend');
  await app.pressButton(/^Add “Clinic blend”/);
  const secondCard = page.getByRole('group', { name: 'Clinic blend' });
  await secondCard.getByRole('textbox', { name: 'Amount' }).fill('2');
  await secondCard.getByRole('radio', { name: 'On set days' }).click();
  await secondCard.getByRole('checkbox', { name: 'Monday' }).click();
  await app.pressButton('Save protocol');
  await expect(page.getByRole('group', { name: /^Stage 3, 1\smg.*From Mar 18/ })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Clinic blend 2\smg, Monday, January 25/ }),
  ).toBeVisible();

  await app.pressButton('Back');
  await app.pressButton(/^Log dose/);
  await page.getByRole('radio', { name: 'Left abdomen', exact: true }).click();
  await app.pressButton('Save dose');
  await expect(page.getByText('Dose saved')).toBeVisible();

  await server.stop();
  await page.reload();
  await app.pressButton('History');

  await expect(page.getByRole('button', { name: /^Semaglutide 0.25\smg/ })).toBeVisible();
});

test('moving the next dose shifts the later doses and stages', async ({ app, page }) => {
  await app.open({ records: buildTitrationFixture().records });
  await app.pressButton(/^Weekly plan/);
  await app.pressButton(/January 25/);
  await app.pressButton('Move this and later doses');

  await app.pressButton(/^New date/);
  await app.pickDateTime('2027-01-27');
  await expect(page.getByText('9 days after your last logged dose')).toBeVisible();
  await app.pressButton('Move doses');

  await expect(page.getByRole('button', { name: /^0.5\smg, Wednesday, January 27/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^1\smg, Wednesday, February 3/ })).toBeVisible();
});
