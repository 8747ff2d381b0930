import sql from 'sql-template-tag';

import { type Answer, type AnswerContext, getResultAt, MAX_CHOICES, type RecordReference } from './answer';
import { findChatTargets, type NamedRecord, resolveContact, resolveName } from './names';
import { searchDocuments } from './queries/documents';
import { getSenderText, searchMail } from './queries/mail';
import { findMessage, listActiveChats } from './queries/messages';
import { joinText } from './wording';
import type { RequestOf } from '../language/request';

export interface Recipient {
  /** A member, a conversation, or the mail item to reply to. */
  target: RecordReference;
  parentId: string | null;
}

/** Returns where a draft goes, or else the question that finds out. */
export async function resolveRecipient(
  context: AnswerContext,
  { recipientName, channel, resultPosition }: RequestOf<'draft_reply'>,
): Promise<Recipient | Answer> {
  if (context.choice) return { target: context.choice, parentId: null };

  if (recipientName) {
    const candidates = await findCandidates(context, recipientName, channel);
    const { record, question } = resolveName(context, recipientName, candidates, 'recipientName');
    if (record) return { target: record, parentId: null };
    if (question) return question;
  } else {
    const { previousResults } = context;
    const position = resultPosition ?? (previousResults.length === 1 ? 1 : null);
    const recipient = position && (await findResultRecipient(context, getResultAt(previousResults, position)));
    if (recipient) return recipient;
  }

  const listedMail = context.previousResults.filter(({ type }) => type === 'mail').slice(0, MAX_CHOICES);
  return {
    text: joinText(
      recipientName && `I found no person, chat or mail sender called “${recipientName}”.`,
      'Who is it for?',
    ),
    missingField: 'recipientName',
    choices: listedMail.length > 0 ? listedMail : await listActiveChats(context, MAX_CHOICES),
  };
}

/** Looks in the other channel only when the requested one, by default chat, has nobody of that name. */
async function findCandidates(
  context: AnswerContext,
  name: string,
  channel: RequestOf<'draft_reply'>['channel'],
): Promise<NamedRecord[]> {
  for (const findRecords of channel === 'mail' ? [findSenders, findChatTargets] : [findChatTargets, findSenders]) {
    const candidates = await findRecords(context, name);
    if (candidates.length > 0) return candidates;
  }
  return [];
}

/** Returns the latest mail item of each address that matches `name`. */
async function findSenders(context: AnswerContext, name: string): Promise<NamedRecord[]> {
  const { contactText } = await resolveContact(context, name);
  const mailItems = contactText ? await searchMail(context, { personName: contactText }) : [];
  const latestByAddress = new Map(mailItems.toReversed().map((item) => [item.from?.address.toLowerCase(), item]));
  return [...latestByAddress.values()].map((item) => ({
    type: 'mail',
    id: item.id,
    name: contactText === name ? getSenderText(item) : name,
  }));
}

/** A reply to a mail goes to its sender, to a message into its thread, and to a document to its owner. */
async function findResultRecipient(
  context: AnswerContext,
  result: RecordReference | undefined,
): Promise<Recipient | undefined> {
  switch (result?.type) {
    case 'mail':
      return { target: result, parentId: null };
    case 'message': {
      const message = await findMessage(context, result.id);
      if (!message) return undefined;
      return { target: { type: 'conversation', id: message.conversationId }, parentId: message.parentId ?? message.id };
    }
    case 'document': {
      const [document] = await searchDocuments(context, { condition: sql`documents.id = ${result.id}` });
      if (!document || document.ownerId === context.member.id) return undefined;
      return { target: { type: 'member', id: document.ownerId }, parentId: null };
    }
    default:
      return undefined;
  }
}
