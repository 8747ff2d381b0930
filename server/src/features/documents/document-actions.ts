import type { DocumentDetails, Input } from '@paraph/api-schema';

import type { MemberContext } from '#infrastructure/context';

import { applyCommand } from './apply-command';
import { loadDocumentDetails } from './document-queries';
import { lockVisibleDocument } from './lock-document';
import type { Command } from './transitions';

export function updateDocument(context: MemberContext, input: Input<'updateDocument'>): Promise<DocumentDetails> {
  return runCommand(context, input.documentId, { type: 'edit', fields: input });
}

export function submitDocument(context: MemberContext, input: Input<'submitDocument'>): Promise<DocumentDetails> {
  return runCommand(context, input.documentId, { type: 'submit', ...input });
}

export function approveDocument(context: MemberContext, input: Input<'approveDocument'>): Promise<DocumentDetails> {
  return runCommand(context, input.documentId, { type: 'approve', ...input });
}

export function returnDocument(context: MemberContext, input: Input<'returnDocument'>): Promise<DocumentDetails> {
  return runCommand(context, input.documentId, { type: 'return', ...input });
}

export function rejectDocument(context: MemberContext, input: Input<'rejectDocument'>): Promise<DocumentDetails> {
  return runCommand(context, input.documentId, { type: 'reject', ...input });
}

export function reassignApprovalStep(
  context: MemberContext,
  input: Input<'reassignApprovalStep'>,
): Promise<DocumentDetails> {
  return runCommand(context, input.documentId, { type: 'reassign', ...input });
}

export function withdrawDocument(context: MemberContext, input: Input<'withdrawDocument'>): Promise<DocumentDetails> {
  return runCommand(context, input.documentId, { type: 'withdraw' });
}

export function archiveDocument(context: MemberContext, input: Input<'archiveDocument'>): Promise<DocumentDetails> {
  return runCommand(context, input.documentId, { type: 'archive' });
}

export function restoreDocument(context: MemberContext, input: Input<'restoreDocument'>): Promise<DocumentDetails> {
  return runCommand(context, input.documentId, { type: 'restore' });
}

function runCommand(context: MemberContext, documentId: string, command: Command): Promise<DocumentDetails> {
  const { database, member } = context;
  return database.runTransaction(async (transaction) => {
    const document = await lockVisibleDocument(transaction, member, documentId);
    await applyCommand(context, transaction, document, { kind: 'member', memberId: member.id }, command);
    return loadDocumentDetails(transaction, member.id, documentId);
  });
}
