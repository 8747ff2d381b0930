import { randomBytes } from 'node:crypto';

import { attachmentEndpoints, createApiClient } from '@paraph/api-schema';
import { execa } from 'execa';
import { beforeAll, describe, expect, it, vi } from 'vitest';

import { createWorkspace, fetchEndpoint, inviteMember, type ServerHandle, uploadFile } from '../src/api-actors';
import { createPdf } from '../src/fixtures/pdf';
import { startSmtpServer } from '../src/mail/smtp-server';
import { Mailbox } from '../src/mailbox';
import { buildLoopbackUrl, findFreePort } from '../src/network';
import { createTemporaryData, deleteData } from '../src/server-data';

const START_TIMEOUT_MS = 60_000;

const mailbox = new Mailbox();
const port = await findFreePort();
const server: ServerHandle = {
  baseUrl: buildLoopbackUrl(port),
  getSignInCode: (email) => mailbox.getLatestCode(email),
};

/** Runs `npm start`, and returns the function that stops it. */
function startProductionServer(environment: Record<string, string>): () => Promise<void> {
  const subprocess = execa('npm', ['start'], {
    cwd: new URL('../..', import.meta.url),
    env: environment,
    // The pipe stays open until the server, which is a descendant of npm, has exited.
    stdout: ['pipe', 'inherit'],
    stderr: 'inherit',
    // The shell between npm and the server forwards no signal, so the signal goes to a process group.
    detached: true,
    reject: false,
  });
  return async () => {
    if (subprocess.pid && subprocess.exitCode === null) process.kill(-subprocess.pid, 'SIGTERM');
    await subprocess;
  };
}

beforeAll(async () => {
  const data = await createTemporaryData();
  const smtpServer = await startSmtpServer((email) => mailbox.addEmail(email));
  const stopServer = startProductionServer({
    DATABASE_URL: data.databaseUrl,
    SMTP_URL: buildLoopbackUrl(smtpServer.port, 'smtp'),
    MAIL_FROM: 'paraph@paraph.example',
    PUBLIC_URL: server.baseUrl,
    SECRET_KEY: randomBytes(32).toString('hex'),
    PORT: String(port),
    STORAGE_DIRECTORY: data.storageDirectory,
    WORKSPACE_CREATOR_EMAILS: 'paraph.example',
    LOG_LEVEL: 'warn',
  });
  return async () => {
    await stopServer();
    await smtpServer.close();
    await deleteData(data);
  };
});

beforeAll(() => vi.waitFor(() => createApiClient(server).getHealth({}), START_TIMEOUT_MS));

describe('npm start on an empty database', () => {
  it('creates a workspace for a user who signs in with a mailed code', async () => {
    const admin = await createWorkspace(server);

    expect(admin.role).toBe('admin');
  });

  it('runs queued jobs', async () => {
    const invitee = await inviteMember(await createWorkspace(server));

    await expect.poll(() => mailbox.getEmails(invitee.email)).toHaveLength(1);
  });

  it('renders a PDF thumbnail in the bundled file worker', async () => {
    const admin = await createWorkspace(server);
    const { id: attachmentId } = await uploadFile(admin, 'Lease.pdf', await createPdf());

    const response = await fetchEndpoint(admin, attachmentEndpoints.downloadThumbnail, { attachmentId });

    expect(response.status).toBe(200);
  });
});
