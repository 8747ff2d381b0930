import { createOutboundFetch, type FetchLimits } from './outbound-fetch';
import { type Destination, type HostRules, type OutboundTarget, resolveTarget } from './resolve-target';

/** Every connection to an address that a user or an admin has typed goes through this. Failures are `OutboundError`. */
export interface OutboundPolicy {
  /** For IMAP and SMTP. */
  resolveTarget(destination: Destination): Promise<OutboundTarget>;
  /** For CalDAV, ICS and OpenID Connect. */
  createFetch(limits: FetchLimits): typeof fetch;
}

export function createOutboundPolicy(rules: HostRules): OutboundPolicy {
  return {
    resolveTarget: (destination) => resolveTarget(rules, destination),
    createFetch: (limits) => createOutboundFetch(rules, limits),
  };
}
