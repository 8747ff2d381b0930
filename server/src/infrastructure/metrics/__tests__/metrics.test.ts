import { createWorkspace, inviteMember } from '@paraph/dev/api-actors';
import { buildLoopbackUrl, findFreePort } from '@paraph/dev/network';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { connectSocket } from '@paraph/dev/testing/test-socket';
import { expect, it, vi } from 'vitest';

const metricsPort = await findFreePort();
const server = await startTestServer({ environment: { METRICS_PORT: String(metricsPort) } });
const admin = await createWorkspace(server);

async function fetchMetricLines(): Promise<string[]> {
  const response = await fetch(`${buildLoopbackUrl(metricsPort)}/metrics`);
  return (await response.text()).split('\n');
}

it('serves no metrics on the API port', async () => {
  const response = await fetch(`${server.baseUrl}/metrics`);

  expect(response.status).toBe(404);
});

it('labels a request with its route pattern and not its URL', async () => {
  await fetch(`${server.baseUrl}/open/${admin.workspaceId}`);

  await expect
    .poll(fetchMetricLines)
    .toContain('paraph_http_request_duration_seconds_count{method="GET",route="/open/:workspaceId",status="200"} 1');
});

it('counts sockets', async () => {
  await connectSocket(admin);

  expect(await fetchMetricLines()).toContain('paraph_sockets 1');
});

it('counts due jobs', async () => {
  await inviteMember(admin);

  expect(await fetchMetricLines()).toContain('paraph_jobs_due 1');
});

it('reports a database outage', async () => {
  vi.spyOn(server.services.database, 'queryColumn').mockRejectedValue(new Error('ECONNREFUSED'));

  expect(await fetchMetricLines()).toContain('paraph_database_up 0');
});
