import { readFile } from 'node:fs/promises';

import sql from 'sql-template-tag';

import { sendPageImage } from '#features/attachments/attachment-images';
import { getAttachment } from '#features/attachments/attachment-queries';
import { sendAttachment } from '#features/attachments/send-attachment';
import type { ServiceContext } from '#infrastructure/context';
import type { HttpExchange } from '#infrastructure/http/route';
import { hashToken } from '#infrastructure/secrets';

import { findAuthorityCertificate } from '../cryptography/certificate-authority';
import { encodeCertificatePem } from '../cryptography/certificates';
import { buildPublicUrl } from '../public-urls';
import { findSigningLink, requireLinkSignature } from '../requests/signing-links';
import { SIGNATURE_FONT_PATH } from '../signature-font';
import { getVersionAttachment } from '../version-details';
import { INVALID_LINK_NOTICE, type Notice, sendNotice } from './notice-page';

const EXPIRED_DOWNLOAD_NOTICE: Notice = {
  icon: 'clock',
  tone: 'warning',
  heading: 'This download has expired',
  text: 'Reply to the e-mail to ask the sender for the sealed PDF.',
};

export async function downloadFileToSign(
  context: ServiceContext,
  { token }: { token: string },
  exchange: HttpExchange,
): Promise<void> {
  const link = await findSigningLink(context, token);
  // A browser navigates here, so it gets the page that explains a closed link and not a JSON error.
  if (!link || link.closedState) {
    return exchange.response.redirect(buildPublicUrl(context.configuration, 'showSigningPage', { token }));
  }
  await sendAttachment(context, exchange, await getVersionAttachment(context.database, link.signature));
}

export async function downloadPageImage(
  context: ServiceContext,
  { token, pageNumber }: { token: string; pageNumber: number },
  exchange: HttpExchange,
): Promise<void> {
  const signature = await requireLinkSignature(context, token);
  await sendPageImage(context, exchange, await getVersionAttachment(context.database, signature), pageNumber);
}

export async function downloadSealedCopy(
  context: ServiceContext,
  { token }: { token: string },
  exchange: HttpExchange,
): Promise<void> {
  const { clock, database } = context;
  const download = await database.queryOptionalRow<{ attachmentId: string; isExpired: boolean }>(sql`
    SELECT attachment_id, download_expires_at <= ${clock.getCurrentTime()} AS is_expired
    FROM sealed_copy_deliveries JOIN sealed_copies ON sealed_copies.id = sealed_copy_id
    WHERE download_token_hash = ${hashToken(token)}`);
  if (!download) return sendNotice(exchange.response, 404, INVALID_LINK_NOTICE);
  if (download.isExpired) return sendNotice(exchange.response, 410, EXPIRED_DOWNLOAD_NOTICE);
  await sendAttachment(context, exchange, await getAttachment(database, download.attachmentId));
}

export async function downloadAuthorityCertificate(
  { database }: ServiceContext,
  { workspaceId }: { workspaceId: string },
  { response }: HttpExchange,
): Promise<void> {
  const certificate = await findAuthorityCertificate(database, workspaceId);
  if (!certificate) return sendNotice(response, 404, INVALID_LINK_NOTICE);
  response.attachment('authority.crt').type('application/x-pem-file').send(encodeCertificatePem(certificate));
}

export async function downloadSignatureFont(
  _context: ServiceContext,
  _input: object,
  { response }: HttpExchange,
): Promise<void> {
  const font = await readFile(SIGNATURE_FONT_PATH);
  response.set('Cache-Control', 'public, max-age=604800').type('font/ttf').send(font);
}
