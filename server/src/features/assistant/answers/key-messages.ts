import type { Message } from '@paraph/api-schema';

import { extractTerms } from './search-terms';

export type RankedMessage = Pick<
  Message,
  'text' | 'authorId' | 'conversationId' | 'mentions' | 'attachmentIds' | 'replyCount' | 'reactions' | 'pinnedAt'
>;

interface Candidate<TMessage> {
  message: TMessage;
  terms: string[];
}

const MAX_KEY_MESSAGES = 5;
const MAX_ANALYZED_LENGTH = 500;
/** Shorter words are mostly pronouns and auxiliaries, which say nothing about the topic. */
const MIN_TERM_LENGTH = 4;
/** A message with fewer terms, such as "Sounds good", has its score scaled down. */
const FULL_SCORE_TERM_COUNT = 5;
/** Without it, one busy chat would fill the summary of several. */
const SAME_CHAT_FACTOR = 0.85;

const DECISION_PATTERN = /\b(agreed?|approved?|decided|confirmed|cancell?ed|postponed|moved|signed|let['’]s|will)\b/i;
const REQUEST_PATTERN = /\?|\b(please|needs?|must|urgent|asap|blocked|problem|delayed)\b/i;
const DATE_OR_AMOUNT_PATTERN = /\d|\b(today|tomorrow|deadline|due|next week|(mon|tues|wednes|thurs|fri)day)\b/i;

/** Each signal returns its contribution to the score of a message for the reader `viewerId`. */
const SIGNALS: ((message: RankedMessage, viewerId: string) => number)[] = [
  ({ text }) => (DECISION_PATTERN.test(text) ? 1.5 : 0),
  ({ text, authorId }, viewerId) => (authorId !== viewerId && REQUEST_PATTERN.test(text) ? 1.5 : 0),
  ({ text }) => (DATE_OR_AMOUNT_PATTERN.test(text) ? 1.5 : 0),
  ({ attachmentIds }) => (attachmentIds.length > 0 ? 1 : 0),
  ({ pinnedAt }) => (pinnedAt ? 2 : 0),
  ({ replyCount, reactions }) => Math.min(replyCount + reactions.length, 4) / 2,
];
const MENTION_SCORE = 10;
const TOPIC_WEIGHT = 3;

/**
 * An extractive summary: returns the messages that matter most to `viewerId`, in the order of `messages`. Each pick
 * lowers the score of the messages that repeat its words (maximal marginal relevance).
 */
export function selectKeyMessages<TMessage extends RankedMessage>(messages: TMessage[], viewerId: string): TMessage[] {
  const candidates = messages.map((message) => ({ message, terms: extractTopicTerms(message.text) }));
  const termCounts = new Map<string, number>();
  for (const term of candidates.flatMap(({ terms }) => terms)) termCounts.set(term, (termCounts.get(term) ?? 0) + 1);

  const remaining = candidates.map((candidate) => ({ ...candidate, score: getScore(candidate, viewerId, termCounts) }));
  const selectedMessages = new Set<TMessage>();
  while (selectedMessages.size < MAX_KEY_MESSAGES) {
    const topCandidate = remaining.sort((left, right) => left.score - right.score).pop();
    if (!topCandidate) break;
    selectedMessages.add(topCandidate.message);
    for (const candidate of remaining) candidate.score *= getNovelty(candidate, topCandidate);
  }
  return messages.filter((message) => selectedMessages.has(message));
}

export function mentionsMember({ mentions }: RankedMessage, memberId: string): boolean {
  return mentions.some(({ targetId }) => targetId === memberId);
}

function extractTopicTerms(text: string): string[] {
  return extractTerms(text.slice(0, MAX_ANALYZED_LENGTH)).filter((term) => term.length >= MIN_TERM_LENGTH);
}

function getScore(
  { message, terms }: Candidate<RankedMessage>,
  viewerId: string,
  termCounts: Map<string, number>,
): number {
  const topicScore = TOPIC_WEIGHT * getShare(terms, (term) => (termCounts.get(term) ?? 0) > 1);
  const signalScore = SIGNALS.reduce((sum, getSignal) => sum + getSignal(message, viewerId), 1);
  const lengthFactor = Math.min(terms.length / FULL_SCORE_TERM_COUNT, 1);
  return (topicScore + signalScore) * lengthFactor + (mentionsMember(message, viewerId) ? MENTION_SCORE : 0);
}

function getNovelty(candidate: Candidate<RankedMessage>, selected: Candidate<RankedMessage>): number {
  const isSameChat = candidate.message.conversationId === selected.message.conversationId;
  const repeatedShare = getShare(candidate.terms, (term) => selected.terms.includes(term));
  return (1 - repeatedShare) * (isSameChat ? SAME_CHAT_FACTOR : 1);
}

function getShare(terms: string[], predicate: (term: string) => boolean): number {
  return terms.filter(predicate).length / Math.max(terms.length, 1);
}
