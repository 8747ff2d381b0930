import { type AnswerAddress, ApiError, type AssistantMessage, removeUnstorableCharacters } from '@paraph/api-schema';
import sql, { type Sql } from 'sql-template-tag';

import type { MemberContext } from '#infrastructure/context';

import type { StoredAnswer } from './answers/answer';

export interface StoredMessage extends Omit<AssistantMessage, 'answers'> {
  sequenceNumber: number;
  answers: StoredAnswer[];
}

/** Returns the member's own messages that meet `condition`, newest first. */
export function queryStoredMessages(
  { database, member }: MemberContext,
  condition: Sql,
  limit: number,
): Promise<StoredMessage[]> {
  return database.queryRows(sql`
    SELECT id, sequence_number, idempotency_key, text, answers, model_status, created_at
    FROM assistant_messages
    WHERE member_id = ${member.id} AND ${condition}
    ORDER BY sequence_number DESC
    LIMIT ${limit}`);
}

export function createMissingAnswerError(): ApiError {
  return new ApiError('not_found', 'This answer is no longer in your chat. Ask again.');
}

export async function requireStoredAnswer(context: MemberContext, address: AnswerAddress): Promise<StoredAnswer> {
  const [message] = await queryStoredMessages(context, sql`id = ${address.assistantMessageId}`, 1);
  const answer = message?.answers[address.answerIndex];
  if (!answer) throw createMissingAnswerError();
  return answer;
}

/** A model's output can contain characters that jsonb rejects. */
export function serializeAnswers(answers: StoredAnswer | StoredAnswer[]): string {
  return JSON.stringify(answers, (_key, value: unknown) =>
    typeof value === 'string' ? removeUnstorableCharacters(value) : value,
  );
}

/** Runs `statement`, and then makes each of the member's devices refetch the chat. */
export function writeStoredMessages({ database, member, realtime }: MemberContext, statement: Sql): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.executeStatement(statement);
    realtime.publishRecordChange(transaction, [member.id], { recordType: 'assistant_message', recordId: member.id });
  });
}
