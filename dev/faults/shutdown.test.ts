import { createApiClient } from '@paraph/api-schema';
import { afterAll, describe, expect, it } from 'vitest';

import { startUpload } from './support/streamed-upload';
import { createWorkspace } from '../src/api-actors';
import { createDeployment, type ProductionServer } from '../src/production-server';
import { startRedisServer } from '../src/testing/redis';

/** Above `testTimeout`, so that only a complete shutdown passes. */
const WITHOUT_DEADLINE = { SHUTDOWN_TIMEOUT_SECONDS: '600' };

const deployment = await createDeployment();

afterAll(() => deployment.close());

function isReady(server: ProductionServer): Promise<boolean> {
  return createApiClient(server)
    .getHealth({})
    .then(Boolean, () => false);
}

describe('after SIGTERM the server', () => {
  it('refuses new requests and finishes an upload in progress', async () => {
    const server = await deployment.startServer(WITHOUT_DEADLINE);
    const upload = await startUpload(await createWorkspace(server));

    const exit = server.stop();

    await expect.poll(() => isReady(server)).toBe(false);
    expect(await upload.sendFile(1024)).toBe(200);
    await exit;
  });

  it('cuts a stalled upload after SHUTDOWN_TIMEOUT_SECONDS', async () => {
    const server = await deployment.startServer({ SHUTDOWN_TIMEOUT_SECONDS: '1' });
    const upload = await startUpload(await createWorkspace(server));

    await server.stop();

    expect(await upload.sendFile(1024)).toBeUndefined();
  });

  it('exits when Redis has been unreachable since the start', async () => {
    const redis = await startRedisServer();
    await redis.stop();
    const server = await deployment.startServer({ ...WITHOUT_DEADLINE, REDIS_URL: redis.url });

    await server.stop();

    expect(await isReady(server)).toBe(false);
  });
});
