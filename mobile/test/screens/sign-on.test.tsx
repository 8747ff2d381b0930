import { createWorkspace } from '@paraph/dev/api-actors';
import { SIGN_ON_CLIENT } from '@paraph/dev/sign-on/client';
import { enableSignOn, followAuthorizationUrl } from '@paraph/dev/sign-on-actors';
import { screen } from '@testing-library/react-native';

import { redirectSystemPath } from '@/app/+native-intent';

import { createFakeDeviceServices } from '../../../dev/device-fakes/fake-device-services';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { server } from '../support/server';

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto/build/Crypto.types'),
    randomUUID,
    digestStringAsync: async (algorithm: string, text: string, options: { encoding: string }) =>
      createHash(algorithm).update(text).digest(options.encoding),
  };
});

/** A phone whose browser logs in at the provider as `email`. */
function createPhoneOptions(email: string) {
  const deviceServices = createFakeDeviceServices();
  deviceServices.authSession.openUrl = async (url) => (await followAuthorizationUrl(server, url, email)).href;
  return { deviceServices };
}

it('signs on and links the account with the e-mail code', async () => {
  const admin = await createWorkspace(server);
  await renderApp(null, '/', createPhoneOptions(admin.email));

  await pressControl('Use company sign-on');
  await fillField('Sign-on name', await enableSignOn(admin));
  await pressControl('Continue');
  await screen.findByText('Link your account');
  await pressControl('Send code');
  await screen.findByText('Check your e-mail');
  await fillField('Sign-in code', server.getSignInCode(admin.email));

  expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
});

it('lets an admin set up a provider', async () => {
  const admin = await createWorkspace(server);
  await renderApp(admin, '/settings/sign-on');

  await pressControl('Set up sign-on');
  await fillField('Issuer address', SIGN_ON_CLIENT.issuer);
  await fillField('Client ID', SIGN_ON_CLIENT.clientId);
  await fillField('Sign-on name', admin.workspaceId);
  await pressControl('Check and save');

  expect(await screen.findByText('Sign-on is on')).toBeOnTheScreen();
});

it('names a wrong client secret in the admin’s test', async () => {
  const admin = await createWorkspace(server);
  await enableSignOn(admin, { clientSecret: 'wrong' });
  await renderApp(admin, '/settings/sign-on', createPhoneOptions(admin.email));

  await pressControl('Test sign-on');

  expect(await screen.findByText(/refused Paraph’s client ID or secret/)).toBeOnTheScreen();
});

it.each([
  ['paraph://sso?code=abc', null],
  ['paraph://open/1', 'paraph://open/1'],
])('routes the incoming link %s to %s', (path, expectedPath) => {
  expect(redirectSystemPath({ path, initial: false })).toBe(expectedPath);
});
