import { type Message, summarizeMessage, truncateText } from '@paraph/api-schema';

import type { AnswerContext } from './answer';
import { loadRecordLabels } from './record-labels';

export interface TranscriptLine {
  chat?: string;
  author: string;
  text: string;
}

const MAX_LINE_LENGTH = 500;

/** What a model reads of chat messages. */
export async function buildTranscript(context: AnswerContext, messages: Message[]): Promise<TranscriptLine[]> {
  const ids = messages.flatMap(({ conversationId, authorId }) => (authorId ? [conversationId, authorId] : []));
  const labels = await loadRecordLabels(context, [...new Set(ids)]);
  const namesById = new Map<string | null, string>(labels.map(({ id, name }) => [id, name]));
  namesById.set(context.member.id, 'You');
  return messages.map((message) => ({
    chat: namesById.get(message.conversationId),
    author: namesById.get(message.authorId) ?? 'Former member',
    text: truncateText(summarizeMessage(message), MAX_LINE_LENGTH),
  }));
}
