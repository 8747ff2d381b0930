import { FAKE_HOSTS } from '../fake-hosts';

/** Paraph's registration at the fake identity provider. */
export const SIGN_ON_CLIENT = {
  issuer: `http://${FAKE_HOSTS.signOn}`,
  clientId: 'paraph',
  clientSecret: 'paraph-development-secret',
};
