import { type Input, MAX_MESSAGES_PER_MINUTE, type Message } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { MemberContext, ServiceContext } from '#infrastructure/context';
import type { Database } from '#infrastructure/database/database';
import type { RateLimit } from '#infrastructure/rate-limiter';

import { GroupCommitQueue } from './group-commit';
import { insertMessages } from './insert-messages';
import type { MessageDraft } from './message-draft';
import { selectVisibleMessages } from './message-queries';

const MESSAGES_PER_MEMBER: RateLimit = { name: 'messages', maxAttempts: MAX_MESSAGES_PER_MINUTE, windowMinutes: 1 };

/** While one queue waits for PostgreSQL, another delivers. More queues make smaller batches, which cost more CPU. */
const QUEUE_COUNT = 3;

type MessageQueue = GroupCommitQueue<MessageDraft, Message>;

const queuesByDatabase = new WeakMap<Database, MessageQueue[]>();

/** The one use case that shares its transaction: concurrent messages are committed together. */
export async function sendMessage(context: MemberContext, input: Input<'sendMessage'>): Promise<Message> {
  context.rateLimiter.consumeBatchedAttempt(MESSAGES_PER_MEMBER, context.member.id);
  try {
    const queue = getQueue(context, input.conversationId);
    return await queue.commitItem({ ...input, author: { kind: 'member', id: context.member.id } });
  } catch (error) {
    // A repeated idempotencyKey fails on its unique constraint. Retries are rare, so no lookup precedes the insert.
    const storedMessage = await findStoredMessage(context, input.idempotencyKey);
    if (!storedMessage) throw error;
    return storedMessage;
  }
}

/** A conversation always uses the same queue, which keeps its messages in arrival order. */
function getQueue(context: ServiceContext, conversationId: string): MessageQueue {
  const queues = queuesByDatabase.get(context.database) ?? [];
  queuesByDatabase.set(context.database, queues);
  const queueIndex = Number.parseInt(conversationId.slice(-2), 16) % QUEUE_COUNT;
  queues[queueIndex] ??= new GroupCommitQueue((drafts: MessageDraft[]) =>
    context.database.runTransaction((transaction) => insertMessages(context, transaction, drafts)),
  );
  return queues[queueIndex];
}

function findStoredMessage({ database, member }: MemberContext, idempotencyKey: string): Promise<Message | undefined> {
  return database.queryOptionalRow(sql`
    ${selectVisibleMessages(member.id)} AND author_id = ${member.id} AND idempotency_key = ${idempotencyKey}`);
}
