import {
  formatFingerprint,
  getCountryName,
  MAX_COMMENT_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  SIGNATURE_CLAIM,
  SIGNATURE_PAD_HEIGHT,
  SIGNATURE_PAD_WIDTH,
  SIGNING_CONSENT_TEXT,
  SIGNING_TERMS,
} from '@paraph/api-schema';

import { getAttachment } from '#features/attachments/attachment-queries';
import type { ServiceContext } from '#infrastructure/context';
import type { HttpExchange } from '#infrastructure/http/route';
import { compileTemplate } from '#infrastructure/templates';

import { CLOSED_STATE_TEXTS, type ClosedState } from '../requests/request-state';
import { findSigningLink } from '../requests/signing-links';
import type { StoredSignature } from '../signature-queries';
import { formatUtcDate, formatUtcTime } from '../time-format';
import { getVersionDetails, type VersionDetails } from '../version-details';
import { type FilePreview, getFilePreview } from './file-preview';
import { INVALID_LINK_NOTICE, type Notice, sendNotice } from './notice-page';

const FORM_CONSTANTS = {
  claim: SIGNATURE_CLAIM,
  consentText: SIGNING_CONSENT_TEXT,
  terms: SIGNING_TERMS,
  padWidth: SIGNATURE_PAD_WIDTH,
  padHeight: SIGNATURE_PAD_HEIGHT,
  maxNameLength: MAX_DISPLAY_NAME_LENGTH,
  maxCommentLength: MAX_COMMENT_LENGTH,
};

const CLOSED_STATE_STYLES: Record<ClosedState, Pick<Notice, 'icon' | 'tone'>> = {
  signed: { icon: 'check', tone: 'success' },
  declined: { icon: 'cross', tone: 'danger' },
  timeout: { icon: 'clock', tone: 'warning' },
  superseded: { icon: 'refresh', tone: 'warning' },
  replaced: { icon: 'refresh', tone: 'warning' },
  cancelled: { icon: 'cross', tone: 'neutral' },
  envelope_closed: { icon: 'cross', tone: 'neutral' },
};

const renderSigningPage = compileTemplate<{
  token: string;
  signature: StoredSignature;
  version: VersionDetails;
  preview: FilePreview;
  countryName: string;
  fingerprint: string;
  deadline: string | null;
  form: typeof FORM_CONSTANTS;
}>('signing');

/** Mail scanners open links, so this changes nothing about the request. */
export async function showSigningPage(
  context: ServiceContext,
  { token }: { token: string },
  { response }: HttpExchange,
): Promise<void> {
  const link = await findSigningLink(context, token);
  if (!link) return sendNotice(response, 404, INVALID_LINK_NOTICE);

  const { signature, closedState } = link;
  const version = await getVersionDetails(context.database, signature);
  if (closedState) return sendNotice(response, 200, buildClosedNotice(closedState, signature, version));

  const attachment = await getAttachment(context.database, version.attachmentId);
  response.send(
    renderSigningPage({
      token,
      signature,
      version,
      preview: await getFilePreview(context, attachment),
      countryName: getCountryName(signature.signerCountry),
      fingerprint: formatFingerprint(signature.fileSha256),
      deadline: signature.expiresAt && formatUtcDate(signature.expiresAt),
      form: FORM_CONSTANTS,
    }),
  );
}

function buildClosedNotice(closedState: ClosedState, { signedAt }: StoredSignature, version: VersionDetails): Notice {
  const notice = { ...CLOSED_STATE_STYLES[closedState], ...CLOSED_STATE_TEXTS[closedState] };
  const details = [
    { label: 'Document', value: `${version.documentTitle}, version ${version.versionNumber}` },
    { label: 'Sender', value: `${version.senderName}, ${version.workspaceName}` },
  ];
  if (closedState !== 'signed' || !signedAt) {
    return { ...notice, details, action: { label: 'E-mail the sender', url: `mailto:${version.senderEmail}` } };
  }
  return {
    ...notice,
    text: 'We’ll e-mail you the sealed copy once everyone has signed. You can close this page.',
    details: [...details, { label: 'Signed on', value: formatUtcTime(signedAt) }],
  };
}
