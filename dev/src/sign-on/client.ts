/** Paraph's registration at the fake identity provider. */
export const SIGN_ON_CLIENT = {
  issuer: 'http://sso.kestrel.example',
  clientId: 'paraph',
  clientSecret: 'paraph-development-secret',
};
