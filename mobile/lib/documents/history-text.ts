import type { HistoryAction, HistoryEvent } from '@paraph/api-schema';

/** The headline of a history event. `targetName` is the name of its `targetMemberId`. */
export function describeHistoryEvent({ action, actorName, versionNumber }: HistoryEvent, targetName: string): string {
  const actor = actorName ?? 'Paraph';
  const headlines: Record<HistoryAction, string> = {
    created: `${actor} created the document`,
    registered: `${actor} registered it for ${targetName}`,
    edited: `${actor} changed the details`,
    submitted: `${actor} submitted version ${versionNumber}`,
    approved: `${actor} approved version ${versionNumber}`,
    returned: `${actor} returned version ${versionNumber}`,
    rejected: `${actor} rejected version ${versionNumber}`,
    withdrawn: `${actor} withdrew it from approval`,
    reassigned: `${actor} reassigned a step to ${targetName}`,
    delegated: `${targetName} stands in for ${actor}`,
    version_added: `${actor} uploaded version ${versionNumber}`,
    owner_changed: `${actor} made ${targetName} the owner`,
    signature_requested: `${actor} sent version ${versionNumber} for signing`,
    signature_resent: `${actor} resent a signature request`,
    signed: `${actor} signed version ${versionNumber}`,
    signature_declined: `${actor} declined to sign version ${versionNumber}`,
    signature_expired: `A request to sign version ${versionNumber} expired`,
    signing_cancelled: `${actor} cancelled signing`,
    sent: 'The sealed copy was delivered',
    archived: `${actor} archived the document`,
    restored: `${actor} restored the document`,
  };
  return headlines[action];
}
