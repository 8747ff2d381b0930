import sql from 'sql-template-tag';

import type { ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';

import { publishRunChange } from './run-events';

const ERASED_ANSWER_TEXT = 'This answer was removed because a message that it used was deleted.';

/** Retracts each answer that can quote the deleted message `messageId` or its file. */
export function retractAnswers(context: ServiceContext, { messageId }: { messageId: string }): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const agentRunIds = await transaction.queryColumn<string>(sql`
      SELECT id FROM agent_runs WHERE source_message_ids @> ARRAY[${messageId}::uuid] ORDER BY id FOR NO KEY UPDATE`);
    for (const agentRunId of agentRunIds) {
      // Published first, because the retraction can take the run away from some of its viewers.
      await publishRunChange(context, transaction, agentRunId);
      await retractAnswerIfSourceDeleted(transaction, agentRunId);
    }
  });
}

/** Erases the answer. One about a file that a document still has as a version stays for that document's viewers. */
export async function retractAnswerIfSourceDeleted(transaction: Transaction, agentRunId: string): Promise<void> {
  const run = await transaction.queryOptionalRow<{ hasDocumentFile: boolean }>(sql`
    SELECT attachment_id IS NOT NULL
      AND EXISTS (SELECT FROM agent_run_documents WHERE agent_run_id = agent_runs.id AND grants_access) AS has_document_file
    FROM agent_runs
    WHERE id = ${agentRunId} AND EXISTS (SELECT FROM messages WHERE id = ANY (source_message_ids) AND deleted)`);
  if (!run) return;

  const assignments = run.hasDocumentFile
    ? sql`is_document_only = true`
    : sql`text = ${ERASED_ANSWER_TEXT}, findings = '[]', proposal = NULL, attachment_id = NULL, model_status = 'unused',
        is_question = false, source_message_ids = '{}'`;
  await transaction.executeStatement(sql`UPDATE agent_runs SET ${assignments} WHERE id = ${agentRunId}`);
}
