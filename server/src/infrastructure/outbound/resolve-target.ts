import { lookup } from 'node:dns/promises';
import { isIP } from 'node:net';

import ipaddr from 'ipaddr.js';

import { convertToOutboundError, OutboundError } from './outbound-error';

/** The only IPv6 block that IANA allocates for global unicast addresses. */
const GLOBAL_IPV6_BLOCK = ipaddr.IPv6.parseCIDR('2000::/3');

export interface SocketAddress {
  address: string;
  port: number;
}

export type HostResolver = (host: string, port: number) => Promise<SocketAddress[]>;

export interface HostRules {
  /** OUTBOUND_ALLOWED_HOSTS: these may have a private address and may be used without TLS. */
  allowedHosts: readonly string[];
  resolveHost: HostResolver;
  /** PEM certificates that replace Node's default certificate authorities. */
  trustedCertificates?: string[];
}

export interface Destination {
  host: string;
  port: number;
  /** True when the caller uses TLS from the start, or requires STARTTLS. */
  usesTls: boolean;
}

/** Connect to `address`, never to the host name: a second DNS lookup could return an address that was not checked. */
export interface OutboundTarget extends SocketAddress {
  tlsOptions: { servername?: string; ca?: string[] };
}

export async function resolveHostWithDns(host: string, port: number): Promise<SocketAddress[]> {
  const records = await lookup(host, { all: true, order: 'ipv4first' });
  return records.map(({ address }) => ({ address, port }));
}

export async function resolveTarget(rules: HostRules, destination: Destination): Promise<OutboundTarget> {
  const host = normalizeHost(destination.host);
  const isAllowedHost = rules.allowedHosts.some((allowedHost) => normalizeHost(allowedHost) === host);
  if (!destination.usesTls && !isAllowedHost) throw new OutboundError('tls_required', host);

  const socketAddresses = await rules.resolveHost(host, destination.port).catch((error: unknown) => {
    throw convertToOutboundError(error, host);
  });
  const [socketAddress] = socketAddresses;
  if (!socketAddress) throw new OutboundError('host_not_found', host);
  if (!isAllowedHost && !socketAddresses.every(({ address }) => isPublicAddress(address))) {
    throw new OutboundError('host_not_allowed', host);
  }

  // RFC 6066 forbids an IP address as the server name.
  return { ...socketAddress, tlsOptions: { servername: isIP(host) ? undefined : host, ca: rules.trustedCertificates } };
}

/** Removes the brackets of an IPv6 address and the trailing dot of a fully qualified name. */
function normalizeHost(host: string): string {
  return host.toLowerCase().replace(/^\[|\]$|\.$/g, '');
}

function isPublicAddress(address: string): boolean {
  // `process` converts an IPv4-mapped IPv6 address to IPv4.
  const parsedAddress = ipaddr.process(address);
  if (parsedAddress instanceof ipaddr.IPv6 && !parsedAddress.match(GLOBAL_IPV6_BLOCK)) return false;
  return parsedAddress.range() === 'unicast';
}
