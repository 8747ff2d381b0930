import type { HistoryAction, HistoryEvent } from '@paraph/api-schema';

import { formatDate, formatTime } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';

import { DOCUMENT_STATE_LABELS } from './document-labels';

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

/** The line under the headline: the time, and any change of state. */
export function formatHistoryDetails(event: HistoryEvent): string {
  return joinDetails(formatEventTime(event), getStateChange(event)?.join(' → '));
}

/** What a screen reader says for an event, in words where the screen has symbols. Its comment is read next. */
export function buildHistoryLabel(event: HistoryEvent, targetName: string): string {
  const stateChange = getStateChange(event);
  const stateText = stateChange && `Changed from ${stateChange.join(' to ')}`;
  return [describeHistoryEvent(event, targetName), event.detail, formatEventTime(event), stateText]
    .filter(Boolean)
    .join('. ');
}

function formatEventTime({ at }: HistoryEvent): string {
  return `${formatDate(at)}, ${formatTime(at)}`;
}

/** The labels of the previous and the new state. */
function getStateChange({ fromState, toState }: HistoryEvent): [string, string] | undefined {
  if (!fromState || fromState === toState) return undefined;
  return [DOCUMENT_STATE_LABELS[fromState], DOCUMENT_STATE_LABELS[toState]];
}
