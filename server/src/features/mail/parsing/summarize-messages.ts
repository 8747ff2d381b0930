import { createHash } from 'node:crypto';

import { type MailItem, removeUnstorableCharacters } from '@paraph/api-schema';

import { buildSearchVector } from '#infrastructure/full-text/search-vector';

import { getBlockText } from './body-text';
import { type MailContent, parseMail } from './parse-mail';
import type { FetchedMessage } from '../sync/fetch-messages';

const SNIPPET_LENGTH = 200;
const INDEXED_TEXT_LENGTH = 5000;

type ContentSummary = Pick<MailItem, 'subject' | 'from' | 'snippet'> & { searchVector: string };

export type MailSummary = ContentSummary &
  Omit<FetchedMessage, 'sourcePrefix' | 'fileNames'> & { hasAttachments: boolean; identityKey: string };

const UNREADABLE_SUMMARY: ContentSummary = { subject: null, from: null, snippet: '', searchVector: '' };

/** A message that cannot be parsed is still listed, so that it never stops the sync of the others. */
export async function summarizeMessages(messages: FetchedMessage[]): Promise<MailSummary[]> {
  const summaries: MailSummary[] = [];
  for (const { sourcePrefix, fileNames, ...metadata } of messages) {
    const content = (await parseMail(sourcePrefix).catch(() => undefined))?.content;
    summaries.push({
      ...metadata,
      ...(content ? summarizeContent(content, fileNames) : UNREADABLE_SUMMARY),
      hasAttachments: fileNames.length > 0,
      identityKey: computeIdentityKey(content, sourcePrefix),
    });
  }
  return summaries;
}

/** The sender and the subject are included because some scanners and scripts reuse one Message-ID. */
function computeIdentityKey(content: MailContent | undefined, sourcePrefix: Uint8Array): string {
  const identity = content?.messageId
    ? JSON.stringify([content.messageId, content.from?.address, content.subject])
    : sourcePrefix;
  return createHash('sha256').update(identity).digest('base64url');
}

function summarizeContent({ subject, from, body }: MailContent, fileNames: string[]): ContentSummary {
  const unquotedBlocks = body.blocks.filter(({ quoteDepth }) => quoteDepth === 0);
  const previewText = (unquotedBlocks.length > 0 ? unquotedBlocks : body.blocks).map(getBlockText).join(' ');
  const indexedText = body.blocks.map(getBlockText).join(' ').slice(0, INDEXED_TEXT_LENGTH);
  return {
    subject,
    from,
    snippet: removeUnstorableCharacters(previewText.replace(/\s+/g, ' ').trim().slice(0, SNIPPET_LENGTH)),
    searchVector: buildSearchVector([subject, from?.name, from?.address, ...fileNames, indexedText].join(' ')),
  };
}
