import type { DocumentSummary } from '@paraph/api-schema';

export const DECISION_FORMS = {
  approve: {
    endpointName: 'approveDocument',
    title: 'Approve with a comment',
    commentLabel: 'Comment (optional)',
    hint: 'Your comment is kept in the document’s history.',
    submitLabel: 'Approve document',
    successMessage: 'Your approval is recorded',
  },
  return: {
    endpointName: 'returnDocument',
    title: 'Return for revision',
    commentLabel: 'Comment',
    hint: 'Tell the owner what to change. A new version restarts approval.',
    submitLabel: 'Return to owner',
    successMessage: 'Returned to the owner',
  },
  reject: {
    endpointName: 'rejectDocument',
    title: 'Reject this document?',
    commentLabel: 'Reason',
    hint: 'Rejecting ends approval and archives the document.',
    submitLabel: 'Reject document',
    successMessage: 'Document rejected',
  },
  reassign: {
    endpointName: 'reassignApprovalStep',
    title: 'Reassign your step',
    commentLabel: 'Comment (optional)',
    hint: 'Your colleague decides in your place.',
    submitLabel: 'Reassign step',
    successMessage: 'Step reassigned',
  },
} as const;

export interface Decision {
  action: keyof typeof DECISION_FORMS;
  document: DocumentSummary;
  stepId: string;
}
