import { createServer, type RequestListener } from 'node:http';

import type { Configuration } from '@paraph/server/configuration';

import { SIGN_ON_CLIENT } from './client';
import type { FakeNetwork } from '../fake-network';
import { getLanHost, type Listener, startListener, WILDCARD_HOST } from '../network';

/** A real OpenID Connect provider. The server reaches it through `network`, and a browser on the API's own host. */
export async function startIdentityProvider(
  network: FakeNetwork,
  { HOST, PUBLIC_URL }: Configuration,
  issuer = SIGN_ON_CLIENT.issuer,
): Promise<Listener> {
  const server = createServer();
  const listener = await startListener(server, 0, HOST);
  network.registerHost(new URL(issuer).hostname, listener.port);
  const browserUrl = `http://${HOST === WILDCARD_HOST ? getLanHost() : HOST}:${listener.port}`;

  let app: Promise<RequestListener> | undefined;
  // Most stacks never sign on, so the library and its signing key load with the first request.
  server.on('request', async (request, response) => {
    app ??= import('./provider-app').then(({ createProviderApp }) =>
      createProviderApp({ issuer, browserUrl, clientUrl: PUBLIC_URL }),
    );
    (await app)(request, response);
  });
  return listener;
}
