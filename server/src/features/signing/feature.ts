import { endpoints, signingPageEndpoints } from '@paraph/api-schema';

import {
  envelopeCompletedJob,
  signatureRequestActivatedJob,
  signatureRequestExpiredJob,
  signedStateRestoredJob,
} from '#features/documents/signature-jobs';
import type { Feature } from '#infrastructure/feature';
import { defineRawRoute, defineRoute } from '#infrastructure/http/route';
import { defineJobHandler } from '#infrastructure/jobs/job';

import { getDocumentSignatures } from './get-document-signatures';
import { listSignatureTasks } from './list-signature-tasks';
import {
  downloadAuthorityCertificate,
  downloadFileToSign,
  downloadPageImage,
  downloadSealedCopy,
  downloadSignatureFont,
} from './pages/downloads';
import { showSigningPage } from './pages/signing-page';
import { showVerificationPage, verifySealedCopy } from './pages/verification-page';
import { authenticateSigner } from './requests/authenticate-signer';
import { expireOverdueRequests, expireOverdueRequestsJob, handleExpiredRequest } from './requests/expire-requests';
import { cancelSigning, resendSignatureRequest } from './requests/manage-requests';
import { requestSignatures } from './requests/request-signatures';
import { sendInvitation } from './requests/send-invitation';
import { declineSignature, signDocument } from './requests/sign-document';
import { requestSigningCode } from './requests/signing-codes';
import { deliverSealedCopy, deliverSealedCopyJob, updateSentState } from './sealing/deliver-sealed-copy';
import { retrySealedCopy, sendSealedCopy } from './sealing/manage-sealed-copy';
import { sealEnvelope } from './sealing/seal-envelope';

export const signingFeature: Feature = {
  routes: [
    defineRoute(endpoints.getDocumentSignatures, getDocumentSignatures),
    defineRoute(endpoints.requestSignatures, requestSignatures),
    defineRoute(endpoints.resendSignatureRequest, resendSignatureRequest),
    defineRoute(endpoints.cancelSigning, cancelSigning),
    defineRoute(endpoints.sendSealedCopy, sendSealedCopy),
    defineRoute(endpoints.retrySealedCopy, retrySealedCopy),

    defineRoute(endpoints.listSignatureTasks, listSignatureTasks),
    defineRoute(endpoints.requestSigningCode, requestSigningCode),
    defineRawRoute(endpoints.signDocument, async (context, input, { request, response }) => {
      const signer = await authenticateSigner(context, request, input);
      response.json(await signDocument(context, signer, input));
    }),
    defineRawRoute(endpoints.declineSignature, async (context, input, { request, response }) => {
      const signer = await authenticateSigner(context, request, input);
      response.json(await declineSignature(context, signer, input));
    }),

    defineRawRoute(signingPageEndpoints.showSigningPage, showSigningPage),
    defineRawRoute(signingPageEndpoints.downloadPageImage, downloadPageImage),
    defineRawRoute(signingPageEndpoints.downloadFileToSign, downloadFileToSign),
    defineRawRoute(signingPageEndpoints.downloadSealedCopy, downloadSealedCopy),
    defineRawRoute(signingPageEndpoints.downloadAuthorityCertificate, downloadAuthorityCertificate),
    defineRawRoute(signingPageEndpoints.downloadSignatureFont, downloadSignatureFont),
    defineRawRoute(signingPageEndpoints.showVerificationPage, showVerificationPage),
    defineRawRoute(signingPageEndpoints.verifySealedCopy, verifySealedCopy),
  ],
  jobHandlers: [
    defineJobHandler(signatureRequestActivatedJob, sendInvitation),
    defineJobHandler(signatureRequestExpiredJob, handleExpiredRequest),
    defineJobHandler(expireOverdueRequestsJob, expireOverdueRequests),
    defineJobHandler(envelopeCompletedJob, sealEnvelope),
    defineJobHandler(deliverSealedCopyJob, deliverSealedCopy),
    defineJobHandler(signedStateRestoredJob, updateSentState),
  ],
};
