import { captureSubmissionStates } from '../support/common-states';
import { captureScreen, test } from '../support/screenshot-fixtures';
import { logInThroughProvider } from '../support/sign-on';

test('company sign-on', async ({ openPhone }) => {
  const page = await openPhone();
  await page.getByText('Sign in to Paraph').waitFor();
  await captureScreen(page, 'sign-on', 'entry');

  await page.getByRole('button', { name: 'Use company sign-on' }).tap();
  await page.getByLabel('Sign-on name').fill('kestral');
  await page.getByRole('button', { name: 'Continue' }).tap();
  await page.getByText('No workspace has this sign-on name').waitFor();
  await captureScreen(page, 'sign-on', 'unknown-name');

  await page.getByLabel('Sign-on name').fill('kestrel');
  await logInThroughProvider(page, 'Continue', 'sofia@kestrel.example');
  await page.getByText('Link your account').waitFor();
  await captureScreen(page, 'sign-on', 'link');
});

test('sign-on settings', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.ingrid, '/settings/sign-on');
  await logInThroughProvider(page, 'Test sign-on', demo.members.ingrid.email);
  await page.getByText('It works.').waitFor();
  await captureScreen(page, 'sign-on-settings', 'tested');

  await page.getByRole('button', { name: 'Edit provider' }).tap();
  await page.getByLabel('Issuer address').waitFor();
  await captureScreen(page, 'sign-on-settings', 'form');
  await captureSubmissionStates(page, 'sign-on-provider', 'Check and save', 'saveSignOnProvider');

  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('button', { name: 'Turn off sign-on' }).tap();
  await page.getByRole('button', { name: 'Turn off', exact: true }).tap();
  await page.getByText('Sign-on is off').waitFor();
  await captureScreen(page, 'sign-on-settings', 'off');
});
