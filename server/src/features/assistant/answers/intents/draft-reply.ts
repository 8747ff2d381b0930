import { messageTextSchema, type RecordLabel } from '@paraph/api-schema';
import { z } from 'zod';

import { requireMailItem } from '#features/mail/mail-queries';
import { requireMember } from '#features/workspaces/member-queries';

import type { RequestOf } from '../../language/request';
import { capitalizeText } from '../../language/text/tokens';
import type { Answer, AnswerContext } from '../answer';
import { listChatMessages } from '../queries/messages';
import { type Recipient, resolveRecipient } from '../recipients';
import { loadRecordLabels } from '../record-labels';
import { buildTranscript, type TranscriptLine } from '../transcript';
import { joinText } from '../wording';

interface DraftSource {
  transcript: TranscriptLine[];
  messageIds: string[];
}

const INSTRUCTIONS = `Write the message that "sender" wants to send to "recipient", in the first person and in plain text.
Say what "intendedContent" says, in its language, and add no fact, promise or link. "transcript" is only the context.
For the channel "chat", write one to three sentences. For "mail", add a greeting and a sign-off.`;

const draftSchema = z.object({ text: messageTextSchema.min(1) });

const CONTEXT_MESSAGE_COUNT = 5;
const GREETING_PATTERN = /^(hi|hello|hey|dear|good (morning|afternoon|evening))\b/i;
/** Words that are capitalized only because they start a sentence, unlike a name. */
const COMMON_OPENING_PATTERN =
  /^(we|you|it|the|a|an|this|that|there|they|he|she|my|our|your|can|could|will|would|do|did|is|are|have|please|thanks?|sorry|yes|no|what|when|where|how|let)\b/i;

export async function answerDraftReply(context: AnswerContext, request: RequestOf<'draft_reply'>): Promise<Answer> {
  const recipient = await resolveRecipient(context, request);
  if (!('target' in recipient)) return recipient;
  const [label] = await loadRecordLabels(context, [recipient.target.id]);
  if (!label) return { text: 'That recipient is no longer available.' };
  if (!request.text?.trim()) return { text: 'What would you like to say?', missingField: 'text' };

  const { displayName: senderName } = await requireMember(
    context.database,
    context.member.workspaceId,
    context.member.id,
  );
  const channel = label.type === 'mail' ? 'mail' : 'chat';
  const { transcript, messageIds } = await loadDraftSource(context, recipient, label);
  const modelOutput = await context.modelSession.generateObject({
    instructions: INSTRUCTIONS,
    input: { channel, sender: senderName, recipient: label.name, intendedContent: request.text, transcript },
    outputSchema: draftSchema,
  });
  const isMailUnavailable = request.channel === 'mail' && channel === 'chat';
  return {
    text: joinText(
      isMailUnavailable && 'I can only reply to mail that you’ve received, so this is a chat message.',
      'Here’s a draft. Nothing is sent until you tap.',
    ),
    card: { type: 'send_reply', ...recipient, text: modelOutput?.text ?? buildDraft(request.text, label, senderName) },
    sourceMessageIds: modelOutput && messageIds,
  };
}

/** A partner may have joined after the latest messages, so a model reads none of a chat that has one. */
async function loadDraftSource(
  context: AnswerContext,
  { target, parentId }: Recipient,
  label: RecordLabel,
): Promise<DraftSource> {
  if (!context.languageModel || label.hasPartner) return { transcript: [], messageIds: [] };
  if (target.type === 'mail') {
    const { subject, snippet } = await requireMailItem(context, target.id);
    return { transcript: [{ author: label.name, text: joinText(subject && `${subject}:`, snippet) }], messageIds: [] };
  }
  const chatMessages = await listChatMessages(context, target, null);
  const timeline = chatMessages.filter((message) => message.parentId === parentId || message.id === parentId);
  const messages = timeline.slice(0, CONTEXT_MESSAGE_COUNT).reverse();
  return { transcript: await buildTranscript(context, messages), messageIds: messages.map(({ id }) => id) };
}

/** The built-in draft: the member's own words, with a greeting for a person and a sign-off for a mail. */
function buildDraft(content: string, { type, name }: RecordLabel, senderName: string): string {
  const sentence = capitalizeText(content.trim()).replace(/(?<=(^|\s)[\p{L}\p{N}'’:-]+)$/u, '.');
  const greeting = GREETING_PATTERN.test(sentence) ? '' : `${joinText('Hi', getGivenName(name))},`;
  if (type === 'mail') return `${greeting}\n\n${sentence}\n\nBest regards,\n${senderName}`.trim();
  if (type !== 'member' || !greeting) return sentence;
  return `${greeting} ${sentence.replace(COMMON_OPENING_PATTERN, (word) => word.toLowerCase())}`;
}

/** Mail clients also write "Brandt, Jonas", or only an address. */
function getGivenName(name: string): string | undefined {
  return name.includes('@') ? undefined : name.replace(/^.*,\s*/, '').split(/\s/)[0];
}
