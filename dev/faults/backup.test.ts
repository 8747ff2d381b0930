import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { attachmentEndpoints, type HistoryEvent } from '@paraph/api-schema';
import { execa } from 'execa';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { addMember, createWorkspace, fetchEndpoint, type MemberActor } from '../src/api-actors';
import { createApprovedDocument, getHistory } from '../src/document-actors';
import { createPdf } from '../src/fixtures/pdf';
import { findFreePort } from '../src/network';
import { runQuery } from '../src/postgres';
import { createDeployment, type Deployment } from '../src/production-server';
import { requestSignatures, signInApp, uploadForVerification } from '../src/signing-actors';

const SEAL_TIMEOUT_MS = 120_000;

const manual = await readFile(new URL('../../docs/operations.md', import.meta.url), 'utf8');
const backupDirectory = await mkdtemp(path.join(tmpdir(), 'paraph-backup-'));
const variables = { PORT: String(await findFreePort()), SECRET_KEY: 'ab'.repeat(32) };
const restoredDeployment = await createDeployment();

afterAll(async () => {
  await restoredDeployment.close();
  await rm(backupDirectory, { recursive: true });
});

/** Runs the first code block under `heading` in docs/operations.md. */
async function runDocumentedCommands(heading: string, { data }: Deployment): Promise<void> {
  const script = /```sh\n(.*?)```/s.exec(manual.split(`\n### ${heading}\n`)[1] ?? '')?.[1];
  if (!script) throw new Error(`heading ${heading} has no sh block in docs/operations.md`);
  await execa('sh', ['-euc', script], {
    env: {
      DATABASE_URL: data.databaseUrl,
      STORAGE_DIRECTORY: data.storageDirectory,
      BACKUP_DIRECTORY: backupDirectory,
    },
  });
}

async function createSignedDocument(owner: MemberActor, approver: MemberActor): Promise<{ id: string }> {
  const document = await createApprovedDocument(owner, approver, { content: await createPdf() });
  const [signature] = await requestSignatures(owner, document, [approver]);
  await signInApp(approver, signature);
  return document;
}

async function downloadSealedCopy(owner: MemberActor, { id: documentId }: { id: string }): Promise<Uint8Array> {
  const findAttachmentId = async () =>
    (await owner.api.getDocumentSignatures({ documentId })).sealedCopy?.attachment?.id;
  const attachmentId = await vi.waitUntil(findAttachmentId, { timeout: SEAL_TIMEOUT_MS, interval: 250 });
  const response = await fetchEndpoint(owner, attachmentEndpoints.downloadAttachment, { attachmentId });
  return new Uint8Array(await response.arrayBuffer());
}

describe('a backup of a running server, restored on an empty database', () => {
  let owner: MemberActor;
  let approver: MemberActor;
  let document: { id: string };
  let originalHistory: HistoryEvent[];

  beforeAll(async () => {
    const deployment = await createDeployment();
    try {
      const server = await deployment.startServer(variables);
      owner = await createWorkspace(server);
      approver = await addMember(server, owner);
      document = await createSignedDocument(owner, approver);
      await downloadSealedCopy(owner, document);
      originalHistory = await getHistory(owner, document);
      await runDocumentedCommands('Back up', deployment);
    } finally {
      await deployment.close();
    }
    await runDocumentedCommands('Restore', restoredDeployment);
    await restoredDeployment.startServer(variables);
  });

  it('has the same history', async () => {
    expect(await getHistory(owner, document)).toEqual(originalHistory);
  });

  it('keeps the history append-only', async () => {
    const deletion = runQuery(restoredDeployment.data.databaseUrl, 'DELETE FROM history_events');

    await expect(deletion).rejects.toThrow('history_events is append-only');
  });

  it('has a sealed PDF that still verifies', async () => {
    const content = await downloadSealedCopy(owner, document);

    expect(await uploadForVerification(owner.connection, content)).toContain('This file is intact');
  });

  it('seals a new document with the restored certificate authority', async () => {
    const content = await downloadSealedCopy(owner, await createSignedDocument(owner, approver));

    expect(await uploadForVerification(owner.connection, content)).toContain('This file is intact');
  });
});
