import { createHash, randomBytes } from 'node:crypto';

import { createApiClient, type Output, type SignOnGrant } from '@paraph/api-schema';

import type { MemberActor, ServerHandle, UserActor } from './api-actors';
import { SIGN_ON_CLIENT } from './sign-on/client';

/** Connects the workspace of `admin` to the fake identity provider, and returns its sign-on name. */
export async function enableSignOn(
  admin: MemberActor,
  {
    name = `company-${randomBytes(4).toString('hex')}`,
    ...client
  }: Partial<typeof SIGN_ON_CLIENT & { name: string }> = {},
): Promise<string> {
  await admin.api.saveSignOnProvider({ ...SIGN_ON_CLIENT, ...client, name });
  return name;
}

export async function startSignOn(
  { baseUrl }: ServerHandle,
  name: string,
): Promise<{ authorizationUrl: URL; codeVerifier: string }> {
  const codeVerifier = randomBytes(32).toString('base64url');
  const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  const { authorizationUrl } = await createApiClient({ baseUrl }).startSignOn({ name, codeChallenge });
  return { authorizationUrl: new URL(authorizationUrl), codeVerifier };
}

/** Acts as the browser at the provider, and returns the callback URL that it is redirected to. */
export async function logInAtProvider(authorizationUrl: URL | string, email: string): Promise<URL> {
  const authorization = await fetch(String(authorizationUrl), { redirect: 'manual' });
  const cookies = authorization.headers.getSetCookie().map((cookie) => cookie.split(';')[0]);
  const headers = { Cookie: cookies.join('; '), 'Content-Type': 'application/x-www-form-urlencoded' };
  const body = `email=${encodeURIComponent(email)}`;
  const login = await fetch(getLocation(authorization).href, { method: 'POST', headers, body, redirect: 'manual' });
  return getLocation(await fetch(getLocation(login).href, { headers, redirect: 'manual' }));
}

/** Requests `callbackUrl` from `server`, whose PUBLIC_URL may not resolve. */
export function fetchCallback(server: ServerHandle, { pathname, search }: URL): Promise<Response> {
  return fetch(server.baseUrl + pathname + search, { redirect: 'manual' });
}

/** Runs the browser's part of a sign-on, and returns the address at which it returns to the app. */
export async function followAuthorizationUrl(server: ServerHandle, url: URL | string, email: string): Promise<URL> {
  return getLocation(await fetchCallback(server, await logInAtProvider(url, email)));
}

/** `parameters` replace those of the authorization request. */
export async function obtainGrant(
  server: ServerHandle,
  name: string,
  email: string,
  parameters: Record<string, string> = {},
): Promise<SignOnGrant> {
  const { authorizationUrl, codeVerifier } = await startSignOn(server, name);
  for (const [key, value] of Object.entries(parameters)) authorizationUrl.searchParams.set(key, value);
  const appUrl = await followAuthorizationUrl(server, authorizationUrl, email);
  return { code: appUrl.searchParams.get('code') ?? '', codeVerifier };
}

export async function runSignOn(server: ServerHandle, name: string, email: string): Promise<Output<'finishSignOn'>> {
  return createApiClient({ baseUrl: server.baseUrl }).finishSignOn(await obtainGrant(server, name, email));
}

/** Signs on with an identity that is not linked yet. */
export async function obtainLinkToken(server: ServerHandle, name: string, email: string): Promise<string> {
  const result = await runSignOn(server, name, email);
  if (result.status !== 'link_required') throw new Error(`email ${email} is already linked at ${name}`);
  return result.linkToken;
}

/** Signs on for the first time, and links the identity with the code sent to `email`. */
export async function linkIdentity(server: ServerHandle, name: string, email: string): Promise<UserActor> {
  const anonymousApi = createApiClient({ baseUrl: server.baseUrl });
  const linkToken = await obtainLinkToken(server, name, email);
  await anonymousApi.requestSignInCode({ email });
  const { token } = await anonymousApi.linkSignOnIdentity({ linkToken, email, code: server.getSignInCode(email) });
  const connection = { baseUrl: server.baseUrl, token };
  return { email, connection, api: createApiClient(connection) };
}

function getLocation(response: Response): URL {
  const location = response.headers.get('Location');
  if (!location) throw new Error(`${response.url} responded with status ${response.status} and no Location header`);
  return new URL(location, response.url);
}
