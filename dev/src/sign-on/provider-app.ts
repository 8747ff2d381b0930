import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import express, { type Express } from 'express';
import Provider from 'oidc-provider';

import { SIGN_ON_CLIENT } from './client';

const LOGIN_PAGE = readFileSync(new URL('./login-page.html', import.meta.url), 'utf8');
const LIFETIME_SECONDS = 3600;
const ARTIFACT_NAMES = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];

interface ProviderAddresses {
  issuer: string;
  /** Where a browser, which cannot resolve the issuer's host, reaches this provider. */
  browserUrl: string;
  /** PUBLIC_URL of the Paraph server. */
  clientUrl: string;
}

export function createProviderApp(addresses: ProviderAddresses): Express {
  const provider = createProvider(addresses);
  const app = express();
  app.get('/interaction/:uid', (_request, response) => response.send(LOGIN_PAGE));
  app.post('/interaction/:uid', express.urlencoded(), async (request, response) => {
    const accountId = String(request.body.email);
    const grant = new provider.Grant({ accountId, clientId: SIGN_ON_CLIENT.clientId });
    grant.addOIDCScope('openid email');
    const result = { login: { accountId }, consent: { grantId: await grant.save() } };
    await provider.interactionFinished(request, response, result);
  });
  return app.use(provider.callback());
}

function createProvider({ issuer, browserUrl, clientUrl }: ProviderAddresses): Provider {
  const { clientId, clientSecret } = SIGN_ON_CLIENT;
  const provider = new Provider(issuer, {
    clients: [{ client_id: clientId, client_secret: clientSecret, redirect_uris: [clientUrl] }],
    claims: { email: ['email'] },
    cookies: { keys: [randomUUID()] },
    // The built-in login and error pages load a font from the internet.
    features: { devInteractions: { enabled: false } },
    renderError(context, output) {
      context.body = output;
    },
    findAccount: (_context, accountId) => ({ accountId, claims: () => ({ sub: accountId, email: accountId }) }),
    jwks: { keys: [generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ format: 'jwk' })] },
    pkce: { required: () => true },
    ttl: Object.fromEntries(ARTIFACT_NAMES.map((name) => [name, LIFETIME_SECONDS])),
  });

  // Each workspace has its own redirect URI, and this is oidc-provider's recipe for a wildcard.
  provider.Client.prototype.redirectUriAllowed = (uri) => uri.startsWith(`${clientUrl}/`);
  provider.use(async (context, next) => {
    await next();
    if (context.oidc?.route === 'discovery') context.body.authorization_endpoint = `${browserUrl}/auth`;
  });
  return provider;
}
