import type { DocumentDetails, DocumentSummary, HistoryEvent, RequestInput } from '@paraph/api-schema';

import { addMember, createWorkspace, type MemberActor, type ServerHandle, uploadFile } from './api-actors';
import { createDocx } from './fixtures/office';

export interface FileOptions {
  fileName?: string;
  content?: Uint8Array;
}

export type DraftOptions = FileOptions & Partial<RequestInput<'createDocument'>>;

/** An admin and three employees. */
export type ApprovalTeam = Record<'admin' | 'owner' | 'firstApprover' | 'secondApprover', MemberActor>;

export async function createApprovalTeam(server: ServerHandle): Promise<ApprovalTeam> {
  const admin = await createWorkspace(server);
  const [owner, firstApprover, secondApprover] = await Promise.all([
    addMember(server, admin, { displayName: 'Mira Kovač' }),
    addMember(server, admin, { displayName: 'Tomas Reyes' }),
    addMember(server, admin, { displayName: 'Priya Nair' }),
  ]);
  return { admin, owner, firstApprover, secondApprover };
}

/** Returns the id of the attachment, by default a Word file, whose upload starts no file worker. */
export async function uploadDocumentFile(actor: MemberActor, options: FileOptions = {}): Promise<string> {
  const { content, fileName = content ? 'Supply agreement.pdf' : 'Supply agreement.docx' } = options;
  const attachment = await uploadFile(actor, fileName, content ?? createDocx());
  return attachment.id;
}

export async function createDraft(owner: MemberActor, options: DraftOptions = {}): Promise<DocumentDetails> {
  const { fileName, content, ...input } = options;
  const attachmentId = input.attachmentId ?? (await uploadDocumentFile(owner, { fileName, content }));
  return owner.api.createDocument({ title: 'Supply agreement', kind: 'contract', ...input, attachmentId });
}

export async function createDocumentInApproval(
  owner: MemberActor,
  approvers: MemberActor[],
  options: DraftOptions = {},
): Promise<DocumentDetails> {
  const draft = await createDraft(owner, options);
  return owner.api.submitDocument({ documentId: draft.id, approverIds: approvers.map((approver) => approver.id) });
}

export async function createApprovedDocument(
  owner: MemberActor,
  approver: MemberActor,
  options: DraftOptions = {},
): Promise<DocumentDetails> {
  return approvePendingStep(approver, await createDocumentInApproval(owner, [approver], options));
}

export async function addVersion(
  owner: MemberActor,
  document: Pick<DocumentSummary, 'id'>,
  options: FileOptions & Partial<RequestInput<'addDocumentVersion'>> = {},
): Promise<DocumentDetails> {
  const { fileName, content, ...input } = options;
  const attachmentId = await uploadDocumentFile(owner, { fileName, content });
  return owner.api.addDocumentVersion({ documentId: document.id, attachmentId, ...input });
}

/** Returns the input that names the pending step of `document` in a decision. */
export function getPendingStepInput({ id, pendingStep, state }: DocumentSummary): {
  documentId: string;
  stepId: string;
} {
  if (!pendingStep) throw new Error(`document ${id} has no pending step in state ${state}`);
  return { documentId: id, stepId: pendingStep.id };
}

export function approvePendingStep(approver: MemberActor, document: DocumentSummary): Promise<DocumentDetails> {
  return approver.api.approveDocument(getPendingStepInput(document));
}

export function returnPendingStep(
  approver: MemberActor,
  document: DocumentSummary,
  comment = 'Cap the liability.',
): Promise<DocumentDetails> {
  return approver.api.returnDocument({ ...getPendingStepInput(document), comment });
}

/** Returns the history of a document, oldest first. */
export async function getHistory(viewer: MemberActor, document: Pick<DocumentSummary, 'id'>): Promise<HistoryEvent[]> {
  const { items } = await viewer.api.listHistoryEvents({ documentId: document.id, limit: 500 });
  return items.reverse();
}
