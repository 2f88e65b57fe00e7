import { test } from '../testing/browser/fixtures';

test('onboarding', async ({ app, page, captureScreen }) => {
  await app.launch();
  await page.getByText('Before you start').waitFor();
  await captureScreen('onboarding');

  await app.pressButton('Continue with Google');
  await captureScreen('onboarding-invalid');

  await page.getByRole('checkbox', { name: 'I am 18 or older' }).check();
  await page.getByRole('checkbox', { name: 'I understand this is a diary' }).check();
  await app.pressButton('Continue with Google');
  await app.pressButton('Close');
  await captureScreen('onboarding-cancelled');

  await page.evaluate(() => window.halflight.connectivity.setOnline(false));
  await app.pressButton('Continue with Google');
  await captureScreen('onboarding-offline');
});

test('refused sign-in', async ({ app, page, captureScreen }) => {
  await page.route('**/dev/id-token', (route) => route.fulfill({ json: { idToken: 'invalid' } }));
  await app.launch();
  await app.signIn();
  await page.getByText('Sign-in was not accepted').waitFor();
  await captureScreen('onboarding-refused');
});

test('legal documents', async ({ app, captureScreen }) => {
  await app.launch();
  for (const title of ['Disclaimer', 'Privacy', 'Terms']) {
    await app.pressButton(title);
    await captureScreen(`legal-${title.toLowerCase()}`);
    await app.pressButton('Back');
  }
});

test('expired session', async ({ app, page, server, captureScreen }) => {
  await app.open();
  await server.app.database.execute('delete from sessions');
  await page.reload();
  await page.getByText('Please sign in again').waitFor();
  await captureScreen('onboarding-expired');

  await app.signIn('Sample account');
  await page.getByText('This phone holds another account’s diary').waitFor();
  await captureScreen('onboarding-different-account');
});
