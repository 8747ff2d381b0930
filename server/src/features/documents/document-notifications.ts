import type { HistoryAction, NotificationType } from '@paraph/api-schema';

import { createNotifications, type NotificationDraft } from '#features/notifications/create-notifications';
import { resolveNotifications } from '#features/notifications/read-notifications';
import type { ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';

import { type Actor, type DocumentSnapshot, findPendingStep, getActiveRequests, type Transition } from './transitions';

/** What a document waits for from one member. `id` is that of the step, the signature request or the document. */
interface OpenAction {
  kind: 'approval' | 'signature' | 'revision';
  id: string;
  memberId: string;
}

type DocumentNotification = Pick<NotificationDraft, 'type' | 'recipientIds' | 'actorId' | 'detail'>;

const PROMPT_TYPES: Record<OpenAction['kind'], NotificationType[]> = {
  approval: ['approval_requested', 'approval_reminder'],
  signature: ['signature_requested', 'signature_reminder'],
  revision: ['document_returned', 'document_reminder'],
};

/** Notifies the members whom `transition` concerns, and marks the prompts for the actions that it closed as read. */
export async function updateDocumentNotifications(
  context: ServiceContext,
  transaction: Transaction,
  previous: DocumentSnapshot,
  transition: Transition,
  actor: Actor,
): Promise<void> {
  const next = transition.document;
  for (const { kind, memberId } of subtractOpenActions(previous, next)) {
    const filter = { recordId: next.id, types: PROMPT_TYPES[kind], recipientIds: [memberId] };
    await resolveNotifications(context, transaction, filter);
  }

  const notifications = [...buildRequestNotifications(previous, next), ...buildOwnerNotifications(transition, actor)];
  const documentFields = { recordId: next.id, subject: next.title, path: `/documents/${next.id}` };
  await createNotifications(
    context,
    transaction,
    notifications.map((notification) => ({ ...notification, ...documentFields })),
  );
}

/** A request is from the owner, also when another member's decision or delegation opened it. */
function buildRequestNotifications(previous: DocumentSnapshot, next: DocumentSnapshot): DocumentNotification[] {
  return subtractOpenActions(next, previous).flatMap(({ kind, memberId }) =>
    kind === 'revision' ? [] : { type: `${kind}_requested`, recipientIds: [memberId], actorId: next.ownerId },
  );
}

function buildOwnerNotifications({ document, events }: Transition, actor: Actor): DocumentNotification[] {
  const typesByAction: Partial<Record<HistoryAction, NotificationType>> = {
    returned: 'document_returned',
    rejected: 'document_rejected',
    approved: document.state === 'approved' ? 'document_approved' : undefined,
    signature_declined: 'signature_declined',
    signed: document.state === 'signed' ? 'signature_completed' : undefined,
  };
  const actorId = 'memberId' in actor ? actor.memberId : null;
  return events.flatMap(({ action, comment }) => {
    const type = typesByAction[action];
    return type ? { type, recipientIds: [document.ownerId], actorId, detail: comment || null } : [];
  });
}

/** Returns the actions that are open in `document` and not in `otherDocument`. */
function subtractOpenActions(document: DocumentSnapshot, otherDocument: DocumentSnapshot): OpenAction[] {
  const otherActions = getOpenActions(otherDocument);
  return getOpenActions(document).filter(
    ({ id, memberId }) => !otherActions.some((action) => action.id === id && action.memberId === memberId),
  );
}

function getOpenActions(document: DocumentSnapshot): OpenAction[] {
  const step = findPendingStep(document);
  if (step) return [{ kind: 'approval', id: step.id, memberId: step.approverId }];
  if (['draft', 'registered', 'returned'].includes(document.state)) {
    return [{ kind: 'revision', id: document.id, memberId: document.ownerId }];
  }
  return getActiveRequests(document).flatMap(({ id, memberId }) =>
    memberId ? { kind: 'signature', id, memberId } : [],
  );
}
