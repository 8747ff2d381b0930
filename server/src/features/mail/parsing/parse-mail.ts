import {
  getAttachmentKind,
  type MailAddress,
  type MailBody,
  MAX_MAIL_FILES,
  MAX_MAIL_RECIPIENTS,
  removeUnstorableCharacters,
} from '@paraph/api-schema';
import PostalMime, { type Address, type Attachment } from 'postal-mime';

import { convertHtml } from './convert-html';
import { convertPlainText } from './convert-plain-text';

/** RFC 5322's limit for a line. */
const MAX_HEADER_LENGTH = 998;
const MAX_REFERENCES = 50;

export interface MailContent {
  subject: string | null;
  from: MailAddress | null;
  replyTo: MailAddress[];
  to: MailAddress[];
  cc: MailAddress[];
  messageId: string | null;
  /** The Message-IDs of the earlier messages in the thread, oldest first. */
  references: string[];
  body: MailBody;
}

export interface ParsedFile {
  fileName: string;
  /** Set for an image that the body shows. */
  contentId: string | null;
  bytes: Uint8Array;
}

export interface ParsedMail {
  content: MailContent;
  files: ParsedFile[];
}

export async function parseMail(source: Uint8Array): Promise<ParsedMail> {
  const email = await PostalMime.parse(source, { rfc822Attachments: true });
  const htmlBody = convertHtml(email.html ?? '', new Set(email.attachments.map(getContentId)));
  const body = htmlBody.blocks.length === 0 && email.text ? convertPlainText(email.text) : htmlBody;
  const files = selectFiles(email.attachments, body);
  const references = (email.references ?? email.inReplyTo)?.match(/<[^<>\s]+>/g) ?? [];

  return {
    content: {
      subject: normalizeHeader(email.subject) || null,
      from: listAddresses(email.from && [email.from])[0] ?? null,
      replyTo: listAddresses(email.replyTo),
      to: listAddresses(email.to),
      cc: listAddresses(email.cc),
      messageId: normalizeHeader(email.messageId) || null,
      references: references.slice(-MAX_REFERENCES).map(normalizeHeader),
      body: { ...body, isTruncated: body.isTruncated || files.length > MAX_MAIL_FILES },
    },
    files: files.slice(0, MAX_MAIL_FILES),
  };
}

/** A bidirectional control character could make a name or an extension read as another. */
function normalizeHeader(value: string | null | undefined): string {
  return removeUnstorableCharacters((value ?? '').slice(0, MAX_HEADER_LENGTH))
    .replace(/\p{Bidi_Control}/gu, '')
    .replace(/\p{Cc}+/gu, ' ')
    .trim();
}

function listAddresses(addresses: Address[] = []): MailAddress[] {
  return addresses
    .flatMap((entry) => entry.group ?? [entry])
    .map(({ name, address }) => ({ name: normalizeHeader(name), address: normalizeHeader(address) }))
    .filter(({ name, address }) => name !== '' || address !== '')
    .slice(0, MAX_MAIL_RECIPIENTS);
}

function getContentId(part: Attachment): string {
  return normalizeHeader(part.contentId).replace(/^<|>$/g, '');
}

/** Leaves out unnamed machine-readable parts, such as a delivery status or an invitation's text/calendar. */
function selectFiles(parts: Attachment[], body: MailBody): ParsedFile[] {
  const inlineContentIds = new Set(body.blocks.flatMap((block) => (block.type === 'image' ? [block.contentId] : [])));
  return parts.flatMap((part) => {
    const contentId = inlineContentIds.has(getContentId(part)) ? getContentId(part) : null;
    const isFile = contentId || part.filename || part.disposition === 'attachment' || getAttachmentKind(part.mimeType);
    const fileName = normalizeHeader(part.filename) || 'Attachment';
    return isFile ? [{ fileName, contentId, bytes: new Uint8Array(part.content as ArrayBuffer) }] : [];
  });
}
