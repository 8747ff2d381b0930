import { MAX_ATTACHMENT_BYTES } from '@paraph/api-schema';
import { afterAll, expect, it } from 'vitest';

import { startUpload } from './support/streamed-upload';
import { measureUploadMemory } from './support/upload-memory';
import { createWorkspace } from '../src/api-actors';
import { createDeployment } from '../src/production-server';
import { startS3Server } from '../src/testing/s3-server';

const s3Server = await startS3Server();
afterAll(() => s3Server.stop());
const deployment = await createDeployment();
afterAll(() => deployment.close());
const server = await deployment.startServer(s3Server.environment);
const admin = await createWorkspace(server);

it('rejects one byte more than 100 MB and leaves nothing in the bucket', async () => {
  const initialKeys = await s3Server.listKeys();
  const upload = await startUpload(admin);

  expect(await upload.sendFile(MAX_ATTACHMENT_BYTES + 1)).toBe(413);

  expect(await s3Server.listKeys()).toEqual(initialKeys);
});

it('raises RSS by less than 150 MB for ten concurrent uploads of 100 MB', async () => {
  expect(await measureUploadMemory(server.pid, admin)).toBeLessThan(150);
});
