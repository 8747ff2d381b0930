import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ApiError, getCountryName, MAX_SEALED_COPY_BYTES, SIGNATURE_CLAIM } from '@paraph/api-schema';
import multer, { MulterError } from 'multer';

import type { PublicContext } from '#infrastructure/context';
import type { Queryable } from '#infrastructure/database/database';
import { convertToApiError } from '#infrastructure/errors';
import type { HttpExchange } from '#infrastructure/http/route';
import type { RateLimit } from '#infrastructure/rate-limiter';
import { compileTemplate } from '#infrastructure/templates';

import { listSealedSignatures } from '../sealing/sealed-copy-queries';
import { type IssuedSeal, type Verification, verifySealedFile } from '../sealing/verify-sealed-file';
import { formatUtcTime } from '../time-format';
import { getVersionDetails, type VersionDetails } from '../version-details';
import { type Notice, sendNotice } from './notice-page';

const UPLOADS_PER_IP_ADDRESS: RateLimit = { name: 'verifications-per-ip-address', maxAttempts: 60, windowMinutes: 15 };

const FAILURE_NOTICES: Record<'modified' | 'unknown', Notice> = {
  modified: {
    icon: 'cross',
    tone: 'danger',
    heading: 'This file was changed',
    text: 'It is not the file that was sealed, so don’t rely on it. Ask the sender for the original sealed PDF.',
  },
  unknown: {
    icon: 'question',
    tone: 'warning',
    heading: 'No seal from this server',
    text: 'This file was not sealed here, or its seal is damaged. Printing a PDF or exporting it again removes the seal, so use the file exactly as you received it.',
  },
};

const renderUploadPage = compileTemplate<{ error?: string }>('verification');
const renderResultPage = compileTemplate<{
  claim: string;
  workspaceId: string;
  version: VersionDetails;
  sealTime: string;
  signers: { name: string; email: string; countryName: string; signingTime: string }[];
}>('verification-result');

export function showVerificationPage(_context: PublicContext, _input: object, { response }: HttpExchange): void {
  response.send(renderUploadPage({}));
}

export async function verifySealedCopy(context: PublicContext, _input: object, exchange: HttpExchange): Promise<void> {
  const { response } = exchange;
  try {
    await context.rateLimiter.consumeAttempt(UPLOADS_PER_IP_ADDRESS, context.client.ipAddress);
    const verification = await verifyUpload(context, exchange);
    if (verification.status === 'intact') {
      response.send(await renderIntactResult(context.database, verification.seal));
    } else {
      const action = { label: 'Verify another file', url: '/verify' };
      sendNotice(response, 200, { ...FAILURE_NOTICES[verification.status], action });
    }
  } catch (error) {
    // A form posts here, so the answer is a page and not JSON.
    const { status, message } = convertToApiError(error, context.logger);
    response.status(status).send(renderUploadPage({ error: message }));
  }
}

async function verifyUpload(context: PublicContext, exchange: HttpExchange): Promise<Verification> {
  const uploadDirectory = await mkdtemp(path.join(tmpdir(), 'paraph-verify-'));
  try {
    return await verifySealedFile(context, await receiveFile(exchange, uploadDirectory));
  } finally {
    await rm(uploadDirectory, { recursive: true, force: true });
  }
}

/** Returns the path of the file. */
async function receiveFile({ request, response }: HttpExchange, uploadDirectory: string): Promise<string> {
  const limits = { fileSize: MAX_SEALED_COPY_BYTES, files: 1, fields: 0 };
  const runMiddleware = multer({ dest: uploadDirectory, limits }).single('file');
  const error = await new Promise<unknown>((resolve) => runMiddleware(request, response, resolve));

  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    throw new ApiError('payload_too_large', 'This file is larger than any PDF that Paraph seals.');
  }
  if (error || !request.file) throw new ApiError('invalid_input', 'Choose one PDF file.');
  return request.file.path;
}

async function renderIntactResult(database: Queryable, seal: IssuedSeal): Promise<string> {
  const signatures = await listSealedSignatures(database, seal);
  return renderResultPage({
    claim: SIGNATURE_CLAIM,
    workspaceId: seal.workspaceId,
    version: await getVersionDetails(database, seal),
    sealTime: formatUtcTime(seal.sealedAt),
    signers: signatures.map((signature) => ({
      name: signature.signerName,
      email: signature.signerEmail,
      countryName: getCountryName(signature.signerCountry),
      signingTime: formatUtcTime(signature.signedAt),
    })),
  });
}
