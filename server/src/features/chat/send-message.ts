import type { Input, Message } from '@paraph/api-schema';
import pg from 'pg';
import sql from 'sql-template-tag';

import type { MemberContext, ServiceContext } from '#infrastructure/context';
import type { Database } from '#infrastructure/database/database';

import { GroupCommitQueue } from './group-commit';
import { insertMessages } from './insert-messages';
import type { MessageDraft } from './message-draft';
import { createMessageNotFoundError, selectVisibleMessages } from './message-queries';

const IDEMPOTENCY_CONSTRAINT = 'messages_author_id_idempotency_key_key';

const queuesByDatabase = new WeakMap<Database, GroupCommitQueue<MessageDraft, Message>>();

/** The one use case that shares its transaction: concurrent messages are committed together. */
export async function sendMessage(context: MemberContext, input: Input<'sendMessage'>): Promise<Message> {
  try {
    return await getQueue(context).commitItem({ ...input, author: { kind: 'member', id: context.member.id } });
  } catch (error) {
    // A retry is rare, so the unique constraint detects it in place of a lookup before every insert.
    const isRetry = error instanceof pg.DatabaseError && error.constraint === IDEMPOTENCY_CONSTRAINT;
    if (!isRetry) throw error;
    return requireStoredMessage(context, input.idempotencyKey);
  }
}

function getQueue(context: ServiceContext): GroupCommitQueue<MessageDraft, Message> {
  let queue = queuesByDatabase.get(context.database);
  if (!queue) {
    queue = new GroupCommitQueue((drafts: MessageDraft[]) =>
      context.database.runTransaction((transaction) => insertMessages(context, transaction, drafts)),
    );
    queuesByDatabase.set(context.database, queue);
  }
  return queue;
}

async function requireStoredMessage({ database, member }: MemberContext, idempotencyKey: string): Promise<Message> {
  const message = await database.queryOptionalRow<Message>(sql`
    ${selectVisibleMessages(member.id)} AND author_id = ${member.id} AND idempotency_key = ${idempotencyKey}`);
  if (!message) throw createMessageNotFoundError();
  return message;
}
