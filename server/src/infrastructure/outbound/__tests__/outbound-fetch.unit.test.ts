import { createServer as createHttpServer, type RequestListener } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import { gzipSync } from 'node:zlib';

import { LOOPBACK_HOST, startListener } from '@paraph/dev/network';
import { createTlsIdentity } from '@paraph/dev/tls-identity';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createOutboundFetch, type FetchLimits } from '../outbound-fetch';

const ALLOWED_HOSTS = ['first.example', 'second.example'];
const tlsIdentity = await createTlsIdentity(['first.example', 'private.example']);

/** Every host resolves to the one server that this starts on loopback. */
async function createFetch(handleRequest: RequestListener, options: Partial<FetchLimits> & { usesTls?: boolean } = {}) {
  const server = options.usesTls ? createHttpsServer(tlsIdentity, handleRequest) : createHttpServer(handleRequest);
  const listener = await startListener(server);
  onTestFinished(() => listener.close());
  return createOutboundFetch(
    {
      allowedHosts: ALLOWED_HOSTS,
      resolveHost: () => Promise.resolve([{ address: LOOPBACK_HOST, port: listener.port }]),
      trustedCertificates: [tlsIdentity.cert],
    },
    { timeoutMs: 30_000, maxResponseBytes: 1000, ...options },
  );
}

/** Redirects `/` to `location`, and answers any other path with the Authorization header. */
function createRedirectHandler(location: string): RequestListener {
  return (request, response) => {
    if (request.url === '/') response.writeHead(302, { location }).end();
    else response.end(request.headers.authorization ?? 'anonymous');
  };
}

describe('createOutboundFetch', () => {
  it('sends the host name to the resolved address', async () => {
    const fetch = await createFetch((request, response) => response.end(request.headers.host), { usesTls: true });

    const response = await fetch('https://first.example/');

    expect(await response.text()).toBe('first.example');
  });

  it('rejects a certificate that names another host', async () => {
    const fetch = await createFetch((_request, response) => response.end(), { usesTls: true });

    await expect(fetch('https://second.example/')).rejects.toMatchObject({ failure: 'certificate_invalid' });
  });

  it('reports a server without TLS as tls_failed', async () => {
    const fetch = await createFetch((_request, response) => response.end());

    await expect(fetch('https://first.example/')).rejects.toMatchObject({ failure: 'tls_failed' });
  });

  it.each([
    ['https://private.example/next', 'host_not_allowed'],
    ['http://private.example/next', 'tls_required'],
  ])('rejects a redirect to %s', async (location, failure) => {
    const fetch = await createFetch(createRedirectHandler(location), { usesTls: true });

    await expect(fetch('https://first.example/')).rejects.toMatchObject({ failure, host: 'private.example' });
  });

  it.each([
    ['http://first.example/next', 'Basic secret'],
    ['http://second.example/next', 'anonymous'],
  ])('authenticates a redirect to %s as %s', async (location, expected) => {
    const fetch = await createFetch(createRedirectHandler(location));

    const response = await fetch('http://first.example/', { headers: { authorization: 'Basic secret' } });

    expect(await response.text()).toBe(expected);
  });

  it('sets url to the last redirect', async () => {
    const fetch = await createFetch(createRedirectHandler('/next'));

    expect((await fetch('http://first.example/')).url).toBe('http://first.example/next');
  });

  it('rejects a body that exceeds maxResponseBytes after decompression', async () => {
    const fetch = await createFetch((_request, response) =>
      response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(Buffer.alloc(1001))),
    );

    await expect(fetch('http://first.example/')).rejects.toMatchObject({ failure: 'response_too_large' });
  });

  it('aborts a body that never ends', async () => {
    const fetch = await createFetch((_request, response) => response.write('start'), { timeoutMs: 100 });

    await expect(fetch('http://first.example/')).rejects.toMatchObject({ failure: 'timeout' });
  });
});
