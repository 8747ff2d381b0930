import { readFile } from 'node:fs/promises';

import { readAgentRun, runAgent } from '@paraph/dev/agent-actors';
import { sendFile } from '@paraph/dev/chat-actors';
import { createDocumentInApproval } from '@paraph/dev/document-actors';
import { createDocx } from '@paraph/dev/fixtures/office';
import { startTestServer } from '@paraph/dev/testing/test-server';
import sql, { raw } from 'sql-template-tag';
import { expect, it } from 'vitest';

import { createTestGroup } from '#features/chat/__tests__/test-group';
import { resolvePackagePath } from '#infrastructure/package-files';

const server = await startTestServer();
const { database } = server.services;

/** Drops the columns that the migration adds, so that it finds the runs as an earlier release stored them. */
async function repeatMigration(): Promise<void> {
  await database.executeStatement(sql`
    ALTER TABLE agent_runs DROP COLUMN source_message_ids, DROP COLUMN is_document_only CASCADE`);
  await database.executeStatement(
    raw(await readFile(resolvePackagePath('migrations/0140_agent_run_sources.sql'), 'utf8')),
  );
}

it('erases a stored answer whose file was deleted', async () => {
  const { author, reader, group } = await createTestGroup(server);
  const root = await sendFile(author, group, { fileName: 'Offer.docx', content: createDocx() });
  const run = await runAgent(server, reader, root, '@records');
  await author.api.deleteMessage({ messageId: root.id });

  await repeatMigration();

  expect(await readAgentRun(reader, run)).toMatchObject({ attachment: null, findings: [], proposal: null });
});

it('keeps a stored answer about a version that was never in a message', async () => {
  const { author, reader } = await createTestGroup(server);
  const { id: documentId } = await createDocumentInApproval(author, [reader]);
  await server.runJobs();
  const { conversationId } = await author.api.getDocument({ documentId });
  const run = await runAgent(server, reader, { id: conversationId ?? '' }, '@records');

  await repeatMigration();

  expect(await readAgentRun(reader, run)).toMatchObject({
    text: run.text,
    attachment: { fileName: 'Supply agreement.docx' },
  });
});
