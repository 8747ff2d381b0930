import { attachmentEndpoints } from '@paraph/api-schema';
import { beforeAll, describe, expect, it } from 'vitest';

import { startFaultEnvironment } from './support/fault-environment';
import { FAULTS } from './support/faults';
import { startWorkload, type Workload } from './support/workload';
import { fetchEndpoint } from '../src/api-actors';
import { runQuery } from '../src/postgres';
import { listStoredKeys } from '../src/server-data';

const JOB_RESUMPTION = { timeout: 5 * 60_000, interval: 500 };
const APPROVAL_ACTIONS = ['created', 'submitted', 'approved', 'approved', 'approved', 'approved', 'approved'];
const APPROVED_DOCUMENT = { state: 'approved', actions: APPROVAL_ACTIONS, evidenceCount: 0 };
const SIGNED_DOCUMENT = {
  state: 'signed',
  actions: [...APPROVAL_ACTIONS, 'signature_requested', 'signed'],
  evidenceCount: 1,
};

const environment = await startFaultEnvironment();
const { data, mailbox } = environment;

describe.each(FAULTS)('after $name', ({ name, injectFault }) => {
  let workload: Workload;

  /** `$1` in `statement` is the id of the workload's workspace. */
  async function queryWorkspaceRows(statement: string) {
    return (await runQuery(data.databaseUrl, statement, [workload.admin.workspaceId])).rows;
  }

  beforeAll(async () => {
    workload = await startWorkload(environment);
    await injectFault(environment, workload);
    await workload.stop();
    console.info(`Acknowledged during ${name}:`, workload.getProgress());
  });

  it('each acknowledged message exists once, at its acknowledged position', async () => {
    const rows = await queryWorkspaceRows('SELECT id, sequence_number, text FROM messages WHERE workspace_id = $1');

    const storedMessages = rows.map((row) => `${row.id} ${row.sequence_number} ${row.text}`);
    const expectedMessages = workload.log.messages.map(
      ({ id, sequenceNumber, text }) => `${id} ${sequenceNumber} ${text}`,
    );
    expect(storedMessages.sort()).toEqual(expectedMessages.sort());
  });

  it('each acknowledged decision exists once', async () => {
    const rows = await queryWorkspaceRows('SELECT id, status FROM approval_steps WHERE workspace_id = $1 ORDER BY id');

    expect(rows).toEqual(workload.log.decidedStepIds.toSorted().map((id) => ({ id, status: 'approved' })));
  });

  it('each document exists once, and its state, history and signature evidence agree', async () => {
    const rows = await queryWorkspaceRows(`
      SELECT id, state,
        ARRAY(SELECT action FROM history_events WHERE document_id = documents.id ORDER BY sequence_number) AS actions,
        (SELECT count(*)::integer FROM signature_evidence JOIN signature_requests ON id = signature_request_id
          WHERE document_id = documents.id) AS "evidenceCount"
      FROM documents WHERE workspace_id = $1`);

    const expectedDocuments = workload.log.documents.map(({ documentId, isSigned }) => [
      documentId,
      isSigned ? SIGNED_DOCUMENT : APPROVED_DOCUMENT,
    ]);
    expect(Object.fromEntries(rows.map(({ id, ...row }) => [id, row]))).toEqual(Object.fromEntries(expectedDocuments));
  });

  it('each acknowledged upload downloads unchanged', async () => {
    const damagedIds: string[] = [];
    for (const { uploader, attachmentId, content } of workload.log.uploads) {
      const response = await fetchEndpoint(uploader, attachmentEndpoints.downloadAttachment, { attachmentId });
      if (!Buffer.from(await response.arrayBuffer()).equals(content)) damagedIds.push(attachmentId);
    }

    expect(damagedIds).toEqual([]);
  });

  it('every job finishes within 5 minutes', async () => {
    const statement = 'SELECT task_identifier, last_error FROM graphile_worker.jobs WHERE attempts < max_attempts';

    await expect.poll(async () => (await runQuery(data.databaseUrl, statement)).rows, JOB_RESUMPTION).toEqual([]);
  });

  it('the sealed copy of each signed document arrives by e-mail', async () => {
    const hasSealedCopy = (title: string) =>
      mailbox.emails.some(({ subject, attachments }) => subject.includes(title) && attachments?.length);
    const listUndelivered = () =>
      workload.log.documents.filter(({ title, isSigned }) => isSigned && !hasSealedCopy(title));

    await expect.poll(listUndelivered, JOB_RESUMPTION).toEqual([]);
  });

  it('each stored object has an attachment or a scheduled deletion', async () => {
    const { rows } = await runQuery(
      data.databaseUrl,
      'SELECT object_key FROM attachments UNION SELECT object_key FROM pending_object_deletions',
    );

    const knownKeys = new Set(rows.map((row) => row.object_key));
    const storedKeys = await listStoredKeys(data);
    expect(storedKeys.filter((key) => !key.startsWith('pending-writes/') && !knownKeys.has(key))).toEqual([]);
  });
});
