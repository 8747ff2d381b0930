import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@paraph/api-schema';

import { renderEmail } from '#infrastructure/mailer/email-layout';
import type { Email } from '#infrastructure/mailer/mailer';

import type { StoredSignature } from '../signature-queries';
import { formatUtcDate } from '../time-format';
import type { VersionDetails } from '../version-details';
import { CLOSED_STATE_TEXTS, type ClosedState } from './request-state';

export function renderInvitationEmail(
  { signerEmail, isCounterparty, message }: StoredSignature,
  { documentTitle, versionNumber, senderName, senderEmail, workspaceName }: VersionDetails,
  link: { url: string; expiresAt: Date },
): Email {
  const email = renderEmail({
    to: signerEmail,
    subject: `${senderName} asks you to sign “${documentTitle}”`,
    heading: 'Your signature is requested',
    paragraphs: [
      `${senderName} of ${workspaceName} asks you to review and sign a document.`,
      ...(message ? [`“${message}”`] : []),
    ],
    details: [
      { label: 'Document', value: `${documentTitle}, version ${versionNumber}` },
      { label: 'Sign before', value: formatUtcDate(link.expiresAt) },
    ],
    action: { label: isCounterparty ? 'Review and sign' : 'Review and sign in Paraph', url: link.url },
    footnote: isCounterparty
      ? `You need no account and no app. This link is for you alone, so don’t forward it. Replies go to ${senderName}.`
      : `Replies go to ${senderName}.`,
  });
  return { ...email, replyTo: senderEmail };
}

export function renderCodeEmail({ signerEmail }: StoredSignature, version: VersionDetails, code: string): Email {
  return renderEmail({
    to: signerEmail,
    subject: `${code} is your code for “${version.documentTitle}”`,
    heading: 'Your confirmation code',
    paragraphs: [`Enter this code on the signing page. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`],
    code,
    footnote: `If you didn’t ask for this code, someone else has your link. Don’t share the code, and tell ${version.senderName} (${version.senderEmail}).`,
  });
}

export function renderRequestClosedEmail(
  { signerEmail }: StoredSignature,
  { documentTitle, versionNumber, senderName, senderEmail, workspaceName }: VersionDetails,
  closedState: ClosedState,
): Email {
  const { heading, text } = CLOSED_STATE_TEXTS[closedState];
  const email = renderEmail({
    to: signerEmail,
    subject: `“${documentTitle}” is no longer waiting for your signature`,
    heading,
    paragraphs: [text],
    details: [
      { label: 'Document', value: `${documentTitle}, version ${versionNumber}` },
      { label: 'Sender', value: `${senderName}, ${workspaceName}` },
    ],
    footnote: `Replies go to ${senderName}.`,
  });
  return { ...email, replyTo: senderEmail };
}
