import { ApiError, createFieldError, type Input, type Output, SIGN_ON_REDIRECT_URL } from '@paraph/api-schema';

import type { PublicContext } from '#infrastructure/context';
import type { RateLimit } from '#infrastructure/rate-limiter';
import { generateToken } from '#infrastructure/secrets';

import { buildAuthorizationUrl, describeDiscoveryFailure, discoverProvider } from './openid-provider';
import { buildCallbackUrl, findProvider } from './provider-queries';
import { createTicket } from './tickets';

// A whole office can share one IP address.
const SIGN_ONS_PER_IP_ADDRESS: RateLimit = { name: 'sign-ons-per-ip-address', maxAttempts: 600, windowMinutes: 15 };

export async function startSignOn(
  context: PublicContext,
  { name, codeChallenge, redirectUrl }: Input<'startSignOn'>,
): Promise<Output<'startSignOn'>> {
  // Whoever starts a sign-on holds its verifier, so the code may be sent only to the app.
  if (![SIGN_ON_REDIRECT_URL, ...context.configuration.SIGN_ON_REDIRECT_URLS].includes(redirectUrl)) {
    throw createFieldError('redirectUrl', 'This server does not allow sign-on from this app.');
  }
  await context.rateLimiter.consumeAttempt(SIGN_ONS_PER_IP_ADDRESS, context.client.ipAddress);
  const settings = await findProvider(context, { name });
  if (!settings) throw createFieldError('name', 'No workspace has this sign-on name. Ask your admin for it.');

  const { workspaceId, issuer } = settings;
  const checks = { nonce: generateToken(), codeVerifier: generateToken() };
  const payload = { checks, appCodeChallenge: codeChallenge, redirectUrl };
  const state = await createTicket(context, 'state', { workspaceId, issuer, payload });
  try {
    const provider = await discoverProvider(context.outbound, settings);
    const callbackUrl = buildCallbackUrl(context, workspaceId);
    return { authorizationUrl: await buildAuthorizationUrl(provider, callbackUrl, { ...checks, state }) };
  } catch (error) {
    throw new ApiError('service_unavailable', `Company sign-on is not available. ${describeDiscoveryFailure(error)}`);
  }
}
