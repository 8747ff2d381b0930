import {
  approverIdsSchema,
  commentSchema,
  type DocumentDetails,
  documentFieldsSchema,
  idSchema,
  type Member,
} from '@paraph/api-schema';
import { z } from 'zod';

import { optionalFileInputSchema } from '@/lib/attachments/file-input';
import { optionalAmountInputSchema } from '@/lib/format/amount-input';

export const fileInputSchema = optionalFileInputSchema.pipe(z.string('Choose a file.'));

export const detailsFormSchema = documentFieldsSchema.extend({ amount: optionalAmountInputSchema });

export const messageDocumentFormSchema = detailsFormSchema.extend({ attachmentId: idSchema.optional() });

export const uploadedDocumentFormSchema = detailsFormSchema.extend({
  file: fileInputSchema,
  isIncoming: z.boolean(),
  ownerId: idSchema,
});

export const versionFormSchema = z.object({
  file: fileInputSchema,
  comment: commentSchema,
  amount: optionalAmountInputSchema,
  approverIds: approverIdsSchema,
});

/** The approvers whom the owner added to the last approval cycle, and who can still approve. */
export function getAddedApproverIds(
  { steps, ownerId }: Pick<DocumentDetails, 'steps' | 'ownerId'>,
  members: ReadonlyMap<string, Member>,
): string[] {
  const approverIds = steps.filter((step) => !step.isFromTemplate).map((step) => step.delegatorId ?? step.approverId);
  return [...new Set(approverIds)].filter((id) => id !== ownerId && members.get(id)?.status !== 'removed');
}

/** What a new version does to a document in `state`. Undefined when it changes nothing else. */
export function describeVersionEffect(state: DocumentDetails['state']): string | undefined {
  if (state === 'draft' || state === 'registered') return undefined;
  if (state === 'signing') return 'Open signature requests expire, and approval restarts at step 1.';
  return 'Approval restarts at step 1 with this version.';
}
