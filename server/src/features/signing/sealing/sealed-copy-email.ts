import sql from 'sql-template-tag';

import { readAttachmentContent } from '#features/attachments/attachment-content';
import { getAttachment, type StoredAttachment } from '#features/attachments/attachment-queries';
import { DAY_MS, getOffsetTime } from '#infrastructure/clock';
import type { ServiceContext } from '#infrastructure/context';
import { type EmailContent, renderEmail } from '#infrastructure/mailer/email-layout';
import type { Email } from '#infrastructure/mailer/mailer';
import { generateToken, hashToken } from '#infrastructure/secrets';

import { isMessageTooLarge } from '../email-delivery';
import { buildPublicUrl } from '../public-urls';
import { formatUtcDate } from '../time-format';
import { getVersionDetails, type VersionDetails } from '../version-details';
import { type EnvelopeKey, listSealedSignatures } from './sealed-copy-queries';

/** With Base64 encoding, this stays below the 10 MB that many mail servers accept. */
const MAX_EMAIL_ATTACHMENT_BYTES = 7_000_000;
const DOWNLOAD_LINK_LIFETIME_DAYS = 90;

export interface Delivery extends EnvelopeKey {
  id: string;
  recipientEmail: string;
  isParty: boolean;
  message: string | null;
  attachmentId: string;
  hasOriginalPages: boolean;
}

/** Attaches the copy, and sends a download link instead if it is too large for this server or for the SMTP server. */
export async function sendSealedCopyEmail(context: ServiceContext, delivery: Delivery): Promise<void> {
  const { database, mailer } = context;
  const version = await getVersionDetails(database, delivery);
  const content = await buildEmailContent(context, delivery, version);
  const sendEmail = (email: Email) => mailer.sendEmail({ ...email, replyTo: version.senderEmail });

  const files = [await getAttachment(database, delivery.attachmentId)];
  // PDF readers on phones do not show embedded files.
  if (!delivery.hasOriginalPages) files.push(await getAttachment(database, version.attachmentId));

  const totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
  if (totalBytes <= MAX_EMAIL_ATTACHMENT_BYTES) {
    try {
      return await sendEmail(await createAttachmentEmail(context, content, files));
    } catch (error) {
      if (!isMessageTooLarge(error)) throw error;
    }
  }
  await sendEmail(await createDownloadLinkEmail(context, content, delivery.id));
}

async function buildEmailContent(
  { configuration, database }: ServiceContext,
  delivery: Delivery,
  { documentTitle, versionNumber, senderName, workspaceName }: VersionDetails,
): Promise<EmailContent> {
  const signatures = await listSealedSignatures(database, delivery);
  const verificationUrl = buildPublicUrl(configuration, 'showVerificationPage', {});
  return {
    to: delivery.recipientEmail,
    subject: `Signed: “${documentTitle}”`,
    heading: delivery.isParty ? 'Everyone has signed' : `${senderName} sent you a signed document`,
    paragraphs: delivery.message ? [`“${delivery.message}”`] : [],
    details: [
      { label: 'Document', value: `${documentTitle}, version ${versionNumber}` },
      { label: 'Signed by', value: signatures.map((signature) => signature.signerName).join(', ') },
      { label: 'Check at any time that it is unchanged', value: 'Verify a signed PDF', url: verificationUrl },
    ],
    footnote: `Sent for ${workspaceName}. Replies go to ${senderName}.`,
  };
}

async function createAttachmentEmail(
  context: ServiceContext,
  content: EmailContent,
  files: StoredAttachment[],
): Promise<Email> {
  const attachments = await Promise.all(
    files.map(async (file) => ({
      filename: file.fileName,
      contentType: file.mimeType,
      content: await readAttachmentContent(context, file),
    })),
  );
  const paragraphs = [...content.paragraphs, 'The sealed PDF is attached. Keep it for your records.'];
  return { ...renderEmail({ ...content, paragraphs }), attachments };
}

async function createDownloadLinkEmail(
  { clock, configuration, database }: ServiceContext,
  content: EmailContent,
  deliveryId: string,
): Promise<Email> {
  const token = generateToken();
  const expiresAt = getOffsetTime(clock, DOWNLOAD_LINK_LIFETIME_DAYS * DAY_MS);
  await database.executeStatement(sql`
    UPDATE sealed_copy_deliveries SET download_token_hash = ${hashToken(token)}, download_expires_at = ${expiresAt}
    WHERE id = ${deliveryId}`);

  const explanation = `The sealed PDF is too large to attach. Download it before ${formatUtcDate(expiresAt)} and keep it for your records.`;
  return renderEmail({
    ...content,
    paragraphs: [...content.paragraphs, explanation],
    action: { label: 'Download the sealed PDF', url: buildPublicUrl(configuration, 'downloadSealedCopy', { token }) },
  });
}
