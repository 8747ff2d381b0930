import { createApiClient } from '@paraph/api-schema';
import { afterAll, describe, expect, it } from 'vitest';

import { startUpload } from './support/streamed-upload';
import { createWorkspace } from '../src/api-actors';
import { createDeployment, type ProductionServer } from '../src/production-server';
import { startRedisServer } from '../src/testing/redis';

/** Below the 65 seconds for which an idle connection would stay open. */
const LONG_DEADLINE = { SHUTDOWN_TIMEOUT_SECONDS: '60' };

const deployment = await createDeployment();

afterAll(() => deployment.close());

function isReady(server: ProductionServer): Promise<boolean> {
  return createApiClient(server)
    .getHealth({})
    .then(Boolean, () => false);
}

describe('after SIGTERM the server', () => {
  it('rejects new requests and finishes an upload in progress', async () => {
    const server = await deployment.startServer(LONG_DEADLINE);
    const upload = await startUpload(await createWorkspace(server));

    const exitCode = server.stop();

    await expect.poll(() => isReady(server)).toBe(false);
    expect(await upload.sendFile(1024)).toBe(200);
    expect(await exitCode).toBe(0);
  });

  it('exits with status 1 when an upload outlasts SHUTDOWN_TIMEOUT_SECONDS', async () => {
    const server = await deployment.startServer({ SHUTDOWN_TIMEOUT_SECONDS: '1' });
    await startUpload(await createWorkspace(server));

    expect(await server.stop()).toBe(1);
  });

  it('exits with status 0 when Redis has been unreachable since the start', async () => {
    const redis = await startRedisServer();
    await redis.stop();
    const server = await deployment.startServer({ ...LONG_DEADLINE, REDIS_URL: redis.url });

    expect(await server.stop()).toBe(0);
  });
});
