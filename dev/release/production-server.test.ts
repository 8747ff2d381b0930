import { attachmentEndpoints } from '@paraph/api-schema';
import { afterAll, describe, expect, it } from 'vitest';

import { createWorkspace, fetchEndpoint, inviteMember, uploadFile } from '../src/api-actors';
import { createPdf } from '../src/fixtures/pdf';
import { createDeployment } from '../src/production-server';

const deployment = await createDeployment();
afterAll(() => deployment.close());
const server = await deployment.startServer();

describe('npm start on an empty database', () => {
  it('creates a workspace for a user who signs in with a mailed code', async () => {
    const admin = await createWorkspace(server);

    expect(admin.role).toBe('admin');
  });

  it('runs queued jobs', async () => {
    const invitee = await inviteMember(await createWorkspace(server));

    await expect.poll(() => deployment.mailbox.getEmails(invitee.email)).toHaveLength(1);
  });

  it('renders a PDF thumbnail in the bundled file worker', async () => {
    const admin = await createWorkspace(server);
    const { id: attachmentId } = await uploadFile(admin, 'Lease.pdf', await createPdf());

    const response = await fetchEndpoint(admin, attachmentEndpoints.downloadThumbnail, { attachmentId });

    expect(response.status).toBe(200);
  });
});
