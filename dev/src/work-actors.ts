import type { Conversation, DocumentDetails, DocumentSummary, Process, RequestInput, Task } from '@paraph/api-schema';

import { addMember, createWorkspace, type MemberActor, type ServerHandle } from './api-actors';
import { createGroup } from './chat-actors';
import { uploadDocumentFile } from './document-actors';

/** `employee` reports to `manager`; `colleague` has no manager. `chat` holds everyone but `admin`. */
export interface WorkTeam extends Record<'admin' | 'manager' | 'employee' | 'colleague', MemberActor> {
  chat: Conversation;
}

export async function createWorkTeam(server: ServerHandle): Promise<WorkTeam> {
  const admin = await createWorkspace(server);
  const [manager, employee, colleague] = await Promise.all([
    addMember(server, admin, { displayName: 'Priya Nair', role: 'manager' }),
    addMember(server, admin, { displayName: 'Mira Kovač' }),
    addMember(server, admin, { displayName: 'Tomas Reyes' }),
  ]);
  await admin.api.updateMember({ memberId: employee.id, managerId: manager.id });
  return { admin, manager, employee, colleague, chat: await createGroup(employee, [manager, colleague], 'Operations') };
}

export function createTask(creator: MemberActor, input: Partial<RequestInput<'createTask'>> = {}): Promise<Task> {
  return creator.api.createTask({ title: 'Renew cargo insurance', assigneeId: creator.id, ...input });
}

export function createAssignment(
  creator: MemberActor,
  assignee: { id: string },
  input: Partial<RequestInput<'createTask'>> = {},
): Promise<Task> {
  return createTask(creator, { kind: 'assignment', assigneeId: assignee.id, dueDate: '2030-03-12', ...input });
}

/** Monday to Friday, without a public holiday in Norway. */
export const LEAVE_FORM = { leaveType: 'annual', firstDay: '2027-02-01', lastDay: '2027-02-05' } as const;

export const INVOICE_FORM = {
  supplier: 'Brandt Logistik',
  invoiceNumber: '2027-0142',
  amount: { minorUnits: 123_450, currency: 'EUR' },
  dueDate: '2030-03-12',
} as const;

export function startLeave(
  starter: MemberActor,
  input: Partial<RequestInput<'startLeaveProcess'>> = {},
): Promise<Process> {
  return starter.api.startLeaveProcess({ ...LEAVE_FORM, ...input });
}

export async function startInvoice(
  starter: MemberActor,
  input: Partial<RequestInput<'startInvoiceProcess'>> = {},
): Promise<Process> {
  const attachmentId = input.attachmentId ?? (await uploadDocumentFile(starter, { fileName: 'Invoice.docx' }));
  return starter.api.startInvoiceProcess({ ...INVOICE_FORM, ...input, attachmentId });
}

export function startSupport(
  starter: MemberActor,
  assignee: { id: string },
  input: Partial<RequestInput<'startSupportProcess'>> = {},
): Promise<Process> {
  return starter.api.startSupportProcess({ subject: 'Laptop replacement', assigneeId: assignee.id, ...input });
}

export function getProcessDocument(viewer: MemberActor, { id, documentId }: Process): Promise<DocumentDetails> {
  if (!documentId) throw new Error(`process ${id} has no documentId`);
  return viewer.api.getDocument({ documentId });
}

export function getProcessTaskId({ id, taskId }: Process): string {
  if (!taskId) throw new Error(`process ${id} has no taskId`);
  return taskId;
}

export async function getWaitingDocument(approver: MemberActor): Promise<DocumentSummary> {
  const { items } = await approver.api.listDocuments({ scope: 'waiting' });
  if (!items[0]) throw new Error(`member ${approver.id} has no pending approval step`);
  return items[0];
}
