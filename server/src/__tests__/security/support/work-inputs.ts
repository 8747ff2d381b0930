import { getPendingStepInput } from '@paraph/dev/document-actors';
import { createDrawnMark } from '@paraph/dev/signing-actors';
import { INVOICE_FORM, LEAVE_FORM } from '@paraph/dev/work-actors';

import type { Fixture } from './fixture';
import type { ValidInputs } from './operations';

export function buildDocumentInputs(fixture: Fixture) {
  const { draft, archived, submitted, awaitingOwner, signing } = fixture.documents;
  const { colleague, employee } = fixture.members;
  const fields = { title: 'Offer', kind: 'contract', amount: { minorUnits: 100, currency: 'EUR' } } as const;
  const attachmentId = fixture.unusedFile.id;
  const decision = { ...getPendingStepInput(awaitingOwner), comment: 'Checked' };
  return {
    listDocuments: {},
    getDocument: { documentId: signing.id },
    'getDocument (leave from shared chat)': { documentId: fixture.leave.id },
    getPartnerDocument: { documentId: signing.id },
    listHistoryEvents: { documentId: submitted.id },
    getVersionChanges: { documentId: submitted.id, versionNumber: 2 },
    createDocument: { ...fields, attachmentId },
    'createDocument (private message)': {
      ...fields,
      messageId: fixture.privateMessage.id,
      attachmentId: fixture.chatFile.id,
    },
    registerDocument: { ...fields, attachmentId, ownerId: colleague.id },
    updateDocument: { ...fields, documentId: draft.id },
    submitDocument: { documentId: draft.id, approverIds: [colleague.id] },
    approveDocument: decision,
    'approveDocument (step of a colleague)': getPendingStepInput(submitted),
    returnDocument: decision,
    rejectDocument: decision,
    reassignApprovalStep: { ...decision, approverId: employee.id },
    withdrawDocument: { documentId: submitted.id },
    addDocumentVersion: { documentId: submitted.id, attachmentId: fixture.fileToSign.id },
    archiveDocument: { documentId: draft.id },
    restoreDocument: { documentId: archived.id },
    previewApprovalRoute: { kind: 'invoice', ...fields.amount },
    getDelegation: {},
    saveDelegation: { delegateId: colleague.id, firstDay: '2099-03-01', lastDay: '2099-03-05' },
    deleteDelegation: {},
  } satisfies Partial<ValidInputs>;
}

export function buildSigningInputs(fixture: Fixture) {
  const { approved, signing, signed } = fixture.documents;
  const { link } = fixture.linkCredentials;
  const { token } = link;
  const signatureId = fixture.partnerSignature.id;
  const recipient = { name: 'Jonas Brandt', email: 'jonas@brandt.example' };
  const consent = { mark: { type: 'typed', text: 'Jonas Brandt' }, hasConsented: true } as const;
  return {
    getDocumentSignatures: { documentId: signing.id },
    listSignatureTasks: {},
    requestSignatures: { documentId: approved.id, versionNumber: 1, signers: [{ ...recipient, country: 'DE' }] },
    resendSignatureRequest: { documentId: signing.id, signatureId },
    cancelSigning: { documentId: signing.id },
    sendSealedCopy: { documentId: signed.id, recipients: [recipient] },
    retrySealedCopy: { documentId: signed.id },
    signDocument: { ...consent, signatureId, mark: createDrawnMark(1) },
    'signDocument (link and code)': { ...consent, ...fixture.linkCredentials },
    'signDocument (link of another signer)': { ...consent, signatureId, link },
    declineSignature: { signatureId },
    requestSigningCode: { token },
    showSigningPage: { token },
    'showSigningPage (download token)': { token: fixture.downloadToken },
    downloadPageImage: { token, pageNumber: 1 },
    downloadFileToSign: { token },
    downloadSealedCopy: { token: fixture.downloadToken },
    'downloadSealedCopy (signing token)': { token },
    downloadAuthorityCertificate: { workspaceId: fixture.members.owner.workspaceId },
    downloadSignatureFont: {},
    showVerificationPage: {},
    verifySealedCopy: {},
  } satisfies Partial<ValidInputs>;
}

export function buildTaskInputs(fixture: Fixture) {
  const { colleague, owner } = fixture.members;
  const taskId = fixture.openTask.id;
  const attachmentId = fixture.unusedFile.id;
  const assigneeId = colleague.id;
  const invoiceForm = { ...INVOICE_FORM, attachmentId, approverIds: [colleague.id] };
  return {
    listTasks: {},
    countOpenTasks: {},
    getTask: { taskId },
    createTask: { title: 'Call', assigneeId },
    'createTask (private message)': { title: 'Call', assigneeId, messageId: fixture.privateMessage.id },
    updateTask: { taskId, dueDate: '2030-03-12' },
    reassignTask: { taskId, assigneeId },
    completeTask: { taskId },
    cancelTask: { taskId },
    reopenTask: { taskId: fixture.doneTask.id },
    listMessageLinks: { conversationId: fixture.sharedChat.id },
    listApprovalProcesses: {},
    getDocumentProcess: { documentId: fixture.leave.id },
    previewLeavePeriod: LEAVE_FORM,
    listDuplicateInvoices: { supplier: INVOICE_FORM.supplier, invoiceNumber: INVOICE_FORM.invoiceNumber },
    startLeaveProcess: {
      leaveType: 'annual',
      firstDay: '2027-03-01',
      lastDay: '2027-03-05',
      conversationId: fixture.privateChat.id,
    },
    startInvoiceProcess: invoiceForm,
    startSupportProcess: { subject: 'Laptop', assigneeId, attachmentIds: [attachmentId] },
    startApprovalProcess: { title: 'Offer', kind: 'letter', attachmentId, approverIds: [colleague.id] },
    correctLeaveProcess: { ...LEAVE_FORM, documentId: fixture.leave.id },
    correctInvoiceProcess: { ...invoiceForm, documentId: fixture.invoice.id },
    getTracker: {},
    listTrackerItems: { selection: 'in_approval', memberId: owner.id },
    sendReminder: { itemId: fixture.documents.submitted.id },
  } satisfies Partial<ValidInputs>;
}
