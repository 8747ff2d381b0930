import { ApiError, type Attachment, createFieldError, getAttachmentKind, type Message } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { ATTACHMENT_JSON } from '#features/attachments/attachment-queries';
import type { Queryable } from '#infrastructure/database/database';

import {
  assertThreadRoot,
  createMessageNotFoundError,
  getMessagesById,
  requireVisibleMessage,
} from './message-queries';

export type MessageAuthor = { kind: 'member'; id: string } | { kind: 'agent' | 'assistant'; id: null };

/** A member's access is checked when the draft is inserted. An agent or the assistant may write anywhere. */
export interface MessageDraft {
  conversationId: string;
  author: MessageAuthor;
  text: string;
  parentId?: string | null;
  idempotencyKey?: string;
  attachmentIds?: string[];
  voiceDurationSec?: number | null;
  voiceWaveform?: number[] | null;
}

export function assertHasContent(text: string, attachments: Attachment[]): void {
  if (text === '' && attachments.length === 0) throw createFieldError('text', 'Write a message or attach a file.');
}

export function assertVoiceClip([clip, ...otherAttachments]: Attachment[]): void {
  if (!clip || otherAttachments.length > 0 || getAttachmentKind(clip.mimeType) !== 'audio') {
    throw createFieldError('voiceDurationSec', 'A voice message needs exactly one audio file.');
  }
}

/** Returns the attachments in the order of `attachmentIds`, each once. */
export async function requireDraftAttachments(
  database: Queryable,
  { author, attachmentIds = [] }: MessageDraft,
): Promise<Attachment[]> {
  if (attachmentIds.length === 0) return [];
  const attachments = await database.queryColumn<Attachment>(sql`
    SELECT ${ATTACHMENT_JSON} FROM attachments
    WHERE id IN (
      SELECT attachment_id FROM readable_attachments
      WHERE viewer_id = ${author.id} AND attachment_id = ANY(${attachmentIds}))
    ORDER BY array_position(${attachmentIds}::uuid[], id)`);
  if (attachments.length < new Set(attachmentIds).size) {
    const message = 'A file is no longer available. Attach it again.';
    throw new ApiError('not_found', message, { attachmentIds: message });
  }
  return attachments;
}

/** Returns the root message that the draft replies to, or undefined when it is not a reply. */
export async function requireDraftRoot(
  database: Queryable,
  { author, conversationId, parentId }: MessageDraft,
): Promise<Message | undefined> {
  if (!parentId) return undefined;
  const root =
    author.kind === 'member'
      ? await requireVisibleMessage(database, author.id, parentId)
      : (await getMessagesById(database, [parentId])).get(parentId);
  if (!root) throw createMessageNotFoundError();
  assertThreadRoot(root, conversationId);
  return root;
}
