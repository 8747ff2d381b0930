import { endpoints } from '@paraph/api-schema';

import type { Feature } from '#infrastructure/feature';
import { defineRoute } from '#infrastructure/http/route';
import { defineJobHandler } from '#infrastructure/jobs/job';

import { listApprovalTemplates, previewApprovalRoute, saveApprovalTemplate } from './approval-templates';
import { createDocument, registerDocument } from './create-document';
import { deleteDelegation, getDelegation, saveDelegation } from './delegations';
import { runDiscussionUpdate, updateDiscussionJob } from './discussion';
import {
  approveDocument,
  archiveDocument,
  reassignApprovalStep,
  rejectDocument,
  restoreDocument,
  returnDocument,
  submitDocument,
  updateDocument,
  withdrawDocument,
} from './document-actions';
import { getDocument, getPartnerDocument } from './get-document';
import { listHistoryEvents } from './history';
import { listDocuments } from './list-documents';
import { analyzeVersion, analyzeVersionJob } from './version-text/analyze-version';
import { getVersionChanges } from './version-text/get-version-changes';
import { addDocumentVersion } from './versions';

export const documentsFeature: Feature = {
  routes: [
    defineRoute(endpoints.listDocuments, listDocuments),
    defineRoute(endpoints.getDocument, getDocument),
    defineRoute(endpoints.getPartnerDocument, getPartnerDocument),
    defineRoute(endpoints.listHistoryEvents, listHistoryEvents),
    defineRoute(endpoints.getVersionChanges, getVersionChanges),
    defineRoute(endpoints.createDocument, createDocument),
    defineRoute(endpoints.registerDocument, registerDocument),
    defineRoute(endpoints.updateDocument, updateDocument),
    defineRoute(endpoints.submitDocument, submitDocument),
    defineRoute(endpoints.approveDocument, approveDocument),
    defineRoute(endpoints.returnDocument, returnDocument),
    defineRoute(endpoints.rejectDocument, rejectDocument),
    defineRoute(endpoints.reassignApprovalStep, reassignApprovalStep),
    defineRoute(endpoints.withdrawDocument, withdrawDocument),
    defineRoute(endpoints.addDocumentVersion, addDocumentVersion),
    defineRoute(endpoints.archiveDocument, archiveDocument),
    defineRoute(endpoints.restoreDocument, restoreDocument),
    defineRoute(endpoints.listApprovalTemplates, listApprovalTemplates),
    defineRoute(endpoints.saveApprovalTemplate, saveApprovalTemplate),
    defineRoute(endpoints.previewApprovalRoute, previewApprovalRoute),
    defineRoute(endpoints.getDelegation, getDelegation),
    defineRoute(endpoints.saveDelegation, saveDelegation),
    defineRoute(endpoints.deleteDelegation, deleteDelegation),
  ],
  jobHandlers: [
    defineJobHandler(analyzeVersionJob, analyzeVersion),
    defineJobHandler(updateDiscussionJob, runDiscussionUpdate),
  ],
};
