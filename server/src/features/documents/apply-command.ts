import { randomUUID } from 'node:crypto';

import sql from 'sql-template-tag';

import { assertActiveStaff } from '#features/workspaces/active-staff';
import type { ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';
import { enqueueJob } from '#infrastructure/jobs/job';

import { getParticipantIds, updateDiscussion, updateDiscussionJob } from './discussion';
import { publishDocumentChange } from './document-events';
import { updateDocumentNotifications } from './document-notifications';
import { appendHistoryEvent } from './history';
import { loadRoutingData } from './routing-data';
import { saveSnapshot } from './save-snapshot';
import { indexDocumentTitle } from './search-index';
import { enqueueSignatureJobs } from './signature-jobs';
import { type Actor, type Command, computeTransition, type DocumentSnapshot, type Environment } from './transitions';

/**
 * The only way to change a document. `document` comes from `lockDocument` or `lockVisibleDocument`, or from an earlier
 * call in the same transaction. The rows, history, jobs, notifications and socket events all depend on its commit.
 */
export async function applyCommand(
  context: ServiceContext,
  transaction: Transaction,
  document: DocumentSnapshot,
  actor: Actor,
  command: Command,
): Promise<DocumentSnapshot> {
  const environment = await loadEnvironment(context, transaction, document);
  const transition = computeTransition(document, actor, command, environment);
  const { document: next, events } = transition;
  if (events.length === 0) return document;
  await assertApproversEligible(transaction, document.workspaceId, command);

  await saveSnapshot(transaction, document, next, environment.currentTime);
  for (const [index, event] of events.entries()) {
    const fromState = index === 0 ? document.state : next.state;
    await appendHistoryEvent(transaction, next, { actor, ...event, fromState, at: environment.currentTime });
  }
  if (next.title !== document.title) await indexDocumentTitle(transaction, next.id);
  if (isDiscussionAffected(document, next)) {
    // A removal changes many documents in one transaction, and message sending waits for every locked conversation.
    if (command.type === 'replace_member') await enqueueJob(transaction, updateDiscussionJob, { documentId: next.id });
    else await updateDiscussion(context, transaction, next);
  }

  await enqueueSignatureJobs(transaction, document, next);
  await updateDocumentNotifications(context, transaction, document, transition, actor);
  await publishDocumentChange(context, transaction, next.id);
  return next;
}

async function loadEnvironment(
  { clock }: ServiceContext,
  transaction: Transaction,
  document: DocumentSnapshot,
): Promise<Environment> {
  const currentTime = clock.getCurrentTime();
  const routingData = await loadRoutingData(transaction, document, currentTime);
  const approverIds = document.steps.flatMap((step) => [step.approverId, step.delegatorId]);
  const removedApproverIds = await transaction.queryColumn<string>(sql`
    SELECT id FROM members WHERE id = ANY(${approverIds}) AND status = 'removed'`);
  return { ...routingData, removedApproverIds, currentTime: currentTime.toISOString(), generateId: randomUUID };
}

async function assertApproversEligible(transaction: Transaction, workspaceId: string, command: Command): Promise<void> {
  if ('approverId' in command) await assertActiveStaff(transaction, workspaceId, 'approverId', [command.approverId]);
  if ('approverIds' in command && command.approverIds) {
    await assertActiveStaff(transaction, workspaceId, 'approverIds', command.approverIds);
  }
}

function isDiscussionAffected(previous: DocumentSnapshot, next: DocumentSnapshot): boolean {
  const previousIds = getParticipantIds(previous);
  const hasNewParticipant = getParticipantIds(next).some((memberId) => !previousIds.includes(memberId));
  return hasNewParticipant || next.kind !== previous.kind || next.cycleNumber !== previous.cycleNumber;
}
