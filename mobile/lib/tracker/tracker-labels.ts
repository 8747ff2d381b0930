import {
  TRACKER_AGE_LIMIT_DAYS,
  type TrackerGroup,
  type TrackerItem,
  type TrackerSelection,
  type TrackerType,
} from '@paraph/api-schema';

import { DOCUMENT_KIND_LABELS, DOCUMENT_STATE_LABELS } from '@/lib/documents/document-labels';
import { joinDetails, preventLineBreaks } from '@/lib/format/text';

export const TRACKER_SELECTION_LABELS: Record<TrackerSelection, string> = {
  ...DOCUMENT_STATE_LABELS,
  in_progress: 'In progress',
  done: 'Done',
  cancelled: 'Cancelled',
  stale: `Over ${TRACKER_AGE_LIMIT_DAYS} days`,
};

export const TRACKER_TYPE_LABELS: Record<TrackerType, string> = { ...DOCUMENT_KIND_LABELS, support: 'Support request' };

export function countSelection(groups: TrackerGroup[], selection: TrackerSelection): number {
  if (selection === 'stale') return groups.reduce((total, { staleCount }) => total + staleCount, 0);
  return groups.find(({ state }) => state === selection)?.count ?? 0;
}

/** The title of a leave request names only its dates, so its row adds the owner unless the owner is the holder. */
export function needsOwnerName({ type, ownerId, holders }: Pick<TrackerItem, 'type' | 'ownerId' | 'holders'>): boolean {
  return type === 'leave' && holders.some(({ memberId }) => memberId !== ownerId);
}

/** "With Priya Nair · step 3 of 3" or "With you +1 · 0 of 2 signed". Empty for a finished item. */
export function describeHolders(
  { state, holders, progress }: Pick<TrackerItem, 'state' | 'holders' | 'progress'>,
  viewerId: string,
): string {
  if (!holders[0]) return '';
  const name = holders.some(({ memberId }) => memberId === viewerId) ? 'you' : holders[0].name;
  const holderText = holders.length > 1 ? `With ${name} +${holders.length - 1}` : `With ${name}`;
  if (!progress) return holderText;

  const { completedCount, totalCount } = progress;
  const progressText =
    state === 'signing' ? `${completedCount} of ${totalCount} signed` : `step ${completedCount + 1} of ${totalCount}`;
  return joinDetails(holderText, preventLineBreaks(progressText));
}
