import { createFieldError, type Input, leaveDetailsSchema, type LeaveForm, type Process } from '@paraph/api-schema';

import type { StoredAttachment } from '#features/attachments/attachment-queries';
import { storeTextAsPdf } from '#features/documents/create-document';
import { assertActiveStaff } from '#features/workspaces/active-staff';
import { requireMember } from '#features/workspaces/member-queries';
import type { MemberContext } from '#infrastructure/context';

import { previewLeavePeriod } from './leave-queries';
import { formatLeaveText, formatLeaveTitle } from './leave-text';
import { correctProcess, findCorrectedProcess } from '../correct-process';
import { findStoredProcess, startProcess } from '../start-process';
import { submitNewDocument } from '../submit-new-document';

interface PreparedLeave extends Pick<Process<'hr_leave'>, 'title' | 'formData'> {
  attachment: StoredAttachment;
  approverIds: string[];
}

export async function startLeaveProcess(context: MemberContext, input: Input<'startLeaveProcess'>): Promise<Process> {
  const storedProcess = await findStoredProcess(context.database, context.member.id, input.idempotencyKey);
  if (storedProcess) return storedProcess;

  const { formData, ...fields } = await prepareLeave(context, input);
  return startProcess(context, input, async (transaction, sourceMessage) => {
    const document = { ...fields, kind: 'leave', sourceMessageId: sourceMessage?.id } as const;
    return { type: 'hr_leave', formData, documentId: await submitNewDocument(context, transaction, document) };
  });
}

export async function correctLeaveProcess(
  context: MemberContext,
  { documentId, idempotencyKey, ...form }: Input<'correctLeaveProcess'>,
): Promise<Process> {
  const storedProcess = await findCorrectedProcess(context.database, context.member.id, { documentId, idempotencyKey });
  if (storedProcess) return storedProcess;

  const { attachment, ...fields } = await prepareLeave(context, form);
  const correction = { ...fields, type: 'hr_leave', documentId, attachmentId: attachment.id, idempotencyKey } as const;
  return context.database.runTransaction((transaction) => correctProcess(context, transaction, correction));
}

/** Renders the PDF, which must not happen while a transaction holds locks. */
async function prepareLeave(context: MemberContext, form: LeaveForm): Promise<PreparedLeave> {
  const employee = await requireMember(context.database, context.member.workspaceId, context.member.id);
  const substituteName = form.substituteId ? await requireSubstituteName(context, form.substituteId) : undefined;
  const { workingDayCount } = await previewLeavePeriod(context, form);

  const formData = { ...leaveDetailsSchema.parse(form), workingDayCount };
  const title = formatLeaveTitle(formData);
  const text = formatLeaveText(formData, employee.displayName, substituteName);
  const attachment = await storeTextAsPdf(context, title, text);
  return { title, formData, attachment, approverIds: form.approverIds };
}

async function requireSubstituteName({ database, member }: MemberContext, substituteId: string): Promise<string> {
  if (substituteId === member.id) throw createFieldError('substituteId', 'Choose someone other than yourself.');
  await assertActiveStaff(database, member.workspaceId, 'substituteId', [substituteId]);
  const substitute = await requireMember(database, member.workspaceId, substituteId);
  return substitute.displayName;
}
