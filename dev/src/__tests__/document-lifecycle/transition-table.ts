import type { DocumentState, HistoryAction, HistoryEvent } from '@paraph/api-schema';

const UNSUBMITTED_STATES: DocumentState[] = ['draft', 'registered'];
const ARCHIVABLE_STATES: DocumentState[] = [...UNSUBMITTED_STATES, 'returned', 'approved', 'signed', 'sent'];

/** The table of docs/documents.md, written independently of the server's state machine. */
const TRANSITIONS: [HistoryAction, from: (DocumentState | null)[], to: DocumentState[]][] = [
  ['created', [null], ['draft']],
  ['registered', [null], ['registered']],
  ['submitted', UNSUBMITTED_STATES, ['in_approval']],
  ['approved', ['in_approval'], ['in_approval', 'approved']],
  ['returned', ['in_approval'], ['returned']],
  ['rejected', ['in_approval'], ['archived']],
  ['withdrawn', ['in_approval'], ['draft']],
  ['reassigned', ['in_approval'], ['in_approval']],
  ['delegated', ['in_approval'], ['in_approval']],
  ['version_added', ['draft'], ['draft']],
  ['version_added', ['registered'], ['registered']],
  ['version_added', ['in_approval', 'returned', 'approved', 'signing'], ['in_approval']],
  ['signature_requested', ['approved', 'signing', 'signed'], ['signing']],
  ['signed', ['signing'], ['signing', 'signed']],
  ['signature_declined', ['signing'], ['approved', 'signed']],
  ['signing_cancelled', ['signing'], ['approved', 'signed']],
  ['signature_expired', ['in_approval'], ['in_approval']],
  ['signature_expired', ['signing', 'approved'], ['approved']],
  ['signature_expired', ['signing', 'signed'], ['signed']],
  ['sent', ['signed'], ['sent']],
  ['archived', ARCHIVABLE_STATES, ['archived']],
  ['restored', ['archived'], ARCHIVABLE_STATES],
];

export function isTransitionListed({ action, fromState, toState }: HistoryEvent): boolean {
  return TRANSITIONS.some(
    ([listedAction, from, to]) => listedAction === action && from.includes(fromState) && to.includes(toState),
  );
}

export function isActionListed(action: HistoryAction, state: DocumentState): boolean {
  return TRANSITIONS.some(([listedAction, from]) => listedAction === action && from.includes(state));
}
