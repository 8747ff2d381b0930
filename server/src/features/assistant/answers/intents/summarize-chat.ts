import { createTextSchema, type Message } from '@paraph/api-schema';
import { z } from 'zod';

import type { RequestOf } from '../../language/request';
import { type Answer, type AnswerContext, createReferences, MAX_CHOICES, QUERY_LIMIT } from '../answer';
import { describeDateRange } from '../dates';
import { mentionsMember, selectKeyMessages } from '../key-messages';
import { findChatTargets, type NameResolution, resolveName } from '../names';
import { listActiveChats, listChatMessages, listMessagesInRange, listUnreadMessages } from '../queries/messages';
import { buildTranscript } from '../transcript';
import { buildSentence, joinText, spellCount } from '../wording';

const INSTRUCTIONS = `Summarize the workplace chat in "transcript" for the reader, whose own messages have the author "You".
Write at most five short sentences of plain text: decisions, deadlines, and what is asked of the reader.
State only what the transcript says.`;

const MAX_SUMMARY_LENGTH = 1500;
const summarySchema = z.object({ summary: createTextSchema(MAX_SUMMARY_LENGTH).min(1) });

export async function answerSummarizeChat(
  context: AnswerContext,
  { conversationName, dateRange }: RequestOf<'summarize_chat'>,
): Promise<Answer> {
  const { record: chat, question } = await resolveChat(context, conversationName);
  if (question) return question;
  if (conversationName && !chat) return askForChat(context, `You have no chat called “${conversationName}”.`);

  const rangeText = dateRange && `sent ${describeDateRange(dateRange, context.today)}`;
  if (chat) return summarizeMessages(context, await listChatMessages(context, chat, dateRange), 'message', rangeText);
  if (dateRange) return summarizeMessages(context, await listMessagesInRange(context, dateRange), 'message', rangeText);

  const unreadMessages = await listUnreadMessages(context);
  if (unreadMessages.length === 0) return askForChat(context, 'You have no unread messages.');
  return summarizeMessages(context, unreadMessages, 'unread message', null);
}

async function resolveChat(context: AnswerContext, name: string | null): Promise<NameResolution> {
  if (!name) return { record: context.choice };
  return resolveName(context, name, await findChatTargets(context, name), 'conversationName');
}

async function askForChat(context: AnswerContext, reason: string): Promise<Answer> {
  const choices = await listActiveChats(context, MAX_CHOICES);
  if (choices.length === 0) return { text: reason };
  return { text: `${reason} Shall I summarize one of these?`, missingField: 'conversationName', choices };
}

async function summarizeMessages(
  context: AnswerContext,
  latestMessages: Message[],
  noun: string,
  rangeText: string | null,
): Promise<Answer> {
  if (latestMessages.length === 0)
    return { text: buildSentence('I found no messages', rangeText ?? 'in that chat'), results: [] };
  const viewerId = context.member.id;
  const messages = latestMessages.toReversed();
  const writtenMessages = messages.filter(({ voiceDurationSec }) => !voiceDurationSec);
  const results = createReferences('message', selectKeyMessages(writtenMessages, viewerId));

  const modelOutput = await context.modelSession.generateObject({
    instructions: INSTRUCTIONS,
    input: { transcript: await buildTranscript(context, messages) },
    outputSchema: summarySchema,
  });
  if (modelOutput) return { text: modelOutput.summary, results, sourceMessageIds: messages.map(({ id }) => id) };

  const chatCount = new Set(messages.map(({ conversationId }) => conversationId)).size;
  const mentionCount = messages.filter((message) => mentionsMember(message, viewerId)).length;
  const voiceCount = messages.length - writtenMessages.length;
  const countText =
    messages.length < QUERY_LIMIT ? spellCount(messages.length, noun) : `the last ${QUERY_LIMIT} ${noun}s`;
  const text = joinText(
    buildSentence(`I went through ${countText}`, rangeText, chatCount > 1 && `in ${spellCount(chatCount, 'chat')}`),
    voiceCount > 0 && `I skipped ${spellCount(voiceCount, 'voice message')}.`,
    mentionCount > 0 && `You’re mentioned in ${spellCount(mentionCount, 'message')}.`,
    results.length < writtenMessages.length && 'These matter most.',
  );
  return { text, results };
}
