import { MAX_AGENT_RUNS_PER_WINDOW } from '@paraph/api-schema';
import { readAgentRun, runAgent } from '@paraph/dev/agent-actors';
import { sendFile } from '@paraph/dev/chat-actors';
import { createDocx } from '@paraph/dev/fixtures/office';
import { startModelServer } from '@paraph/dev/testing/model-server';
import { startTestServer } from '@paraph/dev/testing/test-server';
import sql from 'sql-template-tag';
import { describe, expect, it, vi } from 'vitest';

import { createTestGroup } from '#features/chat/__tests__/test-group';
import { createLogger } from '#infrastructure/logger';

const logLines: string[] = [];
const model = await startModelServer();
const server = await startTestServer({
  environment: { ...model.environment, LANGUAGE_MODEL_API_KEY: 'test-key' },
  dependencies: { logger: createLogger('warn', { write: (line) => logLines.push(line) }) },
});

async function runRecordsAgent() {
  const { author, reader, group } = await createTestGroup(server);
  const root = await sendFile(author, group, { fileName: 'scan.docx', content: createDocx(['Takeover agreement']) });
  return { author, reader, run: await runAgent(server, author, root, '@records') };
}

function runFailingAgent() {
  vi.spyOn(server.services.fileProcessor, 'runOperation').mockRejectedValueOnce(new Error('cannot parse Takeover'));
  return runRecordsAgent();
}

describe('the model server', () => {
  it('gives the result when its answer is valid', async () => {
    model.setResponder(() => ({ kind: 'contract', title: 'Takeover of Halden AS' }));

    const { run } = await runRecordsAgent();

    expect(run).toMatchObject({ modelStatus: 'used', proposal: { title: 'Takeover of Halden AS' } });
  });

  it('receives the key, and the document as data', async () => {
    await runRecordsAgent();

    expect(model.requests).toMatchObject([
      { model: 'mock-model', authorization: 'Bearer test-key', input: { text: 'Takeover agreement' } },
    ]);
  });

  it('supplies the dates that the leave parser cannot read', async () => {
    model.setResponder(() => ({ leaveType: null, firstDay: '2030-04-23', lastDay: '2030-04-26' }));
    const { author, group } = await createTestGroup(server);

    const run = await runAgent(server, author, group, '@hr the week after Easter 2030');

    expect(run.text).toBe('Annual leave, 23–26 April 2030');
  });

  describe.each([
    ['status 500', undefined],
    ['text that is not JSON', 'Takeover'],
    ['JSON outside the schema', { kind: 'Takeover', title: '' }],
  ])('when it answers with %s', (_description, answer) => {
    it('is replaced by the built-in result, labelled so', async () => {
      model.setResponder(() => answer);

      const { run } = await runRecordsAgent();

      expect(run).toMatchObject({ modelStatus: 'failed', proposal: { title: 'Takeover agreement' } });
    });

    it('is logged without the document’s text', async () => {
      model.setResponder(() => answer);

      await runRecordsAgent();

      expect(logLines.at(-1)).toContain('language model request failed');
      expect(logLines.join()).not.toContain('Takeover');
    });
  });
});

describe('a failed run', () => {
  it('is logged without the document’s text', async () => {
    const { run } = await runFailingAgent();

    expect(logLines.at(-1)).toContain(run.id);
    expect(logLines.join()).not.toContain('Takeover');
  });

  it('succeeds on retry', async () => {
    const { author, run } = await runFailingAgent();

    await author.api.retryAgentRun({ agentRunId: run.id });
    await server.runJobs();

    expect([run.status, (await readAgentRun(author, run))?.status]).toEqual(['failed', 'done']);
  });

  it('returns 404 when another member retries it', async () => {
    const { reader, run } = await runFailingAgent();

    await expect(reader.api.retryAgentRun({ agentRunId: run.id })).rejects.toMatchObject({ status: 404 });
  });

  it('returns 409 for a second retry', async () => {
    const { author, run } = await runFailingAgent();
    await author.api.retryAgentRun({ agentRunId: run.id });

    await expect(author.api.retryAgentRun({ agentRunId: run.id })).rejects.toMatchObject({ status: 409 });
  });

  it('results from exceeding MAX_AGENT_RUNS_PER_WINDOW, for that member only', async () => {
    const { author, reader, group } = await createTestGroup(server);
    await runAgent(server, author, group, '@hr sick today');
    await server.services.database.executeStatement(
      sql`UPDATE rate_limits SET points = ${MAX_AGENT_RUNS_PER_WINDOW} WHERE key LIKE 'agent-run:%'`,
    );

    const limitedRun = await runAgent(server, author, group, '@hr sick today');
    const otherRun = await runAgent(server, reader, group, '@hr sick today');

    expect(limitedRun).toMatchObject({
      status: 'failed',
      text: expect.stringMatching(/^Too many attempts\. Try again in \d+ minutes\.$/),
    });
    expect(otherRun.status).toBe('done');
  });
});
