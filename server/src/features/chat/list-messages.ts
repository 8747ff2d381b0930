import type { Input, Message, MessagePage } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { MemberContext } from '#infrastructure/context';
import { prepareStatement } from '#infrastructure/database/prepared-statement';

import {
  createMessageNotFoundError,
  matchTimeline,
  requireVisibleMessage,
  selectVisibleMessages,
} from './message-queries';
import { requireConversationAccess } from './participants';

const LATEST_PAGE_PIVOT = Number.MAX_SAFE_INTEGER;

/** A page has `olderLimit` messages up to and including the sequence number `pivot`, and `newerLimit` above it. */
interface PageBounds {
  pivot: number;
  olderLimit: number;
  newerLimit: number;
}

export function getMessage({ database, member }: MemberContext, { messageId }: Input<'getMessage'>): Promise<Message> {
  return requireVisibleMessage(database, member.id, messageId);
}

export async function listMessages(context: MemberContext, input: Input<'listMessages'>): Promise<MessagePage> {
  const { database, member } = context;
  const { pivot, olderLimit, newerLimit } = await getPageBounds(context, input);

  const timeline = sql`${selectVisibleMessages(member.id)} AND ${matchTimeline(input.conversationId, input.parentId)}`;
  const olderQuery = sql`${timeline} AND sequence_number <= ${pivot} ORDER BY sequence_number DESC LIMIT ${olderLimit + 1}`;
  const newerQuery = sql`${timeline} AND sequence_number > ${pivot} ORDER BY sequence_number LIMIT ${newerLimit + 1}`;
  // revision is read first: a change that commits during this request is then repeated by listChanges, not lost.
  const [{ revision }, olderMessages, newerMessages] = await database.runPipeline((connection) =>
    Promise.all([
      requireConversationAccess(connection, member.id, input.conversationId),
      connection.queryRows<Message>(prepareStatement(olderQuery)),
      pivot === LATEST_PAGE_PIVOT ? [] : connection.queryRows<Message>(prepareStatement(newerQuery)),
    ]),
  );

  return {
    messages: [...olderMessages.slice(0, olderLimit).reverse(), ...newerMessages.slice(0, newerLimit)],
    hasOlder: olderMessages.length > olderLimit,
    hasNewer: newerMessages.length > newerLimit,
    revision,
  };
}

async function getPageBounds(context: MemberContext, input: Input<'listMessages'>): Promise<PageBounds> {
  const { beforeSequenceNumber, afterSequenceNumber, limit } = input;
  if (input.aroundMessageId) {
    const pivot = await requireAnchorSequenceNumber(context, input);
    return { pivot, olderLimit: Math.ceil(limit / 2), newerLimit: Math.floor(limit / 2) };
  }
  if (afterSequenceNumber !== undefined) return { pivot: afterSequenceNumber, olderLimit: 0, newerLimit: limit };
  if (beforeSequenceNumber !== undefined) return { pivot: beforeSequenceNumber - 1, olderLimit: limit, newerLimit: 0 };
  return { pivot: LATEST_PAGE_PIVOT, olderLimit: limit, newerLimit: 0 };
}

async function requireAnchorSequenceNumber(
  { database, member }: MemberContext,
  { conversationId, parentId, aroundMessageId }: Input<'listMessages'>,
): Promise<number> {
  const [sequenceNumber] = await database.queryColumn<number>(sql`
    SELECT ${parentId ? sql`sequence_number` : sql`root_sequence_number`} FROM visible_messages
    WHERE viewer_id = ${member.id} AND conversation_id = ${conversationId} AND id = ${aroundMessageId}`);
  if (sequenceNumber === undefined) throw createMessageNotFoundError();
  return sequenceNumber;
}
