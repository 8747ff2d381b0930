import { MAX_ATTACHMENT_BYTES } from '@paraph/api-schema';
import { afterAll, expect, it } from 'vitest';

import { startUpload } from './support/streamed-upload';
import { measureUploadMemory } from './support/upload-memory';
import { createWorkspace } from '../src/api-actors';
import { createDeployment } from '../src/production-server';
import { listStoredKeys } from '../src/server-data';

const deployment = await createDeployment();
afterAll(() => deployment.close());
const server = await deployment.startServer();
const admin = await createWorkspace(server);

it('rejects one byte more than 100 MB and leaves nothing on disk', async () => {
  const initialKeys = await listStoredKeys(deployment.data);
  const upload = await startUpload(admin);

  expect(await upload.sendFile(MAX_ATTACHMENT_BYTES + 1)).toBe(413);

  expect(await listStoredKeys(deployment.data)).toEqual(initialKeys);
});

it('raises RSS by less than 150 MB for ten concurrent uploads of 100 MB', async () => {
  expect(await measureUploadMemory(server.pid, admin)).toBeLessThan(150);
});
