import { emailSchema } from '@paraph/api-schema';
import * as openid from 'openid-client';

import { findOutboundError } from '#infrastructure/outbound/outbound-error';
import type { OutboundPolicy } from '#infrastructure/outbound/outbound-policy';

export interface ClientSettings {
  issuer: string;
  clientId: string;
  /** Empty for a public client. */
  clientSecret: string;
}

export interface AuthorizationChecks {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface ProviderIdentity {
  subject: string;
  email: string | null;
}

const FETCH_LIMITS = { timeoutMs: 10_000, maxResponseBytes: 256 * 1024 };
/** OpenID Connect Core, section 2. */
const SUBJECT_PATTERN = /^[ -~]{1,255}$/;

export async function discoverProvider(
  policy: OutboundPolicy,
  { issuer, clientId, clientSecret }: ClientSettings,
): Promise<openid.Configuration> {
  // Given the discovery document's own address, openid-client would accept any issuer in it.
  const issuerUrl = new URL(issuer.replace(/\/\.well-known\/.*/, ''));
  return openid.discovery(issuerUrl, clientId, undefined, selectClientAuthentication(clientSecret), {
    [openid.customFetch]: policy.createFetch(FETCH_LIMITS) as openid.CustomFetch,
    // `policy` rejects plain HTTP for every host that the operator has not allowed.
    execute: issuerUrl.protocol === 'http:' ? [openid.allowInsecureRequests] : [],
  });
}

/** Prefers the request body, because providers disagree on how the Basic header encodes a secret. */
function selectClientAuthentication(clientSecret: string): openid.ClientAuth {
  if (!clientSecret) return openid.None();
  return (metadata, ...request) => {
    const acceptsBody = metadata.token_endpoint_auth_methods_supported?.includes('client_secret_post');
    const createAuthentication = acceptsBody ? openid.ClientSecretPost : openid.ClientSecretBasic;
    return createAuthentication(clientSecret)(metadata, ...request);
  };
}

export async function buildAuthorizationUrl(
  provider: openid.Configuration,
  callbackUrl: string,
  { state, nonce, codeVerifier }: AuthorizationChecks,
): Promise<string> {
  return openid.buildAuthorizationUrl(provider, {
    redirect_uri: callbackUrl,
    scope: 'openid email',
    state,
    nonce,
    code_challenge: await openid.calculatePKCECodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
  }).href;
}

/** Redeems the authorization code in `responseUrl`, and validates the ID token. */
export async function fetchIdentity(
  provider: openid.Configuration,
  responseUrl: URL,
  checks: AuthorizationChecks,
): Promise<ProviderIdentity> {
  const tokens = await openid.authorizationCodeGrant(provider, responseUrl, {
    expectedState: checks.state,
    expectedNonce: checks.nonce,
    pkceCodeVerifier: checks.codeVerifier,
  });
  const claims = tokens.claims();
  if (!claims || !SUBJECT_PATTERN.test(claims.sub)) throw new Error('the ID token has no valid sub claim');

  // Some providers give the address only in userinfo. It is a suggestion, so a failed request is not an error.
  const profile = claims.email
    ? claims
    : await openid.fetchUserInfo(provider, tokens.access_token, claims.sub).catch(() => undefined);
  return { subject: claims.sub, email: emailSchema.safeParse(profile?.email).data ?? null };
}

export function describeDiscoveryFailure(error: unknown): string {
  if (error instanceof openid.ClientError && error.code === 'OAUTH_JSON_ATTRIBUTE_COMPARISON_FAILED') {
    return 'The provider names a different issuer. Copy the issuer address exactly as it shows it.';
  }
  return findOutboundError(error)?.userMessage ?? 'No OpenID Connect provider answers at the issuer address.';
}

export function describeAuthorizationFailure(error: unknown): string {
  const hasErrorCode = error instanceof openid.AuthorizationResponseError || error instanceof openid.ResponseBodyError;
  const errorCode = hasErrorCode ? error.error : undefined;
  if (errorCode === 'access_denied') return 'Your company’s provider didn’t allow this sign-on. Ask your admin.';
  if (errorCode === 'invalid_client' || error instanceof openid.WWWAuthenticateChallengeError) {
    return 'The provider refused Paraph’s client ID or secret. An admin can correct them in Settings.';
  }
  return findOutboundError(error)?.userMessage ?? 'The provider’s answer could not be verified. Try again.';
}
