import { Agent, buildConnector, fetch as fetchWithAgent, type RequestInit as AgentRequestInit } from 'undici';

import { convertToOutboundError, OutboundError } from './outbound-error';
import { type HostRules, resolveTarget } from './resolve-target';

export interface FetchLimits {
  /** For the whole exchange, including redirects and the response body. */
  timeoutMs: number;
  /** Counted after decompression. */
  maxResponseBytes: number;
}

/**
 * Returns a `fetch` that rejects with `OutboundError`. Each redirect opens a connection, which `rules` are applied to,
 * and loses the Authorization and Cookie headers when it changes the origin.
 */
export function createOutboundFetch(rules: HostRules, { timeoutMs, maxResponseBytes }: FetchLimits): typeof fetch {
  // A `pipelining` of 0 disables keep-alive, so the agent holds no socket that would need closing.
  const dispatcher = new Agent({ connect: createConnector(rules), pipelining: 0 });

  return async (input, init) => {
    if (input instanceof Request) throw new TypeError('input must be a string or a URL');
    const url = new URL(input);
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    const signal = init?.signal ? AbortSignal.any([init.signal, timeoutSignal]) : timeoutSignal;

    try {
      const response = await fetchWithAgent(url, { ...(init as AgentRequestInit), dispatcher, signal });
      const body = response.body && (await readBody(response.body, maxResponseBytes, url.hostname));
      const { status, statusText, headers } = response;
      return Object.defineProperties(new Response(body, { status, statusText, headers: [...headers] }), {
        url: { value: response.url },
        redirected: { value: response.redirected },
      });
    } catch (error) {
      if (timeoutSignal.aborted) throw new OutboundError('timeout', url.hostname, { cause: error });
      throw convertToOutboundError(error, url.hostname);
    }
  };
}

function createConnector(rules: HostRules): buildConnector.connector {
  const openSocket = buildConnector({ ca: rules.trustedCertificates });

  return (options, callback) => {
    const usesTls = options.protocol === 'https:';
    const destination = { host: options.hostname, port: Number(options.port) || (usesTls ? 443 : 80), usesTls };
    resolveTarget(rules, destination)
      .then(({ address, port, tlsOptions: { servername } }) => {
        openSocket({ ...options, hostname: address, port: String(port), servername }, callback);
      })
      .catch((error: Error) => callback(error, null));
  };
}

async function readBody(body: AsyncIterable<Uint8Array>, maxBytes: number, host: string): Promise<Buffer<ArrayBuffer>> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.byteLength;
    if (byteCount > maxBytes) throw new OutboundError('response_too_large', host);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
