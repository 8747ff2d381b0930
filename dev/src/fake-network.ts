import { rootCertificates } from 'node:tls';

import { createOutboundPolicy, type OutboundPolicy } from '@paraph/server/infrastructure/outbound/outbound-policy';
import { resolveHostWithDns, type SocketAddress } from '@paraph/server/infrastructure/outbound/resolve-target';

import { FAKE_HOSTS } from './fake-hosts';
import { LOOPBACK_HOST } from './network';
import { createTlsIdentity, type TlsIdentity } from './tls-identity';

export interface FakeNetwork {
  /** The production policy. It allows FAKE_HOSTS and LOOPBACK_HOST, and trusts `tlsIdentity`. */
  outbound: OutboundPolicy;
  /** Valid for each of FAKE_HOSTS. */
  tlsIdentity: TlsIdentity;
  /** Directs connections to `host`, on any port, to `loopbackPort`. */
  registerHost(host: string, loopbackPort: number): void;
}

/** Without `usesDns`, a host that is not registered does not exist, so a test connects to nothing but loopback. */
export async function createFakeNetwork({ usesDns = false } = {}): Promise<FakeNetwork> {
  const tlsIdentity = await createTlsIdentity(Object.values(FAKE_HOSTS));
  const loopbackPorts = new Map<string, number>();

  async function resolveHost(host: string, port: number): Promise<SocketAddress[]> {
    const loopbackPort = host === LOOPBACK_HOST ? port : loopbackPorts.get(host);
    if (loopbackPort) return [{ address: LOOPBACK_HOST, port: loopbackPort }];
    return usesDns ? resolveHostWithDns(host, port) : [];
  }

  return {
    outbound: createOutboundPolicy({
      allowedHosts: [...Object.values(FAKE_HOSTS), LOOPBACK_HOST],
      resolveHost,
      trustedCertificates: usesDns ? [tlsIdentity.cert, ...rootCertificates] : [tlsIdentity.cert],
    }),
    tlsIdentity,
    registerHost(host, loopbackPort) {
      loopbackPorts.set(host, loopbackPort);
    },
  };
}
