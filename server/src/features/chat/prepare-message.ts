import { randomUUID } from 'node:crypto';

import { ApiError, findMentions, type Message } from '@paraph/api-schema';

import type { Transaction } from '#infrastructure/database/database';

import { getMentionTargets } from './agent-mentions';
import type { LockedConversation } from './conversation-lock';
import {
  assertHasContent,
  assertVoiceClip,
  type MessageDraft,
  requireDraftAttachments,
  requireDraftRoot,
} from './message-draft';
import { getViewers, type Participant, requireParticipant } from './participants';

export interface PreparedMessage {
  message: Message;
  conversation: LockedConversation;
  root: Message | undefined;
  viewers: Participant[];
}

/** Validates `draft` and builds its message, which takes the next value of `conversation.revision`. Writes nothing. */
export async function prepareMessage(
  transaction: Transaction,
  conversation: LockedConversation,
  draft: MessageDraft,
  createdAt: string,
): Promise<PreparedMessage> {
  if (draft.author.kind === 'member') assertCanWrite(conversation, draft.author.id);
  const root = await requireDraftRoot(transaction, draft);
  const attachments = await requireDraftAttachments(transaction, draft);
  assertHasContent(draft.text, attachments);
  if (draft.voiceDurationSec) assertVoiceClip(attachments);

  conversation.revision += 1;
  const viewers = getViewers(conversation.participants, root?.sequenceNumber ?? conversation.revision);
  const message: Message = {
    id: randomUUID(),
    conversationId: conversation.id,
    parentId: root?.id ?? null,
    sequenceNumber: conversation.revision,
    revision: conversation.revision,
    authorId: draft.author.id,
    authorKind: draft.author.kind,
    idempotencyKey: draft.idempotencyKey ?? null,
    text: draft.text,
    mentions: findMentions(draft.text, getMentionTargets(draft.author.id, viewers)),
    attachmentIds: attachments.map(({ id }) => id),
    attachments,
    voiceDurationSec: draft.voiceDurationSec ?? null,
    voiceWaveform: draft.voiceDurationSec ? (draft.voiceWaveform ?? null) : null,
    reactions: [],
    replyCount: 0,
    pinnedAt: null,
    createdAt,
    editedAt: null,
    deleted: false,
  };
  return { message, conversation, root, viewers };
}

function assertCanWrite({ type, participants }: LockedConversation, memberId: string): void {
  requireParticipant(participants, memberId);
  if (type === 'direct' && participants.length < 2) {
    throw new ApiError('conflict', 'This person is no longer in the workspace.');
  }
}
